import { formatCount } from '@godwit/core/format';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/card';
import { SideBySide } from '@/components/form-layout';
import { ListRow } from '@/components/list-row';
import { Segmented } from '@/components/segmented';
import { Column } from '@/components/stack';
import { Tag } from '@/components/tag';
import { GroupLabel } from '@/components/text';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';
import { useProfile, useRecords } from '@/data/records';
import { LockSwitch } from '@/documents/lock/lock-switch';
import { useExpiringCount } from '@/documents/use-expiring-count';
import { chooseTheme, useThemeChoice } from '@/theme/theme';

import { LeavingRows } from './leaving-rows';
import { SettingsPage } from './settings-page';

const opens = (href: Href) => (): void => router.push(href);

export function MoreScreen(): ReactNode {
  const { save } = useData();
  const { id, units, email } = useProfile();
  const { choice } = useThemeChoice();
  const documents = useRecords('documents').length;
  const expiring = useExpiringCount();
  return (
    <SettingsPage path="/more">
      <RowGroup>
        <ListRow
          icon="check-square"
          title="Travel Checklist"
          detail="Templates and lists"
          onPress={opens('/checklists')}
        />
        <ListRow
          icon="shield"
          title="Documents"
          detail={documents > 0 ? formatCount(documents, 'document') : 'Visas, tickets and insurance'}
          trailing={expiring > 0 && <Tag tone="amber" label={`${expiring} expiring`} />}
          onPress={opens('/documents')}
        />
        <ListRow icon="download" title="Import" detail="Flights from another app" onPress={opens('/import')} />
        <ListRow
          icon="share"
          title="Export & Share"
          detail="For notes, spreadsheets and friends"
          onPress={opens('/export')}
        />
      </RowGroup>
      <SideBySide least={280}>
        <Column gap={8}>
          <GroupLabel>Units</GroupLabel>
          <Segmented
            label="Units"
            options={{ km: 'Kilometres', mi: 'Miles' }}
            value={units}
            onChange={(chosen) => attempt(() => save('users', { id, units: chosen }))}
          />
        </Column>
        <Column gap={8}>
          <GroupLabel>Appearance</GroupLabel>
          <Segmented
            label="Appearance"
            options={{ system: 'System', light: 'Light', dark: 'Dark' }}
            value={choice}
            onChange={chooseTheme}
          />
        </Column>
      </SideBySide>
      <RowGroup>
        <LockSwitch />
        <ListRow icon="user" title="Account" detail={email} onPress={opens('/account')} />
        <ListRow icon="info" title="About" detail="Data credits and licences" onPress={opens('/about')} />
      </RowGroup>
      <LeavingRows />
    </SettingsPage>
  );
}

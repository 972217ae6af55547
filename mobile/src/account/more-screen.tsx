import type { ReactNode } from 'react';

import { RowGroup } from '@/components/card';
import { PageHeader } from '@/components/header';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { Column } from '@/components/stack';
import { GroupLabel } from '@/components/text';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';
import { useProfile } from '@/data/records';
import { chooseTheme, useThemeChoice } from '@/theme/theme';

import { signOut } from './sign-out';

export function MoreScreen(): ReactNode {
  const data = useData();
  const profile = useProfile();
  const { choice } = useThemeChoice();
  return (
    <Screen width="content" header={<PageHeader title="More" />}>
      <Column gap={8}>
        <GroupLabel>Units</GroupLabel>
        <Segmented
          label="Units"
          options={{ km: 'Kilometres', mi: 'Miles' }}
          value={profile.units}
          onChange={(units) => attempt(() => data.save('users', { id: profile.id, units }))}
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
      <RowGroup>
        <ListRow
          icon="log-out"
          title="Sign out"
          detail={profile.email}
          chevron={false}
          onPress={() => attempt(() => signOut(data))}
        />
      </RowGroup>
    </Screen>
  );
}

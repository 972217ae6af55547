import { formatBytes } from '@godwit/core/files';
import { formatCount } from '@godwit/core/format';
import type { AccountSummary } from '@godwit/core/records';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/api/services';
import { RowGroup } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { askForText } from '@/components/questions';
import { attempt } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useData } from '@/data/context';
import { useProfile } from '@/data/records';
import { unlock } from '@/documents/lock/lock-actions';
import { useLockState } from '@/documents/lock/lock-state';

import { downloadEverything, signOutOthers } from './account-actions';
import { LeavingRows } from './leaving-rows';
import { SettingsPage } from './settings-page';
import { summaryQuery } from './summary';
import { SyncRows } from './sync-rows';

function StorageRow({ summary, unknown }: { summary?: AccountSummary; unknown: string }): ReactNode {
  const { storageBytes: used = 0, storageLimitBytes: limit = 1 } = summary ?? {};
  return (
    <View>
      <ListRow
        icon="hard-drive"
        title="Storage"
        detail={summary ? `${formatBytes(used)} of ${formatBytes(limit)} used` : unknown}
      />
      <View style={styles.bar}>
        <ProgressBar label="Storage used" share={Math.min(1, used / limit)} />
      </View>
    </View>
  );
}

function DownloadRow(): ReactNode {
  const data = useData();
  const user = useProfile();
  const { serverUrl } = useServices();
  const { locked } = useLockState();
  const { run, busy } = useAction(() => attempt(() => downloadEverything(data, serverUrl)));
  return (
    <ListRow
      icon="archive"
      title="Download everything"
      detail={busy ? 'Fetching your zip. Keep Godwit open…' : 'One zip of your records, photos and documents'}
      aria-busy={busy}
      chevron={false}
      onPress={() => attempt(async () => (!locked || (await unlock(user))) && run())}
    />
  );
}

export function AccountScreen(): ReactNode {
  const data = useData();
  const { id, displayName, email } = useProfile();
  const { data: summary, isError } = useQuery({ ...summaryQuery(data.api), refetchOnReconnect: true });
  const unknown = isError ? 'Needs a connection' : 'Checking…';
  const others = summary && (summary.otherDevices > 0 ? formatCount(summary.otherDevices, 'other') : 'No others');

  function rename(): void {
    askForText({
      title: 'Your name',
      detail: 'It’s shown on your membership cards.',
      label: 'Name',
      confirm: 'Save name',
      initial: displayName ?? '',
      example: 'Ada Lovelace',
      onSave: (name) => data.save('users', { id, displayName: name }),
    });
  }

  return (
    <SettingsPage path="/account">
      <RowGroup>
        <ListRow icon="user" title="Name" detail={displayName ?? 'Add your name'} onPress={rename} />
        <ListRow icon="mail" title="Email" detail={email} />
      </RowGroup>
      <SyncRows />
      <RowGroup label="Your data">
        <StorageRow summary={summary} unknown={unknown} />
        <DownloadRow />
      </RowGroup>
      <RowGroup label="Devices">
        <ListRow
          icon="smartphone"
          title="Sign out other devices"
          detail={others ? `${others} signed in` : unknown}
          chevron={false}
          onPress={() => attempt(() => signOutOthers(data))}
        />
      </RowGroup>
      <LeavingRows />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ bar: { paddingLeft: 46, paddingRight: 14, paddingBottom: 14 } });

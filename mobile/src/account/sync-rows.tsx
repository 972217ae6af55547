import { localDate } from '@godwit/core/calendar';
import { formatCount, formatDate, joinDetails } from '@godwit/core/format';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { attempt } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useData } from '@/data/context';
import { useUploads } from '@/data/files/use-uploads';
import { useSyncState } from '@/data/syncing';
import { useToday } from '@/data/today';

function lastSynced(ms: number | undefined, today: string): string {
  if (ms === undefined) return 'Not synced yet';
  const day = localDate(new Date(ms));
  return `Last synced ${day === today ? 'today' : formatDate(day)} at ${format(ms, 'HH:mm')}`;
}

export function SyncRows(): ReactNode {
  const { sync, files } = useData();
  const { queue, syncedAt } = useSyncState((state) => state);
  const uploads = useUploads();
  const today = useToday();
  const { run, busy } = useAction(() => attempt(() => sync().then(files.retry)));

  const refused = queue.filter(({ refusal }) => refusal).length;
  const [changes, unsentFiles] = [queue.length - refused, uploads.waiting - uploads.failed];
  const waiting = joinDetails(
    changes > 0 && formatCount(changes, 'change'),
    unsentFiles > 0 && formatCount(unsentFiles, 'file'),
  );
  return (
    <RowGroup label="Sync">
      <ListRow
        icon={waiting ? 'upload-cloud' : 'check-circle'}
        title={waiting ? `${waiting} waiting` : 'Nothing waiting'}
        detail={lastSynced(syncedAt, today)}
        trailing={<IconButton icon="refresh-cw" label="Sync now" disabled={busy} onPress={run} />}
      />
      {refused > 0 && (
        <ListRow
          danger
          chevron
          icon="alert-circle"
          title={`${formatCount(refused, 'change')} couldn’t sync`}
          onPress={() => router.push('/unsynced')}
        />
      )}
      {uploads.failed > 0 && (
        <ListRow
          danger
          icon="alert-circle"
          title={`${formatCount(uploads.failed, 'file')} couldn’t upload`}
          detail={uploads.reason}
          trailing={<IconButton icon="rotate-cw" label="Try again" onPress={files.retry} />}
        />
      )}
    </RowGroup>
  );
}

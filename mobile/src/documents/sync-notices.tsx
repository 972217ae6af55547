import type { TravelDocument } from '@godwit/core/records';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { useData } from '@/data/context';
import { useFileStatus } from '@/data/files/use-uploads';
import { useSyncState } from '@/data/syncing';

/** Whatever stands between a document and the server. */
export function SyncNotices({ document }: { document: TravelDocument }): ReactNode {
  const { files } = useData();
  const upload = useFileStatus(document);
  const refusal = useSyncState(
    ({ queue }) => queue.find((entry) => entry.refusal && entry.record.id === document.id)?.refusal,
  );
  return (
    <>
      {refusal && <Notice message={`This document couldn’t sync. ${refusal.message}`} />}
      {upload?.state === 'uploading' && <ProgressBar label="Uploading the file" share={upload.progress} />}
      {upload?.state === 'failed' && (
        <Notice message={`The file is on this device only. ${upload.reason}`}>
          <Button compact kind="outlined" label="Try again" onPress={files.retry} />
        </Notice>
      )}
    </>
  );
}

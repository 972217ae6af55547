import { formatCount } from '@godwit/core/format';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useData } from '@/data/context';
import { useUploads } from '@/data/files/use-uploads';
import { useIsOffline } from '@/data/syncing';

export function LabelledProgress({ label, share }: { label: string; share: number }): ReactNode {
  return (
    <Column gap={6}>
      <Text aria-hidden size="detail" weight={500} colour="secondary">
        {label}
      </Text>
      <ProgressBar label={label} share={share} />
    </Column>
  );
}

/** How this device's uploads are going. It shows nothing once they are done. */
export function UploadProgress(): ReactNode {
  const { files } = useData();
  const offline = useIsOffline();
  const { waiting, failed, progress, reason } = useUploads();
  const left = formatCount(waiting - failed, 'upload');
  return (
    <>
      {waiting > failed && (
        <LabelledProgress label={offline ? `${left} waiting for a connection` : `${left} to go`} share={progress} />
      )}
      {failed > 0 && (
        <Notice message={`${formatCount(failed, 'upload')} failed. ${reason}`}>
          <Button compact kind="outlined" label="Try again" onPress={files.retry} />
        </Notice>
      )}
    </>
  );
}

import { fileNameFor } from '@godwit/core/documents';
import type { TravelDocument } from '@godwit/core/records';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { attempt } from '@/components/toast';
import { share } from '@/device/share';

import type { OpenedFile } from './use-opened-file';

export function ShareButton({ document, file }: { document: TravelDocument; file?: OpenedFile }): ReactNode {
  const send = ({ bytes, mime }: OpenedFile): Promise<unknown> =>
    share.file({ name: fileNameFor(document.fileName ?? document.title, mime), mime, contents: bytes });
  return (
    <IconButton
      icon={share.hasSheet ? 'share' : 'download'}
      label={share.hasSheet ? 'Share file' : 'Download file'}
      disabled={!file}
      onPress={() => file && attempt(() => send(file))}
    />
  );
}

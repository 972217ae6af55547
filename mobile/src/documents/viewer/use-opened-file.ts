import { type Bytes, checkFileType, type FileMime, mimeOf } from '@godwit/core/files';
import type { TravelDocument } from '@godwit/core/records';
import { useEffect, useState } from 'react';

import { messageOf } from '@/api/errors';
import { useData } from '@/data/context';
import { useFileStatus } from '@/data/files/use-uploads';
import { plainCopies } from '@/device/plain-copies';

export type OpenedFile = { bytes: Bytes; mime: FileMime; uri: string };
export type Opening = { file?: OpenedFile; error?: string; retry: () => void };

/** Unseals a document's file for as long as the caller is mounted. It is not cached, so that locking leaves no plain copy. */
export function useOpenedFile(document: TravelDocument): Opening {
  const { files } = useData();
  const { id, fileId } = document;
  const [{ file, error }, setOutcome] = useState<Omit<Opening, 'retry'>>({});
  const retry = (): void => setOutcome({});
  const failed = error !== undefined;

  // A file that was out of reach is tried again as soon as it arrives.
  const held = useFileStatus(document)?.held;
  const [wasHeld, setWasHeld] = useState(held);
  if (held !== wasHeld) {
    setWasHeld(held);
    if (failed) retry();
  }

  useEffect(() => {
    if (failed) return undefined;
    const leaving = new AbortController();
    const show = (bytes: Bytes): void => {
      const mime = checkFileType(mimeOf(bytes));
      const { uri, discard } = plainCopies.make(bytes, mime);
      leaving.signal.addEventListener('abort', discard);
      setOutcome({ file: { bytes, mime, uri } });
    };
    files
      .read('documents', { id, fileId })
      .then((bytes) => leaving.signal.aborted || show(bytes))
      .catch((reason: unknown) => leaving.signal.aborted || setOutcome({ error: messageOf(reason) }));
    return () => leaving.abort();
  }, [files, id, fileId, failed]);

  return { file, error, retry };
}

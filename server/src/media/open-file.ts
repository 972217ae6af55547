import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { unsealStream } from '../crypto/seal.ts';
import { unavailable } from '../http/errors.ts';
import type { MediaStore } from './store.ts';

/** A file's plain bytes. It is read twice, so that its tag is checked before a byte is sent without holding it in memory. */
export async function openFile(media: MediaStore, key: Buffer, path: string): Promise<Readable> {
  const read = (): Readable => Readable.from(unsealStream(key, path, media.read(path)), { objectMode: false });
  await finished(read().resume()).catch((cause: unknown) => {
    throw unavailable('file_damaged', 'The server’s copy of this file is missing or damaged.', cause);
  });
  return read();
}

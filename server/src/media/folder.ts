import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { idSchema } from '@godwit/core/records';

import type { MediaStore } from './store.ts';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const PRIVATE_FILE = 0o600;

/** Waits until a file, or a folder's list of files, would survive a power cut. */
async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** A private folder for each person under `root`. Any number of processes may share it. */
export async function openMediaFolder(root: string): Promise<MediaStore> {
  const staging = join(root, 'staging');
  await mkdir(staging, PRIVATE_FOLDER).catch(({ message }: Error) => {
    throw new Error(`MEDIA_DIR can’t be written to: ${message}`);
  });

  return {
    async stage(chunks) {
      const staged = join(staging, randomUUID());
      const discard = (): Promise<void> => rm(staged, { force: true });
      try {
        await mkdir(staging, PRIVATE_FOLDER);
        await writeFile(staged, chunks, { mode: PRIVATE_FILE });
        await flush(staged);
      } catch (error) {
        await discard();
        throw error;
      }
      return {
        discard,
        async keepAs(path) {
          const kept = join(root, path);
          if (await mkdir(dirname(kept), PRIVATE_FOLDER)) await flush(root);
          await rename(staged, kept);
          await flush(dirname(kept));
        },
      };
    },
    read: (path) => createReadStream(join(root, path)),
    remove: (path) => rm(join(root, path), { force: true }),
    removeAllOf: (userId) => rm(join(root, userId), { recursive: true, force: true }),
    async *list() {
      for (const userId of await readdir(root)) {
        if (!idSchema.safeParse(userId).success) continue;
        const names = await readdir(join(root, userId)).catch(orIfGone([]));
        yield { userId, paths: names.map((name) => `${userId}/${name}`) };
      }
    },
    async dropStaged(before) {
      for (const name of await readdir(staging).catch(orIfGone([]))) {
        const found = await stat(join(staging, name)).catch(orIfGone(undefined));
        if (found && found.mtime < before) await rm(join(staging, name), { force: true });
      }
    },
  };
}

/** Another process may remove something between its being listed and being looked at. */
function orIfGone<T>(instead: T): (error: NodeJS.ErrnoException) => T {
  return (error) => {
    if (error.code !== 'ENOENT') throw error;
    return instead;
  };
}

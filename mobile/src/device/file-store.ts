import { oneAtATime } from '@godwit/core/sync';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './file-store.types';
import { newId } from './ids';

/** In the document directory, which the system never empties. Only names are kept, since iOS moves it at each update. */
export async function openFileStore(userId: string): Promise<FileStore> {
  const folder = new Directory(Paths.document, `files-${userId}`);
  folder.create({ idempotent: true });

  return {
    names: async () => folder.list().map(({ name }) => name),
    async write(name, bytes) {
      const partial = new File(folder, `partial-${newId()}`);
      partial.create();
      partial.write(bytes);
      await partial.move(new File(folder, name), { overwrite: true });
    },
    read: (name) => new File(folder, name).bytes(),
    uriOf: async (name) => new File(folder, name).uri,
    remove: async (name) => new File(folder, name).delete(),
    turnsAt: oneAtATime,
    close() {},
    wipe: async () => folder.delete(),
  };
}

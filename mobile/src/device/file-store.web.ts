import { deleteDB, openDB } from 'idb';

import type { FileStore } from './file-store.types';

export async function openFileStore(userId: string): Promise<FileStore> {
  const database = `godwit-files-${userId}`;
  const tabs = new BroadcastChannel(database);
  const db = await openDB<{ files: { key: string; value: Blob } }>(database, 1, {
    upgrade: (created) => void created.createObjectStore('files'),
    blocking: (): void => db.close(),
  });
  // A stored blob stays on disk, so keeping its address costs no memory.
  const uris = new Map<string, string>();

  async function blobOf(name: string): Promise<Blob> {
    const blob = await db.get('files', name);
    if (!blob) throw new Error(`This browser doesn’t hold ${name}.`);
    return blob;
  }

  function close(): void {
    uris.forEach((uri) => URL.revokeObjectURL(uri));
    tabs.close();
    db.close();
  }

  return {
    names: () => db.getAllKeys('files'),
    async write(name, bytes) {
      const tx = db.transaction('files', 'readwrite', { durability: 'strict' });
      await Promise.all([tx.store.put(new Blob([bytes]), name), tx.done]);
      tabs.postMessage([name, true]);
    },
    read: async (name) => new Uint8Array(await (await blobOf(name)).arrayBuffer()),
    async uriOf(name) {
      const uri = uris.get(name) ?? URL.createObjectURL(await blobOf(name));
      uris.set(name, uri);
      return uri;
    },
    async remove(name) {
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
      await db.delete('files', name);
      tabs.postMessage([name, false]);
    },
    turnsAt: (job) => async (work) => navigator.locks.request(`${database}-${job}`, work),
    watch: (onChange) =>
      tabs.addEventListener('message', ({ data }: MessageEvent<[string, boolean]>) => onChange(...data)),
    close,
    wipe() {
      close();
      return deleteDB(database);
    },
  };
}

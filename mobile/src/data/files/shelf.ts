import type { Bytes, FileRef } from '@godwit/core/files';
import { RefusedError } from '@godwit/core/records';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceKey } from '@/device/device-key.types';
import { openFileStore } from '@/device/file-store';
import type { FileStore } from '@/device/file-store.types';
import { plainCopies } from '@/device/plain-copies';
import { share } from '@/device/share';

import { DISK_FAILED } from '../disk-failed';

/** The files that this device holds. A document's is sealed; a photo is kept as it is, so that a grid loads from disk. */
export type Shelf = Pick<FileStore, 'uriOf' | 'turnsAt' | 'close' | 'wipe'> & {
  held: StoreApi<{ names: ReadonlySet<string> }>;
  keep: (file: FileRef, bytes: Bytes) => Promise<void>;
  read: (file: FileRef) => Promise<Bytes>;
  drop: (name: string) => Promise<void>;
};

const UNREADABLE = new RefusedError({ code: 'unreadable', message: 'This device can’t read its copy. Add it again.' });

const isSealed = (name: string): boolean => name.startsWith('documents');

export async function openShelf(userId: string, key: DeviceKey): Promise<Shelf> {
  const store = await openFileStore(userId);
  const found = await store.names();
  const held = createStore<{ names: ReadonlySet<string> }>(() => ({ names: new Set(found) }));

  function note(name: string, isHeld: boolean): void {
    const names = new Set(held.getState().names);
    names[isHeld ? 'add' : 'delete'](name);
    held.setState({ names });
  }

  async function drop(name: string): Promise<void> {
    note(name, false);
    // One that won't go now is found again at the next launch.
    await store.remove(name).catch(() => undefined);
  }

  store.watch?.(note);
  plainCopies.clear();
  if (key.isNew) await Promise.all(found.filter(isSealed).map(drop));

  return {
    ...store,
    held,
    drop,
    async keep({ name }, bytes) {
      const stored = isSealed(name) ? await key.seal(name, bytes) : bytes;
      await store.write(name, stored).catch(() => Promise.reject(DISK_FAILED));
      note(name, true);
    },
    read: ({ name }) =>
      store
        .read(name)
        .then((stored) => (isSealed(name) ? key.unseal(name, stored) : stored))
        .catch(() => Promise.reject(UNREADABLE)),
    wipe() {
      plainCopies.clear();
      share.clearCopies();
      return store.wipe();
    },
  };
}

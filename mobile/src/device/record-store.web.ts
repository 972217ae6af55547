import type { Change } from '@godwit/core/records';
import { type Batch, nameOf, type Progress, type Queued } from '@godwit/core/sync';
import { deleteDB, openDB } from 'idb';

import type { RecordStore } from './record-store.types';

const VERSION = 1;
const WRITES_AT_ONCE = 500;
const TABLES = ['rows', 'queue', 'progress'] as const;

type Tables = {
  rows: { key: string; value: Change };
  queue: { key: string; value: Queued };
  progress: { key: string; value: Progress };
};

export async function openRecordStore(userId: string): Promise<RecordStore> {
  const name = `godwit-${userId}`;
  const tabs = new BroadcastChannel(name);
  const db = await openDB<Tables>(name, VERSION, {
    upgrade: (created) => TABLES.forEach((table) => created.createObjectStore(table)),
    // Another tab is signing out or upgrading, and waits for this one to let go.
    blocking: (): void => db.close(),
  });
  // Asks the browser not to clear the queue when the disk runs low.
  void navigator.storage.persist();

  async function close(): Promise<void> {
    tabs.close();
    db.close();
  }

  return {
    async load() {
      const tx = db.transaction(TABLES);
      const [rows, queued, progress] = await Promise.all([
        tx.objectStore('rows').getAll(),
        tx.objectStore('queue').getAll(),
        tx.objectStore('progress').get('pull'),
      ]);
      return { rows, queued, progress };
    },
    async commit(batch) {
      const { rows = [], queued = [], dequeued = [], progress } = batch;
      const tx = db.transaction(TABLES, 'readwrite', { durability: 'strict' });
      const [rowTable, queueTable] = [tx.objectStore('rows'), tx.objectStore('queue')];
      const writes = [
        ...dequeued.map((key) => () => queueTable.delete(key)),
        ...queued.map((entry) => () => queueTable.put(entry, entry.key)),
        ...rows.map((row) => () => rowTable.put(row, nameOf(row))),
        () => progress && tx.objectStore('progress').put(progress, 'pull'),
      ];
      // In slices, so that the screen can draw during a large import. It is still one transaction.
      async function writeAll(): Promise<void> {
        while (writes.length > 0) await Promise.all(writes.splice(0, WRITES_AT_ONCE).map((write) => write()));
      }
      await Promise.all([writeAll(), tx.done]);
      tabs.postMessage(batch);
    },
    exclusive: async (work) => navigator.locks.request(name, work),
    watch: (onWrite) => tabs.addEventListener('message', ({ data }: MessageEvent<Batch>) => onWrite(data)),
    close,
    wipe: () => close().then(() => deleteDB(name)),
  };
}

import type { Change } from '@godwit/core/records';
import { nameOf, oneAtATime, type Progress, type Queued } from '@godwit/core/sync';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { RecordStore } from './record-store.types';

const TABLES = ['rows', 'queue', 'progress'] as const;

type Table = (typeof TABLES)[number];

export async function openRecordStore(userId: string): Promise<RecordStore> {
  const name = `godwit-${userId}.db`;
  const db = await openDatabaseAsync(name, { useNewConnection: true });
  await db.execAsync(
    TABLES.map((table) => `create table if not exists "${table}" (key text primary key, value text not null);`).join(
      '',
    ),
  );
  // One connection has one transaction at a time, and any other query would land inside it.
  const inTurn = oneAtATime();

  async function readAll<T>(table: Table): Promise<T[]> {
    const found = await db.getAllAsync<{ value: string }>(`select value from "${table}"`);
    return found.map(({ value }) => JSON.parse(value) as T);
  }

  // One statement for all the values, since each call to the native side is slow.
  async function putAll<T>(table: Table, values: T[], keyOf: (value: T) => string): Promise<void> {
    if (values.length === 0) return;
    const byKey = Object.fromEntries(values.map((value) => [keyOf(value), value]));
    await db.runAsync(`insert or replace into "${table}" select key, value from json_each(?)`, JSON.stringify(byKey));
  }

  const close = (): Promise<void> => inTurn(() => db.closeAsync());

  return {
    load: async () => ({
      rows: await readAll<Change>('rows'),
      queued: await readAll<Queued>('queue'),
      progress: (await readAll<Progress>('progress'))[0],
    }),
    commit: ({ rows = [], queued = [], dequeued = [], progress }) =>
      inTurn(() =>
        db.withTransactionAsync(async () => {
          await db.runAsync(
            'delete from queue where key in (select value from json_each(?))',
            JSON.stringify(dequeued),
          );
          await putAll('queue', queued, ({ key }) => key);
          await putAll('rows', rows, nameOf);
          await putAll('progress', progress ? [progress] : [], () => 'pull');
        }),
      ),
    exclusive: oneAtATime(),
    close,
    wipe: () => close().then(() => deleteDatabaseAsync(name)),
  };
}

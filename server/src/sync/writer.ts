/*
 * The only way that a synced row is written.
 * The account's row is locked first and each changed row takes the next value of its counter, so stamps are given out in
 * the order that they commit and a pull can never pass over a row.
 */
import type { AnyRecord, Entity, Records } from '@godwit/core/records';

import type { Keyring } from '../crypto/keyring.ts';
import { firstRow, type Sql, transaction } from '../db/pool.ts';
import { signedOut } from '../http/errors.ts';
import { releaseFiles, removeUnnamed } from '../media/ledger.ts';
import type { Stores } from '../services.ts';
import { sealFields, unsealFields } from './sealed-fields.ts';
import { selectRecords, upsertRecords } from './tables.ts';

export type Writer = {
  /** The transaction that holds the lock. */
  sql: Sql;
  userId: string;
  /** The paths of the files that these writes have left without a record. */
  released: string[];
  /** The person's records whose id, or other id field, is one of `ids`. Deleted ones are included. */
  find: <E extends Entity>(entity: E, ids: string[], field?: string) => Promise<Records[E][]>;
  /** Writes whole records, each id once, and gives them back stamped. */
  store: <T extends AnyRecord>(entity: Entity, records: T[]) => Promise<T[]>;
};

export async function writeWithin<T>(
  sql: Sql,
  keyring: Keyring,
  userId: string,
  work: (writer: Writer) => Promise<T>,
): Promise<T> {
  const account = await firstRow<{ clock: Date; data_key: Buffer }>(
    sql,
    'select clock, data_key from accounts where id = $1 for no key update',
    [userId],
  );
  if (!account) throw signedOut();
  const key = keyring.unwrap(userId, account.data_key);
  const released: string[] = [];
  let clock = account.clock;

  const result = await work({
    sql,
    userId,
    released,
    async find<E extends Entity>(entity: E, ids: string[], field = 'id') {
      const records = await selectRecords(sql, entity, userId, field, ids);
      return records.map((record) => unsealFields(key, entity, record) as Records[E]);
    },
    async store(entity, records) {
      const stamped = records.map((record) => {
        clock = new Date(Math.max(clock.getTime() + 1, Date.now()));
        return { ...record, userId, syncedAt: clock.toISOString() };
      });
      if (stamped.length > 0)
        await upsertRecords(
          sql,
          entity,
          stamped.map((record) => sealFields(key, entity, record)),
        );
      released.push(...(await releaseFiles(sql, userId, entity, stamped)));
      return stamped;
    },
  });
  if (clock !== account.clock) await sql.query('update accounts set clock = $2 where id = $1', [userId, clock]);
  return result;
}

/** Runs `work` in one transaction, under the person's lock. Files that it released go once it has committed. */
export async function writeAs<T>(stores: Stores, userId: string, work: (writer: Writer) => Promise<T>): Promise<T> {
  const { result, released } = await transaction(stores.db, (sql) =>
    writeWithin(sql, stores.keyring, userId, async (writer) => ({
      result: await work(writer),
      released: writer.released,
    })),
  );
  // The write stands either way. A file that won't go now is left for the sweep.
  await removeUnnamed(stores, userId, released).catch(() => undefined);
  return result;
}

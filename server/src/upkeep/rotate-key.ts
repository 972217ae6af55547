import { checkMasterKey, type Keyring } from '../crypto/keyring.ts';
import { type Database, transaction } from '../db/pool.ts';

/** Wraps every account's key under a new master key, all or none, and gives their number. No file is rewritten. */
export function rotateMasterKey(db: Database, from: Keyring, to: Keyring): Promise<number> {
  return transaction(db, async (sql) => {
    await sql.query('lock table accounts in exclusive mode');
    await checkMasterKey(sql, from);
    const { rows } = await sql.query<{ id: string; data_key: Buffer }>('select id, data_key from accounts');
    await sql.query(
      `update accounts set data_key = rewrapped.key, master_key_id = $3
       from unnest($1::uuid[], $2::bytea[]) as rewrapped (id, key) where accounts.id = rewrapped.id`,
      [rows.map(({ id }) => id), rows.map(({ id, data_key: key }) => to.wrap(id, from.unwrap(id, key))), to.id],
    );
    return rows.length;
  });
}

import { createHmac, hkdfSync, randomBytes } from 'node:crypto';

import { firstRow, type Sql } from '../db/pool.ts';
import { seal, unseal } from './seal.ts';

export const KEY_BYTES = 32;

/** Everything that the master key is used for. */
export type Keyring = {
  /** Names the master key without giving it away. */
  id: string;
  wrap: (userId: string, dataKey?: Buffer) => Buffer;
  unwrap: (userId: string, wrapped: Buffer) => Buffer;
  /** A hash that can't be guessed at from a copy of the database. */
  keyedHash: (...parts: string[]) => Buffer;
};

export function createKeyring(masterKey: Buffer): Keyring {
  const derive = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', masterKey, '', `godwit ${purpose}`, KEY_BYTES));
  const [wrapping, hashing] = [derive('wrapping'), derive('hashing')];
  return {
    id: derive('id').toString('hex', 0, 8),
    wrap: (userId, dataKey = randomBytes(KEY_BYTES)) => seal(wrapping, userId, dataKey),
    unwrap: (userId, wrapped) => unseal(wrapping, userId, wrapped),
    keyedHash: (...parts) => createHmac('sha256', hashing).update(JSON.stringify(parts)).digest(),
  };
}

export async function checkMasterKey(sql: Sql, keyring: Keyring): Promise<void> {
  if (await firstRow(sql, 'select 1 from accounts where master_key_id <> $1 limit 1', [keyring.id])) {
    throw new Error(
      'MASTER_KEY is not the key that this database’s documents were encrypted with. Start again with that key.',
    );
  }
}

import { randomUUID } from 'node:crypto';

import type { SignedIn, User } from '@godwit/core/records';

import { firstRow, transaction } from '../db/pool.ts';
import type { Services } from '../services.ts';
import { selectRecords } from '../sync/tables.ts';
import { writeWithin } from '../sync/writer.ts';

/** The id of an address's account. The first sign-in makes the account, its key and its profile. */
export function accountFor(
  { db, keyring }: Services,
  email: string,
  displayName: string | null = null,
): Promise<string> {
  return transaction(db, async (sql) => {
    const id = randomUUID();
    const account = await firstRow<{ id: string }>(
      sql,
      `insert into accounts (id, email, data_key, master_key_id) values ($1, $2, $3, $4)
       on conflict (email) do update set email = excluded.email returning id`,
      [id, email, keyring.wrap(id), keyring.id],
    );
    if (account && account.id !== id) return account.id;

    // Stamped at the start of time, so that any edit is newer, whatever the device's clock says.
    const [updatedAt, createdAt] = [new Date(0).toISOString(), new Date().toISOString()];
    const user: User = { id, email, createdAt, displayName, units: 'km', docLock: false, updatedAt, deletedAt: null };
    await writeWithin(sql, keyring, id, (writer) => writer.store('users', [user]));
    return id;
  });
}

export async function profileOf({ db }: Services, userId: string): Promise<SignedIn['user']> {
  const [user] = await selectRecords(db, 'users', userId, 'id', [userId]);
  return user as User;
}

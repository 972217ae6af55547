import type { Stores } from '../services.ts';

export async function removeFolder({ db, media }: Stores, userId: string): Promise<void> {
  await media.removeAllOf(userId);
  await db.query('delete from folders_to_remove where user_id = $1', [userId]);
}

/** Every record, token and shared link goes with the account's row, and so does the key to its files. */
export async function deleteAccount(stores: Stores, userId: string): Promise<void> {
  await stores.db.query(
    `with account as (delete from accounts where id = $1 returning id, email),
          codes as (delete from sign_in_codes where email in (select email from account))
     insert into folders_to_remove select id from account`,
    [userId],
  );
  // The files can't be read any more. If they won't go now, the sweep takes them.
  await removeFolder(stores, userId).catch(() => undefined);
}

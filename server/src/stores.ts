import { checkMasterKey, createKeyring } from './crypto/keyring.ts';
import { migrate } from './db/migrate.ts';
import { openDatabase } from './db/pool.ts';
import { openMediaFolder } from './media/folder.ts';
import type { Stores } from './services.ts';
import type { Settings } from './settings.ts';

/** Opens the database and the media folder that the settings name, migrated and checked against the master key. */
export async function openStores(
  settings: Pick<Settings, 'DATABASE_URL' | 'MASTER_KEY' | 'MEDIA_DIR'>,
): Promise<Stores> {
  const db = openDatabase(settings.DATABASE_URL);
  await db.query('select').catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`PostgreSQL can’t be reached at DATABASE_URL: ${message || code}`);
  });
  const keyring = createKeyring(settings.MASTER_KEY);
  await migrate(db);
  await checkMasterKey(db, keyring);
  return { db, keyring, media: await openMediaFolder(settings.MEDIA_DIR) };
}

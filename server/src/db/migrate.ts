import { runner } from 'node-pg-migrate';

import { MIGRATIONS_DIR } from '../folders.ts';
import type { Database } from './pool.ts';

/** Applies the migrations that are missing. Processes that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const dbClient = await db.connect();
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    dbClient.release();
  }
}

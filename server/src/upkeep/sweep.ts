import { HOUR_MS } from '@godwit/core/calendar';
import type { FastifyInstance } from 'fastify';

import { removeFolder } from '../account/delete.ts';
import { firstRow } from '../db/pool.ts';
import { removeUnnamed } from '../media/ledger.ts';
import type { Services } from '../services.ts';

const EXPIRING = [
  'sign_in_codes',
  'nonces',
  'used_id_tokens',
  'counters',
  'access_tokens',
  'refresh_tokens',
  'sessions',
];

/** Removes expired rows, and files that no record names. Any number of processes may do this at once. */
export async function sweep(services: Services): Promise<void> {
  const { db, media } = services;
  for (const table of EXPIRING) await db.query(`delete from ${table} where expires_at < now()`);

  const { rows: deleted } = await db.query<{ user_id: string }>('select user_id from folders_to_remove');
  for (const { user_id: userId } of deleted) await removeFolder(services, userId);
  await media.dropStaged(new Date(Date.now() - HOUR_MS));
  for await (const { userId, paths } of media.list()) {
    // A server started on an empty or wrong database knows nobody, and must not take that to mean nothing is wanted.
    if (await firstRow(db, 'select 1 from accounts where id = $1', [userId]))
      await removeUnnamed(services, userId, paths);
  }
}

/** Sweeps once the app is listening, and then every hour until it closes. */
export function sweepHourly(app: FastifyInstance, services: Services): void {
  const run = (): void => void sweep(services).catch((err: unknown) => app.log.error({ err }, 'the sweep failed'));
  const timer = setInterval(run, HOUR_MS);
  app.addHook('onListen', async () => run());
  app.addHook('preClose', async () => clearInterval(timer));
}

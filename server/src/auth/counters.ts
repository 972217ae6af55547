// Limits are counted in PostgreSQL, so they hold across processes and restarts.
import { normalizeIP } from '@fastify/rate-limit';

import { firstRow } from '../db/pool.ts';
import { rateLimited } from '../http/errors.ts';
import type { Services } from '../services.ts';

export type Allowance = { of: string[]; max: number; per: 'minute' | 'hour' | 'day' };

type Counting = Pick<Services, 'db' | 'keyring'>;

/** Whom a request is counted against. One IPv6 connection holds a whole /64 of addresses, so they count as one. */
export function networkOf({ ip }: { ip: string }): string {
  return normalizeIP(ip);
}

/**
 * Counts one use of each allowance in turn, and refuses at the first that is spent.
 * List the narrowest first, so that someone who is already refused doesn't spend an allowance that others share.
 */
export async function spend({ db, keyring }: Counting, allowances: Allowance[], message: string): Promise<void> {
  for (const { of, max, per } of allowances) {
    const counted = await firstRow(
      db,
      `insert into counters as c (key, count, expires_at) values ($1, 1, now() + $2::interval)
       on conflict (key) do update
         set count = case when c.expires_at > now() then c.count + 1 else 1 end,
             expires_at = case when c.expires_at > now() then c.expires_at else excluded.expires_at end
         where c.count < $3 or c.expires_at <= now()
       returning 1`,
      [keyring.keyedHash(...of), `1 ${per}`, max],
    );
    if (!counted) throw rateLimited(message);
  }
}

export async function refund({ db, keyring }: Counting, allowances: Allowance[]): Promise<void> {
  const keys = allowances.map(({ of }) => keyring.keyedHash(...of));
  await db.query('update counters set count = count - 1 where key = any($1) and count > 0', [keys]);
}

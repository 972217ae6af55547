import { randomUUID } from 'node:crypto';

import { hashToken, randomToken } from '../crypto/tokens.ts';
import { firstRow, type Sql, transaction } from '../db/pool.ts';
import type { Services } from '../services.ts';

const ACCESS_MINUTES = 15;
export const IDLE_DAYS = 180;

export type Tokens = { userId: string; accessToken: string; refreshToken: string };

export type Session = {
  id: string;
  userId: string;
  signedInAt: Date;
  /** The account's sync counter and the server's epoch, read here so that a pull with nothing new is one query. */
  clock: Date;
  epoch: string;
  wrappedKey: Buffer;
};

async function storeTokens(sql: Sql, sessionId: string, generation: number, refreshToken: string): Promise<string> {
  const accessToken = randomToken();
  await sql.query(
    `with session as (
       update sessions set generation = $2, expires_at = now() + make_interval(days => $5) where id = $1 returning expires_at
     ), refresh as (
       insert into refresh_tokens (hash, session_id, generation, expires_at) select $3, $1, $2, expires_at from session
       on conflict (hash) do update set expires_at = excluded.expires_at
     )
     insert into access_tokens (hash, session_id, expires_at) values ($4, $1, now() + make_interval(mins => $6))`,
    [sessionId, generation, hashToken(refreshToken), hashToken(accessToken), IDLE_DAYS, ACCESS_MINUTES],
  );
  return accessToken;
}

export function startSession({ db }: Services, userId: string): Promise<Tokens> {
  return transaction(db, async (sql) => {
    const [id, refreshToken] = [randomUUID(), randomToken()];
    await sql.query('insert into sessions (id, user_id, expires_at) values ($1, $2, now())', [id, userId]);
    return { userId, refreshToken, accessToken: await storeTokens(sql, id, 0, refreshToken) };
  });
}

/**
 * Swaps a refresh token for its successor. The reply may be lost, so a token gives the same successor until that one is used.
 * Any older token must have been copied, and ends the session.
 */
export function refreshSession({ db, keyring }: Services, token: string): Promise<Tokens | undefined> {
  return transaction(db, async (sql) => {
    const found = await firstRow<{ id: string; user_id: string; latest: number; generation: number }>(
      sql,
      `select s.id, s.user_id, s.generation as latest, t.generation
       from refresh_tokens t join sessions s on s.id = t.session_id
       where t.hash = $1 and t.expires_at > now() for update of s`,
      [hashToken(token)],
    );
    if (!found) return undefined;
    if (found.generation < found.latest - 1) {
      await sql.query('delete from sessions where id = $1', [found.id]);
      return undefined;
    }
    const refreshToken = keyring.keyedHash('successor', token).toString('base64url');
    const accessToken = await storeTokens(sql, found.id, found.generation + 1, refreshToken);
    return { userId: found.user_id, accessToken, refreshToken };
  });
}

/** Ends the sessions that any of these access or refresh tokens belong to. */
export async function endSession({ db }: Services, tokens: string[]): Promise<void> {
  await db.query(
    `delete from sessions where id in (
       select session_id from refresh_tokens where hash = any($1) union select session_id from access_tokens where hash = any($1)
     )`,
    [tokens.map(hashToken)],
  );
}

export function findSession({ db }: Services, accessToken: string): Promise<Session | undefined> {
  return firstRow<Session>(db, {
    name: 'find-session',
    text: `select s.id, s.user_id as "userId", s.signed_in_at as "signedInAt", a.clock, a.data_key as "wrappedKey",
                  (select id from epoch) as epoch
           from access_tokens t join sessions s on s.id = t.session_id join accounts a on a.id = s.user_id
           where t.hash = $1 and t.expires_at > now()`,
    values: [hashToken(accessToken)],
  });
}

export async function countOtherSessions({ db }: Services, { id, userId }: Session): Promise<number> {
  const query = 'select from sessions where user_id = $1 and id <> $2 and expires_at > now()';
  return (await db.query(query, [userId, id])).rows.length;
}

export async function endOtherSessions({ db }: Services, { id, userId }: Session): Promise<void> {
  await db.query('delete from sessions where user_id = $1 and id <> $2', [userId, id]);
}

import { type AnyRecord, ENTITIES, type Entity, RULES } from '@godwit/core/records';

import type { Session } from '../auth/sessions.ts';
import type { Services } from '../services.ts';
import { unsealFields } from './sealed-fields.ts';
import { TABLES } from './tables.ts';

export const PAGE_ROWS = 2500;

type Row = { entity: Entity; record: string };

// One statement, so that every table is read from the same snapshot.
const CHANGES_SINCE = `select entity, record from (${ENTITIES.map(
  (entity) =>
    `(select '${entity}' as entity, synced_at, ${TABLES[entity].asJson}::text as record from ${entity}
      where user_id = $1 and synced_at > $2 order by synced_at limit $3)`,
).join(' union all ')}) changes order by synced_at limit $3`;

/** A page of changes as JSON text. PostgreSQL writes each record, and only those with sealed fields are read on the way. */
export async function pullPage(
  { db, keyring }: Services,
  session: Session,
  since: string,
  limit: number,
): Promise<string> {
  const { userId, clock, epoch, wrappedKey } = session;
  const hasNews = clock.toISOString() > since;
  const found = hasNews
    ? (await db.query<Row>({ name: 'changes-since', text: CHANGES_SINCE, values: [userId, since, limit + 1] })).rows
    : [];
  const page = found.slice(0, limit);

  let key: Buffer | undefined;
  const changes = page.map(({ entity, record }) => {
    if (!RULES[entity].sealedFields) return `{"entity":"${entity}","record":${record}}`;
    key ??= keyring.unwrap(userId, wrappedKey);
    return JSON.stringify({ entity, record: unsealFields(key, entity, JSON.parse(record) as AnyRecord) });
  });
  const last = page.at(-1);
  const cursor = last ? (JSON.parse(last.record) as AnyRecord).syncedAt : since;
  const rest = JSON.stringify({ cursor, hasMore: found.length > limit, serverTime: new Date(), epoch });
  return `{"changes":[${changes.join(',')}],${rest.slice(1)}`;
}

import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';

import { type AnyRecord, ENTITIES, type Entity, RULES } from '@godwit/core/records';
import { oneAtATime } from '@godwit/core/sync';
import pg from 'pg';

import type { Session } from '../auth/sessions.ts';
import { type Database, firstRow } from '../db/pool.ts';
import type { Services } from '../services.ts';
import { unsealFields } from './sealed-fields.ts';
import { TABLES } from './tables.ts';

export const PAGE_ROWS = 2500;
const FEW_ROWS = 100;
const CHUNK_CHARACTERS = 60_000;

type Row = { entity: Entity; record: string };

// One statement, so that every table is read from the same snapshot.
const CHANGES_SINCE = `select entity, record from (${ENTITIES.map(
  (entity) =>
    `(select '${entity}' as entity, synced_at, ${TABLES[entity].asJson}::text as record from ${entity}
      where user_id = $1 and synced_at > $2 order by synced_at limit $3)`,
).join(' union all ')}) changes order by synced_at limit $3`;

// An index alone answers this.
const IS_LONG_READ = `select from (${ENTITIES.map((entity) => `select from ${entity} where user_id = $1 and synced_at > $2`).join(' union all ')}) changes offset ${FEW_ROWS} limit 1`;

// Two lanes, so that PostgreSQL can start on one log while another is still on its way here.
const lanes = [oneAtATime(), oneAtATime()];
let longReads = 0;

async function eachRow(db: Database, query: pg.QueryConfig, take: (row: Row) => void): Promise<void> {
  const client = await db.connect();
  let failure: unknown;
  const reading = client.query(new pg.Query<Row>(query)).on('row', (row) => {
    // Thrown from inside the socket's own handler, it would end the process.
    try {
      take(row);
    } catch (error) {
      failure ??= error;
    }
  });
  await once(reading, 'end').finally(() => client.release());
  if (failure) throw failure;
}

/**
 * A page of changes as JSON. PostgreSQL writes each record, and only those with sealed fields are read on the way.
 * Rows become bytes as they arrive, and long reads take turns, so that whole logs don't pile up in memory.
 */
export async function pullPage(
  { db, keyring }: Services,
  session: Session,
  since: string,
  limit: number,
): Promise<string | Readable> {
  const { userId, clock, epoch, wrappedKey } = session;
  let bytes: PassThrough | undefined;
  let [text, count] = ['{"changes":[', 0];
  let last: string | undefined;

  function take({ entity, record }: Row): void {
    if ((count += 1) > limit) return;
    const plain = RULES[entity].sealedFields
      ? JSON.stringify(unsealFields(keyring.unwrap(userId, wrappedKey), entity, JSON.parse(record) as AnyRecord))
      : record;
    text += `${last ? ',' : ''}{"entity":"${entity}","record":${plain}}`;
    last = record;
    if (text.length < CHUNK_CHARACTERS) return;
    (bytes ??= new PassThrough()).write(text);
    text = '';
  }

  if (clock.toISOString() > since) {
    const read = (): Promise<void> =>
      eachRow(db, { name: 'changes-since', text: CHANGES_SINCE, values: [userId, since, limit + 1] }, take);
    const isLong = await firstRow(db, { name: 'is-long-read', text: IS_LONG_READ, values: [userId, since] });
    await (isLong ? lanes[(longReads += 1) % lanes.length](read) : read());
  }

  const cursor = last ? (JSON.parse(last) as AnyRecord).syncedAt : since;
  text += `],${JSON.stringify({ cursor, hasMore: count > limit, serverTime: new Date(), epoch }).slice(1)}`;
  return bytes?.end(text) ?? text;
}

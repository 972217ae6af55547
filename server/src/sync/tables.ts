// The SQL for every synced table. Table and column names come from the entities' schemas, never from a request.
import { type AnyRecord, ENTITIES, type Entity, RULES } from '@godwit/core/records';

import type { Sql } from '../db/pool.ts';

const STAMPS = ['updatedAt', 'deletedAt', 'syncedAt'];

const columnOf = (field: string): string => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

function describe(entity: Entity): { content: string[]; columns: [field: string, column: string][]; asJson: string } {
  const { schema, serverFields = {} } = RULES[entity];
  const content = [...Object.keys(schema.shape), ...Object.keys(serverFields)];
  const columns = ['id', 'userId', ...STAMPS, ...content].map((field): [string, string] => [field, columnOf(field)]);
  const values = columns.map(([field, column]) =>
    STAMPS.includes(field)
      ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
      : `"${column}" as "${field}"`,
  );
  return { content, columns, asJson: `(select row_to_json(fields) from (select ${values.join(', ')}) fields)` };
}

export const TABLES = Object.fromEntries(ENTITIES.map((entity) => [entity, describe(entity)])) as Record<
  Entity,
  ReturnType<typeof describe>
>;

/** A person's records whose `field` is one of `ids`, deleted ones included. Sealed fields stay sealed. */
export async function selectRecords(
  sql: Sql,
  entity: Entity,
  userId: string,
  field: string,
  ids: string[],
): Promise<AnyRecord[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql.query<{ record: AnyRecord }>(
    `select ${TABLES[entity].asJson} as record from ${entity} where user_id = $1 and ${columnOf(field)} = any($2::uuid[])`,
    [userId, ids],
  );
  return rows.map(({ record }) => record);
}

export async function upsertRecords(sql: Sql, entity: Entity, records: AnyRecord[]): Promise<void> {
  const { columns } = TABLES[entity];
  const rows = records.map((record) => Object.fromEntries(columns.map(([field, column]) => [column, record[field]])));
  await sql.query(
    `insert into ${entity} select * from json_populate_recordset(null::${entity}, $1)
     on conflict (user_id, id) do update set ${columns.map(([, column]) => `"${column}" = excluded."${column}"`).join(', ')}`,
    [JSON.stringify(rows)],
  );
}

/** How many living records each of these groups holds, under the entity's limit. */
export async function countGroups(
  sql: Sql,
  entity: Entity,
  userId: string,
  groups: string[],
): Promise<Map<string, number>> {
  if (groups.length === 0) return new Map();
  const per = RULES[entity].limit?.per;
  const group = per ? columnOf(per) : `'account'::text`;
  const { rows } = await sql.query<{ name: string; count: number }>(
    `select ${group} as name, count(*)::int from ${entity} where user_id = $1 and deleted_at is null and ${group} = any($2) group by 1`,
    [userId, [...new Set(groups)]],
  );
  return new Map(rows.map(({ name, count }) => [name, count]));
}

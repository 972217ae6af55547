// The `files` table says which stored files a record names. Files are kept and removed only under their owner's lock.
import { type FileEntity, type FileMime, PATH_FIELDS } from '@godwit/core/files';
import type { AnyRecord, Entity } from '@godwit/core/records';

import { firstRow, type Sql, transaction } from '../db/pool.ts';
import type { Stores } from '../services.ts';

export type StoredFile = { path: string; mime: FileMime; bytes: number };

export function findFile(sql: Sql, userId: string, path: string): Promise<StoredFile | undefined> {
  return firstRow(sql, 'select path, mime, bytes from files where user_id = $1 and path = $2', [userId, path]);
}

export async function listFiles(sql: Sql, userId: string): Promise<StoredFile[]> {
  return (await sql.query<StoredFile>('select path, mime, bytes from files where user_id = $1', [userId])).rows;
}

export async function enterFile(sql: Sql, entity: Entity, record: AnyRecord, file: StoredFile): Promise<void> {
  await sql.query(
    `insert into files (path, user_id, entity, record_id, mime, bytes) values ($1, $2, $3, $4, $5, $6)
     on conflict (path) do update set mime = excluded.mime, bytes = excluded.bytes`,
    [file.path, record.userId, entity, record.id, file.mime, file.bytes],
  );
}

export async function bytesUsed(sql: Sql, userId: string): Promise<number> {
  const query = 'select sum(bytes)::float8 as bytes from files where user_id = $1';
  return (await firstRow<{ bytes: number | null }>(sql, query, [userId]))?.bytes ?? 0;
}

/** Strikes out the files that these records, as just written, no longer name. Gives their paths. */
export async function releaseFiles(sql: Sql, userId: string, entity: Entity, records: AnyRecord[]): Promise<string[]> {
  if (!(entity in PATH_FIELDS) || records.length === 0) return [];
  const fields = Object.values(PATH_FIELDS[entity as FileEntity]);
  const named = records.flatMap((record) => fields.flatMap((field) => record[field] ?? []));
  const { rows } = await sql.query<{ path: string }>(
    'delete from files where user_id = $1 and entity = $2 and record_id = any($3) and path <> all($4) returning path',
    [userId, entity, records.map(({ id }) => id), named],
  );
  return rows.map(({ path }) => path);
}

/** Removes from the store those of a person's paths that no record names. */
export async function removeUnnamed({ db, media }: Stores, userId: string, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  await transaction(db, async (sql) => {
    await sql.query('select from accounts where id = $1 for no key update', [userId]);
    const { rows } = await sql.query<{ path: string }>(
      'select unnest($1::text[]) as path except select path from files where path = any($1)',
      [paths],
    );
    for (const { path } of rows) await media.remove(path);
  });
}

import { userInfo } from 'node:os';

import pg from 'pg';

const CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 10_000;

export type Database = pg.Pool;
/** The pool, or one connection inside a transaction. */
export type Sql = Pick<pg.PoolClient, 'query'>;

// As psql does. pg's own default is $USER, which services and containers leave unset.
pg.defaults.user ??= userInfo().username;

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({ connectionString: url, max: CONNECTIONS, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A cut connection fails the query that is using it. Without these listeners it would also end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function transaction<T>(db: Database, work: (sql: Sql) => Promise<T>): Promise<T> {
  const client = await db.connect();
  let broken = false;
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** The first row of a query, if there is one. */
export async function firstRow<T extends pg.QueryResultRow>(
  sql: Sql,
  query: string | pg.QueryConfig,
  values?: unknown[],
): Promise<T | undefined> {
  return (await sql.query<T>(query, values)).rows[0];
}

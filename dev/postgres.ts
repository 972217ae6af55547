// Dev and the tests make databases of their own on the server that DATABASE_URL names, and never touch the one that it names.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { openDatabase } from '@godwit/server/db/pool';
import pg from 'pg';

// Linux packages trust the operating system's user on this socket, and ask for a password over TCP.
const SOCKET_DIR = '/var/run/postgresql';
const EXAMPLE = 'postgres://user:password@localhost:5432/postgres';
const ALREADY_EXISTS = '42P04';

const local = `postgres://localhost/postgres${existsSync(`${SOCKET_DIR}/.s.PGSQL.5432`) ? `?host=${SOCKET_DIR}` : ''}`;
const serverUrl = process.env.DATABASE_URL || local;

function adviceFor({ code, message }: pg.DatabaseError): string {
  if (!URL.canParse(serverUrl)) return `DATABASE_URL isn’t an address: set it to one such as ${EXAMPLE}.`;
  const role = decodeURIComponent(new URL(serverUrl).username) || userInfo().username;
  if (code === '28P01' || /password/i.test(message))
    return `PostgreSQL wants the right password for ${role}: put it in DATABASE_URL, as in ${EXAMPLE}.`;
  if (code === '28000')
    return `PostgreSQL doesn’t accept the role ${role}: make it with “sudo -u postgres createuser -d ${role}”, or name another in DATABASE_URL.`;
  if (code === '42501')
    return `The role ${role} may not create databases: allow it with “sudo -u postgres psql -c 'alter role "${role}" createdb'”.`;
  if (code === '3D000') return 'The database in DATABASE_URL doesn’t exist: name one that does, such as postgres.';
  return `PostgreSQL isn’t answering (${message || code}): start it, or set DATABASE_URL to its address, such as ${EXAMPLE}.`;
}

async function administer(statement: string): Promise<void> {
  const db = openDatabase(serverUrl);
  try {
    await db.query(statement);
  } catch (error) {
    if ((error as pg.DatabaseError).code !== ALREADY_EXISTS) throw new Error(adviceFor(error as pg.DatabaseError));
  } finally {
    await db.end();
  }
}

/** Makes a database unless it exists, and gives its address. */
export async function createDatabase(name: string): Promise<string> {
  await administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  return Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
}

export function dropDatabase(name: string): Promise<void> {
  return administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sweep } from '@godwit/server/upkeep/sweep';
import { expect, test } from 'vitest';

import { download, saveDocumentWithFile } from '../support/stored-files.ts';
import { serverForFile } from '../support/test-file-server.ts';
import { signIn } from '../support/travellers.ts';

const server = await serverForFile();

test('the sweep removes stale and unnamed files, but not an upload under way or a folder that this database doesn’t know', async () => {
  const ada = await signIn(server);
  const { path, bytes } = await saveDocumentWithFile(ada);
  const stranger = randomUUID();
  mkdirSync(join(server.mediaDir, stranger));
  const files = [
    [ada.user.id, 'unnamed'],
    ['staging', 'stale'],
    ['staging', 'fresh'],
    [stranger, 'theirs'],
  ].map((parts) => join(server.mediaDir, ...parts));
  for (const file of files) writeFileSync(file, 'bytes');
  utimesSync(files[1], 0, 0);
  await sweep(server.services);
  expect(files.map((file) => existsSync(file))).toEqual([false, false, true, true]);
  expect((await download(ada, path)).equals(bytes)).toBe(true);
});

test('the sweep removes rows once they expire, from every table that has such rows', async () => {
  const ada = await signIn(server);
  await Promise.all([ada.call('POST', '/auth/code', { email: ada.email }), ada.call('POST', '/auth/nonce')]);
  await server.db.query("insert into used_id_tokens values ('used', now() + interval '1 hour')");
  const { rows: tables } = await server.db.query(
    "select table_name as name from information_schema.columns where column_name = 'expires_at'",
  );
  const inEach = (statement) =>
    Promise.all(tables.map(async ({ name }) => (await server.db.query(statement(name))).rowCount > 0));

  await sweep(server.services);
  expect(await inEach((name) => `update ${name} set expires_at = now() - interval '1 second'`)).toEqual(
    tables.map(() => true),
  );
  await sweep(server.services);
  expect(await inEach((name) => `select from ${name}`)).toEqual(tables.map(() => false));
});

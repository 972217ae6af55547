import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabase } from '@godwit/server/db/pool';

import { apiClient } from '../../dev/api-client.ts';
import { createDatabase } from '../../dev/postgres.ts';
import { startProductionServer } from './production-server.ts';

/** Today's server, started on an earlier release's database and media folder, with a client on that release's sign-in. */
export async function startOnSample({ folder, read, masterKey, refreshToken }, nodeArguments) {
  const server = await startProductionServer({ MASTER_KEY: masterKey }, nodeArguments);
  await server.process.stop();
  await server.database.drop();
  const db = openDatabase(await createDatabase(server.database.name));
  await db.query(String(read('database.sql')));
  // However long ago the sample was made, its sign-ins are still in use.
  for (const table of ['sessions', 'refresh_tokens'])
    await db.query(`update public.${table} set expires_at = now() + interval '1 day'`);
  await db.end();
  cpSync(join(folder, 'media'), server.settings.MEDIA_DIR, { recursive: true });
  await server.restart();

  const { accessToken } = await (await apiClient(server.url).call('POST', '/auth/refresh', { refreshToken })).json();
  return { ...server, owner: apiClient(server.url, accessToken) };
}

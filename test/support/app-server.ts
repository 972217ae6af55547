import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildApp } from '@godwit/server';
import { createKeyring } from '@godwit/server/crypto/keyring';
import { migrate } from '@godwit/server/db/migrate';
import { openDatabase } from '@godwit/server/db/pool';
import { openMediaFolder } from '@godwit/server/media/folder';
import { limitsSchema } from '@godwit/server/settings';

import { throwAwayDatabase } from './database.ts';

/** The real app in this process, with a database and a folder of its own. It keeps the mail that it sends and the lines that it logs. */
export async function startAppServer(overrides = {}) {
  const database = await throwAwayDatabase();
  const db = openDatabase(database.url);
  await migrate(db);
  const mediaDir = await mkdtemp(join(tmpdir(), 'godwit-media-'));
  const [mails, logs] = [[], []];
  const services = {
    db,
    keyring: createKeyring(randomBytes(32)),
    mailer: { send: async (mail) => void mails.push(mail) },
    media: await openMediaFolder(mediaDir),
    providers: [],
    publicUrl: 'http://localhost',
    limits: limitsSchema.parse({ SIGN_INS_PER_IP_HOUR: 10_000 }),
    log: { level: 'info', stream: { write: (line) => logs.push(line) } },
    ...overrides,
  };
  const app = await buildApp(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  async function stop() {
    app.server.closeAllConnections();
    await app.close();
    await db.end();
    await Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);
  }
  return { url, app, db, database, mediaDir, services, mails, logs, stop };
}

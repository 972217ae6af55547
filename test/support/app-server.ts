import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildApp } from '@godwit/server';
import { limitsSchema } from '@godwit/server/settings';
import { openStores } from '@godwit/server/stores';

import { throwAwayDatabase } from './database.ts';

/** The real app in this process, with a database and a folder of its own. It keeps the mail that it sends and the lines that it logs. */
export async function startAppServer(overrides = {}) {
  const database = await throwAwayDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'godwit-media-'));
  const stores = await openStores({ DATABASE_URL: database.url, MASTER_KEY: randomBytes(32), MEDIA_DIR: mediaDir });
  const { db } = stores;
  const [mails, logs] = [[], []];
  const services = {
    ...stores,
    mailer: { send: async (mail) => void mails.push(mail) },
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

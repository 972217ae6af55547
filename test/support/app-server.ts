import { randomBytes } from 'node:crypto';

import { buildApp } from '@godwit/server';
import { createKeyring } from '@godwit/server/crypto/keyring';
import { migrate } from '@godwit/server/db/migrate';
import { openDatabase } from '@godwit/server/db/pool';
import { limitsSchema } from '@godwit/server/settings';

import { throwAwayDatabase } from './database.ts';

/** The real app in this process, on a database of its own. It keeps the mail that it sends and the lines that it logs. */
export async function startAppServer(overrides = {}) {
  const database = await throwAwayDatabase();
  const db = openDatabase(database.url);
  await migrate(db);
  const [mails, logs] = [[], []];
  const services = {
    db,
    keyring: createKeyring(randomBytes(32)),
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
    await database.drop();
  }
  return { url, app, db, database, services, mails, logs, stop };
}

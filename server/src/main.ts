import { buildApp } from './app.ts';
import { configuredProviders } from './auth/providers.ts';
import { checkMasterKey, createKeyring } from './crypto/keyring.ts';
import { migrate } from './db/migrate.ts';
import { openDatabase } from './db/pool.ts';
import { WEB_APP_DIR } from './folders.ts';
import { smtpMailer } from './mail/smtp.ts';
import { openMediaFolder } from './media/folder.ts';
import { readSettings } from './settings.ts';

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const db = openDatabase(settings.DATABASE_URL);
  const keyring = createKeyring(settings.MASTER_KEY);
  await migrate(db);
  await checkMasterKey(db, keyring);

  const app = await buildApp({
    db,
    keyring,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    media: await openMediaFolder(settings.MEDIA_DIR),
    providers: configuredProviders(settings),
    publicUrl: settings.PUBLIC_URL,
    limits: settings,
    trustedProxies: settings.TRUSTED_PROXIES,
    webAppDir: WEB_APP_DIR,
    log: { level: 'info', stream: process.stdout },
  });
  app.addHook('onClose', () => db.end());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

start().catch((error: Error) => {
  console.error(`Godwit can’t start. ${error.message || String(error)}`);
  process.exit(1);
});

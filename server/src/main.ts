import { buildApp, type Services } from './app.ts';
import { configuredProviders } from './auth/providers.ts';
import { WEB_APP_DIR } from './folders.ts';
import { closeOnSignal } from './http/shutdown.ts';
import { smtpMailer } from './mail/smtp.ts';
import { readSettings } from './settings.ts';
import { openStores } from './stores.ts';
import { sweepHourly } from './upkeep/sweep.ts';

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const services: Services = {
    ...(await openStores(settings)),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    providers: configuredProviders(settings),
    publicUrl: settings.PUBLIC_URL,
    limits: settings,
    trustedProxies: settings.TRUSTED_PROXIES,
    webAppDir: WEB_APP_DIR,
    log: { level: 'info', stream: process.stdout },
  };
  const app = await buildApp(services);
  app.addHook('onClose', () => services.db.end());
  sweepHourly(app, services);
  closeOnSignal(app);
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

start().catch((error: Error) => {
  console.error(`Godwit can’t start. ${error.message}`);
  process.exit(1);
});

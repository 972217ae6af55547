import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { buildSharedPage } from '../server/page/build.ts';
import { pageIsReady, startMetro } from './metro.ts';
import { freePort } from './ports.ts';
import { seedSampleTraveller } from './sample/seed.ts';
import { buildDevServer, resetDevData } from './server.ts';

// Where a phone's development build looks for its bundle.
const PHONE_METRO_PORT = 8081;

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('This computer has no network address: join the phone’s network, or leave out --lan.');
  return found.address;
}

async function start(): Promise<void> {
  const { lan = false, reset } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  }).values;
  const port = await freePort(Number(process.env.PORT ?? 3000));
  const metroPort = await freePort(lan ? PHONE_METRO_PORT : 0);
  const [serverUrl, metroUrl] = [`http://${lan ? lanAddress() : 'localhost'}:${port}`, `http://localhost:${metroPort}`];

  if (reset) await resetDevData();
  await buildSharedPage();
  const app = await buildDevServer(serverUrl, metroUrl);
  await app.listen({ host: lan ? '0.0.0.0' : 'localhost', port });

  console.log('Bundling the app. The first time takes about a minute.');
  const metro = await startMetro({ port: metroPort, lan, serverUrl });
  metro.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  await seedSampleTraveller(`http://localhost:${port}`);
  await pageIsReady(metroUrl);
  console.log(`\nGodwit is ready at http://localhost:${port}`);
  console.log('Press “Sample traveller”, or use any email address and read its code here. Ctrl-C stops everything.');
  if (lan) console.log(`A development build on a phone on this network reaches it at ${serverUrl}`);
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

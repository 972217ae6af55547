// The server's dev entry point: the real app, handed a mailer that prints and the sample traveller's provider.
import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { buildApp } from '@godwit/server';
import { limitsSchema } from '@godwit/server/settings';
import { openStores } from '@godwit/server/stores';
import type { FastifyInstance } from 'fastify';
import { createProxyServer } from 'http-proxy-3';

import { createDatabase, dropDatabase } from './postgres.ts';
import { sampleIdToken, sampleProvider } from './sample-provider.ts';
import { terminalMailer } from './terminal-mailer.ts';

const MASTER_KEY = Buffer.from('a key for development, not secret').subarray(0, 32);
const MEDIA_DIR = fileURLToPath(new URL('.media', import.meta.url));
// Each checkout has its own.
const DATABASE = `godwit_dev_${createHash('sha256')
  .update(import.meta.url)
  .digest('hex')
  .slice(0, 8)}`;

export async function resetDevData(): Promise<void> {
  await dropDatabase(DATABASE);
  await rm(MEDIA_DIR, { recursive: true, force: true });
}

/** Whatever is not the API goes to Metro, so that the app and the API share one address, as in production. */
function passPagesTo(app: FastifyInstance, metroUrl: string): void {
  const metro = createProxyServer({ target: metroUrl });
  metro.on('error', (_error, _request, response) => response.destroy());
  app.get('/*', (request, reply) => {
    reply.hijack();
    // In development Metro loads a lazy part of the app with eval, which the policy forbids.
    reply.raw.removeHeader('content-security-policy');
    metro.web(request.raw, reply.raw);
  });
  app.server.on('upgrade', (request, socket, head) => metro.ws(request, socket, head));
}

export async function buildDevServer(publicUrl: string, metroUrl: string): Promise<FastifyInstance> {
  const stores = await openStores({ DATABASE_URL: await createDatabase(DATABASE), MASTER_KEY, MEDIA_DIR });
  const app = await buildApp({
    ...stores,
    mailer: terminalMailer,
    providers: [sampleProvider],
    publicUrl,
    limits: limitsSchema.parse(process.env),
    log: { level: 'warn', stream: process.stdout },
  });
  app.addHook('onClose', () => stores.db.end());
  app.post<{ Body: { nonce: string } }>('/dev/sample-id-token', async ({ body }) => ({
    idToken: await sampleIdToken(body.nonce),
  }));
  passPagesTo(app, metroUrl);
  return app;
}

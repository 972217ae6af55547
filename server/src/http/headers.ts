import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Services } from '../services.ts';

export async function securityHeaders(app: FastifyInstance, { publicUrl }: Services): Promise<void> {
  const secure = publicUrl.startsWith('https:');
  await app.register(helmet, {
    strictTransportSecurity: secure,
    // Any opener policy cuts Google's sign-in window off from the page that opened it, once it comes back here.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        // Pickers hand over blob: addresses, and the PDF and barcode readers use WebAssembly.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // The HEIC decoder starts its worker from a blob.
        workerSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
  // Android keeps an HTTP cache on disk. Whatever may be cached says so itself.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import type { Services } from '../services.ts';
import { notFound } from './errors.ts';

const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;
const NAMES_A_FILE = /^[^?]*\.\w+(\?|$)/;

/** Serves the browser app: its files by name, and its page for any other address that a browser opens. */
export async function servePages(app: FastifyInstance, { webAppDir }: Services): Promise<void> {
  if (webAppDir) {
    await app.register(fastifyStatic, {
      root: webAppDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header('cache-control', NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === 'GET' &&
      !NAMES_A_FILE.test(request.url) &&
      !request.headers.accept?.startsWith('application/json');
    if (!webAppDir || !wantsPage) throw notFound();
    return reply.sendFile('index.html');
  });
}

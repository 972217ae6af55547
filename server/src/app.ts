import cookie from '@fastify/cookie';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './account/routes.ts';
import { signedInOnly } from './auth/guard.ts';
import { authRoutes } from './auth/routes.ts';
import { compressReplies } from './http/compression.ts';
import { acceptEmptyJson, answerError, validateWithZod } from './http/errors.ts';
import { securityHeaders } from './http/headers.ts';
import { healthRoutes } from './http/health.ts';
import { loggerOptions } from './http/logging.ts';
import { describeRoutes } from './http/openapi.ts';
import { servePages } from './http/pages.ts';
import { mediaRoutes } from './media/routes.ts';
import type { Services } from './services.ts';
import { sharingRoutes } from './sharing/routes.ts';
import { syncRoutes } from './sync/routes.ts';

export type { Services };

// A phone that loses its signal in the middle of an upload never says so.
const SILENCE_MS = 120_000;

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = fastify({
    logger: loggerOptions(services),
    trustProxy: services.trustedProxies?.length ? services.trustedProxies : false,
    connectionTimeout: SILENCE_MS,
    frameworkErrors: answerError,
    // A file's name holds two ids.
    routerOptions: { maxParamLength: 200 },
  });
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  acceptEmptyJson(app);
  await securityHeaders(app, services);
  await app.register(cookie);
  await compressReplies(app);
  await describeRoutes(app, services);

  await app.register(healthRoutes, services);
  await app.register(authRoutes, services);
  await app.register(sharingRoutes, services);
  await app.register(async (owners) => {
    signedInOnly(owners, services);
    await owners.register(syncRoutes, services);
    await owners.register(mediaRoutes, services);
    await owners.register(accountRoutes, services);
  });
  await servePages(app, services);
  return app;
}

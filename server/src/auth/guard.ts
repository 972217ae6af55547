import type { FastifyInstance, FastifyRequest } from 'fastify';

import { signedOut } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { findSession, type Session } from './sessions.ts';

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Refuses every route of a scope to anyone without a live access token, before the body is read. */
export function signedInOnly(scope: FastifyInstance, services: Services): void {
  scope.decorateRequest('session', null);
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const token = bearerToken(request);
    const session = token && (await findSession(services, token));
    if (!session) throw signedOut();
    request.setDecorator('session', session);
  });
}

/** Throws outside a `signedInOnly` scope, so a route that was left unguarded fails closed. */
export function sessionOf(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}

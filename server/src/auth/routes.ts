import {
  codeRequestSchema,
  loginSchema,
  SESSION_HEADER,
  type SignedIn,
  signedInSchema,
  socialLoginSchema,
} from '@godwit/core/records';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { signedOut } from '../http/errors.ts';
import type { Routes } from '../http/routes.ts';
import { accountFor, profileOf } from './accounts.ts';
import { redeemCode, sendCode } from './codes.ts';
import { networkOf } from './counters.ts';
import { bearerToken } from './guard.ts';
import { endSession, IDLE_DAYS, refreshSession, startSession, type Tokens } from './sessions.ts';
import { accountForIdToken, issueNonce } from './social.ts';

const COOKIE = 'godwit_refresh';
const DAY_SECONDS = 86_400;

const refreshBody = z.object({ refreshToken: z.string().nullish() }).nullish();
const response = { 200: signedInSchema };

// Another site can't make a browser send a custom header, so the cookie counts only beside one.
const wantsCookie = (request: FastifyRequest): boolean => request.headers[SESSION_HEADER] === 'cookie';

function refreshTokenOf(request: FastifyRequest, body: z.output<typeof refreshBody>): string | undefined {
  return body?.refreshToken ?? (wantsCookie(request) ? request.cookies[COOKIE] : undefined);
}

export const authRoutes: Routes = async (app, services) => {
  const cookie = {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: services.publicUrl.startsWith('https:'),
  } as const;

  async function signedIn(reply: FastifyReply, { userId, accessToken, refreshToken }: Tokens): Promise<SignedIn> {
    const user = await profileOf(services, userId);
    if (!wantsCookie(reply.request)) return { accessToken, refreshToken, user };
    reply.setCookie(COOKIE, refreshToken, { ...cookie, maxAge: IDLE_DAYS * DAY_SECONDS });
    return { accessToken, user };
  }

  app.post(
    '/auth/code',
    {
      schema: {
        summary: 'Email a sign-in code',
        body: codeRequestSchema,
        response: { 200: z.object({ challengeId: z.string() }) },
      },
    },
    async (request) => ({ challengeId: await sendCode(services, request.body.email, networkOf(request)) }),
  );

  app.post(
    '/auth/login',
    { schema: { summary: 'Sign in with a code', body: loginSchema, response } },
    async (request, reply) => {
      const email = await redeemCode(services, request.body.challengeId, request.body.code, networkOf(request));
      return signedIn(reply, await startSession(services, await accountFor(services, email)));
    },
  );

  app.post(
    '/auth/nonce',
    { schema: { summary: 'Get a nonce for a social sign-in', response: { 200: z.object({ nonce: z.string() }) } } },
    async (request) => ({ nonce: await issueNonce(services, networkOf(request)) }),
  );

  app.post(
    '/auth/social',
    { schema: { summary: 'Sign in with an ID token', body: socialLoginSchema, response } },
    async ({ body }, reply) => signedIn(reply, await startSession(services, await accountForIdToken(services, body))),
  );

  app.post(
    '/auth/refresh',
    { schema: { summary: 'Swap a refresh token for new tokens', body: refreshBody, response } },
    async (request, reply) => {
      const token = refreshTokenOf(request, request.body);
      const tokens = token && (await refreshSession(services, token));
      if (!tokens) throw signedOut();
      return signedIn(reply, tokens);
    },
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'Sign this device out, by either of its tokens', body: refreshBody } },
    async (request, reply) => {
      const tokens = [refreshTokenOf(request, request.body), bearerToken(request)];
      await endSession(
        services,
        tokens.filter((token) => token !== undefined),
      );
      if (wantsCookie(request)) reply.clearCookie(COOKIE, cookie);
      return reply.status(204).send();
    },
  );
};

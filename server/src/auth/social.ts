import { codeRequestSchema, RefusedError, type socialLoginSchema, userSchema } from '@godwit/core/records';
import { errors, type JWTPayload, jwtVerify } from 'jose';
import type { z } from 'zod';

import { hashToken, randomToken } from '../crypto/tokens.ts';
import { firstRow } from '../db/pool.ts';
import { unavailable } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { accountFor } from './accounts.ts';
import { spend } from './counters.ts';
import type { IdProvider } from './providers.ts';

const NONCE_MINUTES = 10;

type SocialLogin = z.output<typeof socialLoginSchema>;

const notAccepted = (): RefusedError =>
  new RefusedError({ code: 'id_token_refused', message: 'That sign-in didn’t work. Try again.' }, 401);

export async function issueNonce(services: Services, ip: string): Promise<string> {
  const max = services.limits.SIGN_INS_PER_IP_HOUR;
  await spend(
    services,
    [{ of: ['nonce', ip], max, per: 'hour' }],
    'That’s too many sign-ins for now. Try again in an hour.',
  );
  const nonce = randomToken();
  await services.db.query('insert into nonces (hash, expires_at) values ($1, now() + make_interval(mins => $2))', [
    hashToken(nonce),
    NONCE_MINUTES,
  ]);
  return nonce;
}

async function verifiedClaims({ keys, issuers, audiences }: IdProvider, idToken: string): Promise<JWTPayload> {
  try {
    const rules = {
      issuer: issuers,
      audience: audiences,
      algorithms: ['RS256', 'ES256'],
      requiredClaims: ['sub', 'exp'],
    };
    return (await jwtVerify(idToken, keys, rules)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout)) throw notAccepted();
    throw unavailable('provider_failed', 'We can’t check that sign-in just now. Use an emailed code instead.', error);
  }
}

async function spendNonceAndToken(
  { db }: Services,
  { nonce, idToken }: SocialLogin,
  claims: JWTPayload,
): Promise<void> {
  // A signature can be spelled in several ways, so a token is known by its signed part.
  const signedPart = idToken.slice(0, idToken.lastIndexOf('.'));
  const fresh = await firstRow(
    db,
    `with issued as (delete from nonces where hash = $1 and expires_at > now() returning 1)
     insert into used_id_tokens (hash, expires_at) select $2, to_timestamp($3) from issued
     on conflict do nothing returning 1`,
    [hashToken(nonce), hashToken(signedPart), claims.exp],
  );
  if (!fresh) throw notAccepted();
}

/** The account that an ID token signs in to. People are known by provider and subject, and linked by address only once. */
export async function accountForIdToken(services: Services, login: SocialLogin): Promise<string> {
  const { db, providers } = services;
  const provider = providers.find(({ name }) => name === login.provider);
  if (!provider)
    throw new RefusedError({ code: 'invalid', message: 'That way to sign in isn’t set up here.', field: 'provider' });

  const claims = await verifiedClaims(provider, login.idToken);
  if (claims.nonce !== login.nonce && !(provider.mayOmitNonce && claims.nonce === undefined)) throw notAccepted();
  await spendNonceAndToken(services, login, claims);

  const identity = [provider.name, claims.sub];
  const known = await firstRow<{ user_id: string }>(
    db,
    'select user_id from identities where provider = $1 and subject = $2',
    identity,
  );
  if (known) return known.user_id;

  const email = codeRequestSchema.safeParse(claims).data?.email;
  if (!email || !provider.vouchesForEmail(claims)) {
    throw new RefusedError(
      {
        code: 'email_unverified',
        message: 'We can’t confirm that account’s address. Sign in with an emailed code instead.',
      },
      403,
    );
  }
  const userId = await accountFor(
    services,
    email,
    login.name ?? userSchema.shape.displayName.safeParse(claims.name).data,
  );
  await db.query('insert into identities (provider, subject, user_id) values ($1, $2, $3) on conflict do nothing', [
    ...identity,
    userId,
  ]);
  return userId;
}

export async function providersOf({ db }: Services, userId: string): Promise<string[]> {
  const query = 'select distinct provider from identities where user_id = $1 order by 1';
  return (await db.query<{ provider: string }>(query, [userId])).rows.map(({ provider }) => provider);
}

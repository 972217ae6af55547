import { randomUUID } from 'node:crypto';

import { appleProvider, configuredProviders, googleProvider } from '@godwit/server/auth/providers';
import { createRemoteJWKSet } from 'jose';
import { OAuth2Issuer, OAuth2Server } from 'oauth2-mock-server';
import { afterAll, describe, expect, test } from 'vitest';

import { apiClient } from '../../dev/api-client.ts';
import { startAppServer } from '../support/app-server.ts';
import { newEmail, signIn } from '../support/travellers.ts';

const CLIENT_ID = 'app.godwit';
const ISSUERS = { google: 'https://accounts.google.com', apple: 'https://appleid.apple.com' };

const [local, impostor] = [new OAuth2Server(), Object.assign(new OAuth2Issuer(), { url: ISSUERS.apple })];
await Promise.all([local.issuer, impostor].map((issuer) => issuer.keys.generate('RS256')));
await local.start(0, '127.0.0.1');
const keys = createRemoteJWKSet(new URL(`http://127.0.0.1:${local.address().port}/jwks`));

// The real providers' rules, with only their keys fetched from here.
const server = await startAppServer({
  providers: [
    { ...googleProvider([CLIENT_ID]), keys },
    { ...appleProvider([CLIENT_ID]), keys },
    { ...appleProvider([CLIENT_ID]), name: 'unreachable', keys: () => Promise.reject(new TypeError('fetch failed')) },
  ],
});
afterAll(() => Promise.all([server.stop(), local.stop()]));

async function post(route, body) {
  const response = await apiClient(server.url).call('POST', `/auth/${route}`, body);
  return { status: response.status, ...(await response.json()) };
}

async function proofFrom(provider, claims = {}, signer = local.issuer) {
  const { nonce } = await post('nonce');
  const sub = randomUUID();
  const usual = { iss: ISSUERS[provider], aud: CLIENT_ID, sub, nonce, email: `${sub}@gmail.com`, email_verified: true };
  const idToken = await signer.buildToken({
    scopesOrTransform: (_header, payload) => Object.assign(payload, usual, claims),
  });
  return { provider, nonce, idToken };
}

const signInWith = async (...token) => post('social', await proofFrom(...token));
const REFUSED = { status: 401, error: { code: 'id_token_refused' } };
const UNVERIFIED = { status: 403, error: { code: 'email_unverified' } };

describe.each(['google', 'apple'])('%s', (provider) => {
  test('makes an account, and finds it by subject after the address has changed', async () => {
    const sub = randomUUID();
    const first = await signInWith(provider, { sub, name: 'Ada Lovelace' });
    expect(await apiClient(server.url, first.accessToken).list('users')).toMatchObject([
      { displayName: 'Ada Lovelace' },
    ]);
    expect((await signInWith(provider, { sub, email: newEmail(), email_verified: false })).user).toEqual(first.user);
  });

  test('joins the account that an emailed code made', async () => {
    const { email, user } = await signIn(server, `${randomUUID()}@gmail.com`);
    expect((await signInWith(provider, { email })).user.id).toBe(user.id);
  });

  test.each([
    ['a wrong audience', { aud: 'another.app' }],
    ['a wrong issuer', { iss: 'https://issuer.example' }],
    ['a wrong nonce', { nonce: 'another' }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('a token with %s is refused', async (_what, claims) => {
    expect(await signInWith(provider, claims)).toMatchObject(REFUSED);
  });

  test('a token signed by someone else, or by nobody, is refused', async () => {
    expect(await signInWith(provider, {}, impostor)).toMatchObject(REFUSED);
    const proof = await proofFrom(provider);
    const idToken = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${proof.idToken.split('.')[1]}.`;
    expect(await post('social', { ...proof, idToken })).toMatchObject(REFUSED);
  });

  test('a nonce must be one that this server issued, and a token works once', async () => {
    const madeUp = { ...(await proofFrom(provider, { nonce: 'mine' })), nonce: 'mine' };
    expect(await post('social', madeUp)).toMatchObject(REFUSED);
    const proof = await proofFrom(provider);
    expect([await post('social', proof), await post('social', proof)]).toMatchObject([{ status: 200 }, REFUSED]);
  });

  test.each([false, 'false', undefined])('an address verified as %s opens nobody’s account', async (verified) => {
    const { email } = await signIn(server, `${randomUUID()}@gmail.com`);
    expect(await signInWith(provider, { email, email_verified: verified })).toMatchObject(UNVERIFIED);
  });
});

test('only Google may leave the nonce out, and its token can’t be replayed with a new one', async () => {
  expect(await signInWith('apple', { nonce: undefined })).toMatchObject(REFUSED);
  const proof = await proofFrom('google', { nonce: undefined });
  expect((await post('social', proof)).status).toBe(200);
  expect(await post('social', { ...proof, nonce: (await post('nonce')).nonce })).toMatchObject(REFUSED);
});

test('Google vouches for Gmail and its own hosted domains, and no other address', async () => {
  expect(await signInWith('google', { email: newEmail() })).toMatchObject(UNVERIFIED);
  expect((await signInWith('google', { email: newEmail(), hd: 'example.com' })).status).toBe(200);
});

test('Apple’s name comes from the app, and its verified flag may be text', async () => {
  const proof = await proofFrom('apple', { email: newEmail(), email_verified: 'true' });
  expect((await post('social', { ...proof, name: 'Ada' })).user.displayName).toBe('Ada');
});

test('a provider that can’t be reached says to use a code, and one that isn’t set up is refused', async () => {
  expect(await signInWith('unreachable')).toMatchObject({ status: 503, error: { code: 'provider_failed' } });
  expect(await signInWith('sample')).toMatchObject({ status: 400, error: { field: 'provider' } });
  expect(configuredProviders({ GOOGLE_CLIENT_IDS: [], APPLE_CLIENT_IDS: [CLIENT_ID] })).toMatchObject([
    { name: 'apple' },
  ]);
});

test('no opener policy stops a sign-in window from answering the page that opened it', async () => {
  const { headers } = await fetch(`${server.url}/sign-in`);
  expect(['content-security-policy', 'cross-origin-opener-policy'].map((name) => headers.has(name))).toEqual([
    true,
    false,
  ]);
});

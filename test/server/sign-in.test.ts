import { randomInt } from 'node:crypto';

import { SESSION_HEADER } from '@godwit/core/records';
import { describe, expect, test } from 'vitest';

import { everyRow } from '../support/stored-files.ts';
import { serverForFile } from '../support/test-file-server.ts';
import { codeFor, newEmail, signIn } from '../support/travellers.ts';

const PROXY = '10.9.9.9';
const IN_A_BROWSER = { [SESSION_HEADER]: 'cookie' };

const server = await serverForFile({ publicUrl: 'https://godwit.example', trustedProxies: [PROXY] });
server.services.limits.SIGN_INS_PER_IP_HOUR = 100;

const newIp = () => `10.1.${randomInt(256)}.${randomInt(256)}`;
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

async function post(route, payload, { ip = newIp(), ...options } = {}) {
  const reply = await server.app.inject({
    method: 'POST',
    url: `/auth/${route}`,
    payload,
    remoteAddress: ip,
    ...options,
  });
  const body = reply.body ? reply.json() : {};
  return { ...body, status: reply.statusCode, why: body.error?.code, cookies: reply.cookies };
}

/** Asks for a code as if the last one had been sent a minute ago. */
async function askAgain(email, options) {
  await server.db.query("update sign_in_codes set sent_at = sent_at - interval '1 minute' where email = $1", [email]);
  const { challengeId, status } = await post('code', { email }, options);
  return { challengeId, status, code: codeFor(server, email) };
}

async function statusesOf(count, attempt) {
  const statuses = [];
  for (let turn = 0; turn < count; turn += 1) statuses.push((await attempt(turn)).status);
  return statuses;
}

const allowsExactly = (count) => [...times(count, () => 200), 429];
const wrong = ({ challengeId, code }) => ({ challengeId, code: code === '00000000' ? '11111111' : '00000000' });
const refresh = ({ refreshToken }) => post('refresh', { refreshToken });

async function works({ accessToken }) {
  return (
    (await server.app.inject({ url: '/sync', headers: { authorization: `Bearer ${accessToken}` } })).statusCode === 200
  );
}

async function guessWrongly(email, count, ip) {
  for (let guessed = 0; guessed < count; guessed += 5) {
    const challenge = await askAgain(email);
    await Promise.all(times(5, () => post('login', wrong(challenge), { ip })));
  }
}

describe('a code', () => {
  test('makes an account the first time, and finds it again however the address is typed', async () => {
    const first = await signIn(server, 'ada@example.com');
    const { challengeId } = await post('code', { email: '  Ada@Example.COM ' });
    const code = codeFor(server, 'ada@example.com').replace(/\d{4}/, '$& ');
    expect((await post('login', { challengeId, code })).user).toEqual(first.user);
  });

  test('is answered alike for a known and an unknown address', async () => {
    const answers = [await post('code', await signIn(server)), await post('code', { email: newEmail() })];
    expect(answers).toEqual(times(2, () => ({ status: 200, challengeId: expect.any(String), cookies: [] })));
  });

  test('works once, even when it is sent five times at once', async () => {
    const challenge = await askAgain(newEmail());
    const answers = await Promise.all(times(5, () => post('login', challenge)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  test('works only with its own challenge', async () => {
    const [mine, theirs] = [await askAgain(newEmail()), await askAgain(newEmail())];
    expect((await post('login', { ...theirs, code: mine.code })).why).toBe('code_wrong');
  });

  test.each([
    ['9 minutes', undefined],
    ['10 minutes', 'code_expired'],
  ])('after %s gives %s', async (age, why) => {
    const challenge = await askAgain(newEmail());
    await server.db.query('update sign_in_codes set expires_at = expires_at - $2::interval where id = $1', [
      challenge.challengeId,
      age,
    ]);
    expect((await post('login', challenge)).why).toBe(why);
  });

  test('takes five guesses, however many arrive at once', async () => {
    const challenge = await askAgain(newEmail());
    const answers = await Promise.all(times(30, () => post('login', wrong(challenge))));
    expect(answers.filter(({ why }) => why === 'code_wrong')).toHaveLength(5);
    expect((await post('login', challenge)).why).toBe('code_expired');
  });
});

describe('the limits', () => {
  test('keep codes 30 seconds apart while one is unused', async () => {
    const email = newEmail();
    const answers = await Promise.all(times(3, () => post('code', { email })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
    await post('login', { ...answers.find(({ challengeId }) => challengeId), code: codeFor(server, email) });
    expect((await post('code', { email })).status).toBe(200);
  });

  test('allow an address 10 codes an hour from one place, and more from another or later', async () => {
    const [email, ip] = [newEmail(), '10.2.0.1'];
    expect(await statusesOf(11, () => askAgain(email, { ip }))).toEqual(allowsExactly(10));
    expect((await askAgain(email)).status).toBe(200);
    await server.db.query("update counters set expires_at = expires_at - interval '1 hour'");
    expect((await askAgain(email, { ip })).status).toBe(200);
  });

  test('allow an address 40 codes an hour in all', async () => {
    const email = newEmail();
    expect(await statusesOf(41, () => askAgain(email))).toEqual(allowsExactly(40));
  });

  test.each([
    [
      'one IP, whatever it claims to forward',
      (turn) => ({ ip: '10.2.0.2', headers: { 'x-forwarded-for': `10.3.0.${turn}` } }),
    ],
    ['one IPv6 network', (turn) => ({ ip: `2001:db8::${turn + 1}` })],
    ['one client of a trusted proxy', () => ({ ip: PROXY, headers: { 'x-forwarded-for': '10.2.0.3' } })],
  ])('allow 100 codes an hour to %s', async (_who, from) => {
    expect(await statusesOf(101, (turn) => post('code', { email: newEmail() }, from(turn)))).toEqual(
      allowsExactly(100),
    );
    expect((await askAgain(newEmail(), { ip: PROXY, headers: { 'x-forwarded-for': newIp() } })).status).toBe(200);
  });

  test('stop a stranger after 20 wrong guesses, without locking the traveller out', async () => {
    const [email, ip] = [newEmail(), '10.2.0.4'];
    await guessWrongly(email, 15, ip);
    expect((await post('login', await askAgain(email), { ip })).status).toBe(200);
    await guessWrongly(email, 5, ip);
    const challenge = await askAgain(email);
    expect((await post('login', challenge, { ip })).status).toBe(429);
    expect((await post('login', challenge)).status).toBe(200);
  });

  test('stop everyone after 200 wrong guesses at an address in a day', async () => {
    const email = newEmail();
    await guessWrongly(email, 200);
    await server.db.query("update counters set expires_at = expires_at - interval '23 hours'");
    expect((await post('login', await askAgain(email))).status).toBe(429);
    await server.db.query("update counters set expires_at = expires_at - interval '1 hour'");
    expect((await post('login', await askAgain(email))).status).toBe(200);
  });
});

describe('tokens', () => {
  const age = (table, by) => server.db.query(`update ${table} set expires_at = expires_at - $1::interval`, [by]);

  test('an access token lasts 15 minutes', async () => {
    const ada = await signIn(server);
    await age('access_tokens', '14 minutes');
    expect(await works(ada)).toBe(true);
    await age('access_tokens', '1 minute');
    expect([await works(ada), await works(await refresh(ada))]).toEqual([false, true]);
  });

  test('a refresh token lasts 180 idle days', async () => {
    const ada = await signIn(server);
    await age('refresh_tokens', '179 days');
    const renewed = await refresh(ada);
    await age('refresh_tokens', '181 days');
    expect([renewed.status, (await refresh(renewed)).status]).toEqual([200, 401]);
  });

  test('neither kind stands in for the other', async () => {
    const { accessToken, refreshToken } = await signIn(server);
    expect(await works({ accessToken: refreshToken })).toBe(false);
    expect((await refresh({ refreshToken: accessToken })).status).toBe(401);
  });

  test('a refresh whose reply was lost can be repeated, and gives the same successor', async () => {
    const ada = await signIn(server);
    const [lost, ...others] = await Promise.all(times(4, () => refresh(ada)));
    expect(lost.refreshToken).not.toBe(ada.refreshToken);
    expect(others.map(({ refreshToken }) => refreshToken)).toEqual(times(3, () => lost.refreshToken));
    expect(await works(await refresh(lost))).toBe(true);
  });

  test('an older one ends that sign-in and no other', async () => {
    const phone = await signIn(server);
    const laptop = await signIn(server, phone.email);
    const latest = await refresh(await refresh(phone));
    expect((await refresh(phone)).status).toBe(401);
    expect([await works(latest), (await refresh(latest)).status, await works(laptop)]).toEqual([false, 401, true]);
  });

  test('signing out stops both at once', async () => {
    const ada = await signIn(server);
    expect((await post('logout', { refreshToken: ada.refreshToken })).status).toBe(204);
    expect([await works(ada), (await refresh(ada)).status]).toEqual([false, 401]);
  });

  test('a browser’s refresh token is a cookie that scripts can’t read and other sites can’t use', async () => {
    const signedIn = await post('login', await askAgain(newEmail()), { headers: IN_A_BROWSER });
    expect(signedIn.refreshToken).toBeUndefined();
    expect(signedIn.cookies).toMatchObject([{ httpOnly: true, secure: true, sameSite: 'Strict', path: '/auth' }]);
    const cookies = { [signedIn.cookies[0].name]: signedIn.cookies[0].value };
    expect((await post('refresh', {}, { cookies })).status).toBe(401);
    await post('logout', {}, { cookies });
    expect((await post('refresh', {}, { cookies, headers: IN_A_BROWSER })).status).toBe(200);
  });

  test('no code or token is stored or logged, and no address is logged', async () => {
    const ada = await signIn(server);
    await works(ada);
    const secrets = [
      ada.accessToken,
      ada.refreshToken,
      (await refresh(ada)).refreshToken,
      (await askAgain(ada.email)).code,
    ];
    const kept = [await everyRow(server.db), ...server.logs].join();
    const isKept = (secret) =>
      new RegExp(`(?<![\\da-f])${secret}(?![\\da-f])|${Buffer.from(secret).toString('hex')}`).test(kept);
    expect(secrets.filter(isKept)).toEqual([]);
    expect(server.logs.filter((line) => line.includes('@example.com'))).toEqual([]);
  });
});

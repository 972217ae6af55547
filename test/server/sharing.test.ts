import { randomUUID } from 'node:crypto';

import { limitsSchema } from '@godwit/server/settings';
import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../../dev/api-client.ts';
import { startAppServer } from '../support/app-server.ts';
import { serverForFile } from '../support/test-file-server.ts';
import { signIn } from '../support/travellers.ts';

const LATE = '2099-01-01T00:00:00.000Z';

const server = await serverForFile();

async function sharedList(host = server) {
  const owner = await signIn(host);
  const [list] = await owner.save('checklists', { name: 'Packing' });
  const [item] = await owner.save('items', { checklistId: list.id, order: 1, text: 'Passport' });
  const share = (method) => owner.call(method, `/checklists/${list.id}/share`);
  const { token, url } = await (await share('POST')).json();
  const visit = (method, path, body) => apiClient(host.url).call(method, `/s/${token}${path}`, body);
  return { owner, list, item, token, url, share, visit };
}

test('sharing twice gives one token, and sharing after a revoke a new one', async () => {
  const { token, url, share, visit } = await sharedList();
  expect([token.length, url]).toEqual([32, `http://localhost/s/${token}`]);
  expect((await (await share('POST')).json()).token).toBe(token);
  expect((await share('DELETE')).status).toBe(204);
  expect((await (await share('POST')).json()).token).not.toBe(token);
  expect((await visit('GET', '/items')).status).toBe(404);
});

test('a token shows a name and items, nothing of the owner, and stays out of the log', async () => {
  const { item, token, visit } = await sharedList();
  expect(await (await visit('GET', '/items')).json()).toEqual({
    name: 'Packing',
    items: [{ id: item.id, text: 'Passport', category: null, checked: false }],
  });
  expect(await (await visit('PATCH', `/items/${item.id}`, { checked: true })).json()).toEqual({
    id: item.id,
    text: 'Passport',
    category: null,
    checked: true,
  });
  const { headers } = await visit('GET', '');
  await visit('GET', '/nothing');
  expect([headers.get('referrer-policy'), headers.get('x-robots-tag')]).toEqual(['no-referrer', 'noindex']);
  expect(headers.get('content-security-policy')).toMatch("default-src 'none'");
  expect(server.logs.join('')).toContain('/s/:token');
  expect(server.logs.join('')).not.toContain(token);
});

test('a token reaches only its own list, and only the owner can share one', async () => {
  const { owner, list, visit } = await sharedList();
  const [other] = await owner.save('checklists', { name: 'Private' });
  const [secret] = await owner.save('items', { checklistId: other.id, order: 1, text: 'The ring' });
  const replies = [
    await visit('PATCH', `/items/${secret.id}`, { checked: true }),
    await visit('DELETE', `/items/${secret.id}`),
    await visit('POST', '/items', { id: secret.id, text: 'Mine now' }),
    await (await signIn(server)).call('POST', `/checklists/${list.id}/share`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await owner.list('items')).toContainEqual(secret);
});

test('web changes reach the owner marked as such, and are safe to send twice', async () => {
  const { owner, item, visit } = await sharedList();
  await owner.save('items', { ...item, updatedAt: LATE });
  const added = { id: randomUUID(), text: 'Skis' };
  for (let time = 0; time < 2; time += 1) {
    await visit('PATCH', `/items/${item.id}`, { checked: true, checklistId: randomUUID() });
    await visit('POST', '/items', added);
  }
  const items = (await owner.list('items')).sort((a, b) => a.order - b.order);
  expect(items).toMatchObject([
    { checked: true, updatedBy: 'web', checklistId: item.checklistId },
    { ...added, updatedBy: 'web' },
  ]);
  expect(await owner.save('items', { ...items[1], updatedAt: LATE })).toMatchObject([{ updatedBy: 'owner' }]);
});

test('adding a removed item puts it back in its place, and no other list’s', async () => {
  const { owner, item, visit } = await sharedList();
  await visit('PATCH', `/items/${item.id}`, { checked: true });
  await visit('DELETE', `/items/${item.id}`);
  const added = { id: item.id, text: item.text };
  expect((await (await sharedList()).visit('POST', '/items', added)).status).toBe(200);
  expect(await owner.list('items')).toEqual([]);
  await visit('POST', '/items', added);
  expect(await owner.list('items')).toMatchObject([{ ...added, order: item.order, checked: true }]);
});

test('an unchanged list answers 304, until an item or its name changes', async () => {
  const { owner, list, item, token, visit } = await sharedList();
  const statuses = [];
  for (const change of [
    () => undefined,
    () => visit('DELETE', `/items/${item.id}`),
    () => owner.save('checklists', { ...list, name: 'New', updatedAt: LATE }),
  ]) {
    const etag = (await visit('GET', '/items')).headers.get('etag');
    await change();
    statuses.push((await fetch(`${server.url}/s/${token}/items`, { headers: { 'if-none-match': etag } })).status);
  }
  expect(statuses).toEqual([304, 200, 200]);
});

test('an owner’s stale offline edit can’t bring a revoked link back', async () => {
  const { owner, item, share, visit } = await sharedList();
  const [whileShared] = await owner.list('checklists');
  await share('DELETE');
  await owner.save('checklists', { ...whileShared, name: 'Renamed offline', updatedAt: LATE });
  const page = await visit('GET', '');
  expect([page.status, (await visit('PATCH', `/items/${item.id}`, { checked: true })).status]).toEqual([404, 404]);
  expect(await page.text()).toContain('This list is no longer shared');
});

test('deleting a list revokes it', async () => {
  const { owner, list, visit } = await sharedList();
  await owner.save('checklists', { id: list.id, deletedAt: LATE });
  expect((await visit('GET', '/items')).status).toBe(404);
});

test('too long an item, and the 501st, are refused by name', async () => {
  const { owner, list, visit } = await sharedList();
  const add = async (text) => (await (await visit('POST', '/items', { id: randomUUID(), text })).json()).error.message;
  expect(await add('x'.repeat(201))).toBe('Keep this to 200 characters or fewer.');
  await owner.save('items', ...Array(499).fill({ checklistId: list.id, order: 2, text: 'Socks' }));
  expect(await add('One more')).toBe('A checklist holds up to 500 items.');
});

test('an IPv6 network counts as one visitor, and polls are not counted in the database', async () => {
  const limits = limitsSchema.parse({ SHARED_READS_PER_IP_MINUTE: 1, SHARED_WRITES_PER_IP_MINUTE: 1 });
  const strict = await startAppServer({ limits });
  onTestFinished(strict.stop);
  const { item, token } = await sharedList(strict);
  async function statusesOf(method, url) {
    const statuses = [];
    for (const remoteAddress of ['2001:db8:0:1::1', '2001:db8:0:1::2', '2001:db8:0:2::1'])
      statuses.push((await strict.app.inject({ method, url, remoteAddress })).statusCode);
    return statuses;
  }
  const counters = async () => (await strict.db.query('select * from counters order by key')).rows;
  const before = await counters();
  expect(await statusesOf('GET', `/s/${token}/items`)).toEqual([200, 429, 200]);
  expect(await counters()).toEqual(before);
  expect(await statusesOf('DELETE', `/s/${token}/items/${item.id}`)).toEqual([204, 429, 204]);
});

test('reads and writes from one address are limited apart', async () => {
  const strict = await startAppServer({
    limits: limitsSchema.parse({ SHARED_READS_PER_IP_MINUTE: 2, SHARED_WRITES_PER_IP_MINUTE: 1 }),
  });
  onTestFinished(strict.stop);
  const { item, visit } = await sharedList(strict);
  const [read, write] = [() => visit('GET', '/items'), () => visit('PATCH', `/items/${item.id}`, { checked: true })];
  const statuses = [];
  for (const call of [write, write, read, read, read]) statuses.push((await call()).status);
  expect(statuses).toEqual([200, 429, 200, 200, 429]);
  expect((await (await read()).json()).error.message).toMatch('Wait a minute');
});

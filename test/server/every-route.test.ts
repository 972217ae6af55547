// The routes come from the server's own description, so a new one is tested without being listed here.
import { randomUUID } from 'node:crypto';

import { ENTITIES, refusalSchema } from '@godwit/core/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { apiClient } from '../../dev/api-client.ts';
import { uploadForm } from '../../dev/upload.ts';
import { flight } from '../support/flights.ts';
import { filesIn, pdfBytes, saveDocumentWithFile } from '../support/stored-files.ts';
import { serverForFile } from '../support/test-file-server.ts';
import { shareList, signIn } from '../support/travellers.ts';

const OPEN_TO_ALL = /^\/(auth\/|s\/|health$|openapi\.json$)/;
const SEED = 20_270_107;

const server = await serverForFile();

const description = await (await fetch(`${server.url}/openapi.json`)).json();
const ROUTES = Object.entries(description.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => [method.toUpperCase(), path, operation]),
);

const ada = await signIn(server);
const [trips] = await ada.save('trips', { name: 'Kenya', startDate: '2027-02-06', endDate: '2027-02-17' });
const [stops] = await ada.save('stops', { tripId: trips.id, order: 1, city: 'Nairobi', lat: -1, lon: 37 });
const [checklists] = await ada.save('checklists', { name: 'Packing' });
const [items] = await ada.save('items', { checklistId: checklists.id, order: 1, text: 'Hat' });
const { token } = await shareList(ada, checklists.id);
const { document: documents, path: filePath } = await saveDocumentWithFile(ada);
const GOOD_RECORDS = {
  trips,
  stops,
  checklists,
  items,
  documents,
  users: ada.user,
  flights: flight('2026-10-12 LHR JFK 08:25 11:20'),
  attractions: (await ada.save('attractions', { stopId: stops.id, order: 1, name: 'Giraffes' }))[0],
  photos: (await ada.save('photos', { lat: 1, lon: 2 }))[0],
  templates: (await ada.save('templates', { name: 'Safari', items: [{ text: 'Hat' }] }))[0],
};

const [owner, name] = filePath.split('/');
const GOOD_PARAMS = { token, owner, name, id: items.id };
const addressOf = (path, params) => path.replace(/{(.+?)}/g, (_, param) => params[param] ?? 'x');

test('the description gives each route a summary, and each record its fields', () => {
  expect(ROUTES.length).toBeGreaterThan(30);
  expect(ROUTES.filter(([, , { summary }]) => !summary)).toEqual([]);
  const { schema } = description.paths['/documents/{id}'].put.requestBody.content['application/json'];
  expect(schema).toMatchObject({ required: ['updatedAt', 'type', 'title'], properties: { title: { maxLength: 200 } } });
});

test.each(ROUTES.filter(([, path]) => !OPEN_TO_ALL.test(path)))(
  '%s %s refuses an outsider',
  async (method, path, { security }) => {
    const entity = path.split('/')[1];
    const record = {
      ...(GOOD_RECORDS[entity] ?? items),
      updatedAt: '2999-01-01T00:00:00Z',
      deletedAt: '2999-01-01T00:00:00Z',
    };
    const address = addressOf(path, { ...GOOD_PARAMS, id: record.id });
    const bodies = {
      media: uploadForm('documents', documents, pdfBytes()),
      sync: { changes: [{ entity: 'items', record }] },
    };
    const send = (api) => api.call(method, address, method === 'GET' ? undefined : (bodies[entity] ?? record));
    const adasChanges = async () => (await (await ada.call('GET', '/sync')).json()).changes;
    const before = await adasChanges();

    expect(security).toEqual([{ accessToken: [] }]);
    for (const wrong of [undefined, 'made-up', ada.refreshToken, token]) {
      expect((await send(apiClient(server.url, wrong))).status).toBe(401);
    }
    const answer = await (await send(await signIn(server))).text();
    expect([ada.user.id, ada.email, token, '%PDF'].filter((hers) => answer.includes(hers))).toEqual([]);
    expect(await adasChanges()).toEqual(before);
  },
);

const oddText = fc.constantFrom(
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; drop table flights; --",
  '__proto__',
  'constructor',
  'x'.repeat(6000),
  '0000-00-00',
  '2026-02-30',
  '9999-12-31',
  '24:00',
  '0000-01-01T00:00:00Z',
  '9998-12-31T23:59:59-23:59',
  randomUUID(),
);
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(undefined, null, true, 0, -1, 0.5, 5e-324, 2 ** 31, 1e308, [], {}, [[]], [null], [{ text: '\0' }]),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A good body with a field or two spoiled, so that it gets as far in as it can. */
const spoiled = (good) =>
  fc
    .dictionary(fc.constantFrom(...Object.keys(good)), oddValue, { minKeys: 1, maxKeys: 2 })
    .map((odd) => ({ ...good, ...odd }));
const spoiledRecord = (entity, id) => spoiled({ ...GOOD_RECORDS[entity], id, updatedAt: '2030-01-01T00:00:00Z' });

function spoiledBodyFor(path) {
  const entity = path.split('/')[1];
  if (ENTITIES.includes(entity)) return spoiledRecord(entity, undefined);
  if (entity !== 'sync') {
    const id = randomUUID();
    return spoiled({
      email: 'a@example.com',
      challengeId: id,
      code: '12345678',
      refreshToken: 'x',
      provider: 'google',
      idToken: 'a.b.c',
      nonce: 'x',
      id,
      text: 'Hat',
      checked: true,
    });
  }
  const change = fc
    .tuple(fc.constantFrom(...ENTITIES), fc.uuid())
    .chain(([kind, id]) => fc.record({ entity: fc.constant(kind), record: spoiledRecord(kind, id) }));
  return fc.record({ changes: fc.array(fc.oneof(change, change, change.chain(spoiled))) });
}

async function expectNoFailure(request) {
  const reply = await server.app.inject({
    ...request,
    headers: { authorization: `Bearer ${ada.accessToken}`, ...request.headers },
  });
  expect(
    reply.statusCode,
    server.logs.findLast((line) => line.includes('"err"')),
  ).toBeLessThan(500);
  if (reply.statusCode >= 400 && reply.headers['content-type'].includes('json'))
    refusalSchema.parse(reply.json().error);
}

const endsTheTest = ([, path]) => path === '/account';

test.each(ROUTES.filter((route) => !endsTheTest(route)))('%s %s never fails on malformed input', (method, path) => {
  const inAddress = fc.oneof(
    oddText.map((text) => encodeURIComponent(text.toWellFormed())),
    fc.constant('%E0%A4%A'),
  );
  const param = (good) => fc.oneof({ weight: 6, arbitrary: good }, inAddress);
  const json = spoiledBodyFor(path).map((body) => JSON.stringify(body));
  const request = fc.record({
    params: fc.record({
      token: param(fc.constant(token)),
      id: param(method === 'PUT' && !path.startsWith('/users') ? fc.uuid() : fc.constantFrom(items.id, ada.user.id)),
      owner: param(fc.constant(owner)),
      name: inAddress,
    }),
    query: fc.tuple(fc.constantFrom('since', 'limit'), inAddress),
    payload: fc.oneof(
      { weight: 6, arbitrary: json },
      json.map((text) => text.slice(0, -2)),
      fc.json(),
      fc.string(),
    ),
    type: fc.oneof(
      { weight: 8, arbitrary: fc.constant('application/json') },
      fc.constantFrom('text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x', ';'),
    ),
    remoteAddress: fc.ipV4(),
  });
  const signedOut = path.startsWith('/auth') && { authorization: '' };
  return fc.assert(
    fc.asyncProperty(request, ({ params, query, type, ...rest }) =>
      expectNoFailure({
        ...rest,
        method,
        url: `${addressOf(path, params)}?${query.join('=')}`,
        headers: { 'content-type': type, ...signedOut },
      }),
    ),
    { seed: SEED, numRuns: method === 'GET' ? 25 : 100 },
  );
});

test('an upload that is cut or garbled anywhere never fails, and leaves nothing half done', async () => {
  const encoded = new Response(uploadForm('documents', documents, Buffer.from('%PDF-1.7 and so on')));
  const headers = { 'content-type': encoded.headers.get('content-type') };
  const whole = Buffer.from(await encoded.arrayBuffer());
  const place = fc.noBias(fc.nat(whole.length - 1));
  const mangled = fc.oneof(
    place.map((at) => whole.subarray(0, at)),
    fc.tuple(place, fc.nat(255)).map(([at, byte]) => Buffer.from(whole.with(at, byte))),
  );
  await fc.assert(
    fc.asyncProperty(mangled, (payload) => expectNoFailure({ method: 'POST', url: '/media', headers, payload })),
    { seed: SEED, numRuns: 300, timeout: 10_000 },
  );
  expect(filesIn(`${server.mediaDir}/staging`)).toEqual([]);
});

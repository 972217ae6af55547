import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';
import { serverForFile } from '../support/test-file-server.ts';
import { signIn } from '../support/travellers.ts';

const TRIP = { name: 'Japan', startDate: '2026-05-09', endDate: '2026-05-23' };
const [EARLY, LATE] = ['2001-01-01T00:00:00.000Z', '2099-01-01T00:00:00.000Z'];

const server = await serverForFile();
let ada;
beforeEach(async () => void (ada = await signIn(server)));

const pull = async (query = '') => (await ada.call('GET', `/sync?${query}`)).json();
const put = (entity, record, who = ada) => who.call('PUT', `/${entity}/${record.id}`, record);

test('a reader misses none of the rows that four writers commit at once', async () => {
  let writing = true;
  const writers = Promise.all(
    Array.from({ length: 4 }, async () => {
      for (let count = 0; count < 40; count += 1) await put('flights', flight('2026-01-12 LHR JFK'));
    }),
  ).then(() => (writing = false));

  const stamps = [];
  for (let [cursor, last] = ['', false]; !last;) {
    last = !writing;
    const page = await pull(`since=${cursor}`);
    stamps.push(...page.changes.filter(({ entity }) => entity === 'flights').map(({ record }) => record.syncedAt));
    cursor = page.cursor;
  }
  await writers;
  expect([stamps.length, new Set(stamps).size]).toEqual([160, 160]);
});

test('an edit made long ago still reaches a device that pulled since', async () => {
  const { cursor } = await pull();
  await ada.save('flights', flight('2000-01-12 LHR JFK', { updatedAt: EARLY }));
  expect((await pull(`since=${cursor}`)).changes).toHaveLength(1);
});

test('a pull pages through every entity in the order written, deleted rows included', async () => {
  await ada.save('flights', flight('2026-01-12 LHR JFK', { deletedAt: EARLY }));
  await ada.save('trips', TRIP);
  const first = await pull('limit=2');
  const second = await pull(`limit=2&since=${first.cursor}`);
  expect([first, second].map(({ changes, hasMore }) => [changes.map(({ entity }) => entity), hasMore])).toEqual([
    [['users', 'flights'], true],
    [['trips'], false],
  ]);
  expect(await pull(`since=${second.cursor}`)).toMatchObject({ changes: [], cursor: second.cursor, hasMore: false });
});

test('only a strictly newer stamp applies, a future one is kept as it is, and the stored row is the answer', async () => {
  const [stored] = await ada.save('flights', flight('2026-01-12 LHR JFK', { seat: '1A', updatedAt: LATE }));
  expect(stored.updatedAt).toBe(LATE);
  for (const updatedAt of [EARLY, LATE]) {
    const response = await put('flights', { ...stored, seat: '2B', updatedAt });
    expect([response.status, await response.json()]).toEqual([200, stored]);
  }
});

test('a later write undoes a flight’s delete', async () => {
  const [deleted] = await ada.save('flights', flight('2026-01-12 LHR JFK', { seat: '1A', deletedAt: EARLY }));
  await put('flights', { ...deleted, deletedAt: null, updatedAt: LATE });
  expect(await ada.list('flights')).toMatchObject([{ seat: '1A' }]);
});

test('a trip’s delete wins whatever the stamps, is final, and blanks the row', async () => {
  const [trip] = await ada.save('trips', TRIP);
  await put('trips', { id: trip.id, updatedAt: EARLY, deletedAt: EARLY });
  expect(await (await put('trips', { ...trip, updatedAt: LATE })).json()).toMatchObject({
    deletedAt: EARLY,
    name: null,
  });
});

test('deleting a trip takes its itinerary and what was given up, and unlinks the rest without touching their stamps', async () => {
  const [{ id: tripId }, other] = await ada.save('trips', TRIP, TRIP);
  const [stop] = await ada.save('stops', { tripId, order: 1, city: 'Kyoto', lat: 35, lon: 135 });
  await ada.save('attractions', { stopId: stop.id, order: 1, name: 'Gion' });
  const [linked] = await ada.save('flights', flight('2026-05-09 LHR HND', { tripId }));
  const [givenUp, kept, moved] = await ada.save(
    'photos',
    ...[tripId, tripId, other.id].map((id) => ({ tripId: id, lat: 1, lon: 1 })),
  );

  await ada.save('trips', { id: tripId, deletedAt: LATE, alsoDelete: [givenUp.id, moved.id] });
  expect([await ada.list('stops'), await ada.list('attractions')]).toEqual([[], []]);
  expect(await ada.list('photos')).toMatchObject([
    { id: moved.id, tripId: other.id },
    { id: kept.id, tripId: null },
  ]);
  const [unlinked] = await ada.list('flights');
  expect(unlinked).toMatchObject({ tripId: null, updatedAt: linked.updatedAt });
  expect(unlinked.syncedAt > linked.syncedAt).toBe(true);
});

test('a child that arrives after its parent’s delete is treated the same way', async () => {
  const [{ id: tripId }] = await ada.save('trips', { deletedAt: EARLY });
  expect(await ada.save('flights', flight('2026-05-09 LHR HND', { tripId }))).toMatchObject([
    { tripId: null, deletedAt: null },
  ]);
  expect(await ada.save('stops', { tripId, order: 1, city: 'Kyoto', lat: 35, lon: 135 })).toMatchObject([
    { city: null, deletedAt: EARLY },
  ]);
});

test('the server’s own fields are ignored, and it measures a flight itself', async () => {
  const forged = { userId: randomUUID(), syncedAt: LATE, distanceKm: 1, durationMin: 5 };
  const [timed, stated] = await ada.save(
    'flights',
    { ...flight('2026-10-12 LHR JFK 08:25 11:20'), ...forged },
    { ...flight('2026-10-12 LHR JFK'), ...forged },
  );
  expect(timed).toMatchObject({ userId: ada.user.id, distanceKm: expect.closeTo(5540, 0), durationMin: 475 });
  expect([stated.durationMin, stated.syncedAt < LATE]).toEqual([5, true]);
  expect(
    await ada.save('checklists', { name: 'Packing', shareToken: 'x'.repeat(32), shareEnabled: true }),
  ).toMatchObject([{ shareToken: null, shareEnabled: false }]);
  expect(
    await ada.save('documents', { type: 'visa', title: 'Visa', filePath: 'a/b', fileMime: 'text/html' }),
  ).toMatchObject([{ filePath: null, fileMime: null }]);
});

test('an outsider can’t see, overwrite or point at a record', async () => {
  const [trip] = await ada.save('trips', TRIP);
  const outsider = await signIn(server);
  expect(await outsider.list('trips')).toEqual([]);
  expect((await put('flights', flight('2026-05-09 LHR HND', { tripId: trip.id }), outsider)).status).toBe(400);
  expect((await put('users', { ...ada.user, updatedAt: LATE }, outsider)).status).toBe(404);
  await put('trips', { ...trip, updatedAt: LATE, deletedAt: LATE }, outsider);
  expect(await ada.list('trips')).toEqual([trip]);
});

test('a bad record is refused with its field, and the rest of its batch is stored', async () => {
  const good = flight('2026-01-12 LHR JFK', { notes: `'); drop table flights; -- "🛫" \\u0000` });
  const bad = [
    { toAirportId: 2434 },
    { notes: 'a\0b' },
    { seat: String.fromCharCode(0xd83d) },
    { airlineId: 2 ** 31 },
  ].map((fields) => ({ ...good, id: randomUUID(), ...fields }));
  const { results } = await (
    await ada.call('POST', '/sync', { changes: [...bad, good].map((record) => ({ entity: 'flights', record })) })
  ).json();
  expect(results.map(({ error }) => error?.field)).toEqual(['toAirportId', 'notes', 'seat', 'airlineId', undefined]);
  expect(await ada.list('flights')).toMatchObject([{ notes: good.notes }]);
});

test('two devices together can’t put a 501st photo in a trip', async () => {
  const [{ id: tripId }] = await ada.save('trips', TRIP);
  const sendMany = () => ada.save('photos', ...Array(300).fill({ tripId, lat: 1, lon: 1 }));
  const outcomes = await Promise.allSettled([sendMany(), sendMany()]);
  expect(outcomes.find(({ reason }) => reason).reason.message).toMatch('A trip holds up to 500 photos.');
  expect(await ada.list('photos')).toHaveLength(500);
});

test('the 50,001st flight is refused, and the others can still be edited', async () => {
  const [own] = await ada.save('flights', flight('2026-01-12 LHR JFK'));
  await server.db.query(
    `insert into flights (user_id, id, updated_at, synced_at, date, from_airport_id, to_airport_id, distance_km)
     select $1, gen_random_uuid(), now(), 'epoch', '2026-01-01', 2434, 3622, 1 from generate_series(2, 50000)`,
    [ada.user.id],
  );
  await expect(ada.save('flights', flight('2026-01-12 LHR JFK'))).rejects.toThrow(
    'An account holds up to 50,000 flights.',
  );
  expect(await ada.save('flights', { ...own, seat: '1A', updatedAt: LATE })).toMatchObject([{ seat: '1A' }]);
});

test('a long log comes down whole, in pages', async () => {
  const saved = await ada.save('flights', ...madeUpLog(2600));
  expect((await pull()).hasMore).toBe(true);
  expect(await ada.list('flights')).toEqual(saved);
});

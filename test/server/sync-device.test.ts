import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS } from '@godwit/core/calendar';
import { retryDelay } from '@godwit/core/sync';
import { beforeEach, expect, test } from 'vitest';

import { openDevice } from '../support/device.ts';
import { flight } from '../support/flights.ts';
import { serverForFile } from '../support/test-file-server.ts';
import { signIn } from '../support/travellers.ts';

const trip = { id: randomUUID(), name: 'Japan', startDate: '2026-05-09', endDate: '2026-05-23' };
const stop = { id: randomUUID(), tripId: trip.id, order: 1, city: 'Kyoto', lat: 35, lon: 135 };
const REFUSAL = { code: 'invalid', message: 'Not today.' };

const server = await serverForFile();
let ada, phone;
beforeEach(async () => {
  ada = await signIn(server);
  phone = await openDevice(ada);
});

/** Leaves a refused trip in the queue, with a stop and a flight waiting on it. */
async function refuseTrip() {
  await phone.edit('trips', trip);
  phone.network = (send, kind) => (kind === 'push' ? { results: [{ error: REFUSAL }] } : send());
  await phone.sync();
  phone.network = (send) => send();
  await phone.edit('stops', stop);
  await phone.edit('flights', flight('2026-05-09 LHR HND', { tripId: trip.id }));
}

test('a save that pauses between its edits still keeps all of them or none, and holds back the next', async () => {
  async function slowly(edits, check) {
    const changes = [];
    for (const edit of edits) changes.push(await sleep(1).then(() => check(edit)));
    return changes;
  }
  const edits = ['JFK', 'SFO'].map((to) => ({ entity: 'flights', record: flight(`2026-01-12 LHR ${to}`) }));
  await expect(phone.save([...edits, { entity: 'trips', record: { id: trip.id } }], slowly)).rejects.toThrow('called');
  expect(phone.queue()).toEqual([]);
  await Promise.all([phone.save(edits, slowly), phone.edit('flights', { id: edits[1].record.id, seat: '1A' })]);
  expect(phone.list('flights')).toMatchObject([{ seat: null }, { seat: '1A' }]);
});

test('stamps follow the server’s clock, and always pass the version that was edited', async () => {
  const slow = await openDevice(ada, { skew: -HOUR_MS });
  const [future] = await ada.save('flights', flight('2026-01-12 LHR JFK', { updatedAt: '2099-01-01T00:00:00.000Z' }));
  await slow.sync();
  await slow.edit('trips', trip);
  await slow.edit('flights', { id: future.id, seat: '1A' });
  expect(Math.abs(Date.parse(slow.find('trips', trip.id).updatedAt) - Date.now())).toBeLessThan(HOUR_MS / 2);
  expect(slow.find('flights', future.id).updatedAt).toBe('2099-01-01T00:00:00.001Z');
});

test('edits made in one moment all count', async () => {
  const { id, ...fields } = flight('2026-01-12 LHR JFK');
  await Promise.all(
    [fields, { seat: '1A' }, { notes: 'Bumpy' }].map((change) => phone.edit('flights', { id, ...change })),
  );
  await phone.sync();
  expect(await ada.list('flights')).toMatchObject([{ seat: '1A', notes: 'Bumpy' }]);
});

test('a save that the disk refuses fails, and changes nothing', async () => {
  phone.disk.isFull = true;
  await expect(phone.edit('trips', trip)).rejects.toThrow('full');
  expect([phone.list('trips'), phone.queue()]).toEqual([[], []]);
});

test('a page that the disk refuses is fetched again', async () => {
  await ada.save('trips', trip);
  phone.disk.isFull = true;
  await expect(phone.sync()).rejects.toThrow('full');
  phone.disk.isFull = false;
  await phone.sync();
  expect(phone.list('trips')).toHaveLength(1);
});

test('an older copy of a row never replaces a newer one', async () => {
  const [older] = await ada.save('trips', trip);
  await ada.save('trips', { ...trip, name: 'Newer', updatedAt: '2099-01-01T00:00:00.000Z' });
  await phone.sync();
  phone.absorb({ rows: [{ entity: 'trips', record: older }] });
  expect(phone.find('trips', trip.id).name).toBe('Newer');
});

test.each(['<html>Welcome to Hotel Wi-Fi</html>', { results: [] }, { results: [{ record: {} }] }])(
  'a reply of %j keeps the queue',
  async (reply) => {
    await phone.edit('trips', trip);
    phone.network = () => reply;
    await expect(phone.sync()).rejects.toThrow();
    expect(phone.queue().map(({ refusal }) => refusal)).toEqual([undefined]);
  },
);

test('a refused record keeps its reason, its children wait, and the queue moves on', async () => {
  await refuseTrip();
  await phone.edit('flights', flight('2026-01-12 LHR JFK'));
  await phone.restart();
  await phone.sync();
  expect(phone.queue().map(({ entity, refusal }) => [entity, refusal])).toEqual([
    ['trips', REFUSAL],
    ['stops', undefined],
    ['flights', undefined],
  ]);
  expect(await ada.list('flights')).toHaveLength(1);
});

test('editing a refused parent sends it, and then its children', async () => {
  await refuseTrip();
  await phone.edit('trips', { id: trip.id, name: 'Mended' });
  await phone.sync();
  expect([phone.queue().length, (await ada.list('stops')).length]).toEqual([0, 1]);
});

test('discarding a refused parent drops its itinerary and keeps its flights', async () => {
  await refuseTrip();
  await phone.discard('trips', trip.id);
  await phone.sync();
  expect([phone.queue(), phone.list('stops')]).toEqual([[], []]);
  expect(await ada.list('flights')).toMatchObject([{ tripId: null }]);
});

test('a delete’s effects show at once, offline', async () => {
  await refuseTrip();
  await phone.edit('attractions', { id: randomUUID(), stopId: stop.id, order: 1, name: 'Gion' });
  await phone.edit('trips', { id: trip.id, deletedAt: new Date().toISOString() });
  expect([phone.list('stops'), phone.list('attractions'), phone.list('flights')[0].tripId]).toEqual([[], [], null]);
});

test('retries wait from one second, doubling, to a minute', () => {
  for (const [failures, longest] of [
    [0, 1000],
    [3, 8000],
    [50, 60_000],
  ]) {
    expect(retryDelay(failures)).toBeGreaterThanOrEqual(longest * 0.75);
    expect(retryDelay(failures)).toBeLessThanOrEqual(longest);
  }
});

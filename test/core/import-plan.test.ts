import { randomUUID } from 'node:crypto';

import { editsToImport, planImport, stillImported } from '@godwit/core/import';
import { expect, test } from 'vitest';

import { outline, readLog, readText } from '../support/flight-logs.ts';
import { flight } from '../support/flights.ts';

const rowsOf = async (...lines) => (await readText(['Date,From,To,Flight,Departs', ...lines].join('\n'))).rows;
const counts = ({ fresh, logged, near }) => ({ fresh: fresh.length, logged: logged.length, near: near.length });

test('the same file imported twice adds nothing', async () => {
  const { rows, flights } = await readLog('myflightradar24.csv');
  expect(counts(planImport(rows, flights))).toEqual({ fresh: 0, logged: 6, near: 0 });
});

test('the same flight from a second app, with other times, is not doubled', async () => {
  const plan = planImport((await readLog('flighty.csv')).rows, (await readLog('myflightradar24.csv')).flights);
  expect(plan.logged.map((row) => outline(row.flight))).toEqual(['2023-09-14 LHR JFK 10:02 12:41 459']);
});

test('identical rows in one file are separate flights, and each logged flight accounts for one', async () => {
  const rows = await rowsOf(...Array(4).fill('1998,LHR,EDI'));
  expect(counts(planImport(rows, []))).toEqual({ fresh: 4, logged: 0, near: 0 });
  expect(counts(planImport(rows, [flight('1998-01-01 LHR EDI')]))).toEqual({ fresh: 3, logged: 1, near: 0 });
});

test.each([
  ['number', flight('2023-06-14 LHR EDI', { flightNumber: 'BAW01458' })],
  ['time', flight('2023-06-14 LHR EDI 18:20')],
])('of a route flown twice in a day, the %s says which is logged', async (_, logged) => {
  const rows = await rowsOf('2023-06-14,LHR,EDI,BA1432,07:00', '2023-06-14,LHR,EDI,BA1458,18:05');
  expect(planImport(rows, [logged]).fresh).toMatchObject([{ flight: { flightNumber: 'BA1432' } }]);
});

test.each([
  ['a day apart', '2019-06-15,LHR,TXL,BA982', 'near'],
  ['to the city’s other airport', '2019-06-14,LHR,BER,BA982', 'near'],
  ['a day apart under another number', '2019-06-15,LHR,TXL,BA990', 'fresh'],
  ['the other way', '2019-06-14,TXL,LHR,BA983', 'fresh'],
  ['the next leg under the same number', '2019-06-14,TXL,WAW,BA982', 'fresh'],
])('a flight %s (%s) is %s', async (_, line, kind) => {
  const plan = planImport(await rowsOf(line), [flight('2019-06-14 LHR TXL', { flightNumber: 'BA982' })]);
  expect(plan[kind]).toHaveLength(1);
});

test('a trip is made before its flights, unless the traveller already has it', async () => {
  const { rows } = await readLog('tripit.ics');
  const [trip, ...flights] = editsToImport(rows, [], randomUUID);
  expect(trip).toMatchObject({ entity: 'trips', record: { name: 'Lisbon, Portugal' } });
  expect(flights.map(({ record }) => record.tripId)).toEqual([trip.record.id, null]);
  expect(editsToImport(rows, [trip.record], randomUUID).map(({ record }) => record.tripId)).toEqual([
    trip.record.id,
    null,
  ]);
});

test('Undo takes what is left of an import, but not a trip that has been added to', async () => {
  const saved = editsToImport((await readLog('tripit.ics')).rows, [], randomUUID);
  const [trip, kept, deleted] = saved;
  const view = (photos) => ({
    find: (_, id) => id !== deleted.record.id,
    list: (entity) => (entity === 'photos' ? photos : []),
  });
  expect(stillImported(saved, view([]))).toEqual([kept, trip]);
  expect(stillImported(saved, view([{ id: 'photo', tripId: trip.record.id }]))).toEqual([kept]);
});

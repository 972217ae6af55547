import { logOf, routeLabel } from '@godwit/core/flights';
import { applyFilter, firstsOf, timelineOf } from '@godwit/core/timeline';
import { expect, test } from 'vitest';

import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';

const TODAY = '2026-06-15';
const JAPAN = { id: '0b7f1f0e-0000-4000-8000-000000000001', name: 'Japan', startDate: '2026-05-09' };

const outline = (rows) =>
  rows.map((row) =>
    ({
      year: () => `${row.year}: ${row.flights}`,
      period: () => row.period,
      trip: () => row.trip.name,
      flight: () => routeLabel(row.leg),
    })[row.kind](),
  );

test('upcoming comes first, then years and months, with trips among the flights', () => {
  const log = logOf(
    [
      flight('2026-08-01 NBO LHR'),
      flight('2026-07-01 LHR NBO'),
      flight('2026-05-09 LHR HND', { tripId: JAPAN.id }),
      flight('2026-05-23 HND LHR', { tripId: JAPAN.id }),
      flight('1998-01-01 LHR JFK', { datePrecision: 'year' }),
      flight('1998-01-20 JFK LHR'),
    ],
    TODAY,
  );
  const rows = timelineOf(log, [JAPAN, { id: 'by train', name: 'Cornwall', startDate: '2025-03-02' }]);
  expect(outline(rows).join(' | ')).toBe(
    'upcoming | LHR → NBO | NBO → LHR | 2026: 2 | 2026-05 | Japan | HND → LHR | LHR → HND | 2025: 0 | 2025-03 | Cornwall | 1998: 2 | 1998-01 | JFK → LHR | 1998 | LHR → JFK',
  );
});

test('a flight over the date line at New Year stays under its own year', () => {
  const rows = timelineOf(
    logOf(
      [
        flight('2025-12-20 SYD AKL'),
        flight('2026-01-01 AKL HNL 10:00 19:45'),
        flight('2025-12-31 HNL OGG 22:00 22:40'),
        flight('2026-01-09 OGG LAX'),
      ],
      TODAY,
    ),
    [],
  );
  expect(outline(rows)).toEqual([
    '2026: 2',
    '2026-01',
    'OGG → LAX',
    'AKL → HNL',
    '2025: 2',
    '2025-12',
    'HNL → OGG',
    'SYD → AKL',
  ]);
});

const wanted = flight('2025-05-01 LHR GRU', {
  airlineId: 1355,
  flightNumber: 'BA247',
  aircraft: 'Airbus A350-1000',
  seat: '22K',
  notes: 'Saw the Amazon',
  tripId: JAPAN.id,
  cabin: 'business',
});
const searched = logOf([wanted, flight('2024-05-01 AMS CDG', { cabin: 'economy' })], TODAY);

test.each([
  'gru',
  'heathrow',
  'sao paulo',
  'BRAZIL',
  'british',
  'ba247',
  'ba 247',
  '247',
  'a350',
  '350',
  '22k',
  'amazon',
  'london brazil',
  'uk',
  'London to São Paulo',
  'LHR → GRU',
  '2025',
  'business class',
  'busi',
  'japan brazil',
])('“%s” finds the flight', (search) => {
  expect(applyFilter(searched, { search }, [JAPAN]).legs.map((leg) => leg.flight)).toEqual([wanted]);
});

test.each(['202', 'bus', 'eco'])('“%s” is too short to stand for a year or a class', (search) => {
  expect(applyFilter(searched, { search }, []).legs).toEqual([]);
});

test('a month and a country’s everyday name are found', () => {
  const log = logOf([flight('2024-05-01 JFK DXB'), flight('2024-01-01 JFK LAX', { datePrecision: 'year' })], TODAY);
  const count = (search) => applyFilter(log, { search }, []).legs.length;
  expect(['USA', 'uae', 'may 2024', 'january'].map(count)).toEqual([2, 1, 1, 0]);
});

test('filters narrow each other', () => {
  const count = (filter) => applyFilter(searched, filter, []).legs.length;
  expect(
    [{}, { year: '2024' }, { airline: 'British Airways' }, { cabin: 'business', year: '2024' }].map(count),
  ).toEqual([2, 1, 1, 0]);
});

test('a country is new once, and the hundredth flight is marked', () => {
  const { flown } = logOf(
    ['2025-05-01 LHR JFK', '2025-05-08 JFK LHR', '2025-06-01 LHR SFO'].map((line) => flight(line)),
    TODAY,
  );
  expect([...firstsOf(flown).values()]).toEqual([['First flight', 'New country: United States']]);
  const long = logOf(madeUpLog(150), '2027-01-01').flown;
  expect(firstsOf(long).get(long[99].flight.id)).toContain('100th flight');
});

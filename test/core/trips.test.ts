import { legOf, logOf, routeLabel } from '@godwit/core/flights';
import {
  countdownOf,
  expiresTooSoon,
  findJourneys,
  fliesOutside,
  groupTrips,
  outsideHint,
  tripFor,
  unlinkedByNearness,
  unlinkedDuring,
} from '@godwit/core/trips';
import { describe, expect, test } from 'vitest';

import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';
import { trip } from '../support/trips.ts';

const japan = trip('Japan', '2026-11-09', '2026-11-23');
const logWith = (...lines) =>
  logOf(
    lines.map((line) => (typeof line === 'string' ? flight(line) : line)),
    '2027-01-07',
  );
const names = (rows) => rows.map((row) => row.name ?? row.city);

describe('a trip’s dates', () => {
  test('an end before the start is refused, and a day trip is not', () => {
    expect(() => trip('Back to front', '2026-11-09', '2026-11-08')).toThrow('A trip can’t end before it starts.');
    expect(trip('Day out', '2026-11-09', '2026-11-09').endDate).toBe('2026-11-09');
  });

  test('the trip under way leads, or else the next one', () => {
    const trips = [trip('Kenya', '2027-02-06', '2027-02-17'), japan, trip('Term abroad', '2026-09-01', '2026-12-20')];
    const on = (today) => {
      const { lead, current, upcoming, past } = groupTrips(trips, today);
      return [lead?.name, ...[current, upcoming, past].map(names)];
    };
    expect(on('2026-08-31')).toEqual(['Term abroad', [], ['Japan', 'Kenya'], []]);
    expect(on('2026-11-23')).toEqual(['Japan', ['Term abroad'], ['Kenya'], []]);
    expect(on('2027-02-18')).toEqual([undefined, [], [], ['Kenya', 'Japan', 'Term abroad']]);
  });

  test.each([
    ['2026-10-10', '30', 'days to go'],
    ['2026-11-08', '1', 'day to go'],
    ['2026-11-09', 'Day 1', 'of 15'],
    ['2026-11-23', 'Day 15', 'of 15'],
  ])('on %s the countdown reads %s %s', (today, figure, unit) => {
    expect(countdownOf(japan, today)).toEqual({ figure, unit });
  });

  test('a flight is outside the dates only when it can’t be within them', () => {
    const outside = (date, datePrecision) => fliesOutside(japan, legOf(flight(`${date} LHR HND`, { datePrecision })));
    expect(['2026-11-08', '2026-11-09', '2026-11-23', '2026-11-24'].map((date) => outside(date))).toEqual([
      true,
      false,
      false,
      true,
    ]);
    expect([outside('2026-11-01', 'month'), outside('2026-10-01', 'month'), outside('2026-01-01', 'year')]).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('a document that lasts through the last day is good for the trip', () => {
    const verdicts = ['2026-11-22', '2026-11-23', null].map((validTo) =>
      expiresTooSoon(japan, { validTo }, '2026-11-01'),
    );
    expect(verdicts).toEqual([true, false, false]);
    expect(expiresTooSoon(japan, { validTo: '2026-11-22' }, '2026-11-24')).toBe(false);
  });

  test('only unlinked flights are offered, and half-typed dates offer none', () => {
    const log = logWith(
      '2025-01-01 LHR JFK',
      '2026-11-09 LHR HND',
      flight('2026-11-12 HND ITM', { tripId: japan.id }),
      '2026-11-24 HND LHR',
    );
    expect(unlinkedDuring(log, japan).map(routeLabel)).toEqual(['LHR → HND']);
    expect(unlinkedByNearness(log, japan).map(routeLabel)).toEqual(['LHR → HND', 'HND → LHR', 'LHR → JFK']);
    expect(unlinkedDuring(log, { startDate: '', endDate: '23 No' })).toEqual([]);
    expect(['23 No', '2026-11-23', '2026-11-24'].map((typed) => Boolean(outsideHint(japan, typed)))).toEqual([
      false,
      false,
      true,
    ]);
  });
});

describe('trips from the log', () => {
  const offered = (...lines) => findJourneys(logWith(...lines)).map(tripFor);

  test('there and back is a trip, which ends on the day that it lands', () => {
    expect(
      offered('2026-10-12 LHR JFK', '2026-10-18 JFK LHR 19:00 06:50', '2026-11-09 LHR HND', '2026-11-23 HND LHR'),
    ).toEqual([
      { name: 'Tokyo, Nov 2026', startDate: '2026-11-09', endDate: '2026-11-23' },
      { name: 'New York, Oct 2026', startDate: '2026-10-12', endDate: '2026-10-19' },
    ]);
  });

  test.each([
    [
      'is named for the longest stay',
      ['2026-03-01 LHR SIN', '2026-03-02 SIN SYD', '2026-03-20 SYD SIN', '2026-03-23 SIN LHR'],
      ['Sydney, Mar 2026'],
    ],
    [
      'may come home from elsewhere, to another airport',
      ['2026-03-01 LHR LIS', '2026-03-09 MAD LGW'],
      ['Lisbon, Mar 2026'],
    ],
    [
      'doesn’t swallow an earlier one-way flight',
      ['2026-03-01 LHR CDG', '2026-04-01 LHR LIS', '2026-04-05 LIS LHR'],
      ['Lisbon, Apr 2026'],
    ],
    ['isn’t two flights a year apart', ['2025-03-01 LHR SYD', '2026-03-01 SYD LHR'], []],
    ['isn’t a hop across town', ['2026-03-01 LHR LGW'], []],
    [
      'starts from a new home after a move',
      ['2024-03-01 LHR LIS', '2024-03-05 LIS LHR', '2024-12-01 LHR JFK', '2025-08-01 JFK LHR', '2025-08-15 LHR JFK'],
      ['London, Aug 2025', 'Lisbon, Mar 2024'],
    ],
  ])('a journey %s', (_, lines, expected) => {
    expect(names(offered(...lines))).toEqual(expected);
  });

  test('a journey with a flight in a trip is not offered', () => {
    expect(
      offered('2026-11-09 LHR HND', flight('2026-11-12 HND ITM', { tripId: japan.id }), '2026-11-23 KIX LHR'),
    ).toEqual([]);
  });

  test('in a long log no flight is offered twice, and making every trip leaves none to offer', () => {
    const flights = madeUpLog(600, 5);
    const journeys = findJourneys(logWith(...flights));
    const ids = journeys.flat().map((leg) => leg.flight.id);
    expect(ids.length).toBeGreaterThan(300);
    expect(new Set(ids).size).toBe(ids.length);
    for (const journey of journeys) expect(journey.filter((leg) => fliesOutside(tripFor(journey), leg))).toEqual([]);
    const linked = flights.map((record) => (ids.includes(record.id) ? { ...record, tripId: japan.id } : record));
    expect(findJourneys(logWith(...linked))).toEqual([]);
  });
});

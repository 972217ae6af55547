import { logOf, yearsOf } from '@godwit/core/flights';
import { airlineByCode } from '@godwit/core/reference';
import {
  airportOfGroup,
  firstVisitTo,
  flagOf,
  groupName,
  groupsOf,
  lapsOfTheEarth,
  legsInGroup,
  percentagesOf,
  periodsOf,
  recordsOf,
  totalsOf,
} from '@godwit/core/stats';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

describe('a log that can be added up on paper', () => {
  const ba = { airlineId: airlineByCode('BA').id };
  const { flown } = logOf(
    [
      flight('2022-01-01 LHR EDI', { datePrecision: 'year' }), // 534 km, estimated at 70 min
      flight('2024-03-31 LHR JFK 08:25 11:20', {
        ...ba,
        cabin: 'economy',
        seatPosition: 'window',
        reason: 'work',
        aircraft: 'Boeing 777',
      }), // 5,540 km, 475 min
      flight('2024-04-06 JFK LHR 19:00 06:50', {
        ...ba,
        cabin: 'business',
        seatPosition: 'aisle',
        reason: 'work',
        aircraft: 'BOEING 777',
      }), // 5,540 km, 410 min
      flight('2024-12-31 LHR SIN 21:00 18:00', { airlineName: 'Raffles Air', cabin: 'economy', reason: 'leisure' }), // 10,883 km, 780 min
      flight('2025-06-01 SIN SYD', ba), // Only booked.
    ],
    '2025-01-15',
  );

  test('the totals', () => {
    expect(totalsOf(flown)).toEqual({
      flights: 4,
      distanceKm: expect.closeTo(22_496, -0.5),
      minutes: 70 + 475 + 410 + 780,
      estimated: 1,
      airports: 4,
      countries: 3,
      airlines: 2,
    });
  });

  test.each([
    ['route', 'London ⇄ New York 2, London ⇄ Edinburgh 1, London ⇄ Singapore 1'],
    ['country', 'United Kingdom 4, United States 2, Singapore 1'],
    ['airline', 'British Airways 2, Raffles Air 1'],
    ['aircraft', 'Boeing 777 2'],
    ['cabin', 'Economy 2, Business 1'],
    ['seat', 'Window 1, Aisle 1'],
    ['reason', 'Work 2, Leisure 1'],
    ['reach', 'International 3, Domestic 1'],
    ['year', '2024 3, 2022 1'],
    ['month', 'March 2024 1, April 2024 1, December 2024 1'],
  ])('by %s: %s', (facet, expected) => {
    expect(
      groupsOf(flown, facet)
        .map((group) => `${groupName(facet, group)} ${group.count}`)
        .join(', '),
    ).toBe(expected);
  });

  test('landing at an airport and leaving it again is one visit', () => {
    expect(groupsOf(flown, 'airport').map((group) => `${airportOfGroup(group).code} ${group.count}`)).toEqual([
      'LHR 3',
      'EDI 1',
      'JFK 1',
      'SIN 1',
    ]);
  });

  test('empty years and months have bars, and a flight dated by year alone is in no month', () => {
    const counts = (year) =>
      periodsOf(flown, year)
        .map(({ count }) => count)
        .join('');
    expect([counts(), counts(2024), counts(2022)]).toEqual(['103', '001100000001', '000000000000']);
  });

  test('the longest and shortest flights are the first to fly those distances', () => {
    expect(recordsOf(flown)).toEqual({ longest: flown[3], shortest: flown[0] });
    expect(recordsOf(flown.slice(1, 3))).toEqual({ longest: flown[1], shortest: flown[1] });
    expect(recordsOf([])).toBeUndefined();
  });

  test('a country’s first visit is the day of landing', () => {
    expect(['GB', 'SG', 'AU'].map((country) => firstVisitTo(country, flown))).toEqual([
      { date: '2022-01-01', precision: 'year' },
      { date: '2025-01-01', precision: 'day' },
      undefined,
    ]);
    expect(flagOf('SG')).toBe('🇸🇬');
  });
});

test.each([
  [300, 'Under 1% of the way'],
  [5540, '13% of the way'],
  [40_000, '99% of the way'],
  [482_310, '12.0 times'],
])('%d km is %s around the Earth', (km, laps) => {
  expect(lapsOfTheEarth(km)).toBe(`${laps} around the Earth`);
});

describe('any log', () => {
  const logs = fc.subarray(madeUpLog(120), { minLength: 1 }).map((flights) => logOf(flights, '2030-01-01').flown);
  const holds = (values, check) => fc.assert(fc.property(values, check), { seed: 8, numRuns: 40 });

  test('the years add up to the whole, and the months to their year', () => {
    holds(logs, (legs) => {
      const years = yearsOf(legs).map((year) => [year, legsInGroup(legs, 'year', String(year))]);
      for (const total of ['flights', 'distanceKm', 'minutes'])
        expect(sum(years.map(([, own]) => totalsOf(own)[total]))).toBeCloseTo(totalsOf(legs)[total]);
      for (const [year, own] of [[undefined, legs], ...years])
        expect(sum(periodsOf(own, year).map(({ count }) => count))).toBe(own.length);
    });
  });

  test('every bar opens as many flights as it counts', () => {
    holds(logs, (legs) => {
      for (const facet of [
        'year',
        'month',
        'route',
        'country',
        'airline',
        'aircraft',
        'cabin',
        'seat',
        'reason',
        'reach',
      ]) {
        const groups = groupsOf(legs, facet);
        expect(groups.map(({ key }) => legsInGroup(legs, facet, key).length)).toEqual(groups.map(({ count }) => count));
      }
    });
  });

  test('the totals count as many airports, countries and airlines as their lists hold', () => {
    holds(logs, (legs) => {
      const [airports, countries, airlines] = ['airport', 'country', 'airline'].map(
        (facet) => groupsOf(legs, facet).length,
      );
      expect(totalsOf(legs)).toMatchObject({ airports, countries, airlines });
    });
  });

  test('percentages add up to 100, and none is a whole point out', () => {
    holds(fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 1, maxLength: 4 }), (counts) => {
      const percentages = percentagesOf(counts);
      expect(sum(percentages)).toBe(100);
      counts.forEach((count, index) =>
        expect(Math.abs(percentages[index] - (100 * count) / sum(counts))).toBeLessThan(1),
      );
    });
  });
});

import { readBoardingPass } from '@godwit/core/boarding-pass';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { passText } from '../support/boarding-passes.ts';

const dateRead = (date, today, issued) =>
  readBoardingPass(passText([`${date} LHR JFK BA 0117 022K Y`], issued), today)[0].date;

test('each leg is filled in, without the name or the booking reference', () => {
  const drafts = readBoardingPass(
    passText(['2026-12-31 LHR JFK BA 0117 022K J', '2027-01-01 JFK SFO AA 0015 001A F']),
    '2027-01-07',
  );
  expect(drafts).toMatchObject([
    {
      date: '2026-12-31',
      fromAirportId: 2434,
      toAirportId: 3622,
      airlineName: 'British Airways',
      flightNumber: 'BA117',
      seat: '22K',
      cabin: 'business',
    },
    { date: '2027-01-01', fromAirportId: 3622, flightNumber: 'AA15', seat: '1A', cabin: 'first' },
  ]);
  expect(JSON.stringify(drafts)).not.toMatch(/LOVELACE|QX7TZP/);
});

test.each([
  ['last autumn', '2026-10-12', '2027-01-07'],
  ['next week, in the new year', '2027-01-03', '2026-12-28'],
  ['the last day of a leap year', '2024-12-31', '2027-01-07'],
  ['after February in a leap year', '2024-03-01', '2025-01-07'],
  ['years ago, by its date of issue', '2019-06-02', '2027-01-07', '2019-06-01'],
  ['the year after it was issued', '2020-01-01', '2027-01-07', '2019-12-31'],
])('a pass from %s gets its year', (_when, date, today, issued) => {
  expect(dateRead(date, today, issued)).toBe(date);
});

test('other barcodes give nothing, and damaged ones never throw', () => {
  expect(readBoardingPass('https://example.com/menu', '2027-01-07')).toEqual([]);
  const whole = passText(['2026-10-12 LHR JFK BA 0117 022K Y'], '2026-10-11');
  fc.assert(
    fc.property(
      fc.nat(whole.length),
      fc.string(),
      (at, noise) =>
        readBoardingPass(whole.slice(0, at) + noise + whole.slice(at + noise.length), '2027-01-07').length <= 9,
    ),
    { seed: 1, numRuns: 2000 },
  );
});

import { clockAt, instantAt, MINUTE_MS } from '@godwit/core/calendar';
import { doubtAbout, estimateMinutes, timingOf } from '@godwit/core/flights';
import { distanceKm } from '@godwit/core/geo';
import { airportByCode, allAirports } from '@godwit/core/reference';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

function timing(line) {
  const [date, from, to, depLocal, arrLocal] = line.split(' ');
  return timingOf({
    date,
    fromAirportId: airportByCode(from).id,
    toAirportId: airportByCode(to).id,
    depLocal,
    arrLocal,
  });
}

test('these tests run far from UTC', () => {
  expect(new Date('2026-07-01').getTimezoneOffset()).toBe(-765);
});

test.each([
  ['an ordinary westbound flight', '2026-10-12 LHR JFK 08:25 11:20', { durationMin: 475, arrivalDay: 0 }],
  ['overnight', '2026-10-18 JFK LHR 19:00 06:50', { durationMin: 410, arrivalDay: 1 }],
  [
    'lands at an earlier clock time on the same day',
    '2025-06-10 HEL ARN 08:00 07:55',
    { durationMin: 55, arrivalDay: 0 },
  ],
  [
    'crosses the date line and lands the same day',
    '2024-11-12 NRT ORD 17:10 13:45',
    { durationMin: 695, arrivalDay: 0 },
  ],
  ['lands the day before', '2025-04-02 HKG LAX 00:20 21:50', { durationMin: 750, arrivalDay: -1 }],
  ['a short hop that lands the day before', '2025-06-10 APW PPG 08:00 08:35', { durationMin: 35, arrivalDay: -1 }],
  [
    'the same hop before Samoa moved the date line',
    '2011-06-10 APW PPG 08:00 08:35',
    { durationMin: 35, arrivalDay: 0 },
  ],
  ['lands the day before with no date line', '2025-06-10 ATL BHM 00:05 23:55', { durationMin: 50, arrivalDay: -1 }],
  ['lands two days later', '2025-06-10 LAX SYD 22:30 06:30', { durationMin: 900, arrivalDay: 2 }],
  ['clocks go forward in flight', '2025-03-29 JFK LHR 19:00 07:00', { durationMin: 420, arrivalDay: 1 }],
  ['clocks go back in flight', '2025-10-25 JFK LHR 19:00 06:00', { durationMin: 420, arrivalDay: 1 }],
  [
    'the arrival time happens twice: the first counts',
    '2025-11-01 LAS ORD 20:00 01:30',
    { durationMin: 210, arrivalDay: 1 },
  ],
  ['the summer-time rules of that year apply', '1995-10-14 FRA DFW 12:00 17:00', { durationMin: 660, arrivalDay: 0 }],
  ['a half-hour zone', '2026-02-03 BOM DXB 04:10 05:55', { durationMin: 195, arrivalDay: 0 }],
  ['an airport on a zone border', '2026-01-14 OOL SYD 10:00 12:25', { durationMin: 85, arrivalDay: 0 }],
  ['28 hours, and the day before is impossibly fast', '2026-01-14 SYD LHR 06:00 23:00', 'impossible'],
  ['lands at the instant it leaves', '2026-01-14 LHR CDG 10:00 11:00', 'impossible'],
])('%s', (_why, line, expected) => {
  expect(timing(line)).toEqual(expected);
});

test('a skipped time moves forward', () => {
  expect(instantAt('2025-03-30', '01:30', 'Europe/London')).toBe(Date.parse('2025-03-30T01:30Z'));
});

test('a zone that the device lacks gives no duration, and no refusal', () => {
  expect(
    timingOf({
      date: '2026-01-01',
      fromAirportId: 2434,
      toAirportId: 99_999_999,
      depLocal: '10:00',
      arrLocal: '12:00',
    }),
  ).toBeUndefined();
});

test('a duration is doubted when it is too fast, or over twice the estimate and an hour', () => {
  expect(estimateMinutes(805)).toBe(90);
  expect([37, 38, 240, 241].map((minutes) => doubtAbout(805, minutes))).toEqual([
    'short',
    undefined,
    undefined,
    'long',
  ]);
});

test('the clock times of any real flight give its duration back', () => {
  const airport = fc.constantFrom(...allAirports().filter(({ weight }) => weight >= 30));
  const minute = fc.integer({ min: Date.UTC(1990) / MINUTE_MS, max: Date.UTC(2027) / MINUTE_MS });
  fc.assert(
    fc.property(airport, airport, minute, (from, to, leaves) => {
      const durationMin = estimateMinutes(distanceKm(from, to));
      const [start, end] = [leaves * MINUTE_MS, (leaves + durationMin) * MINUTE_MS];
      const [departure, arrival] = [clockAt(start, from.tz), clockAt(end, to.tz)];
      const areFirstOccurrences =
        instantAt(departure.date, departure.time, from.tz) === start &&
        instantAt(arrival.date, arrival.time, to.tz) === end;
      fc.pre(from !== to && durationMin < 20 * 60 && areFirstOccurrences);
      const found = timingOf({
        date: departure.date,
        fromAirportId: from.id,
        toAirportId: to.id,
        depLocal: departure.time,
        arrLocal: arrival.time,
      });
      expect(found.durationMin).toBe(durationMin);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

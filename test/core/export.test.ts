import { randomUUID } from 'node:crypto';

import { DATE_PRECISIONS, startOf, utcDate } from '@godwit/core/calendar';
import { fileNameFor, flightsCsv, flightsText, isInRange, rangeErrors, rangeLabel } from '@godwit/core/export';
import { legOf, logOf } from '@godwit/core/flights';
import { editsToImport } from '@godwit/core/import';
import { CABINS, flightSchema, measureFlight, REASONS, SEAT_POSITIONS } from '@godwit/core/records';
import { airlineByCode, allAirports } from '@godwit/core/reference';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { outline, readText } from '../support/flight-logs.ts';
import { flight } from '../support/flights.ts';

const ba = (flightNumber) => ({ airlineId: airlineByCode('BA').id, flightNumber });

describe('the text', () => {
  const log = logOf(
    [flight('2025-10-18 JFK LHR 19:00 06:50', ba('BA178')), flight('2025-10-12 LHR JFK 08:25 11:20', ba('BA117'))],
    '2026-01-01',
  );

  test('it lists each flight, then the totals', () => {
    expect(flightsText(log, '2025', 'km').split('\n')).toEqual([
      'My flights · 2025',
      '',
      '12 Oct 2025 · LHR → JFK',
      'London to New York · 5,540 km',
      'British Airways BA117',
      '',
      '18 Oct 2025 · JFK → LHR',
      'New York to London · 5,540 km',
      'British Airways BA178',
      '',
      'TOTALS',
      '2 flights · 11,079 km',
      '15 hours in the air',
      '2 airports · 2 countries · 1 airline',
    ]);
  });

  test('a preview has fewer flights and the same totals, in the person’s units', () => {
    expect(flightsText(log, '2025', 'mi', 1)).toContain(
      '3,442 mi\nBritish Airways BA117\n\n… and 1 more flight\n\nTOTALS\n2 flights · 6,884 mi',
    );
  });

  test('years get headings, and a booked flight is listed but not counted', () => {
    const flights = [
      flight('1998-01-01 LHR EDI', { datePrecision: 'year' }),
      flight('2025-03-01 EDI LHR'),
      flight('2026-02-01 LHR JFK'),
    ];
    const text = flightsText(logOf(flights, '2026-01-01'), 'All time', 'km');
    expect(text).toMatch(
      /— 1998 —\n\n1998 · LHR → EDI[^]*— 2025 —\n\n1 Mar 2025[^]*2 flights · 1,067 km\nAbout 2 hours[^]*UPCOMING\n\n1 Feb 2026/,
    );
  });
});

test.each([
  [{ kind: 'all' }, 'All time', [true, true]],
  [{ kind: 'year', year: 2025 }, '2025', [true, false]],
  [{ kind: 'dates', start: '2025-03-01', end: '2025-03-01' }, '1 Mar 2025', [true, false]],
  [{ kind: 'dates', start: '2024-06-01' }, 'From 1 Jun 2024', [true, true]],
  [{ kind: 'dates', end: '2025-02-28' }, 'Until 28 Feb 2025', [false, true]],
  [{ kind: 'trip', id: 'other', name: 'Kenya' }, 'Kenya', [false, false]],
])('the range %o is “%s”', (range, label, held) => {
  const legs = [flight('2025-03-01 LHR JFK'), flight('2024-01-01 LHR JFK', { datePrecision: 'year' })].map(legOf);
  expect([rangeLabel(range), legs.map((leg) => isInRange(leg, range))]).toEqual([label, held]);
});

test('a range’s dates must be real and in order', () => {
  expect(rangeErrors({ kind: 'dates', start: '2025-03-01' })).toEqual({});
  expect(rangeErrors({ kind: 'dates', start: 'soon' })).toEqual({ start: 'Enter a real date, such as 12 Oct 2026.' });
  expect(rangeErrors({ kind: 'dates', start: '2025-03-02', end: '2025-03-01' })).toEqual({
    end: 'The last day can’t be before the first.',
  });
});

test('a trip’s name makes a safe file name', () => {
  expect(fileNameFor({ kind: 'trip', name: '../Tromsø: "lights"' }, 'csv')).toBe('godwit-flights-tromso-lights.csv');
});

describe('the CSV', () => {
  test('an awkward note is text to a spreadsheet, and comes back unchanged', async () => {
    const notes = '=1+1, "quoted"\nSecond line 🛫';
    const csv = flightsCsv([flight('2025-03-01 DEL BOM', { notes, flightNumber: '6E123', seat: '@home' })]);
    expect(csv.startsWith('\ufeffDate,From,To,')).toBe(true);
    expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
      Date: '2025-03-01',
      Notes: `'${notes}`,
      Seat: "'@home",
      'Flight number': '6E 123',
    });
    expect((await readText(csv)).flights).toMatchObject([{ notes, flightNumber: '6E123', seat: '@home' }]);
  });

  test('an airport or airline corrected in a spreadsheet wins over its old id', async () => {
    const csv = flightsCsv([flight('2025-03-01 LHR JFK', ba())]).replace('JFK,British Airways', 'EWR,United Airlines');
    const [read] = (await readText(csv)).flights;
    expect([outline(read), read.airlineId]).toEqual(['2025-03-01 LHR EWR - - -', airlineByCode('UA').id]);
  });

  test('export then import gives the same flights and trips', async () => {
    const maybe = (values) => fc.option(values, { freq: 3 });
    const among = (values) => maybe(fc.constantFrom(...values));
    const pieces = [
      "'",
      '"',
      '=',
      '-',
      '+',
      '@',
      ',',
      ';',
      '\t',
      '\n',
      '  ',
      'é',
      '🛫',
      '\ufeff',
      '\\n',
      'None',
      'window',
      'BA',
      '0',
    ];
    const text = maybe(fc.string({ unit: fc.constantFrom(...pieces), maxLength: 5 }));
    // Closed airports share codes with open ones, and the last id is from a newer list.
    const airport = fc.constantFrom(
      ...[...allAirports().slice(0, 40), ...allAirports().slice(-40)].map(({ id }) => id),
      99_999_999,
    );
    const time = among(['00:00', '00:05', '08:25', '13:00', '23:59']);
    const trips = [
      { id: randomUUID(), name: '=Kenya, "2024"', startDate: '2024-02-06', endDate: '2024-02-17', coverPhotoId: null },
    ];
    const fields = fc.record({
      date: fc.integer({ min: -5000, max: 20_000 }).map((days) => utcDate(days * 86_400_000)),
      datePrecision: among(DATE_PRECISIONS.slice(1)),
      ...{ fromAirportId: airport, toAirportId: airport, depLocal: time, arrLocal: time },
      ...{ seat: text, aircraft: text, registration: text, notes: text, airlineName: text },
      ...{ cabin: among(CABINS), seatPosition: among(SEAT_POSITIONS), reason: among(REASONS) },
      airlineId: among([airlineByCode('BA').id, airlineByCode('AZ', '2010').id, 99_999_999]),
      flightNumber: among(['BA117', 'BAW117', '117', '007', '6E123']),
      durationMin: maybe(fc.integer({ min: 1, max: 1440 })),
      distanceKm: fc.constant(1234),
      tripId: among([trips[0].id]),
    });
    const flights = fields
      .map(
        (given) =>
          flightSchema.safeParse({
            ...given,
            date: startOf(given.datePrecision ?? 'day', given.date),
            airlineName: given.airlineId ? null : given.airlineName,
          }).data,
      )
      .filter(Boolean)
      .map(measureFlight);

    const property = fc.asyncProperty(fc.array(flights, { minLength: 1, maxLength: 4 }), async (log) => {
      const stored = log.map((record) => ({ ...record, id: randomUUID(), updatedAt: '' }));
      const read = await readText(flightsCsv(stored, trips));
      expect(read).toMatchObject({ format: 'godwit', problems: [], flights: { length: log.length } });
      const saved = editsToImport(read.rows, [], () => trips[0].id).map(({ record }) => record);
      for (const record of log) expect(saved).toContainEqual({ ...record, id: trips[0].id });
      if (log.some(({ tripId }) => tripId)) expect(saved[0]).toEqual(trips[0]);
    });
    await fc.assert(property, { seed: 11, numRuns: 400 });
  });
});

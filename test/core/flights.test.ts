import {
  draftOf,
  flownBefore,
  followUpDraft,
  inputOf,
  layoverBetween,
  legOf,
  logOf,
  newDraft,
  routeLabel,
  timingOf,
  visitsOf,
} from '@godwit/core/flights';
import { formatDate, formatDistance } from '@godwit/core/format';
import { checkRecord, flightSchemaFor } from '@godwit/core/records';
import { airportByCode } from '@godwit/core/reference';
import { totalsOf } from '@godwit/core/stats';
import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';

const TODAY = '2026-06-15';

const log = (...lines) =>
  logOf(
    lines.map((line, index) => flight(line, { updatedAt: new Date(index).toISOString() })),
    TODAY,
  );
const order = (...lines) => log(...lines).legs.map(routeLabel);
const edited = (record, change) =>
  checkRecord('flights', { ...record, ...inputOf({ ...draftOf(legOf(record)), ...change }, TODAY) });

afterEach(() => vi.unstubAllEnvs());

describe('a flight’s rules', () => {
  test('LHR to JFK is 5,540 km and 3,442 mi', () => {
    const { distanceKm } = flight('2026-01-12 LHR JFK');
    expect([formatDistance(distanceKm, 'km'), formatDistance(distanceKm, 'mi')]).toEqual(['5,540 km', '3,442 mi']);
  });

  test('a number loses its spaces and is upper-cased before it is checked', () => {
    expect(flight('2026-01-12 LHR JFK', { flightNumber: ' ba 117 ' }).flightNumber).toBe('BA117');
    for (const flightNumber of ['B', 'BA1234567', 'BA-117'])
      expect(() => flight('2026-01-12 LHR JFK', { flightNumber })).toThrow('2 to 8');
  });

  test('a date may be a year ahead and no more', () => {
    const accepts = (date) =>
      flightSchemaFor(() => TODAY).safeParse({ date, fromAirportId: 2434, toAirportId: 3622 }).success;
    expect(['2027-06-15', '2027-06-16', '2026-02-30', '0001-01-01'].map(accepts)).toEqual([true, false, false, false]);
  });

  test('a time that can’t be read is refused at its own field', () => {
    const { error } = flightSchemaFor(() => TODAY).safeParse({
      date: TODAY,
      fromAirportId: 2434,
      toAirportId: 3622,
      depLocal: 'noon',
      arrLocal: '15:00',
    });
    expect(error.issues.map(({ path }) => path[0])).toEqual(['depLocal']);
  });

  test('an airport from a newer list survives an edit, with its distance', () => {
    const record = flight('2026-01-12 LHR JFK', { toAirportId: 99_999_999, distanceKm: 1234 });
    expect(edited(record, { seat: '1A' })).toMatchObject({ toAirportId: 99_999_999, distanceKm: 1234, seat: '1A' });
    expect(totalsOf([legOf(record)])).toMatchObject({ airports: 2, countries: 1 });
  });
});

describe('editing', () => {
  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'changing the seat in %s leaves the date on 1 March',
    (zone) => {
      vi.stubEnv('TZ', zone);
      const { date } = edited(flight('2025-03-01 LHR JFK'), { seat: '2A' });
      expect([date, formatDate(date)]).toEqual(['2025-03-01', '1 Mar 2025']);
      expect(legOf(flight('2025-12-31 LAX JFK 23:30 07:45')).year).toBe(2025);
    },
  );

  test('moving an overnight arrival to before midnight takes the +1 away', () => {
    const overnight = flight('2026-01-12 LHR ATH 18:00 00:10');
    expect([overnight, edited(overnight, { arrLocal: '23:40' })].map((record) => timingOf(record).arrivalDay)).toEqual([
      1, 0,
    ]);
  });

  test('clearing a time clears the duration that came from it, and a stated one stays', () => {
    expect(edited(flight('2026-01-12 LHR JFK 08:25 11:20'), { arrLocal: '' }).durationMin).toBeNull();
    expect(edited(flight('2026-01-12 LHR JFK', { durationMin: 470 }), { seat: '1A' }).durationMin).toBe(470);
  });

  test('a flight can be dated by month or year alone, and by day again', () => {
    const rough = edited(flight('2026-01-12 LHR JFK'), { date: '1998-10' });
    expect(rough).toMatchObject({ date: '1998-10-01', datePrecision: 'month' });
    expect(edited(rough, { date: '1998' })).toMatchObject({ date: '1998-01-01', datePrecision: 'year' });
    expect(edited(rough, { date: '1998-10-03' })).toMatchObject({ date: '1998-10-03', datePrecision: null });
  });
});

describe('starting a flight', () => {
  const outbound = flight('2026-06-10 JFK LHR 19:00 06:50', {
    cabin: 'business',
    flightNumber: 'BA112',
    aircraft: 'Boeing 777-200',
  });
  const history = logOf([outbound, flight('2026-07-01 LHR NBO')], TODAY);

  test('it is today, from the last landing and not from a booked one, in the last class', () => {
    expect(newDraft(history)).toMatchObject({ date: TODAY, fromAirportId: 2434, cabin: 'business' });
  });

  test('the next leg leaves on the day of landing, and an old flight’s return stays near it', () => {
    expect(followUpDraft('onward', legOf(outbound), TODAY)).toMatchObject({
      date: '2026-06-11',
      fromAirportId: 2434,
      toAirportId: null,
    });
    expect(followUpDraft('return', legOf(outbound), TODAY)).toMatchObject({
      date: TODAY,
      toAirportId: 3622,
      flightNumber: '',
    });
    expect(followUpDraft('return', legOf(outbound), '2030-01-01').date).toBe('2026-06-11');
  });

  test('a number flown before is offered until it has nothing to add', () => {
    expect(flownBefore(history, { flightNumber: 'ba 112' }).leg.flight).toBe(outbound);
    expect(flownBefore(history, draftOf(legOf(outbound)))).toBeUndefined();
  });

  test('it fills only blanks, and isn’t offered for another route', () => {
    const { fills } = flownBefore(history, { flightNumber: 'BA112', depLocal: '09:00', airlineName: 'Iberia' });
    expect(fills).toMatchObject({ toAirportId: outbound.toAirportId });
    for (const typed of ['flightNumber', 'depLocal', 'airlineName', 'airlineId'])
      expect(fills).not.toHaveProperty(typed);
    expect(flownBefore(history, { flightNumber: 'BA112', toAirportId: 1 })).toBeUndefined();
  });
});

describe('order', () => {
  test('one day’s flights go by UTC departure', () => {
    expect(order('2025-05-01 SEA PDX 13:00 14:00', '2025-05-01 NRT SEA 17:00 10:00')).toEqual([
      'NRT → SEA',
      'SEA → PDX',
    ]);
  });

  test('so do those of neighbouring days', () => {
    expect(order('2025-05-01 HNL OGG 23:00 23:40', '2025-05-02 AKL HNL 10:00 20:45')).toEqual([
      'AKL → HNL',
      'HNL → OGG',
    ]);
  });

  test('without times, airports are chained', () => {
    expect(order('2025-05-01 FRA SIN', '2025-05-01 LHR FRA')).toEqual(['LHR → FRA', 'FRA → SIN']);
    expect(order('2025-05-01 FRA SIN', '2025-05-01 MUC FRA', '2025-05-01 FRA MUC 11:00', '2025-05-01 LHR FRA')).toEqual(
      ['LHR → FRA', 'FRA → MUC', 'MUC → FRA', 'FRA → SIN'],
    );
  });

  test('a day trip starts from where the traveller was', () => {
    expect(order('2025-05-01 CDG LHR', '2025-05-01 LHR CDG', '2025-04-01 JFK LHR')).toEqual([
      'JFK → LHR',
      'LHR → CDG',
      'CDG → LHR',
    ]);
  });

  test('a log comes out in the order it was flown, however it went in', () => {
    const flown = madeUpLog(10_000).slice(-300);
    fc.assert(
      fc.property(fc.shuffledSubarray(flown, { minLength: flown.length }), (shuffled) => {
        expect(logOf(shuffled, TODAY).legs.map((leg) => leg.flight.id)).toEqual(flown.map(({ id }) => id));
      }),
      { seed: 1, numRuns: 10 },
    );
  });
});

describe('counting', () => {
  test('booked flights are in no total', () => {
    const { flown, upcoming } = log(...Array(77).fill(`${TODAY} LHR JFK`), ...Array(4).fill('2026-06-16 LHR JFK'));
    expect([totalsOf(flown).flights, upcoming.length]).toEqual([77, 4]);
  });

  test('LGA–ORD–SFO and back is two visits to ORD', () => {
    const { flown } = log('2025-05-01 LGA ORD', '2025-05-01 ORD SFO', '2025-05-08 SFO ORD', '2025-05-08 ORD LGA');
    expect(visitsOf(flown).get(airportByCode('ORD').id)).toBe(2);
  });

  test('TXL, SXF and BER are three airports', () => {
    expect(totalsOf(log('2015-05-01 LHR TXL', '2016-05-01 LHR SXF', '2022-05-01 LHR BER').flown).airports).toBe(1 + 3);
  });

  test('a change of planes is a layover; a stay, a flight straight back and a rough date are not', () => {
    const layover = (next, fields) =>
      layoverBetween(legOf(flight('2025-05-01 LHR FRA 08:00 10:30', fields)), legOf(flight(next, fields)));
    expect(layover('2025-05-01 FRA SIN 12:15 06:30')).toEqual({ minutes: 105 });
    expect(layover('2025-05-01 FRA SIN')).toEqual({ minutes: null });
    expect([
      layover('2025-05-03 FRA SIN 12:15'),
      layover('2025-05-01 FRA LCY 17:00'),
      layover('2025-05-01 FRA SIN', { datePrecision: 'month' }),
    ]).toEqual([undefined, undefined, undefined]);
  });
});

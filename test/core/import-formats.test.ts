import { airlineNameOf } from '@godwit/core/flights';
import { airportById } from '@godwit/core/reference';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { logText, outline, readLog, readText } from '../support/flight-logs.ts';

const reasons = ({ problems }) => problems.map(({ line, message }) => [line, message]);

describe('myFlightradar24', async () => {
  const log = await readLog('myflightradar24.csv');
  const [full, bare, midnight, contradictory, defunct, madeUpCode] = log.flights;

  test('every column is read, and the times win over a duration that differs', () => {
    expect(log.format).toBe('myflightradar24');
    expect(outline(full)).toBe('2023-09-14 LHR JFK 09:40 12:30 470');
    expect(airlineNameOf(full)).toBe('British Airways');
    expect(full).toMatchObject({
      airlineName: null,
      flightNumber: 'BA175',
      aircraft: 'Boeing 777-300ER',
      registration: 'G-STBC',
      seat: '31A',
      seatPosition: 'window',
      cabin: 'premium',
      reason: 'work',
      notes: 'Rain, then sun',
    });
  });

  test('its spellings of "unknown" are nothing, and the duration is kept', () => {
    expect(outline(bare)).toBe('2004-08-21 WAW TXL - - 75');
    expect(bare).toMatchObject({ airlineId: null, airlineName: null, aircraft: null, cabin: null, notes: null });
  });

  test('an arrival at a midnight that the duration denies is worked out', () => {
    expect(outline(midnight)).toBe('2022-03-18 LHR EDI 18:00 19:05 65');
    expect(midnight).toMatchObject({ flightNumber: 'BA1452', aircraft: 'Airbus A320', cabin: 'business' });
  });

  test('a likely duration wins over unlikely times', () => {
    expect(outline(contradictory)).toBe('2019-06-25 ORD CAK 20:09 - 52');
    expect(contradictory.notes).toBe('Arrives: 20:01');
  });

  test('an unlisted airline keeps its name, whoever has its code now', () => {
    expect(defunct).toMatchObject({
      date: '1999-01-01',
      datePrecision: 'year',
      airlineId: null,
      airlineName: 'Ardennes Air',
    });
  });

  test('a made-up IATA code gives way to a real ICAO code', () => {
    expect(outline(madeUpCode)).toBe('2021-07-01 HAM OSL - - -');
    expect(madeUpCode).toMatchObject({ datePrecision: 'month', cabin: null, notes: 'Class: private' });
  });

  test('rows that are left out have their lines and reasons', () => {
    expect(reasons(log)).toEqual([
      [9, "Godwit can’t tell which airport “Uncle Pat's strip” is."],
      [10, 'It starts and ends at the same airport, OSL.'],
    ]);
  });
});

test('Flighty: a whole pair of gate times, diversions, cancellations and placeholders', async () => {
  const log = await readLog('flighty.csv');
  expect(log.format).toBe('flighty');
  expect(log.flights.map(outline)).toEqual([
    '2023-09-14 LHR JFK 10:02 12:41 459',
    '2024-02-20 LGW GVA 07:00 09:40 100',
    '2024-06-15 AMS STN 07:20 - -',
    '2016-05-19 SXF STN - - -',
    '2024-11-23 SIN LHR 00:20 06:15 835',
  ]);
  expect(log.flights[0]).toMatchObject({
    flightNumber: 'BA175',
    cabin: 'premium',
    reason: 'work',
    registration: 'GSTBC',
  });
  expect(log.flights[1].flightNumber).toBe('U28571');
  expect(log.flights[2].notes).toBe('Fog\nDiverted on the way to LHR.');
  expect(reasons(log)).toEqual([
    [4, 'This flight was cancelled.'],
    [6, 'It starts and ends at the same airport, LHR.'],
  ]);
});

test('OpenFlights: bare commas and quotes, short rows, and no arrival time', async () => {
  const log = await readLog('openflights.csv');
  expect(log.format).toBe('openflights');
  expect(log.flights.map(outline)).toEqual([
    '2013-04-23 FRA SFO 13:55 - 680',
    '2012-10-17 AMS CUR - - 590',
    '2011-03-29 ANC OME - - 90',
    '2000-01-01 SIN KUL - - 52',
    '1997-05-30 HKG TPE - - -',
  ]);
  expect(log.flights).toMatchObject([
    { airlineName: null, cabin: 'premium', reason: 'work', seatPosition: 'window', notes: 'Late, but smooth' },
    {
      flightNumber: 'KL735',
      aircraft: 'Boeing 747-400, Combi',
      registration: 'PH-BFV',
      notes: 'They said "welcome home", twice',
    },
    { airlineName: 'Frontier Flying, Inc.', cabin: 'economy', reason: 'other', notes: null },
    { airlineId: null, airlineName: null, cabin: 'business' },
    { notes: null },
  ]);
  expect(airportById(log.flights[4].fromAirportId).name).toContain('Kai Tak');
  expect(log.problems).toMatchObject([{ line: 5, airports: ['Priv'] }]);
});

describe('OpenFlights, saved again by a spreadsheet', () => {
  const HEADINGS = logText('openflights.csv').split('\n')[0].trim().split(',');
  const START = ['2012-10-17', 'AMS', 'CUR', '735'];
  const MIDDLE = ['4868', '09:50', '12C', 'A', 'C', 'L'];
  const IDS = ['580', '2897', '3090', '3'];
  const row = (airline, ...rest) => [...START, ...airline, ...MIDDLE, ...rest, ...IDS];
  const padded = (cells) => Array.from({ length: 23 }, (_, at) => cells[at] ?? '');
  const COMBI = { aircraft: 'Boeing 747-400, Combi', registration: 'PH-BFV', seat: '12C', durationMin: 590 };

  describe.each([
    ['commas', (rows) => Papa.unparse(rows)],
    ['semicolons, every row as wide as the widest', (rows) => Papa.unparse(rows.map(padded), { delimiter: ';' })],
    ['every cell quoted', (rows) => Papa.unparse(rows, { quotes: true })],
    ['an empty first column', (rows) => Papa.unparse(rows.map((cells) => ['', ...cells]))],
  ])('with %s', (_, save) => {
    const read = async (cells) => (await readText(save([HEADINGS, cells]))).rows[0];

    test.each(['Late, but smooth', 'She said "thanks"', ''])(
      'bare commas are mended beside the note “%s”',
      async (note) => {
        const cells = row(['Frontier Flying', ' Inc.'], 'Boeing 747-400', ' Combi', 'PH-BFV', '7', note);
        const flight = { ...COMBI, airlineName: 'Frontier Flying, Inc.', notes: note || null };
        expect(await read(cells)).toMatchObject({ flight, remarks: [] });
      },
    );

    test.each([
      [['They said welcome home"', ' twice"'], 'They said welcome home", twice'],
      [['He said hi" to me"'], 'He said hi" to me'],
    ])('a note that lost a quote is put together, and the preview says why', async (pieces, notes) => {
      expect(await read(row(['KLM'], 'Boeing 747-400', ' Combi', 'PH-BFV', '', ...pieces))).toMatchObject({
        flight: { ...COMBI, notes },
        remarks: [expect.stringContaining('didn’t escape this note’s quotes')],
      });
    });
  });

  test('an id or a distance that isn’t a number shifts nothing', async () => {
    const cells = row(['KLM'], 'MD-11', 'PH-KCA', 'Summer', 'Late').with(5, '4868 mi').with(-2, '#N/A');
    expect((await readText(Papa.unparse([HEADINGS, cells]))).rows).toMatchObject([
      { flight: { aircraft: 'MD-11', registration: 'PH-KCA', notes: 'Late' }, remarks: [] },
    ]);
  });

  test('with a column removed, a shifted row is left out with the cause', async () => {
    const rows = [
      HEADINGS,
      row(['KLM'], 'Boeing 747-400', ' Combi', 'PH-BFV', '', 'Late'),
      row(['KLM'], 'MD-11', '', '', ''),
    ];
    const { flights, problems } = await readText(Papa.unparse(rows.map((cells) => cells.toSpliced(3, 1))));
    expect(flights).toMatchObject([{ aircraft: 'MD-11' }]);
    expect(problems).toMatchObject([{ line: 2, message: expect.stringContaining('wrong columns') }]);
  });
});

test('JetLovers: J is a private flight, not business class', async () => {
  const { format, flights } = await readLog('jetlovers.csv');
  expect(format).toBe('jetlovers');
  expect(flights).toMatchObject([
    {
      flightNumber: 'IB3102',
      registration: 'EC-KHM',
      cabin: 'business',
      reason: 'work',
      seatPosition: 'aisle',
      seat: '3C',
    },
    { cabin: null, notes: 'Class: private' },
  ]);
});

test('Jetlog: ICAO codes, a seat that is a position, and a duration that ignored the zones', async () => {
  const { format, flights } = await readLog('jetlog.csv');
  expect(format).toBe('jetlog');
  expect(flights.map(outline)).toEqual(['2024-08-16 BOS DUB 21:10 08:05 355', '2024-08-23 DUB MAN - - 60']);
  expect(flights[0]).toMatchObject({
    flightNumber: 'EI138',
    seat: null,
    seatPosition: 'aisle',
    cabin: 'premium',
    notes: 'Dinner\nNo sleep',
  });
});

test('byAir: both layouts, without a friend’s flight', async () => {
  const [older, newer] = [await readLog('byair.csv'), await readLog('byair-newer.csv')];
  expect([older.format, newer.format]).toEqual(['byair', 'byair']);
  expect(older.flights).toMatchObject([
    { flightNumber: 'SL508', cabin: 'premium', reason: 'leisure', durationMin: 75 },
    { notes: 'Class: jumpseat' },
  ]);
  expect(reasons(older)).toEqual([[3, 'This is someone else’s flight.']]);
  expect(newer.flights.map(outline)).toEqual([
    '2025-06-20 LAX SYD 22:50 06:20 870',
    '2025-06-23 SYD MEL 06:00 07:35 95',
  ]);
});

test('App in the Air: local clocks, IATA aircraft types, and only the traveller’s own trips', async () => {
  const log = await readLog('app-in-the-air.txt');
  expect(log.format).toBe('appintheair');
  expect(log.flights.map(outline)).toEqual([
    '2018-03-09 JFK LHR 21:30 09:20 410',
    '2018-03-10 LHR ISL 11:30 18:20 230',
  ]);
  expect(log.flights).toMatchObject([
    { flightNumber: 'BA114', cabin: 'premium', seat: '18D', aircraft: 'Boeing 777-300ER' },
    { flightNumber: 'TK1980', seat: null, aircraft: 'Airbus A321', notes: 'Class: Эконом' },
  ]);
  expect(reasons(log)).toEqual([[22, 'This is someone else’s flight.']]);
});

describe('AirTrail', () => {
  test('with several passengers, it asks which is the traveller', async () => {
    const log = await readLog('airtrail.json');
    expect(log).toMatchObject({
      format: 'airtrail',
      flights: [],
      travellers: [
        { id: 'b', name: 'Ben' },
        { id: 'a', name: 'Ada' },
      ],
    });
    expect(log.problems).toHaveLength(5);
  });

  test('each generation of the file is read, with dates from the departure airport’s calendar', async () => {
    const log = await readLog('airtrail.json', { traveller: 'a' });
    expect(log.flights.map(outline)).toEqual([
      '2024-10-05 SEA LHR 19:15 12:35 560',
      '2009-01-01 CDG FCO - - -',
      '2024-12-13 CPH ARN 09:00 10:10 70',
    ]);
    expect(log.flights).toMatchObject([
      { flightNumber: 'BA48', seat: '20A', cabin: 'premium', reason: 'work', aircraft: 'Boeing 787-10' },
      { datePrecision: 'year', aircraft: 'Airbus A321', reason: 'leisure', notes: 'Seat position: jumpseat' },
      { airlineId: null, airlineName: null },
    ]);
    expect(reasons(log)).toEqual([
      [4, 'This is someone else’s flight.'],
      [5, 'There’s no departure airport.'],
    ]);
  });

  test('its CSV is refused, with the way to the JSON', async () => {
    const csv = 'date,from,to,departure,flightReason,aircraftReg,seatClass\n2024-10-05,Seattle,Heathrow,,,,';
    await expect(readText(csv)).rejects.toThrow('Export, then JSON');
  });
});

describe('TripIt', () => {
  test('flights get local times and their trips, and other events are passed over', async () => {
    const log = await readLog('tripit.ics');
    expect(log).toMatchObject({ format: 'tripit', problems: [] });
    expect(log.flights.map(outline)).toEqual([
      '2025-04-17 JFK LIS 22:00 09:55 415',
      '2025-05-21 LGW BCN 07:05 10:20 135',
    ]);
    expect(log.flights).toMatchObject([
      { flightNumber: 'TP210', seat: '27C', notes: null },
      { flightNumber: 'U28051' },
    ]);
    expect(airlineNameOf(log.flights[1])).toBe('easyJet');
    expect(log.rows).toMatchObject([
      { line: 10, trip: { name: 'Lisbon, Portugal', startDate: '2025-04-17', endDate: '2025-04-21' } },
      { trip: undefined },
    ]);
  });

  test('a damaged event costs no other', async () => {
    const log = await readText(logText('tripit.ics').replace('DTEND:20250418T085500Z', 'nonsense'));
    expect(log.flights).toHaveLength(1);
    expect(reasons(log)).toEqual([[10, 'This event is damaged or cut short.']]);
  });
});

test.each(['flighty.csv', 'byair.csv', 'byair-newer.csv', 'app-in-the-air.txt', 'tripit.ics'])(
  'no booking reference comes out of %s',
  async (name) => {
    expect(logText(name)).toContain('SECRET');
    expect(JSON.stringify(await readLog(name))).not.toContain('SECRET');
  },
);

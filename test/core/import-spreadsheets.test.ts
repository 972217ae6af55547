import { airlineNameOf } from '@godwit/core/flights';
import { formatDateAs } from '@godwit/core/format';
import { readFlightLog, unknownAirportsIn } from '@godwit/core/import';
import { checkRecord, RefusedError } from '@godwit/core/records';
import { airportByCode, airportById } from '@godwit/core/reference';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { logText, outline, readLog, readText } from '../support/flight-logs.ts';

const sheet = (heading, ...rows) => readText([heading, ...rows].join('\n'));
const one = async (heading, row) => (await sheet(`Date,From,To,${heading}`, `2023-06-14,LHR,JFK,${row}`)).flights[0];

describe.each(['spreadsheet.csv', 'myflightradar24.csv', 'flighty.csv'])('%s gives the same flights', (name) => {
  const clean = logText(name).trim();
  const rows = Papa.parse(clean).data;
  const dated = (pattern) =>
    clean.replace(/(\d{4}-\d\d-\d\d)(T?)/g, (_, date, time) => formatDateAs(date, pattern) + (time && ' '));

  test.each([
    ['semicolons', Papa.unparse(rows, { delimiter: ';' })],
    ['tabs', Papa.unparse(rows, { delimiter: '\t' })],
    ['a line that names the separator', `sep=;\n${Papa.unparse(rows, { delimiter: ';' })}`],
    ['a byte-order mark', `\ufeff${clean}`],
    ['Windows line ends', `${clean.replaceAll('\n', '\r\n')}\r\n`],
    ['old Mac line ends', clean.replaceAll('\n', '\r')],
    ['headings in capitals', clean.replace(/.*/, (header) => header.toUpperCase())],
    ['wide brackets in the headings', clean.replace(/.*/, (header) => header.replaceAll('(', '（'))],
    ['codes in lower case', clean.replace(/,[A-Z]{3},[A-Z]{3},/g, (codes) => codes.toLowerCase())],
    ['spaces round the cells', Papa.unparse(rows.map((row) => row.map((cell) => ` ${cell}\u00a0`)))],
    ['empty rows', clean.replaceAll('\n', '\n\n,,,\n')],
    ['a title above the header', `My flights, from 2004 to date\n\nExported by Ada\n${clean}`],
    ['the header repeated', `${clean}\n${clean.split('\n')[0]}`],
    ['the columns in another order', Papa.unparse(rows.map((row) => row.toReversed()))],
    ...['dd/MM/yyyy', 'M/d/yy', 'd.M.yyyy', 'd-MMM-yy', 'MMMM do yyyy', 'EEE d MMM yyyy', 'yyyy/MM/dd', 'yyyyMMdd'].map(
      (pattern) => [`dates as ${pattern}`, dated(pattern)],
    ),
  ])('with %s', async (_, text) => {
    const [expected, read] = [await readLog(name), await readText(text)];
    expect(read.flights).toEqual(expected.flights);
    expect([read.format, read.problems.length]).toEqual([expected.format, expected.problems.length]);
  });
});

describe('columns', () => {
  test('they are matched by name', async () => {
    const { format, flights } = await readLog('spreadsheet.csv');
    expect(format).toBe('spreadsheet');
    expect(flights.map(outline)).toEqual([
      '2023-03-04 LHR JFK 08:25 11:20 475',
      '2023-03-19 JFK LHR 19:00 05:50 410',
      '2023-11-02 EDI KEF - - 150',
      '2024-01-27 KEF OSL 07:50 11:35 165',
    ]);
    expect(flights.map(airlineNameOf)).toEqual(['British Airways', 'British Airways', 'easyJet', 'Icelandair']);
    expect(flights).toMatchObject([
      { cabin: 'premium' },
      { flightNumber: 'BA178' },
      { notes: 'Zoë’s birthday' },
      { seat: null, seatPosition: 'window', notes: 'He said "takk"' },
    ]);
  });

  test.each([
    ['unknown headings', 'Päivä;Lähtö;Kohde\n14.6.2023;HEL;ARN\n', 'Päivä'],
    ['no headings', '14.6.2023;HEL;ARN\n', ''],
  ])('with %s, they can be chosen by hand', async (_, text, heading) => {
    const { flights, problems, table } = await readText(text);
    expect(flights).toEqual([]);
    expect(problems).toMatchObject([{ line: 1, message: expect.stringContaining('which columns') }]);
    expect([table.headings[0], table.samples]).toEqual([heading, ['14.6.2023', 'HEL', 'ARN']]);
    expect((await readText(text, { columns: { date: 0, from: 1, to: 2 } })).flights.map(outline)).toEqual([
      '2023-06-14 HEL ARN - - -',
    ]);
  });

  test.each([
    ['Date,Departure,Arrival', '2023-06-14,LHR,JFK', '- - -'],
    ['Origin,Destination,Departure,Arrival', 'LHR,JFK,14/06/2023 8:25 AM,14/06/2023 11:20 AM', '08:25 11:20 475'],
    ['Year,Month,Day,From (IATA),To (IATA)', '2023,June,14,LHR,JFK', '- - -'],
    ['From,To,Departs,Arrives', 'ＬＨＲ,JFK,45091.350694,0.472222', '08:25 11:20 475'],
    ['Day,Date,Route', 'Wed,45091,LHR → JFK', '- - -'],
    ['Date,From,To,Departs (UTC),Arrives (UTC)', '2023-06-14,LHR,JFK,0725,15:20', '08:25 11:20 475'],
    ['Date,From,To,Departs,Arrives', '2023-06-14 00:00:00,LHR,JFK,21:30,00:25 +1', '21:30 00:25 475'],
  ])('%s', async (heading, row, times) => {
    expect((await sheet(heading, row)).flights.map(outline)).toEqual([`2023-06-14 LHR JFK ${times}`]);
  });
});

describe('dates', () => {
  test('where day and month can’t be told apart, it asks', async () => {
    const text = 'Date,From,To\n03/04/2023,LHR,JFK\n05/05/2023,JFK,LHR';
    const asked = await readText(text);
    expect(asked.dateQuestion).toEqual({ written: '03/04/2023', dayFirst: '3 Apr 2023', monthFirst: '4 Mar 2023' });
    expect(asked.problems).toMatchObject([{ line: 2, message: expect.stringContaining('3 Apr 2023 or 4 Mar 2023') }]);
    expect((await readText(text, { dateOrder: 'monthFirst' })).flights).toMatchObject([
      { date: '2023-03-04' },
      { date: '2023-05-05' },
    ]);
  });

  describe.each(['de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'nb', 'fi', 'pl', 'cs', 'hr', 'hu', 'tr', 'el', 'ru'])(
    'in the language %s',
    (language) => {
      const dates = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2023, month, 14 + month)));
      test.each(['long', 'full'])('every month of a %s date is read', async (dateStyle) => {
        const rows = dates.map(
          (date) => `${date.toLocaleDateString(language, { dateStyle, timeZone: 'UTC' })};LHR;JFK`,
        );
        const { flights } = await sheet('Date;From;To', ...rows);
        expect(flights.map(({ date }) => date)).toEqual(dates.map((date) => date.toISOString().slice(0, 10)));
      });
    },
  );

  test.each([
    ['14-Mrz-23', '2023-03-14', null],
    ['14. MÄRZ 2023 um 08:25', '2023-03-14', null],
    ['1er août 2023', '2023-08-01', null],
    ['14 juil. 2023', '2023-07-14', null],
    ['mar, 12 dic 2023', '2023-12-12', null],
    ['12 октября 2023', '2023-10-12', null],
    ['sáb, 14/10/2023', '2023-10-14', null],
    ['2023年10月12日', '2023-10-12', null],
    ['Okt-23', '2023-10-01', 'month'],
    ['май 2023', '2023-05-01', 'month'],
  ])('“%s” is %s', async (written, date, datePrecision) => {
    expect((await sheet('Date;From;To', `${written};LHR;JFK`)).flights).toMatchObject([{ date, datePrecision }]);
  });

  test('a name that is two months is settled by the file’s other dates, or else left out with both', async () => {
    const read = (...days) => sheet('Date,From,To', ...days.map((day) => `${day} 2023,LHR,JFK`));
    expect((await read('12 listopada', '3 stycznia')).flights[0].date).toBe('2023-11-12');
    expect((await read('12 listopada', '3 siječnja')).flights[0].date).toBe('2023-10-12');
    expect((await read('12 listopada')).problems[0].message).toContain('could be 12 Nov 2023 or 12 Oct 2023');
    expect((await read('12 jui')).problems[0].message).toContain('could be 12 Jun 2023 or 12 Jul 2023');
  });

  test.each([
    'Mai oder Juni 2020',
    'Mar or Apr 2020',
    'vorher 12 Mai 2020',
    '12 Oktober',
    '12 лето 2020',
    '12 אוקטובר 2020',
  ])('“%s” is not guessed at', async (date) => {
    expect(await sheet('Date,From,To', `${date},LHR,JFK`)).toMatchObject({ flights: [], problems: [{ line: 2 }] });
  });

  test('a file that has both orders is asked about too', async () => {
    const { dateQuestion, flights } = await sheet(
      'Date,From,To',
      '14/06/2023,LHR,JFK',
      '06/20/2023,JFK,LHR',
      '07/08/2023,LHR,JFK',
    );
    expect([dateQuestion.written, flights.length]).toEqual(['07/08/2023', 2]);
  });

  test.each(['2023-02-30', '31/31/2023', '14 June', '14/06', 'today', 'Total', '1850-01-01', '2999-01-01', ''])(
    '“%s” leaves its row out',
    async (date) => {
      expect(await sheet('Date,From,To', `${date},LHR,JFK`)).toMatchObject({ flights: [], problems: [{ line: 2 }] });
    },
  );
});

describe('airports', () => {
  const departures = async (...rows) =>
    (await sheet('Date,From,To', ...rows.map((row) => `${row},AKL`))).flights.map((flight) =>
      airportById(flight.fromAirportId),
    );

  test('a code is the airport that had it on the day', async () => {
    const found = await departures(
      '2016,IST',
      '2022,IST',
      '2010,DOH',
      '2020,DOH',
      '2015,TXL',
      '2016,SXF',
      '2022,BER',
      '2019,KIV',
      '2025,RMO',
    );
    expect(found.map(({ code }) => code)).toEqual(['ISL', 'IST', 'DIA', 'DOH', 'TXL', 'SXF', 'BER', 'RMO', 'RMO']);
  });

  test.each(['Lhr', 'egll', 'LHR/EGLL', 'London (LHR)', 'LHR - Heathrow', 'Heathrow', 'London Heathrow Airport'])(
    '“%s” is Heathrow',
    async (text) => {
      expect(await departures(`2023,${text}`)).toMatchObject([{ code: 'LHR' }]);
    },
  );

  test.each([
    ['Goa', 'IT'],
    ['Lima', 'IT'],
    ['Kos', 'KH'],
    ['London', 'GB'],
    ['Portland (USA)', 'US'],
    ['Glider field (LHR/KXYZ)', 'GB'],
  ])('“%s” is not taken for an airport in %s', async (text, country) => {
    expect((await departures(`2023,${text}`)).map((airport) => airport.country)).not.toContain(country);
  });

  test('NAN is Nadi, and NaN is nothing', async () => {
    const rows = ['NAN,AKL', 'syd,nan', 'NaN,AKL', 'SYD,nan'].map((route) => `2023-06-14,${route}`);
    const { flights, problems } = await sheet('Date,From,To', ...rows);
    expect(flights.map(outline)).toEqual(['2023-06-14 NAN AKL - - -', '2023-06-14 SYD NAN - - -']);
    expect(problems.map(({ message }) => message)).toEqual([
      'There’s no departure airport.',
      'There’s no arrival airport.',
    ]);
  });

  test('an unknown airport is picked once for all of its rows', async () => {
    const text = 'Date,From,To\n2023-06-14,London,JFK\n2023-06-20,JFK,London';
    expect(unknownAirportsIn((await readText(text)).problems)).toEqual([{ written: 'London', rows: 2 }]);
    const { flights } = await readText(text, { airports: { London: airportByCode('LGW').id } });
    expect(flights.map(outline)).toEqual(['2023-06-14 LGW JFK - - -', '2023-06-20 JFK LGW - - -']);
  });
});

describe('optional values', () => {
  test.each([
    '7:45',
    '07:45:00',
    '7:45:00 AM',
    '465',
    '465 min',
    '7h45',
    '7 h 45 min',
    '7 hours 45 minutes',
    '7.75',
    '"7,75"',
    '7.75 h',
    '0.322917',
  ])('a duration of %s is 465 minutes', async (text) => {
    expect(await one('Duration', text)).toMatchObject({ durationMin: 465, notes: null });
  });

  test.each([
    ['ba\u00a0117', 'BA117'],
    ['BA-117', 'BA117'],
    ['6.00E+123', '6E123'],
    ['"5,309"', '5309'],
    ['Charter', null],
  ])('the flight number %s is %s', async (text, number) => {
    expect((await one('Flight', text)).flightNumber).toBe(number);
  });

  test.each(['Delta', 'United', 'KLM', 'SAS', 'swiss', 'DLH', 'Virgin Atlantic (VS)'])(
    '%s is a listed airline',
    async (text) => {
      expect(await one('Airline', text)).toMatchObject({ airlineId: expect.any(Number), airlineName: null });
    },
  );

  test('doubtful ones go into the notes, and the flight is kept', async () => {
    const flight = await one('Notes,Flight,Departs,Duration,Class', 'Bumpy,BA117/BA118,morning,31:00,Upper deck');
    expect(flight.notes).toBe(
      'Bumpy\nDeparts: morning\nDuration: 31:00\nFlight number: BA117/BA118\nClass: Upper deck',
    );
  });

  test('Concorde’s times are believed', async () => {
    expect((await one('Departs,Arrives', '10:30,09:20')).durationMin).toBe(230);
  });

  test('notes past the limit are cut between characters, and the preview says so', async () => {
    const { rows } = await sheet('Date,From,To,Notes', `2023-06-14,LHR,JFK,${'🛫'.repeat(3000)}`);
    expect(rows).toMatchObject([
      { flight: { notes: `${'🛫'.repeat(2499)}…` }, remarks: [expect.stringContaining('too long')] },
    ]);
  });
});

describe('damaged files', () => {
  test('lines are counted through a note with line breaks, and an unclosed quote spoils no other row', async () => {
    const { rows, problems } = await sheet(
      'Date,From,To,Notes',
      '2023-06-14,LHR,JFK,"One\nTwo"',
      '2023-06-15,JFK,BOS,"Open',
      '2023-06-16,BOS,???,',
      '2023-06-17,BOS,LHR,Late, tired',
    );
    expect(rows.map(({ line, flight }) => [line, flight.notes])).toEqual([
      [2, 'One\nTwo'],
      [4, 'Open'],
      [6, 'Late, tired'],
    ]);
    expect(problems).toMatchObject([{ line: 5, row: '2023-06-16 · BOS → ???' }]);
  });

  test('a long file of notes with line breaks loses no row', async () => {
    const { rows } = await sheet(
      'Date,From,To,Notes',
      ...Array(300).fill(`2023-06-14,LHR,JFK,"${'A line\n'.repeat(99)}End"`),
    );
    expect(rows.map(({ line }) => line)).toEqual(Array.from({ length: 300 }, (_, index) => 2 + 100 * index));
  });

  test.each([
    ['Latin-1', Buffer.from('Date,From,To\n2023-06-14,Zürich,LHR', 'latin1'), 'CSV UTF-8'],
    ['UTF-16', Buffer.from('Date,From,To', 'utf16le'), 'CSV UTF-8'],
    ['empty', Buffer.from(' \n'), 'no flights'],
    ['only a header', Buffer.from('Date,From,To\n'), 'no flights'],
    ['prose', Buffer.from('Dear diary\nWe flew today'), 'doesn’t look like a flight log'],
    ['a web page', Buffer.from('<!doctype html><title>Flights</title>'), 'web page'],
    ['half a JSON file', Buffer.from('{"flights": ['), 'cut short'],
    ['other JSON', Buffer.from('[{"date": "2023-06-14"}]'), 'only from AirTrail'],
    ['over 20 MB', new Uint8Array(20 * 1024 * 1024 + 1), '20 MB'],
    ['over 50,000 rows', Buffer.from(`Date,From,To\n${'2023,LHR,JFK\n'.repeat(50_001)}`), '50,000 rows'],
  ])('a file that is %s is refused with the reason', async (_, bytes, reason) => {
    await expect(readFlightLog(bytes)).rejects.toThrow(reason);
  });

  test('whatever is done to a file, it is refused or gives flights that can be saved', async () => {
    const texts = [
      'spreadsheet.csv',
      'myflightradar24.csv',
      'flighty.csv',
      'openflights.csv',
      'app-in-the-air.txt',
      'airtrail.json',
      'tripit.ics',
    ].map(logText);
    const damage = fc.tuple(
      fc.nat(2000),
      fc.nat(12),
      fc.string({ unit: fc.constantFrom(...'",;\n:-/()Z09 🛫\\'), maxLength: 4 }),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...texts),
      fc.array(damage, { maxLength: 4 }),
      async (clean, cuts) => {
        const text = cuts.reduce(
          (left, [at, length, put]) => left.slice(0, at % left.length) + put + left.slice((at % left.length) + length),
          clean,
        );
        const read = await readText(text, { traveller: 'a' }).catch(
          (error) => void expect(error).toBeInstanceOf(RefusedError),
        );
        for (const flight of read?.flights ?? [])
          expect(
            checkRecord('flights', { ...flight, id: crypto.randomUUID(), updatedAt: '2026-01-01T00:00:00Z' }),
          ).toMatchObject(flight);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 500 });
  });
});

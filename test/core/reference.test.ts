import { zoneOffset } from '@godwit/core/calendar';
import {
  airlineByCode,
  airlineOfFlightNumber,
  airportByCode,
  allAirports,
  countryName,
  loadCities,
  searchAircraft,
  searchAirlines,
  searchAirports,
} from '@godwit/core/reference';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const codes = (typed, options) =>
  searchAirports(typed, options)
    .map(({ code }) => code)
    .join(' ');

test.each([
  ['london', 'LHR LGW STN LTN LCY SEN'],
  ['lon', 'LHR LGW STN LTN LCY SEN'],
  ['nyc', 'JFK EWR LGA'],
  ['new york', 'JFK LGA EWR'],
  ['paris', 'CDG'],
  ['milan', 'MXP'],
  ['washington', 'IAD'],
  ['tokyo', 'HND NRT'],
  ['buenos aires', 'EZE'],
  ['tse', 'NQZ'],
  ['kiv', 'RMO'],
  ['fru', 'BSZ'],
  ['saigon', 'SGN'],
  ['bombay', 'BOM'],
  ['kiev', 'KBP'],
  ['bali', 'DPS'],
  ['sao paulo', 'GRU'],
  ['zurich', 'ZRH'],
  ['egll', 'LHR'],
  ['st petersburg', 'LED'],
  ['saint louis', 'STL'],
  ['tromso', 'TOS'],
  ['ohare', 'ORD'],
  ['heathrwo', 'LHR'],
  ['frankfrut', 'FRA'],
  ['amsterdm', 'AMS'],
  ['barcellona', 'BCN'],
])('“%s” finds %s first', (typed, expected) => {
  expect(codes(typed).slice(0, expected.length)).toBe(expected);
});

test('“hkg” finds today’s airport, then Kai Tak', () => {
  expect(
    searchAirports('hkg')
      .slice(0, 2)
      .map(({ name }) => name),
  ).toEqual(['Hong Kong International Airport', 'Hong Kong Kai Tak']);
});

test('a traveller’s own airports rank first, but never above an exact code', () => {
  const visits = new Map([
    [airportByCode('LCY').id, 1],
    [airportByCode('SFO').id, 900],
  ]);
  expect(codes('london', { visits })).toMatch(/^LCY LHR/);
  expect(codes('san', { visits })).toMatch(/^SAN SFO/);
});

test('any text can be searched for', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (typed) => searchAirports(typed).length <= 6),
    { seed: 1, numRuns: 150 },
  );
});

test('ids are the released ones, and every airport has a zone and a named country', () => {
  expect(['LHR', 'JFK', 'RMO', 'KTI', 'SXF'].map((code) => airportByCode(code).id)).toEqual([
    2434, 3622, 4571, 9000133, 9000423,
  ]);
  const airports = allAirports();
  expect(new Set(airports.map(({ id }) => id)).size).toBeGreaterThan(9500);
  expect(
    airports.filter(({ tz, country }) => Number.isNaN(zoneOffset(tz, 0)) || countryName(country) === country),
  ).toEqual([]);
});

test('a code means whoever held it on the day', () => {
  expect(['2016-01-01', '2022-01-01'].map((date) => airportByCode('ist', date).iata)).toEqual(['ISL', 'IST']);
  expect(['2015-01-01', '2024-01-01'].map((date) => airlineOfFlightNumber('az 201', date).name)).toEqual([
    'Alitalia',
    'ITA Airways',
  ]);
  expect(['LH', 'SQ', 'VY'].map((code) => airlineByCode(code).id)).toEqual([3320, 4435, 5352]);
  expect(['U2 8051', 'EZY8051', '117'].map((number) => airlineOfFlightNumber(number)?.name)).toEqual([
    'easyJet',
    'easyJet',
    undefined,
  ]);
});

test('airlines and aircraft are found as people type them', () => {
  expect(['brit', 'ba', 'klm'].map((typed) => searchAirlines(typed)[0].iata)).toEqual(['BA', 'BA', 'KL']);
  expect(['320', '77w'].map((typed) => searchAircraft(typed)[0].name)).toEqual(['Airbus A320', 'Boeing 777-300ER']);
});

test('cities are found by name and region, and a spot is named for its city', async () => {
  const { search, near } = await loadCities();
  expect(['zermatt', 'koln', 'bombay'].map((typed) => search(typed)[0].name)).toEqual(['Zermatt', 'Cologne', 'Mumbai']);
  expect(search('portland maine')[0].region).toBe('Maine');
  expect(
    [
      { lat: 48.8584, lon: 2.2945 },
      { lat: 0, lon: -30 },
    ].map((point) => near(point)?.name),
  ).toEqual(['Paris', undefined]);
});

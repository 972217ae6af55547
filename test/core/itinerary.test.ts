import { legOf, routeLabel } from '@godwit/core/flights';
import { inOrder } from '@godwit/core/records';
import { loadCities } from '@godwit/core/reference';
import {
  daysOf,
  describeStay,
  formatPoint,
  itineraryOf,
  itineraryOn,
  mapOfItinerary,
  moveAmong,
  nameOfPoint,
  placesOf,
  searchPlaces,
} from '@godwit/core/trips';
import { describe, expect, test } from 'vitest';

import { flight } from '../support/flights.ts';
import { attraction, CITIES, stop, trip } from '../support/trips.ts';

const japan = trip('Japan', '2026-11-09', '2026-11-23');
const legsOf = (...lines) => lines.map((line) => legOf(flight(line)));
const names = (rows) => rows.map((row) => row.name ?? row.city);

describe('an itinerary', () => {
  const tokyo = stop(japan, 'Tokyo', '2026-11-10', '2026-11-15');
  const kyoto = stop(japan, 'Kyoto');
  const hiroshima = stop(japan, 'Hiroshima', '2026-11-20', '2026-11-22');
  const sights = [
    attraction(tokyo, 'Temple', { day: '2026-11-11', lat: 35.71, lon: 139.79 }),
    attraction(tokyo, 'Tower', { day: '2026-11-12' }),
    attraction(tokyo, 'Market'),
  ];
  const whole = itineraryOf([hiroshima, tokyo, kyoto], sights, legsOf('2026-11-09 LHR HND', '2026-11-23 HND LHR'));
  const outline = ({ stays, homeward }) => [
    ...stays.flatMap(({ legs, number, city, attractions }) => [
      ...legs.map(routeLabel),
      `${number} ${city}`,
      ...names(attractions),
    ]),
    ...homeward.map(routeLabel),
  ];

  test('runs from the flight out, through the stops in order, to the flight home', () => {
    expect(outline(whole)).toEqual([
      'LHR → HND',
      '1 Tokyo',
      'Temple',
      'Tower',
      'Market',
      '2 Kyoto',
      '3 Hiroshima',
      'HND → LHR',
    ]);
  });

  test('with no dates, each flight comes before the stop that it flies towards', () => {
    const legs = legsOf('2026-11-09 LHR SFO', '2026-11-16 SFO JFK', '2026-11-23 JFK LHR');
    const stops = [stop(japan, 'San Francisco'), stop(japan, 'New York')];
    expect(outline(itineraryOf(stops, [], legs))).toEqual([
      'LHR → SFO',
      '1 San Francisco',
      'SFO → JFK',
      '2 New York',
      'JFK → LHR',
    ]);
  });

  test.each([
    ['2026-11-09', ['LHR → HND']],
    ['2026-11-11', ['1 Tokyo', 'Temple', 'Market']],
    ['2026-11-15', ['1 Tokyo', 'Market', '2 Kyoto']],
    ['2026-11-17', ['2 Kyoto']],
    ['2026-11-23', ['HND → LHR']],
  ])('%s shows %j', (date, expected) => {
    expect(outline(itineraryOn(whole, date))).toEqual(expected);
  });

  test('a move within one day writes one row, and passes the rows that are hidden', () => {
    const shown = itineraryOn(whole, '2026-11-11').stays[0].attractions;
    const after = (from, to) => {
      const [moved, ...others] = moveAmong(sights, shown, shown[from].id, to);
      expect(others).toEqual([]);
      return names(inOrder(sights.map((sight) => (sight.id === moved.id ? { ...sight, ...moved } : sight))));
    };
    expect(after(0, 1)).toEqual(['Tower', 'Market', 'Temple']);
    expect(after(1, 0)).toEqual(['Market', 'Temple', 'Tower']);
  });

  test('its map numbers the stops and pins the attractions that have a place', () => {
    const { markers, trail } = mapOfItinerary(whole);
    expect(markers.map(({ number, lat }) => number ?? lat)).toEqual([1, 2, 3, 35.71]);
    expect(names(trail)).toEqual(['Tokyo', 'Kyoto', 'Hiroshima']);
  });

  test('a trip of centuries lists only the days that matter', () => {
    expect(daysOf(japan, whole, '2026-11-13')).toHaveLength(15);
    expect(daysOf(trip('Long', '1900-01-01', '9999-12-31'), whole, '2026-11-13').join(' ')).toBe(
      '1900-01-01 2026-11-09 2026-11-10 2026-11-11 2026-11-12 2026-11-13 2026-11-20 2026-11-23 9999-12-31',
    );
  });

  test('a stay says as much as its dates allow', () => {
    expect([tokyo, { ...tokyo, depart: null }, { ...tokyo, depart: tokyo.arrive }, kyoto].map(describeStay)).toEqual([
      '10–15 Nov 2026 · 5 nights',
      'From 10 Nov 2026',
      '10 Nov 2026',
      '',
    ]);
  });
});

describe('places', () => {
  test('come from the bundled cities and airports', async () => {
    const cities = await loadCities();
    expect(searchPlaces(cities, 'kyoto')[0]).toMatchObject({ kind: 'city', name: 'Kyoto', country: 'Japan' });
    expect(searchPlaces(cities, 'nbo')).toContainEqual(expect.objectContaining({ kind: 'airport', country: 'Kenya' }));
    expect(searchPlaces(cities, ' ')).toEqual([]);
    expect(nameOfPoint(cities, CITIES['Buenos Aires'])).toBe('Buenos Aires, Argentina');
    expect(nameOfPoint(cities, { lat: -40, lon: -130 })).toBeUndefined();
    expect(formatPoint(CITIES['Buenos Aires'])).toBe('34.6037° S, 58.3816° W');
  });

  test('a trip offers each stop once or, with none, where it flies to', () => {
    const legs = legsOf('2026-11-09 LHR HND', '2026-11-23 HND LHR');
    expect(
      names(
        placesOf(
          ['Kyoto', 'Hiroshima', 'Kyoto'].map((city) => stop(japan, city)),
          legs,
        ),
      ),
    ).toEqual(['Kyoto', 'Hiroshima']);
    expect(names(placesOf([], legs))).toEqual(['Tokyo']);
  });
});

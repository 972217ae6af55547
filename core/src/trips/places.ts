// Finds and names places from the bundled cities and airports, so it needs no network.
import type { Leg } from '../flights/index.ts';
import type { Point } from '../geo/index.ts';
import { isOnMap } from '../map/index.ts';
import { inOrder, type Stop } from '../records/index.ts';
import { type Cities, countryName, searchAirports } from '../reference/index.ts';

const MOST_CITIES = 4;
const MOST_PLACES = 5;

export type NamedPoint = Point & { name: string };
export type Place = NamedPoint & { kind: 'city' | 'airport'; area: string; country: string };

/** Cities, then airports. */
export function searchPlaces(cities: Cities, typed: string): Place[] {
  if (!typed.trim()) return [];
  const towns = cities.search(typed, MOST_CITIES).map(({ name, region, country, lat, lon }): Place => ({
    kind: 'city',
    name,
    area: region ?? '',
    country: countryName(country),
    lat,
    lon,
  }));
  const airports = searchAirports(typed, { limit: MOST_PLACES - towns.length }).map(
    ({ name, code, country, lat, lon }): Place => ({
      kind: 'airport',
      name,
      area: code,
      country: countryName(country),
      lat,
      lon,
    }),
  );
  return [...towns, ...airports];
}

/** "34.6037° S, 58.3816° W" */
export function formatPoint({ lat, lon }: Point): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
}

/** "Kyoto, Japan", or nothing far from any town. */
export function nameOfPoint(cities: Cities | undefined, point: Point): string | undefined {
  const city = cities?.near(point);
  return city && `${city.name}, ${countryName(city.country)}`;
}

/** Where a trip goes, each place once: its stops or, while it has none, the cities that it flies to. */
export function placesOf(stops: readonly Stop[], legs: readonly Leg[]): NamedPoint[] {
  const flownTo = legs.filter((leg) => isOnMap(leg) && leg.to.city !== legs[0].from.city).map(({ to }) => to);
  const places = (stops.length > 0 ? inOrder(stops) : flownTo).map(({ city, lat, lon }) => ({ name: city, lat, lon }));
  return places.filter((place, index) => places.findIndex(({ name }) => name === place.name) === index);
}

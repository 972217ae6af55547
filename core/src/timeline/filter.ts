import { filterLog, type Leg, type Log } from '../flights/index.ts';
import { countryName } from '../reference/countries.ts';
import { matcher, searchKey } from '../reference/words.ts';

/** All text, so that it can travel in an address from the Timeline to the Map. */
export type FlightFilter = { search?: string; year?: string; airline?: string; cabin?: string; trip?: string };

const keys = new WeakMap<object, string>();

function keyOf(owner: object, make: () => string): string {
  let key = keys.get(owner);
  if (key === undefined) keys.set(owner, (key = make()));
  return key;
}

function wordsOfLeg({ flight, from, to, airline }: Leg): string {
  const { flightNumber, aircraft, seat, registration, notes } = flight;
  const airports = [from, to].map((end) =>
    keyOf(end, () => searchKey(end.iata, end.icao, end.name, end.city, countryName(end.country))),
  );
  // "117" finds BA117, "ba 117" too, and "320" the A320.
  const numbers = `${flightNumber ?? ''} ${aircraft ?? ''}`.replace(/[a-z]/gi, ' ');
  return (
    airports.join('') +
    searchKey(airline, flightNumber, flightNumber?.slice(2), aircraft, numbers, seat, registration, notes)
  );
}

/** Builds the search keys. A screen calls this as its search box opens, so that the first key press doesn't wait. */
export function prepareSearch({ legs }: Log): void {
  for (const leg of legs) keyOf(leg, () => wordsOfLeg(leg));
}

export function isFiltering(filter: FlightFilter): boolean {
  return Object.values(filter).some((value) => value?.trim());
}

export function applyFilter(log: Log, filter: FlightFilter): Log {
  if (!isFiltering(filter)) return log;
  const { search, year, airline, cabin, trip } = filter;
  const matches = matcher(search ?? '');
  return filterLog(
    log,
    (leg) =>
      (!year || leg.year === Number(year)) &&
      (!airline || leg.airline === airline) &&
      (!cabin || leg.flight.cabin === cabin) &&
      (!trip || leg.flight.tripId === trip) &&
      (!search || matches(keyOf(leg, () => wordsOfLeg(leg)))),
  );
}

/** The airlines of a log by name, the most flown first. */
export function airlinesOf(legs: readonly Leg[]): string[] {
  const counts = new Map<string, number>();
  for (const { airline } of legs) if (airline) counts.set(airline, (counts.get(airline) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]).map(([name]) => name);
}

import { filterLog, type Leg, type Log } from '../flights/index.ts';
import type { Trip } from '../records/index.ts';
import { flightMatcher } from './search.ts';

/** All text, so that it can travel in an address from the Timeline to the Map. */
export type FlightFilter = { search?: string; year?: string; airline?: string; cabin?: string; trip?: string };

export function isFiltering(filter: FlightFilter): boolean {
  return Object.values(filter).some((value) => value?.trim());
}

export function applyFilter(log: Log, filter: FlightFilter, trips: readonly Trip[]): Log {
  if (!isFiltering(filter)) return log;
  const { search, year, airline, cabin, trip } = filter;
  const matches = flightMatcher(search ?? '', trips);
  return filterLog(
    log,
    (leg) =>
      (!year || leg.year === Number(year)) &&
      (!airline || leg.airline === airline) &&
      (!cabin || leg.flight.cabin === cabin) &&
      (!trip || leg.flight.tripId === trip) &&
      matches(leg),
  );
}

/** The airlines of a log by name, the most flown first. */
export function airlinesOf(legs: readonly Leg[]): string[] {
  const counts = new Map<string, number>();
  for (const { airline } of legs) if (airline) counts.set(airline, (counts.get(airline) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]).map(([name]) => name);
}

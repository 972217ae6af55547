import type { Leg } from '../flights/index.ts';

/** A count for every year from the first flight's to the last's, years with none included. */
export function flightsByYear(legs: readonly Leg[]): { year: number; flights: number }[] {
  const counts = new Map<number, number>();
  for (const { year } of legs) counts.set(year, (counts.get(year) ?? 0) + 1);
  const first = Math.min(...counts.keys());
  return Array.from({ length: Math.max(...counts.keys()) - first + 1 }, (_, index) => ({
    year: first + index,
    flights: counts.get(first + index) ?? 0,
  }));
}

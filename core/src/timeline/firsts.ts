import type { Leg } from '../flights/index.ts';
import { formatOrdinal } from '../format/numbers.ts';
import { countryName } from '../reference/countries.ts';

const isMilestone = (count: number): boolean =>
  count === 1 || count === 50 || count % (count <= 1000 ? 100 : 500) === 0;

/** The flights worth a small mark, by id: the first to land in a country, and round numbers. */
export function firstsOf(flown: readonly Leg[]): Map<string, string[]> {
  const marks = new Map<string, string[]>();
  const seen = new Set(['']);
  flown.forEach(({ flight, from, to }, index) => {
    const own: string[] = [];
    if (isMilestone(index + 1)) own.push(index === 0 ? 'First flight' : `${formatOrdinal(index + 1)} flight`);
    if (!seen.add(from.country).has(to.country)) own.push(`New country: ${countryName(to.country)}`);
    seen.add(to.country);
    if (own.length > 0) marks.set(flight.id, own);
  });
  return marks;
}

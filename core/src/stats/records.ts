import { addDays, type RoughDate } from '../calendar/index.ts';
import { isDatedToTheDay, type Leg, timingOf } from '../flights/index.ts';

/** By distance. A record stays with the flight that set it. */
export function recordsOf(legs: readonly Leg[]): { longest: Leg; shortest: Leg } | undefined {
  let [longest, shortest] = [legs[0], legs[0]];
  for (const leg of legs) {
    if (leg.flight.distanceKm > longest.flight.distanceKm && leg.route !== longest.route) longest = leg;
    if (leg.flight.distanceKm < shortest.flight.distanceKm && leg.route !== shortest.route) shortest = leg;
  }
  return longest && { longest, shortest };
}

/** When the traveller was first in a country. After a night flight, that is the day it landed. */
export function firstVisitTo(country: string, legs: readonly Leg[]): RoughDate | undefined {
  const leg = legs.find(({ from, to }) => from.country === country || to.country === country);
  if (!leg) return undefined;
  const { date, datePrecision } = leg.flight;
  const timing = leg.from.country !== country && isDatedToTheDay(leg) && timingOf(leg.flight);
  return {
    date: typeof timing === 'object' ? addDays(date, timing.arrivalDay) : date,
    precision: datePrecision ?? 'day',
  };
}

import { daysBetween, MINUTE_MS } from '../calendar/index.ts';
import type { Flight } from '../records/flight.ts';
import { arrivalOf, departureOf, isDatedToTheDay, type Leg, legOf } from './leg.ts';
import { inFlownOrder } from './order.ts';

const LONGEST_LAYOVER_MIN = 12 * 60;

/** A traveller's flights, oldest first. One dated after today is upcoming, and counts in no total. */
export type Log = { legs: Leg[]; flown: Leg[]; upcoming: Leg[]; today: string };

function split(legs: Leg[], today: string): Log {
  const log: Log = { legs, flown: [], upcoming: [], today };
  for (const leg of legs) (leg.flight.date > today ? log.upcoming : log.flown).push(leg);
  return log;
}

export function logOf(flights: readonly Flight[], today: string): Log {
  return split(inFlownOrder(flights.map(legOf)), today);
}

export function filterLog({ legs, today }: Log, keep: (leg: Leg) => boolean): Log {
  return split(legs.filter(keep), today);
}

/** Visits by airport id. An arrival and the next flight's departure from the same airport are one visit. */
export function visitsOf(legs: readonly Leg[]): Map<number, number> {
  const visits = new Map<number, number>();
  let at: number | undefined;
  for (const { from, to } of legs) {
    if (from.id !== at) visits.set(from.id, (visits.get(from.id) ?? 0) + 1);
    visits.set(to.id, (visits.get(to.id) ?? 0) + 1);
    at = to.id;
  }
  return visits;
}

/** The years that have flights, the latest first. */
export function yearsOf(legs: readonly Leg[]): number[] {
  return [...new Set(legs.map((leg) => leg.year))].sort((a, b) => b - a);
}

/** `minutes` is null where the times aren't known. */
export type Layover = { minutes: number | null };

/** The change of planes between two flights, if they are one journey. Flying straight back is not one. */
export function layoverBetween(first: Leg, next: Leg): Layover | undefined {
  if (first.to.id !== next.from.id || first.from.city === next.to.city) return undefined;
  if (!isDatedToTheDay(first) || !isDatedToTheDay(next)) return undefined;
  const days = daysBetween(first.flight.date, next.flight.date);
  if (days > 3) return undefined;
  const minutes = Math.round((departureOf(next) - arrivalOf(first)) / MINUTE_MS);
  if (Number.isNaN(minutes)) return days === 0 ? { minutes: null } : undefined;
  return minutes >= 0 && minutes <= LONGEST_LAYOVER_MIN ? { minutes } : undefined;
}

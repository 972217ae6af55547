// Finds the trips that a log already holds: runs of unlinked flights that leave home and come back.
import { addDays, daysBetween } from '../calendar/index.ts';
import { isDatedToTheDay, type Leg, type Log, timingOf } from '../flights/index.ts';
import { formatDate } from '../format/index.ts';
import { distanceKm } from '../geo/index.ts';
import type { Airport } from '../reference/airports.ts';
import type { TripDates } from './dates.ts';

/** Out of Heathrow and back to Gatwick is still coming home. */
const SAME_CITY_KM = 100;
const LONGEST_STAY_DAYS = 90;
const YEAR_DAYS = 365;

/** Two or more flights, in order. */
export type Journey = Leg[];

const isAt = (airport: Airport, home: Airport): boolean => distanceKm(airport, home) <= SAME_CITY_KM;
const daysApart = (first: Leg, next: Leg): number => daysBetween(first.flight.date, next.flight.date);

/** People move, so each year has its own home: the airport where they waited longest for their flights. */
function homesByYear(legs: readonly Leg[]): Map<number, Airport> {
  const waits = new Map<string, number>();
  const homes = new Map<number, Airport>();
  legs.forEach((leg, index) => {
    const waitAt = (airport: Airport | undefined): number => waits.get(`${leg.year} ${airport?.id}`) ?? 0;
    const wait = index === 0 ? YEAR_DAYS : Math.min(YEAR_DAYS, daysApart(legs[index - 1], leg));
    waits.set(`${leg.year} ${leg.from.id}`, waitAt(leg.from) + wait);
    if (waitAt(leg.from) > waitAt(homes.get(leg.year))) homes.set(leg.year, leg.from);
  });
  return homes;
}

/** Where the longest stay was, and of equal stays the furthest from home. */
function destinationOf(legs: Journey): Airport {
  const stays = legs.slice(1).map((next, index) => {
    const { to } = legs[index];
    return { to, days: daysApart(legs[index], next), km: distanceKm(legs[0].from, to) };
  });
  return stays.sort((a, b) => b.days - a.days || b.km - a.km)[0].to;
}

/** The trip that a journey would make: "Tokyo, Nov 2026", until the day that it lands at home. */
export function tripFor(legs: Journey): TripDates & { name: string } {
  const last = legs[legs.length - 1].flight;
  const timing = timingOf(last);
  const landed = addDays(last.date, typeof timing === 'object' ? timing.arrivalDay : 0);
  const dates = [...legs.map(({ flight }) => flight.date), landed].sort();
  const { city, code } = destinationOf(legs);
  return {
    name: `${city || code}, ${formatDate(dates[0], 'month')}`,
    startDate: dates[0],
    endDate: dates[dates.length - 1],
  };
}

/** The latest first. */
export function findJourneys({ legs }: Log): Journey[] {
  const dated = legs.filter(isDatedToTheDay);
  const homes = homesByYear(dated);
  const runs: Journey[] = [];
  let away: { home: Airport; legs: Leg[] } | undefined;
  dated.forEach((leg, index) => {
    if (
      away &&
      (leg.flight.tripId || isAt(leg.from, away.home) || daysApart(dated[index - 1], leg) > LONGEST_STAY_DAYS)
    )
      away = undefined;
    const home = away?.home ?? homes.get(leg.year);
    if (!home || leg.flight.tripId) return;
    if (isAt(leg.from, home)) away = { home, legs: [] };
    away?.legs.push(leg);
    if (!away || !isAt(leg.to, home)) return;
    if (away.legs.length > 1) runs.push(away.legs);
    away = undefined;
  });
  return runs.reverse();
}

import { addDays, daysBetween } from '../calendar/index.ts';
import { isDatedToTheDay, type Leg } from '../flights/index.ts';
import { formatCount, formatDate, formatDateRange, joinDetails } from '../format/index.ts';
import { distanceKm } from '../geo/index.ts';
import { type Attraction, inOrder, moveTo, type Ordered, type Stop } from '../records/index.ts';
import type { Edit } from '../sync/index.ts';
import { atStop } from './contents.ts';
import { isDuring, type TripDates } from './dates.ts';

const MOST_DAYS_LISTED = 62;

/** A stop with its number, its attractions in order, and the flights that lead to it. */
export type Stay = Stop & { number: number; attractions: Attraction[]; legs: Leg[] };
/** `homeward` holds the flights after the last stop. */
export type Itinerary = { stays: Stay[]; homeward: Leg[] };

/** Dates decide. Where they can't, a flight comes before a stop that it brings nearer. */
function leadsTo({ flight, from, to }: Leg, stop: Stop): boolean {
  const date = stop.arrive ?? flight.date;
  return date === flight.date ? distanceKm(to, stop) < distanceKm(from, stop) : date > flight.date;
}

export function itineraryOf(
  stops: readonly Stop[],
  attractions: readonly Attraction[],
  legs: readonly Leg[],
): Itinerary {
  const left = [...legs];
  const stays = inOrder(stops).map((stop, index): Stay => {
    const later = left.findIndex((leg) => !leadsTo(leg, stop));
    return {
      ...stop,
      number: index + 1,
      attractions: inOrder(atStop(attractions, stop.id)),
      legs: left.splice(0, later < 0 ? left.length : later),
    };
  });
  return { stays, homeward: left };
}

/** A stop with a date missing is taken to fill the time that its neighbours leave. */
function isThereOn(stays: Stay[], index: number, date: string): boolean {
  const datesOf = (others: Stay[]): string[] =>
    others.flatMap(({ arrive, depart }) => [arrive ?? [], depart ?? []].flat());
  const from = stays[index].arrive ?? datesOf(stays.slice(0, index)).at(-1) ?? date;
  const until = stays[index].depart ?? datesOf(stays.slice(index + 1)).at(0) ?? date;
  return from <= date && date <= until;
}

/** One day: its flights, where it is spent, what is planned for it, and what could be done there on any day. */
export function itineraryOn({ stays, homeward }: Itinerary, date: string): Itinerary {
  const fliesThen = (leg: Leg): boolean => isDatedToTheDay(leg) && leg.flight.date === date;
  const waiting: Leg[] = [];
  const kept = stays.flatMap((stay, index) => {
    const there = isThereOn(stays, index, date);
    const attractions = stay.attractions.filter(({ day }) => (day ? day === date : there));
    waiting.push(...stay.legs.filter(fliesThen));
    return there || attractions.length > 0 ? { ...stay, attractions, legs: waiting.splice(0) } : [];
  });
  return { stays: kept, homeward: [...waiting, ...homeward.filter(fliesThen)] };
}

/** The days to choose from. A trip of many months lists only today and the days that have something on them. */
export function daysOf(trip: TripDates, { stays, homeward }: Itinerary, today: string): string[] {
  const length = daysBetween(trip.startDate, trip.endDate) + 1;
  if (length <= MOST_DAYS_LISTED) return Array.from({ length }, (_, index) => addDays(trip.startDate, index));
  const marked = stays.flatMap(({ arrive, attractions }) => [arrive, ...attractions.map(({ day }) => day)]);
  const flown = [...stays.flatMap(({ legs }) => legs), ...homeward]
    .filter(isDatedToTheDay)
    .map(({ flight }) => flight.date);
  return [...new Set([trip.startDate, trip.endDate, today, ...marked, ...flown])]
    .flatMap((date) => (date && isDuring(trip, date) ? date : []))
    .sort();
}

/** What to write when a row is moved in a list that shows only some of the sorted rows. */
export function moveAmong(
  sorted: readonly Ordered[],
  shown: readonly Ordered[],
  id: string,
  shownIndex: number,
): Ordered[] {
  const index = sorted.findIndex((row) => row.id === shown[shownIndex].id);
  return moveTo(sorted, id, index);
}

/** The edits that move every dated stop and attraction by so many days. */
export function shiftItinerary({ stays }: Itinerary, days: number): Edit[] {
  const shift = (date: string | null): string | null => date && addDays(date, days);
  return stays.flatMap(({ id, arrive, depart, attractions }): Edit[] => [
    ...(arrive || depart
      ? [{ entity: 'stops', record: { id, arrive: shift(arrive), depart: shift(depart) } } as const]
      : []),
    ...attractions.flatMap(({ id: own, day }): Edit[] =>
      day ? [{ entity: 'attractions', record: { id: own, day: shift(day) } }] : [],
    ),
  ]);
}

/** A new stop starts on the day that the last one is left. */
export function nextArrival(trip: TripDates, stops: readonly Stop[]): string | null {
  const last = inOrder(stops).at(-1);
  return last ? last.depart : trip.startDate;
}

/** "10–14 Nov 2026 · 4 nights", or as much of it as is known. */
export function describeStay({ arrive, depart }: Pick<Stop, 'arrive' | 'depart'>): string {
  if (!arrive) return depart ? `Until ${formatDate(depart)}` : '';
  if (!depart) return `From ${formatDate(arrive)}`;
  return joinDetails(
    formatDateRange(arrive, depart),
    arrive < depart && formatCount(daysBetween(arrive, depart), 'night'),
  );
}

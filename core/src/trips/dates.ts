// What follows from a trip's dates: where it stands in the list, its countdown, and what falls outside it.
import { daysBetween } from '../calendar/index.ts';
import { isDatedToTheDay, type Leg, type Log } from '../flights/index.ts';
import { calendarDate } from '../records/fields.ts';
import type { Stop, TravelDocument, Trip } from '../records/index.ts';
import { legsInTrip } from './contents.ts';

export type TripDates = Pick<Trip, 'startDate' | 'endDate'>;

/** `lead` is the trip under way, or else the next one. It is in none of the groups. */
export type TripGroups = { lead?: Trip; current: Trip[]; upcoming: Trip[]; past: Trip[] };

const DATE_LENGTHS = { year: 4, month: 7, day: 10 };
const realDate = calendarDate();

const isDate = (typed: unknown): typed is string => realDate.safeParse(typed).success;

export function isDuring({ startDate, endDate }: TripDates, date: string): boolean {
  return startDate <= date && date <= endDate;
}

/** How far a date is from the nearer end of a trip, and 0 during it. */
function daysOutside({ startDate, endDate }: TripDates, date: string): number {
  return Math.max(0, daysBetween(date, startDate), daysBetween(endDate, date));
}

export function groupTrips(trips: readonly Trip[], today: string): TripGroups {
  const keyOf = ({ startDate, endDate, id }: Trip): string => startDate + endDate + id;
  const sorted = [...trips].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  // A weekend away during a year abroad is the trip that matters today.
  const current = sorted.filter((trip) => isDuring(trip, today)).reverse();
  const upcoming = sorted.filter(({ startDate }) => startDate > today);
  const past = sorted.filter(({ endDate }) => endDate < today).reverse();
  return { lead: current.shift() ?? upcoming.shift(), current, upcoming, past };
}

/** "30" and "days to go" before a trip; "Day 3" and "of 12" during it. */
export function countdownOf({ startDate, endDate }: TripDates, today: string): { figure: string; unit: string } {
  const days = daysBetween(today, startDate);
  if (days > 0) return { figure: String(days), unit: days === 1 ? 'day to go' : 'days to go' };
  return { figure: `Day ${1 - days}`, unit: `of ${daysBetween(startDate, endDate) + 1}` };
}

/** A flight dated by month or year is outside only when all of that month or year is. */
export function fliesOutside({ startDate, endDate }: TripDates, { flight }: Leg): boolean {
  const [date, start, end] = [flight.date, startDate, endDate].map((full) =>
    full.slice(0, DATE_LENGTHS[flight.datePrecision ?? 'day']),
  );
  return date < start || date > end;
}

/** A document is good all through its last day. Once the trip is over there is nothing to warn of. */
export function expiresTooSoon(
  { endDate }: TripDates,
  { validTo }: Pick<TravelDocument, 'validTo'>,
  today: string,
): boolean {
  return validTo !== null && validTo < endDate && today <= endDate;
}

/** What a form says, without refusing it, of a date that isn't on the trip, or at the stop that it is planned for. */
export function outsideHint(trip: TripDates, typed: string | null | undefined, stop?: Stop): string | undefined {
  if (!isDate(typed)) return undefined;
  if (!isDuring(trip, typed)) return 'That’s outside this trip’s dates.';
  const away = stop && !isDuring({ startDate: stop.arrive ?? typed, endDate: stop.depart ?? typed }, typed);
  return away ? `That’s outside your dates in ${stop.city}.` : undefined;
}

/** How many days a trip has been put off or brought forward. It is 0 unless both of its dates moved the same way. */
export function daysMoved(was: TripDates, now: TripDates): number {
  if (!isDate(now.startDate) || !isDate(now.endDate)) return 0;
  const days = daysBetween(was.startDate, now.startDate);
  return days * daysBetween(was.endDate, now.endDate) > 0 ? days : 0;
}

/** The flights in no trip that fall within some dates, which a form may not have finished with. */
export function unlinkedDuring(log: Log, dates: TripDates): Leg[] {
  if (!isDate(dates.startDate) || !isDate(dates.endDate)) return [];
  return legsInTrip(log, null).filter((leg) => isDatedToTheDay(leg) && isDuring(dates, leg.flight.date));
}

/** The flights in no trip, those nearest a trip's dates first. */
export function unlinkedByNearness(log: Log, trip: TripDates): Leg[] {
  return legsInTrip(log, null)
    .map((leg) => ({ leg, days: daysOutside(trip, leg.flight.date) }))
    .sort((a, b) => a.days - b.days)
    .map(({ leg }) => leg);
}

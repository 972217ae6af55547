// The timeline as one flat list, which is what a virtualised list needs.
import { yearOf } from '../calendar/index.ts';
import type { Leg, Log } from '../flights/index.ts';
import type { Trip } from '../records/trip.ts';

/** Rows that follow each other share a card. These say where it opens and closes. */
type InCard = { opens: boolean; closes: boolean; upcoming: boolean };

export type YearRow = { kind: 'year'; year: number; flights: number; distanceKm: number };
/** `below` is the next flight down the page, which may be the other half of a connection. */
export type FlightRow = InCard & { kind: 'flight'; leg: Leg; below?: Leg };
export type TripRow = InCard & { kind: 'trip'; trip: Trip };

/** `period` is `upcoming`, `YYYY-MM`, or `YYYY` for a year's heading and for flights dated by year alone. */
export type TimelineRow = { key: string; period: string } & (YearRow | { kind: 'period' } | FlightRow | TripRow);

type Entry = TimelineRow & (FlightRow | TripRow);

export const UPCOMING = 'upcoming';

/** Puts each trip above the first of its flights, or by its start date when none of them is here. */
function mix(legs: Leg[], trips: Trip[], upcoming: boolean): Entry[] {
  const isAbove = (a: string, b: string): boolean => (upcoming ? a <= b : a >= b);
  const unplaced = new Map(trips.map((trip) => [trip.id, trip]));
  const withFlights = new Set(trips.length > 0 ? legs.map(({ flight }) => flight.tripId) : []);
  const alone = trips
    .filter(({ id }) => !withFlights.has(id))
    .sort((a, b) => (isAbove(a.startDate, b.startDate) ? -1 : 1));

  const entries: Entry[] = [];
  const addTrip = (trip: Trip, period = upcoming ? UPCOMING : trip.startDate.slice(0, 7)): void => {
    unplaced.delete(trip.id);
    entries.push({ kind: 'trip', key: trip.id, period, trip, upcoming, opens: true, closes: true });
  };
  legs.forEach((leg, index) => {
    const { id, date, datePrecision, tripId } = leg.flight;
    const period = upcoming ? UPCOMING : date.slice(0, datePrecision === 'year' ? 4 : 7);
    while (alone.length > 0 && isAbove(alone[0].startDate, date)) addTrip(alone.shift() as Trip);
    const trip = tripId && unplaced.get(tripId);
    if (trip) addTrip(trip, period);
    entries.push({ kind: 'flight', key: id, period, leg, below: legs[index + 1], upcoming, opens: true, closes: true });
  });
  for (const trip of alone) addTrip(trip);
  // Over the date line a flight can leave before one of an earlier month. Each still belongs under its own date.
  return entries.sort((a, b) => (a.period === b.period ? 0 : a.period < b.period ? 1 : -1));
}

const tripIdOf = (entry: Entry): string | null => (entry.kind === 'trip' ? entry.trip.id : entry.leg.flight.tripId);

/** What is upcoming, the soonest first, and then the past by year and month, the latest first. */
export function timelineOf({ flown, upcoming, today }: Log, trips: readonly Trip[]): TimelineRow[] {
  const entries = [
    ...mix(
      upcoming,
      trips.filter(({ startDate }) => startDate > today),
      true,
    ),
    ...mix(
      [...flown].reverse(),
      trips.filter(({ startDate }) => startDate <= today),
      false,
    ),
  ];

  const rows: TimelineRow[] = [];
  let heading: (TimelineRow & YearRow) | undefined;
  entries.forEach((entry, index) => {
    const { period } = entry;
    const above = entries[index - 1] as Entry | undefined;
    if (period !== above?.period) {
      const year = yearOf(period);
      if (!entry.upcoming && year !== heading?.year) {
        heading = { kind: 'year', key: `year ${year}`, period: String(year), year, flights: 0, distanceKm: 0 };
        rows.push(heading);
      }
      rows.push({ kind: 'period', key: period, period });
    } else if (entry.kind === 'flight' && tripIdOf(entry) === tripIdOf(above)) {
      entry.opens = above.closes = false;
    }
    if (heading && entry.kind === 'flight') {
      heading.flights += 1;
      heading.distanceKm += entry.leg.flight.distanceKm;
    }
    rows.push(entry);
  });
  return rows;
}

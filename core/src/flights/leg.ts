import { instantAt, MINUTE_MS, yearOf, zoneOffset } from '../calendar/index.ts';
import type { Flight, FlightFields } from '../records/flight.ts';
import { airlineById } from '../reference/airlines.ts';
import { type Airport, airportById } from '../reference/airports.ts';

/** A flight with its airports and airline looked up. */
export type Leg = {
  flight: Flight;
  from: Airport;
  to: Airport;
  airline: string | null;
  /** The same for both directions between two airports. */
  route: string;
  year: number;
  /** The departure's date and local time, read as if they were UTC. NaN without a day and a time. */
  wallClock: number;
};

const legs = new WeakMap<Flight, Leg>();
const departures = new WeakMap<Leg, number>();

export function airlineNameOf({
  airlineId,
  airlineName,
}: Pick<FlightFields, 'airlineId' | 'airlineName'>): string | null {
  return airlineById(airlineId)?.name ?? airlineName;
}

function routeBetween(a: number, b: number): string {
  return a < b ? `${a}-${b}` : `${b}-${a}`;
}

/** The same flight always gives the same object, so that a list redraws only the rows that changed. */
export function legOf(flight: Flight): Leg {
  let leg = legs.get(flight);
  if (!leg) {
    const [from, to] = [airportById(flight.fromAirportId), airportById(flight.toAirportId)];
    leg = {
      flight,
      from,
      to,
      airline: airlineNameOf(flight),
      route: routeBetween(from.id, to.id),
      year: yearOf(flight.date),
      wallClock:
        flight.depLocal && isDatedToTheDay({ flight }) ? Date.parse(`${flight.date}T${flight.depLocal}Z`) : NaN,
    };
    legs.set(flight, leg);
  }
  return leg;
}

export function isDatedToTheDay({ flight }: Pick<Leg, 'flight'>): boolean {
  return (flight.datePrecision ?? 'day') === 'day';
}

/** When the flight left. NaN without a day, a time or a known zone. */
export function departureOf(leg: Leg): number {
  let instant = departures.get(leg);
  if (instant === undefined) {
    const { date, depLocal } = leg.flight;
    instant = depLocal && isDatedToTheDay(leg) ? instantAt(date, depLocal, leg.from.tz) : NaN;
    departures.set(leg, instant);
  }
  return instant;
}

/** When the flight landed. NaN where that isn't known. */
export function arrivalOf(leg: Leg): number {
  return departureOf(leg) + (leg.flight.durationMin ?? NaN) * MINUTE_MS;
}

/** How far the traveller moves their watch, in minutes. NaN where a zone is unknown. */
export function timeChangeOf(leg: Leg): number {
  const departure = departureOf(leg) || Date.parse(`${leg.flight.date}T12:00Z`);
  return Math.round(
    (zoneOffset(leg.to.tz, arrivalOf(leg) || departure) - zoneOffset(leg.from.tz, departure)) / MINUTE_MS,
  );
}

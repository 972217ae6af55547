import { z } from 'zod';

import { DATE_PRECISIONS, HOUR_MS, startOf, utcDate, yearOf } from '../calendar/index.ts';
import { MAX_DURATION_MIN, timingOf } from '../flights/duration.ts';
import { distanceKm } from '../geo/index.ts';
import { airportById, isKnownAirport } from '../reference/airports.ts';
import { calendarDate, clockTime, type Envelope, id, notes, optional, referenceId, text } from './fields.ts';

export const CABINS = ['economy', 'premium', 'business', 'first'] as const;
export const SEAT_POSITIONS = ['window', 'middle', 'aisle'] as const;
export const REASONS = ['leisure', 'work', 'crew', 'other'] as const;
export type Cabin = (typeof CABINS)[number];
export type SeatPosition = (typeof SEAT_POSITIONS)[number];
export type Reason = (typeof REASONS)[number];

const HALF_THE_EQUATOR_KM = 20_040;
const EARLIEST_ZONE_MS = 14 * HOUR_MS;

export function tidyFlightNumber(typed: string): string {
  return typed.replace(/\s/g, '').toUpperCase();
}

const fields = z.object({
  date: calendarDate('When did you fly? Enter a date such as 12 Oct 2026.'),
  datePrecision: optional(z.enum(DATE_PRECISIONS)),
  fromAirportId: referenceId('Where did you fly from?'),
  toAirportId: referenceId('Where did you fly to?'),
  airlineId: optional(referenceId('Choose an airline from the list.')),
  airlineName: optional(text()),
  flightNumber: optional(
    z
      .string()
      .overwrite(tidyFlightNumber)
      .regex(/^[A-Z\d]{2,8}$/, 'Use 2 to 8 letters and digits, such as BA117.'),
  ),
  depLocal: optional(clockTime),
  arrLocal: optional(clockTime),
  seat: optional(text()),
  seatPosition: optional(z.enum(SEAT_POSITIONS)),
  cabin: optional(z.enum(CABINS)),
  reason: optional(z.enum(REASONS)),
  aircraft: optional(text()),
  registration: optional(text()),
  notes,
  tripId: optional(id),
  // Worked out again on every save, so a wrong one is no reason to refuse the flight.
  distanceKm: z.number().min(0).max(HALF_THE_EQUATOR_KM).nullable().catch(null).default(null),
  durationMin: optional(z.int().min(1).max(MAX_DURATION_MIN, 'A flight can’t last more than 24 hours.')),
});

export type FlightFields = z.output<typeof fields>;
export type FlightInput = z.input<typeof fields>;
export type Flight = Envelope & FlightFields & { distanceKm: number };

/** The flight's rules, for someone whose calendar shows `today()`. */
export function flightSchemaFor(today: () => string): typeof fields {
  return fields.superRefine((flight, context) => {
    const timesRead = !context.issues.some(({ path }) => path?.[0] === 'depLocal' || path?.[0] === 'arrLocal');
    const refuse = (field: keyof FlightFields, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const now = today();
    if (flight.date > `${yearOf(now) + 1}${now.slice(4)}`) refuse('date', 'A flight can be at most one year ahead.');
    if (flight.fromAirportId === flight.toAirportId)
      refuse('toAirportId', 'Departure and arrival must be different airports.');
    for (const end of ['fromAirportId', 'toAirportId'] as const) {
      // A build with a newer airport list sends the distance along, and is believed.
      if (!isKnownAirport(flight[end]) && flight.distanceKm === null) refuse(end, 'That airport isn’t in the list.');
    }
    if (timesRead && timingOf(flight) === 'impossible') {
      refuse('arrLocal', 'These times give no flight, or one over 24 hours. Use each airport’s local time.');
    }
  });
}

/** The server doesn't know where a device is, so its today is the latest date on Earth. */
export const flightSchema = flightSchemaFor(() => utcDate(Date.now() + EARLIEST_ZONE_MS));

/** Fills in what is worked out on saving. Without both times, a stated duration stays. */
export function measureFlight<T extends FlightFields>(flight: T): T & { distanceKm: number } {
  const km = distanceKm(airportById(flight.fromAirportId), airportById(flight.toAirportId));
  const dated = { ...flight, date: startOf(flight.datePrecision ?? 'day', flight.date) };
  if (Number.isNaN(km)) return { ...dated, distanceKm: flight.distanceKm ?? 0 };
  if (!flight.depLocal || !flight.arrLocal) return { ...dated, distanceKm: km };
  const timing = timingOf(dated);
  return { ...dated, distanceKm: km, durationMin: typeof timing === 'object' ? timing.durationMin : null };
}

// A flight as its form holds it, and the ways that a form starts with something already filled in.
import { addDays, daysBetween, readTypedDate, readTypedTime, writeRoughDate } from '../calendar/index.ts';
import { distanceKm } from '../geo/index.ts';
import { type FlightFields, type FlightInput, tidyFlightNumber } from '../records/flight.ts';
import { airportById } from '../reference/airports.ts';
import { timingOf } from './duration.ts';
import { airlineNameOf, isDatedToTheDay, type Leg } from './leg.ts';
import type { Log } from './log.ts';

// Someone adding the return of a flight this recent is probably flying it today.
const STILL_AWAY_DAYS = 45;

/** `date` may be a month or a year alone, and `airlineName` is whatever the airline field shows. */
export type Draft = Omit<FlightFields, 'datePrecision' | 'fromAirportId' | 'toAirportId'> & {
  fromAirportId: number | null;
  toAirportId: number | null;
};

export const FOLLOW_UPS = ['return', 'onward', 'again'] as const;
export type FollowUp = (typeof FOLLOW_UPS)[number];

export const BLANK_DRAFT: Draft = {
  date: '',
  fromAirportId: null,
  toAirportId: null,
  airlineId: null,
  airlineName: '',
  flightNumber: '',
  depLocal: '',
  arrLocal: '',
  seat: '',
  seatPosition: null,
  cabin: null,
  reason: null,
  aircraft: '',
  registration: '',
  notes: '',
  tripId: null,
  distanceKm: null,
  durationMin: null,
};

/** What the flight's rules check. A missing airport is left for them to ask about. */
export function inputOf(draft: Draft, today: string): FlightInput {
  const when = readTypedDate(draft.date, today);
  const datePrecision = when?.precision === 'day' ? null : when?.precision;
  return {
    ...draft,
    date: when?.date ?? draft.date,
    datePrecision,
    airlineName: draft.airlineId ? null : draft.airlineName,
  } as FlightInput;
}

/** As much as can be worked out from a form that is still being filled in. `km` is NaN until it has both airports. */
export function measureDraft(draft: Draft, today: string): { km: number; minutes: number | null; arrivalDay: number } {
  const [from, to] = [airportById(draft.fromAirportId ?? 0), airportById(draft.toAirportId ?? 0)];
  const [depLocal, arrLocal] = [draft.depLocal, draft.arrLocal].map((time) => readTypedTime(time ?? ''));
  const km = distanceKm(from, to);
  const date = readTypedDate(draft.date, today)?.date;
  const timing =
    km && date ? timingOf({ date, fromAirportId: from.id, toAirportId: to.id, depLocal, arrLocal }) : undefined;
  return typeof timing === 'object'
    ? { km, minutes: timing.durationMin, arrivalDay: timing.arrivalDay }
    : { km, minutes: timing ? null : draft.durationMin, arrivalDay: 0 };
}

export function draftOf({ flight }: Leg): Draft {
  const kept = Object.entries(BLANK_DRAFT).map(([field, blank]) => [field, flight[field as keyof Draft] ?? blank]);
  return {
    ...(Object.fromEntries(kept) as Draft),
    date: writeRoughDate({ date: flight.date, precision: flight.datePrecision ?? 'day' }),
    airlineName: airlineNameOf(flight) ?? '',
    // A duration that came from the times is not carried along, so clearing a time clears it.
    durationMin: flight.depLocal && flight.arrLocal ? null : flight.durationMin,
  };
}

/** Today, from where the traveller last landed, in the class they last used. */
export function newDraft({ flown, legs, today }: Log): Draft {
  const cabin = (flown.length > 0 ? flown : legs).findLast(({ flight }) => flight.cabin)?.flight.cabin ?? null;
  return { ...BLANK_DRAFT, date: today, fromAirportId: flown.at(-1)?.to.id ?? null, cabin };
}

/** What stays the same from one day's flight to the next under one number. */
function scheduleOf(leg: Leg): Partial<Draft> {
  const { fromAirportId, toAirportId, airlineId, airlineName, flightNumber, depLocal, arrLocal, aircraft } =
    draftOf(leg);
  return { fromAirportId, toAirportId, airlineId, airlineName, flightNumber, depLocal, arrLocal, aircraft };
}

export function followUpDraft(kind: FollowUp, leg: Leg, today: string): Draft {
  const { date, airlineId, airlineName, cabin, reason, tripId } = draftOf(leg);
  if (kind === 'again') return { ...BLANK_DRAFT, ...scheduleOf(leg), date: today, cabin, reason };

  const timing = timingOf(leg.flight);
  const landed = isDatedToTheDay(leg) && typeof timing === 'object' ? addDays(date, timing.arrivalDay) : date;
  const onward = {
    ...BLANK_DRAFT,
    date: landed,
    fromAirportId: leg.to.id,
    airlineId,
    airlineName,
    cabin,
    reason,
    tripId,
  };
  if (kind === 'onward') return onward;
  const stillAway = isDatedToTheDay(leg) && landed < today && daysBetween(landed, today) <= STILL_AWAY_DAYS;
  return { ...onward, toAirportId: leg.from.id, date: stillAway ? today : landed };
}

/** What a flight has for the fields that a draft has left blank. */
function blanksFrom(leg: Leg, draft: Partial<Draft>): Partial<Draft> {
  const isBlank = (field: keyof Draft): boolean => !draft[field === 'airlineId' ? 'airlineName' : field];
  return Object.fromEntries(
    Object.entries(scheduleOf(leg)).filter(([field, value]) => value && isBlank(field as keyof Draft)),
  );
}

/** The latest flight with the draft's number, or on its route while it has none, with the blanks that it would fill. */
export function flownBefore({ legs }: Log, draft: Partial<Draft>): { leg: Leg; fills: Partial<Draft> } | undefined {
  const number = tidyFlightNumber(draft.flightNumber ?? '');
  const { fromAirportId, toAirportId } = draft;
  if (!number && !(fromAirportId && toAirportId)) return undefined;
  const leg = legs.findLast(
    ({ flight, from, to }) =>
      (number ? flight.flightNumber === number : flight.flightNumber) &&
      from.id === (fromAirportId ?? from.id) &&
      to.id === (toAirportId ?? to.id),
  );
  const fills = leg && blanksFrom(leg, draft);
  return fills && Object.keys(fills).length > 0 ? { leg, fills } : undefined;
}

/** The traveller's own airports for one end of a flight: first those flown to or from the other end, then the most used. */
export function likelyAirports({ legs }: Log, otherEnd: number | null): number[] {
  const scores = new Map<number, number>();
  for (const { from, to } of legs) {
    const score = from.id === otherEnd || to.id === otherEnd ? 2 * legs.length : 1;
    for (const { id } of [from, to]) if (id !== otherEnd) scores.set(id, (scores.get(id) ?? 0) + score);
  }
  return [...scores].sort((a, b) => b[1] - a[1]).map(([id]) => id);
}

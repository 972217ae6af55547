import { z } from 'zod';

import { DATE_PRECISIONS, writeRoughDate } from '../../calendar/index.ts';
import { aircraftByCode } from '../../reference/aircraft.ts';
import { type Entry, NOT_YOURS, type Source, timesFrom, unreadable } from '../entry.ts';
import { refuseIfTooLong } from '../limits.ts';

// The layout has changed between versions, so a value of an unexpected kind counts as missing.
const text = z.string().catch('');
const listOf = <T extends z.ZodType>(item: T): z.ZodCatch<z.ZodArray<T>> => z.array(item).catch([]);
const coded = z.object({ name: text, iata: text, icao: text, code: text });
const named = coded.transform(({ name, iata, icao, code }) => `${name} (${iata}/${icao || code})`).or(text);
const seats = listOf(z.object({ userId: text, seat: text, seatNumber: text, seatClass: text, flightReason: text }));
const listedSchema = z.looseObject({ passengers: seats, seats }).catch({ passengers: [], seats: [] });

const fileSchema = z.object({
  users: listOf(z.object({ id: text, displayName: text, username: text })),
  flights: z.custom<unknown[]>(Array.isArray),
});

const flightSchema = z.object({
  date: text,
  datePrecision: z.enum(DATE_PRECISIONS).catch('day'),
  from: named,
  to: named,
  airline: named,
  aircraft: coded.transform(({ name }) => name).or(text.transform((code) => aircraftByCode(code)?.name ?? code)),
  departure: text,
  arrival: text,
  departureScheduled: text,
  arrivalScheduled: text,
  duration: z.coerce.number().catch(0),
  flightNumber: text,
  flightReason: text,
  aircraftReg: text,
  note: text,
});

type Listed = z.output<typeof listedSchema>;

const peopleOn = (flight: Listed): z.output<typeof seats> => [...flight.passengers, ...flight.seats];

function entryOf(listed: Listed, line: number, userId: string | undefined): Entry {
  const flight = flightSchema.parse(listed);
  const { date, datePrecision: precision, from, to, airline, aircraft, flightNumber } = flight;
  const people = peopleOn(listed);
  const own = people.find((person) => person.userId === userId);
  return {
    ...{ line, from, to, airline, aircraft, flightNumber },
    date: precision === 'day' ? date : writeRoughDate({ date, precision }),
    ...(precision === 'day' &&
      timesFrom([flight.departure, flight.arrival], [flight.departureScheduled, flight.arrivalScheduled])),
    duration: flight.duration > 0 ? `${Math.round(flight.duration / 60)} min` : '',
    seat: own?.seatNumber,
    seatPosition: own?.seat,
    cabin: own?.seatClass,
    reason: own?.flightReason || flight.flightReason,
    registration: flight.aircraftReg,
    notes: flight.note,
    leftOut: people.length > 0 && !own ? NOT_YOURS : undefined,
  };
}

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw unreadable('This JSON file is damaged or cut short. Export it again.');
  }
}

/** JSON has no lines to speak of, so an entry's `line` is its place in the list of flights. */
export function readAirTrail(json: string, chosen: string | undefined): Source {
  const file = fileSchema.safeParse(parse(json)).data;
  if (!file) throw unreadable('Godwit reads JSON only from AirTrail. From any other app, export your flights as CSV.');
  refuseIfTooLong(file.flights.length);
  const flights = file.flights.map((flight) => listedSchema.parse(flight));
  const names = new Map(file.users.map(({ id, displayName, username }) => [id, displayName || username]));
  const ids = [...new Set(flights.flatMap((flight) => peopleOn(flight).map(({ userId }) => userId)))].filter(Boolean);
  const travellers = ids.length > 1 ? ids.map((id) => ({ id, name: names.get(id) || id })) : undefined;

  function* entries(): Generator<Entry> {
    for (const [index, flight] of flights.entries()) {
      const entry = entryOf(flight, index + 1, travellers ? chosen : ids[0]);
      yield travellers && !chosen
        ? { ...entry, leftOut: 'This file has several travellers. Choose which is you.' }
        : entry;
    }
  }
  return { format: 'airtrail', entries: entries(), travellers };
}

// Turns one entry into a flight, or into the reason that it can't be one.
import { clockAt, instantAt, MINUTE_MS, type RoughDate } from '../calendar/index.ts';
import { timingOf } from '../flights/duration.ts';
import { joinDetails } from '../format/index.ts';
import { distanceKm } from '../geo/index.ts';
import { type FlightFields, flightSchema, measureFlight, type Trip, tripSchema } from '../records/index.ts';
import { airlineById } from '../reference/airlines.ts';
import { type Airport, airportById } from '../reference/airports.ts';
import { bareFlightNumber, type Carrier, fullFlightNumber } from './airlines.ts';
import { airportAsShown, splitCodes } from './airports.ts';
import { type Moment, splitMoment, splitTime } from './dates.ts';
import { type Doubted, notesWith, readDetails, shortened } from './details.ts';
import { type Entry, isOurs } from './entry.ts';
import type { Lookups } from './lookups.ts';
import { MIDNIGHT, possibleMinutes, readDuration, type Route, settleTimes, type Times } from './schedule.ts';

export type ImportedFlight = FlightFields & { distanceKm: number };
export type ImportedTrip = Pick<Trip, 'name' | 'startDate' | 'endDate'>;
/** `remarks` say what to check, such as a value that went into the notes. */
export type ReadRow = { line: number; flight: ImportedFlight; trip?: ImportedTrip; remarks: string[] };
/** A row that is left out. `row` is its date and airports as written, and `airports` the ones that weren't recognised. */
export type Problem = { line: number; message: string; row?: string; airports?: string[] };

const WRITE_A_DATE = 'Write it like 2026-10-12.';

const quoted = (text: string): string => `“${shortened(text)}”`;

/** An id counts only while the code beside it agrees, so that an export can be corrected in a spreadsheet. */
function airportOf(entry: Entry, end: 'from' | 'to', date: string, lookups: Lookups): Airport | undefined {
  const [written = '', id] = [entry[end], Number(entry[`${end}Id`])];
  return id && airportById(id).code === written.toUpperCase() ? airportById(id) : lookups.airport(written, date);
}

function carrierOf(entry: Entry, flightNumber: string, date: string, lookups: Lookups): Carrier {
  const [airline = '', id] = [entry.airline, Number(entry.airlineId)];
  if (id) return (airlineById(id)?.name ?? airline) === airline ? { id } : lookups.carrier(airline, flightNumber, date);
  return isOurs(entry) ? { name: airline } : lookups.carrier(airline, flightNumber, date);
}

function exactDate(written: string | undefined, { dates }: Lookups): string | undefined {
  const read = written ? dates.read(splitMoment(written).day) : undefined;
  return read && 'date' in read ? read.date : undefined;
}

/** A moment on an airport's own clock. It has an `instant` only where the file gave its day. */
function atAirport(
  { day, time, offset }: Moment,
  { tz }: Airport,
  date: string,
  lookups: Lookups,
): { date: string; time?: string; instant: number } {
  const ownDate = exactDate(day, lookups);
  const on = ownDate ?? date;
  if (!time) return { date: on, instant: NaN };
  if (!offset) return { date: on, time, instant: ownDate ? instantAt(on, time, tz) : NaN };
  const instant = Date.parse(`${on}T${time}:00${offset}`);
  return { date: on, ...clockAt(instant, tz), instant: ownDate ? instant : NaN };
}

function departureOf(entry: Entry): Moment {
  const [dated, timed] = [splitMoment(entry.date), splitTime(entry.departs)];
  // Spreadsheets add midnight to a date that has no time.
  return timed.time || dated.time === MIDNIGHT ? timed : dated;
}

function scheduleOf(
  entry: Entry,
  { date, from, to }: Route,
  lookups: Lookups,
  doubted: Doubted,
): Times & { date: string } {
  const leaves = atAirport(departureOf(entry), from, date, lookups);
  const lands = atAirport(splitTime(entry.arrives), to, date, lookups);
  const written = readDuration(entry.duration ?? '', isOurs(entry) ? 0 : distanceKm(from, to));
  const durationMin = possibleMinutes((lands.instant - leaves.instant) / MINUTE_MS) ?? written;
  const stated = { depLocal: leaves.time, arrLocal: lands.time, durationMin };
  const route = { date: leaves.date, from, to };
  const stands =
    isOurs(entry) && timingOf({ ...stated, date, fromAirportId: from.id, toAirportId: to.id }) !== 'impossible';
  const { doubted: arrivalDoubted, ...times } = stands ? { ...stated, doubted: false } : settleTimes(route, stated);

  const isUnread = (cell: string | undefined, time: string | undefined): boolean =>
    Boolean(cell && !time && !exactDate(cell, lookups));
  if (isUnread(entry.departs, leaves.time)) doubted.departs = entry.departs;
  if (isUnread(entry.arrives, lands.time) || arrivalDoubted) doubted.arrives = lands.time ?? entry.arrives;
  if (/[^0:. ]/.test(entry.duration ?? '') && !written) doubted.duration = entry.duration;
  return { ...times, date: leaves.date };
}

function rowOf(entry: Entry, when: RoughDate, from: Airport, to: Airport, lookups: Lookups): ReadRow | string {
  const doubted: Doubted = {};
  const schedule = scheduleOf(entry, { date: when.date, from, to }, lookups, doubted);
  const written = entry.flightNumber ?? '';
  // "Charter" and "TBC" would pass as flight numbers.
  const number = /\d/.test(written) || isOurs(entry) ? bareFlightNumber(written) : '';
  const carrier = carrierOf(entry, number, when.date, lookups);
  const airlineName = flightSchema.shape.airlineName.safeParse(carrier.name);
  if (!airlineName.success) doubted.airline = entry.airline;
  const details = readDetails(entry, fullFlightNumber(number, carrier), doubted);
  const { notes, remarks } = notesWith(entry, doubted);

  const checked = flightSchema.safeParse({
    ...schedule,
    ...details,
    datePrecision: when.precision === 'day' ? null : when.precision,
    fromAirportId: from.id,
    toAirportId: to.id,
    airlineId: carrier.id,
    airlineName: airlineName.data,
    distanceKm: entry.distance ? Number(entry.distance) : null,
    notes,
  });
  if (!checked.success) return checked.error.issues[0].message;
  const [startDate, endDate] = [exactDate(entry.tripStart, lookups), exactDate(entry.tripEnd, lookups)];
  const trip = entry.trip ? tripSchema.safeParse({ name: entry.trip, startDate, endDate }).data : undefined;
  if (entry.trip && !trip) remarks.push(`The trip ${quoted(entry.trip)} needs a short name and both of its dates.`);
  return { line: entry.line, flight: measureFlight(checked.data), trip, remarks };
}

export function readEntry(entry: Entry, lookups: Lookups): ReadRow | Problem {
  const day = splitMoment(entry.date).day || splitTime(entry.departs).day;
  const ends = [entry.from ?? '', entry.to ?? ''];
  const problem = (message: string, airports?: string[]): Problem => {
    const route =
      ends.some(Boolean) &&
      ends.map((end) => splitCodes(end)?.iata || shortened(airportAsShown(end)) || '?').join(' → ');
    return { line: entry.line, message, row: joinDetails(day, route), ...(airports && { airports }) };
  };
  if (entry.leftOut) return problem(entry.leftOut);

  const when = lookups.dates.read(day);
  if (!when) return problem(day ? `${quoted(day)} isn’t a date. ${WRITE_A_DATE}` : 'There’s no date.');
  if ('readings' in when) {
    const fix = when.byOrder ? 'Choose whether the day or the month comes first.' : WRITE_A_DATE;
    return problem(`${quoted(day)} could be ${when.readings.join(' or ')}. ${fix}`);
  }
  if (!ends.every(Boolean)) return problem(`There’s no ${ends[0] ? 'arrival' : 'departure'} airport.`);

  const [from, to] = [airportOf(entry, 'from', when.date, lookups), airportOf(entry, 'to', when.date, lookups)];
  if (!from || !to) {
    const unknown = [...new Set(ends.filter((_, end) => ![from, to][end]))];
    return problem(
      `Godwit can’t tell which airport ${unknown.map(airportAsShown).map(quoted).join(' or ')} is.`,
      unknown,
    );
  }
  if (from.id === to.id) return problem(`It starts and ends at the same airport, ${from.code}.`);
  const row = rowOf(entry, when, from, to, lookups);
  return typeof row === 'string' ? problem(row) : row;
}

/*
 * Reads a flight log from any app's file, on the device.
 * - Every entry becomes one flight or one problem. Nothing is merged or dropped.
 * - Nothing is guessed that the person can be asked: the order of day and month, an airport, whose flights they are.
 * - Each flight has passed the same rules as one that was typed in.
 */
import { localDate } from '../calendar/index.ts';
import { LIMITS } from '../records/index.ts';
import { airportById } from '../reference/airports.ts';
import { fold } from '../reference/words.ts';
import { type Carrier, carrierNamed, carrierOfNumber } from './airlines.ts';
import { airportNamed } from './airports.ts';
import { COLUMN_LABELS, type ColumnField } from './columns.ts';
import { type DateQuestion, dateReaderFor, splitMoment } from './dates.ts';
import { type Answers, type Entry, type Source, unreadable } from './entry.ts';
import { NO_FLIGHTS, openFile } from './file.ts';
import { type ImportedFlight, isOurs, type Lookups, type Problem, readEntry, type ReadRow } from './flight.ts';
import { refuseIfTooLong } from './limits.ts';

const LONGEST_STRETCH_MS = 40;
const NOTHING = /^(-+|[–—?]|#?n\/a|nan|none|null|unknown|\(\/?\))$/i;
const BETWEEN_AIRPORTS = / to |->|[-–—→>/]/i;
const FIELDS = Object.keys(COLUMN_LABELS) as ColumnField[];

export type ReadOptions = Answers & {
  /** Hears the share that is done, from 0 to 1. */ onProgress?: (share: number) => void;
};

export type FlightLog = Omit<Source, 'entries'> & {
  flights: ImportedFlight[];
  /** The same flights, each with its line and trip. */
  rows: ReadRow[];
  problems: Problem[];
  /** Set where the file doesn't show whether day or month comes first, answered or not. */
  dateQuestion?: DateQuestion;
};

/** Clears the ways that people and apps write "nothing", and moves values that are in another's column. */
function tidy(entry: Entry): Entry {
  if (isOurs(entry)) return entry;
  for (const field of FIELDS) {
    const text = entry[field]?.normalize('NFKC').trim();
    if (text !== undefined && field !== 'notes') entry[field] = NOTHING.test(text) ? '' : text.replace(/\s+/g, ' ');
  }
  if (entry.route && !entry.from && !entry.to) {
    const ends = entry.route.split(BETWEEN_AIRPORTS.test(entry.route) ? BETWEEN_AIRPORTS : ' ');
    if (ends.length > 2) entry.leftOut ??= 'This route has more than two airports. Give each flight a row of its own.';
    [entry.from, entry.to] = [ends[0].trim(), ends.slice(1).join('–').trim()];
  }
  if (!entry.seatPosition && /^(window|middle|aisle)$/.test(fold(entry.seat ?? '')))
    [entry.seatPosition, entry.seat] = [entry.seat, ''];
  return entry;
}

function lookupsFor(days: ReadonlySet<string>, { airports = {}, dateOrder }: Answers): Lookups {
  const picked = new Map(Object.entries(airports));
  const unknown = new Set<string>();
  const carriers = new Map<string, Carrier>();
  return {
    dates: dateReaderFor(days, localDate(), dateOrder),
    airport(written, date) {
      const id = picked.get(written);
      if (id) return airportById(id);
      const airport = unknown.has(written) ? undefined : airportNamed(written, date);
      if (!airport) unknown.add(written);
      return airport;
    },
    carrier(written, flightNumber, date) {
      if (written.length > LIMITS.name) return { name: written };
      // Codes change hands by the year, and only the start of a flight number names an airline.
      const key = `${date.slice(0, 4)} ${written || flightNumber.replace(/^(..\D?)\d.*/, '$1#')} ${!written}`;
      const carrier =
        carriers.get(key) ?? (written ? carrierNamed(written, date) : carrierOfNumber(flightNumber, date));
      carriers.set(key, carrier);
      return carrier;
    },
  };
}

/** Works through a list, pausing now and then so that the screen can draw and take touches. */
async function inStretches<T>(items: Iterable<T>, work: (item: T) => void, onPause?: () => void): Promise<void> {
  let began = Date.now();
  for (const item of items) {
    work(item);
    if (Date.now() - began > LONGEST_STRETCH_MS) {
      onPause?.();
      await new Promise((resolve) => setTimeout(resolve, 0));
      began = Date.now();
    }
  }
}

/** Rejects with a RefusedError for a file that can't be read at all, or is past a limit. */
export async function readFlightLog(bytes: Uint8Array, options: ReadOptions = {}): Promise<FlightLog> {
  const { entries: unread, ...source } = openFile(bytes, options);
  if (source.table && !source.table.complete) {
    const message =
      'Godwit can’t tell which columns hold the date and the two airports. Choose them, or name them Date, From and To.';
    return { ...source, flights: [], rows: [], problems: [{ line: source.table.line, message }] };
  }

  const entries: Entry[] = [];
  const days = new Set<string>();
  await inStretches(unread, (entry) => {
    refuseIfTooLong(entries.push(tidy(entry)));
    for (const cell of [entry.date, entry.departs, entry.arrives, entry.tripStart, entry.tripEnd])
      if (cell) days.add(splitMoment(cell).day);
  });
  if (entries.length === 0) throw unreadable(NO_FLIGHTS);

  const lookups = lookupsFor(days, options);
  const rows: ReadRow[] = [];
  const problems: Problem[] = [];
  await inStretches(
    entries,
    (entry) => {
      const read = readEntry(entry, lookups);
      if ('flight' in read) rows.push(read);
      else problems.push(read);
    },
    () => options.onProgress?.((rows.length + problems.length) / entries.length),
  );
  return { ...source, flights: rows.map(({ flight }) => flight), rows, problems, dateQuestion: lookups.dates.question };
}

/** The texts that named no airport, each with how many rows wait on it, the most first. */
export function unknownAirportsIn(problems: readonly Problem[]): { written: string; rows: number }[] {
  const counts = new Map<string, number>();
  for (const written of problems.flatMap(({ airports = [] }) => airports))
    counts.set(written, (counts.get(written) ?? 0) + 1);
  return [...counts].map(([written, rows]) => ({ written, rows })).sort((a, b) => b.rows - a.rows);
}

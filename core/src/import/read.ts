/*
 * Reads a flight log from any app's file, on the device.
 * - Every entry becomes one flight or one problem. Nothing is merged or dropped.
 * - Nothing is guessed that the person can be asked: the order of day and month, an airport, whose flights they are.
 * - Each flight has passed the same rules as one that was typed in.
 */
import { type DateQuestion, splitMoment } from './dates.ts';
import { type Answers, type Source, unreadable } from './entry.ts';
import { NO_FLIGHTS, openFile } from './file.ts';
import { type ImportedFlight, type Problem, readEntry, type ReadRow } from './flight.ts';
import { refuseIfTooLong } from './limits.ts';
import { lookupsFor } from './lookups.ts';
import { mapInStretches } from './stretches.ts';
import { tidy } from './tidy.ts';

/** `onProgress` hears the share that is done, from 0 to 1. */
export type ReadOptions = Answers & { onProgress?: (share: number) => void };

export type FlightLog = Omit<Source, 'entries'> & {
  flights: ImportedFlight[];
  /** The same flights, each with its line and trip. */
  rows: ReadRow[];
  problems: Problem[];
  /** Set where the file doesn't show whether day or month comes first, answered or not. */
  dateQuestion?: DateQuestion;
};

/** Rejects with a RefusedError for a file that can't be read at all, or is past a limit. */
export async function readFlightLog(bytes: Uint8Array, options: ReadOptions = {}): Promise<FlightLog> {
  const { entries: unread, ...source } = openFile(bytes, options);
  if (source.table && !source.table.complete) {
    const message =
      'Godwit can’t tell which columns hold the date and the two airports. Choose them, or name them Date, From and To.';
    return { ...source, flights: [], rows: [], problems: [{ line: source.table.line, message }] };
  }

  const days = new Set<string>();
  let count = 0;
  const entries = await mapInStretches(unread, (untidy) => {
    refuseIfTooLong((count += 1));
    const entry = tidy(untidy);
    for (const cell of [entry.date, entry.departs, entry.arrives, entry.tripStart, entry.tripEnd])
      if (cell) days.add(splitMoment(cell).day);
    return entry;
  });
  if (count === 0) throw unreadable(NO_FLIGHTS);

  const lookups = lookupsFor([...days], options);
  const read = await mapInStretches(
    entries,
    (entry) => readEntry(entry, lookups),
    (done) => options.onProgress?.(done / count),
  );
  const [rows, problems] = [read.filter((row) => 'flight' in row), read.filter((row) => 'message' in row)];
  return { ...source, flights: rows.map(({ flight }) => flight), rows, problems, dateQuestion: lookups.dates.question };
}

/** The texts that named no airport, each with how many rows wait on it, the most first. */
export function unknownAirportsIn(problems: readonly Problem[]): { written: string; rows: number }[] {
  const counts = new Map<string, number>();
  for (const written of problems.flatMap(({ airports = [] }) => airports))
    counts.set(written, (counts.get(written) ?? 0) + 1);
  return [...counts].map(([written, rows]) => ({ written, rows })).sort((a, b) => b.rows - a.rows);
}

// What every format is turned into before the shared steps make flights of it: one entry a flight, all of it text.
import { RefusedError } from '../records/index.ts';
import type { ColumnField, Columns } from './columns.ts';
import type { DateOrder } from './dates.ts';

export const FORMAT_NAMES = {
  godwit: 'Godwit',
  myflightradar24: 'myFlightradar24',
  flighty: 'Flighty',
  openflights: 'OpenFlights',
  appintheair: 'App in the Air',
  airtrail: 'AirTrail',
  jetlog: 'Jetlog',
  jetlovers: 'JetLovers',
  byair: 'byAir',
  tripit: 'TripIt',
  spreadsheet: 'Spreadsheet',
} as const;
export type Format = keyof typeof FORMAT_NAMES;

type ExtraField = 'trip' | 'tripStart' | 'tripEnd' | 'distance' | 'fromId' | 'toId' | 'airlineId';
export type Cells = Partial<Record<ColumnField | ExtraField, string>> & {
  /** Why the file itself says that this is not one of the traveller's flights. */
  leftOut?: string;
  /** Something for the person to check in a flight that is imported. */
  remark?: string;
};
export type Entry = Cells & { line: number };

/** A row that Godwit wrote is taken at its word: nothing in it is filled in or second-guessed. */
export const isOurs = (entry: Entry): boolean => Boolean(entry.fromId);

export const CANCELLED = 'This flight was cancelled.';
export const NOT_YOURS = 'This is someone else’s flight.';

/** What the person has settled about a file. */
export type Answers = {
  dateOrder?: DateOrder;
  /** Airport ids, by the text that named no airport. */
  airports?: Record<string, number>;
  /** A spreadsheet's columns, in place of those matched by name. */
  columns?: Columns;
  /** The id of the person whose flights to take, from a file that holds several people's. */
  traveller?: string;
};

export type Traveller = { id: string; name: string };
/** A spreadsheet's headings, with a value from each column. It is `complete` once it has a date and two airports. */
export type TableLayout = { line: number; headings: string[]; samples: string[]; columns: Columns; complete: boolean };
export type Source = { format: Format; entries: Iterable<Entry>; table?: TableLayout; travellers?: Traveller[] };

/** Refuses a whole file. */
export function unreadable(message: string): RefusedError {
  return new RefusedError({ code: 'unreadable', message });
}

/** An app's own code as a word. Any other text is left as it is. */
export function decoded(code: string | undefined, words: Record<string, string>): string | undefined {
  const key = code?.toUpperCase().replace(/\.0+$/, '') ?? '';
  return Object.hasOwn(words, key) ? words[key] : code;
}

export function joinLines(...lines: (string | false | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

type Times = [departs: string | undefined, arrives: string | undefined];

/** An actual time is never paired with a scheduled one, since a delay would then shorten the flight. */
export function timesFrom(actual: Times, scheduled: Times): Cells {
  const [departs, arrives] = [actual, scheduled].find((pair) => pair.every(Boolean)) ?? [scheduled[0] || actual[0]];
  return { departs, arrives };
}

// A flight's optional values. One that can't be used never costs the flight: it is kept in the notes.
import {
  type Cabin,
  type FlightFields,
  flightSchema,
  LIMITS,
  type Reason,
  type SeatPosition,
} from '../records/index.ts';
import { fold } from '../reference/words.ts';
import { COLUMN_LABELS, type ColumnField } from './columns.ts';
import { type Entry, joinLines } from './entry.ts';

const LONGEST_QUOTE = 60;

function wordsFor<T extends string>(spellings: Record<T, string>): Map<string, T> {
  const pairs = Object.entries<string>(spellings).flatMap(([value, words]) =>
    [value, ...words.split(', ')].map((word) => [word, value as T] as const),
  );
  return new Map(pairs);
}

const CABINS = wordsFor<Cabin>({
  economy: 'y, eco, econ, coach, main, main cabin, basic economy, ecolight',
  premium: 'w, premium economy, premiumeconomy, premium eco, economy plus, economyplus, plus',
  business: 'c, j, biz, club',
  first: 'f, 1st',
});
const SEAT_POSITIONS = wordsFor<SeatPosition>({ window: 'w', middle: 'm, centre, center', aisle: 'a' });
const REASONS = wordsFor<Reason>({
  leisure: 'personal, private, holiday, vacation, pleasure',
  work: 'business',
  crew: 'duty',
  other: 'misc',
});

/** Values that are bound for the notes. */
export type Doubted = Partial<Record<ColumnField, string>>;

type Details = Partial<
  Pick<FlightFields, 'flightNumber' | 'seat' | 'seatPosition' | 'cabin' | 'reason' | 'aircraft' | 'registration'>
>;

/** Reads what needs no look-up, and adds the values that it couldn't use to `doubted`. */
export function readDetails(entry: Entry, flightNumber: string, doubted: Doubted): Details {
  const kept = <T>(field: ColumnField, value: T | null | undefined): T | null => {
    if (entry[field] && !value) doubted[field] = entry[field];
    return value ?? null;
  };
  const text = (field: 'flightNumber' | 'seat' | 'aircraft' | 'registration', value = entry[field]): string | null =>
    kept(field, value && flightSchema.shape[field].safeParse(value).data) || null;
  const choice = <T>(field: ColumnField, words: Map<string, T>): T | null =>
    kept(field, words.get(fold((entry[field] ?? '').replace('+', ' plus')).replace(/ (class|seat)$/, '')));
  return {
    flightNumber: text('flightNumber', flightNumber),
    seat: text('seat'),
    seatPosition: choice('seatPosition', SEAT_POSITIONS),
    cabin: choice('cabin', CABINS),
    reason: choice('reason', REASONS),
    aircraft: text('aircraft'),
    registration: text('registration'),
  };
}

/** Cuts text to a length, never through an emoji. */
export function shortened(text: string, most = LONGEST_QUOTE): string {
  return text.length <= most ? text : `${text.slice(0, most - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The notes with the doubted values below them, and a sentence for the preview about each change. */
export function notesWith(entry: Entry, doubted: Doubted): { notes: string; remarks: string[] } {
  const lines = Object.entries(doubted).map(([field, value]) => `${COLUMN_LABELS[field as ColumnField]}: ${value}`);
  const notes = joinLines(entry.notes, ...lines).replace(/[\0\ud800-\udfff]/gu, '\ufffd');
  const remarks = lines.map((line) => `“${shortened(line)}” is kept in the notes.`);
  if (entry.remark) remarks.push(entry.remark);
  if (notes.length > LIMITS.notes) remarks.push('The notes are too long, so their end is cut off.');
  return { notes: shortened(notes, LIMITS.notes), remarks };
}

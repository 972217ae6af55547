import { z } from 'zod';

import { writeRoughDate } from '../calendar/index.ts';
import type { Leg } from '../flights/index.ts';
import { formatDate, formatDateRange } from '../format/index.ts';
import { calendarDate, datesInOrder, optional } from '../records/fields.ts';
import { wordsOf } from '../reference/words.ts';

const LONGEST_IN_A_NAME = 40;

const datesSchema = z
  .object({ start: optional(calendarDate()), end: optional(calendarDate()) })
  .check(datesInOrder('start', 'end', 'The last day can’t be before the first.'));

/** Which flights to export. A range of dates may be open at either end. */
export type ExportRange =
  | { kind: 'all' }
  | { kind: 'year'; year: number }
  | { kind: 'dates'; start?: string; end?: string }
  | { kind: 'trip'; id: string; name: string };

/** A flight dated by its month or year alone is in every range that touches that month or year. */
export function isInRange({ flight, year }: Leg, range: ExportRange): boolean {
  if (range.kind === 'year') return year === range.year;
  if (range.kind === 'trip') return flight.tripId === range.id;
  if (range.kind === 'all') return true;
  const date = writeRoughDate({ date: flight.date, precision: flight.datePrecision ?? 'day' });
  const { start = date, end = date } = range;
  return start.slice(0, date.length) <= date && date <= end;
}

/** "All time", "2026", "9–23 Nov 2026", "Autumn in Japan" */
export function rangeLabel(range: ExportRange): string {
  if (range.kind === 'year') return String(range.year);
  if (range.kind === 'trip') return range.name;
  if (range.kind === 'dates' && range.start)
    return range.end ? formatDateRange(range.start, range.end) : `From ${formatDate(range.start)}`;
  return range.kind === 'dates' && range.end ? `Until ${formatDate(range.end)}` : 'All time';
}

/** What is wrong with a range's dates, by field. */
export function rangeErrors(range: ExportRange): { start?: string; end?: string } {
  const issues = datesSchema.safeParse(range).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

/** "godwit-flights-autumn-in-japan.csv" */
export function fileNameFor(range: ExportRange, ending: string): string {
  const label = [...rangeLabel(range)].slice(0, LONGEST_IN_A_NAME).join('');
  return `${wordsOf(`Godwit flights ${label}`).join('-')}.${ending}`;
}

import { addDays, daysBetween, utcDate, yearOf } from './dates.ts';

export const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const NEARBY_DAYS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);
// A two-digit year may be this far ahead, as on a ten-year visa. Any later is taken as last century.
const YEARS_AHEAD = 15;

export const DATE_PRECISIONS = ['day', 'month', 'year'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];
export type RoughDate = { date: string; precision: DatePrecision };

/** The first day of the month or year that stands for a date known only that well. */
export function startOf(precision: DatePrecision, date: string): string {
  return { day: date, month: `${date.slice(0, 7)}-01`, year: `${date.slice(0, 4)}-01-01` }[precision];
}

function monthNumber(word: string): number {
  return /^\d+$/.test(word)
    ? Number(word)
    : word.length < 3
      ? 0
      : MONTHS.findIndex((name) => name.startsWith(word)) + 1;
}

function fullYear(digits: string, today: string): number {
  if (digits.length !== 2) return digits.length === 4 ? Number(digits) : NaN;
  const year = 2000 + Number(digits);
  return year > yearOf(today) + YEARS_AHEAD ? year - 100 : year;
}

function build(year: number, month: number, day: number, precision: DatePrecision): RoughDate | undefined {
  const moment = new Date(Date.UTC(year, month - 1, day));
  const real = year >= 1000 && moment.getUTCMonth() === month - 1 && moment.getUTCDate() === day;
  return real ? { date: utcDate(moment.getTime()), precision } : undefined;
}

/**
 * Reads a date as people type one: "12/10/26", "12 Oct", "Oct 12th, 2026", "2026-10-12", "Oct 1998", "1998". Numbers are day first.
 * Without a year, it is the nearest such day to `around`.
 */
export function readTypedDate(typed: string, today: string, around = today): RoughDate | undefined {
  const text = typed.trim().toLowerCase();
  const nearby = NEARBY_DAYS.get(text);
  if (nearby !== undefined) return { date: addDays(today, nearby), precision: 'day' };

  const bare = text.replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '').replace(/(\d)(st|nd|rd|th)( of)?\b/, '$1');
  const parts: string[] = bare.match(/\d+|[a-z]+/g) ?? [];
  const isYear = (part: string): boolean => /^\d{4}$/.test(part);
  if (parts.length === 0 || parts.length > 3) return undefined;
  if (isYear(parts[0])) parts.reverse();
  if (parts.length === 1) return isYear(parts[0]) ? build(Number(parts[0]), 1, 1, 'year') : undefined;
  if (parts.length === 2 && isYear(parts[1])) return build(Number(parts[1]), monthNumber(parts[0]), 1, 'month');

  const [day, month] = /^\d/.test(parts[0]) ? parts : [parts[1], parts[0]];
  const years = parts[2] ? [fullYear(parts[2], today)] : [-1, 0, 1].map((step) => yearOf(around) + step);
  const distance = ({ date }: RoughDate): number => Math.abs(daysBetween(around, date));
  return years
    .flatMap((year) => build(year, monthNumber(month), Number(day), 'day') ?? [])
    .sort((a, b) => distance(a) - distance(b))
    .at(0);
}

/** Reads a clock time as people type one: "08:25", "825", "8.25", "8:25 pm", "20h25". */
export function readTypedTime(typed: string): string | undefined {
  const match = /^(\d{1,2})(?:[:.h ]?(\d\d)(?::\d\d)?)?\s*(?:([ap])\.?m?\.?)?$/i.exec(typed.trim());
  if (!match) return undefined;
  const [, hours, minutes = '00', half] = match;
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59) return undefined;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** A rough date as ISO 8601 writes one: `2026-10-12`, `2026-10` or `2026`. */
export function writeRoughDate({ date, precision }: RoughDate): string {
  return date.slice(0, { day: 10, month: 7, year: 4 }[precision]);
}

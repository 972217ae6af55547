// Dates and times as files spell them. Whether day or month comes first is settled once for the whole file.
import { addDays, DAY_MS, MINUTE_MS, readTypedDate, readTypedTime, type RoughDate } from '../calendar/index.ts';
import { formatDate } from '../format/index.ts';
import { monthTranslatorFor } from './months.ts';

const NUMERIC = /^(?:[a-z\u00c0-\u04ff]+\.?,? )?(\d\d?) ?([-/. ]) ?(\d\d?) ?\2 ?(\d{4}|\d\d)\.?$/i;
const CLOCK =
  /(?:^|[T ])(\d\d?:\d\d)(?::\d\d(?:[.,]\d+)?)?( ?[ap]\.?m\.?)?(?: ?(Z|UTC|GMT|[+-]\d\d:?\d\d|[+-][01]\d))?$/i;
const NEXT_DAY_MARK = /(:\d\d(?: ?[ap]m)?) ?\(?[+−-] ?[12]\)?$/i;
// Spreadsheets count days from here, and show the count when a cell loses its format.
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const DAYS_AND_FRACTION = /^(0|\d{5})[.,](\d+)$/;
// The English reader passes over these letters, and would take "12 октября 2026" for December. It may pass over 年 and 月.
const FOREIGN_LETTER = /[\u00c0-\u1fff]/;
const LONGEST_MOMENT = 60;

export type DateOrder = 'dayFirst' | 'monthFirst';
/** A date from the file that could be read both ways, with what each way gives. */
export type DateQuestion = { written: string } & Record<DateOrder, string>;
/** The dates that a cell could mean. `byOrder` says that knowing whether day or month comes first would settle it. */
export type Ambiguous = { readings: string[]; byOrder: boolean };
export type DateReader = { read: (day: string) => RoughDate | Ambiguous | undefined; question?: DateQuestion };

/** A cell split into its date, still as written, its clock time, and its distance from UTC if it gives one. */
export type Moment = { day: string; time?: string; offset?: string };

const clockAfter = (days: number): string => new Date(days * DAY_MS + MINUTE_MS / 2).toISOString().slice(11, 16);

export function splitMoment(cell = ''): Moment {
  const text = cell.slice(0, LONGEST_MOMENT).replace(/\s+/g, ' ').replace(NEXT_DAY_MARK, '$1');
  const [, days, fraction] = DAYS_AND_FRACTION.exec(text) ?? [];
  if (fraction) return { day: days === '0' ? '' : days, time: clockAfter(Number(`0.${fraction}`)) };
  const match = CLOCK.exec(text);
  if (!match) return { day: text };
  const [, clock, half = '', zone] = match;
  const offset = zone && (/\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.length > 3 ? zone.slice(-2) : '00'}` : 'Z');
  return { day: text.slice(0, match.index).replace(/(,| at)$/i, ''), time: readTypedTime(clock + half), offset };
}

/** Like `splitMoment`, for a column of times, where "0825" and "8.25" are times too. */
export function splitTime(cell = ''): Moment {
  const time = readTypedTime(cell.slice(0, LONGEST_MOMENT).replace(/Z$/i, ''));
  return time ? { day: '', time, offset: /Z$/i.test(cell) ? 'Z' : undefined } : splitMoment(cell);
}

/** Any spelling that can be read only one way. Unlike a typed date, it must say its year. */
function readPlainDate(day: string, today: string): RoughDate | undefined {
  if (/^\d{5}$/.test(day)) return { date: addDays(SPREADSHEET_DAY_ZERO, Number(day)), precision: 'day' };
  const spaced = day.replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1 $2 $3');
  // "Oct-26" is how Excel shows a month.
  if (/^[a-z]{3}-\d\d$/i.test(day)) {
    const first = readTypedDate(`1 ${day}`, today);
    return first && { date: first.date, precision: 'month' };
  }
  const numbers = spaced.match(/\d+/g) ?? [];
  const hasYear =
    /\d{4}/.test(spaced) ||
    numbers.length === 3 ||
    (numbers.length === 2 && /\d\W*[a-z]{3}|^[a-z]{3,9}\.? \d\d?,/i.test(day));
  return hasYear ? readTypedDate(spaced, today) : undefined;
}

function ambiguous(dates: RoughDate[], byOrder: boolean): Ambiguous {
  return { readings: dates.map(({ date, precision }) => formatDate(date, precision)), byOrder };
}

/** `days` are all the dates in a file. One with a part above 12 shows the order of the others that are spelt like it. */
export function dateReaderFor(days: readonly string[], today: string, chosen?: DateOrder): DateReader {
  const shown = new Set<string>();
  const numeric = days.filter((day) => {
    const [, first, separator, second] = NUMERIC.exec(day) ?? [];
    if (Number(first) > 12 !== Number(second) > 12)
      shown.add(separator + (Number(first) > 12 ? 'dayFirst' : 'monthFirst'));
    return separator;
  });

  function orderOf(separator: string): DateOrder | undefined {
    const [dayFirst, monthFirst] = [shown.has(`${separator}dayFirst`), shown.has(`${separator}monthFirst`)];
    if (monthFirst) return dayFirst ? undefined : 'monthFirst';
    // Nobody who writes dates with dots puts the month first.
    return dayFirst || separator === '.' ? 'dayFirst' : undefined;
  }

  const inEnglish = monthTranslatorFor(days);
  function readNamed(written: string): ReturnType<DateReader['read']> {
    const asWritten = FOREIGN_LETTER.test(written) ? undefined : readPlainDate(written, today);
    if (asWritten) return asWritten;
    const found = inEnglish(written).flatMap((day) => readPlainDate(day, today) ?? []);
    return found.length > 1 ? ambiguous(found, false) : found[0];
  }

  function read(written: string, answer: DateOrder | undefined): ReturnType<DateReader['read']> {
    const [, first, separator, second, year] = NUMERIC.exec(written) ?? [];
    if (!separator) return readNamed(written);
    const dayFirst = readTypedDate(`${first}/${second}/${year}`, today);
    const monthFirst = readTypedDate(`${second}/${first}/${year}`, today);
    if (!dayFirst || !monthFirst || dayFirst.date === monthFirst.date) return dayFirst ?? monthFirst;
    const order = orderOf(separator) ?? answer;
    return order ? { dayFirst, monthFirst }[order] : ambiguous([dayFirst, monthFirst], true);
  }

  const written = numeric.find((day) => 'readings' in (read(day, undefined) ?? {}));
  const [dayFirst, monthFirst] = written ? (read(written, undefined) as Ambiguous).readings : [];
  return { read: (day) => read(day, chosen), question: written ? { written, dayFirst, monthFirst } : undefined };
}

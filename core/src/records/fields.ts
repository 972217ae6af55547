// The kinds of value that records are made of. Whatever passes here can be stored by PostgreSQL.
import { z } from 'zod';

import { formatNumber } from '../format/numbers.ts';
import { LIMITS } from './limits.ts';

const EARLIEST_DATE = '1900-01-01';
// NUL, or half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const MAX_INT = 2 ** 31 - 1;

type Optional<T extends z.ZodType> = z.ZodDefault<z.ZodType<z.output<T> | null, z.input<T> | '' | null>>;

/** Absent, null and a blank form field all mean "none", and are stored as null. */
export function optional<T extends z.ZodType>(schema: T): Optional<T> {
  const noneIfBlank = (value: z.input<T> | '' | null): unknown =>
    typeof value === 'string' && value.trim() === '' ? null : value;
  return z.preprocess(noneIfBlank, schema.nullable()).default(null as never) as Optional<T>;
}

/** `question` is what a form asks when the text is missing. */
export function text(question = 'This needs some text.', max: number = LIMITS.name): z.ZodString {
  return z
    .string(question)
    .trim()
    .min(1, question)
    .max(max, `Keep this to ${formatNumber(max)} characters or fewer.`)
    .refine((value) => !UNSTORABLE.test(value), 'This has a character that can’t be saved. Type it again.');
}

export function calendarDate(question = 'Enter a real date, such as 12 Oct 2026.'): z.ZodISODate {
  return z.iso
    .date({ error: question, abort: true })
    .refine((date) => date >= EARLIEST_DATE, 'Enter a date from 1900 onwards.');
}

export function referenceId(question: string): z.ZodInt {
  return z.int(question).min(1, question).max(MAX_INT, question);
}

export const id = z.guid('That isn’t a valid id.').toLowerCase();
export const notes = optional(text(undefined, LIMITS.notes));
export const clockTime = z.iso.time({ precision: -1, error: 'Enter a time such as 08:25.' });
export const latitude = z.number('Where is it?').min(-90).max(90);
export const longitude = z.number('Where is it?').min(-180).max(180);
/** A place in a list. Gaps are left between places, so that a move writes one row. */
export const order = z.number().min(-1e15).max(1e15);

export const instant = z.iso
  .datetime({ offset: true, abort: true, error: 'That isn’t an ISO 8601 instant.' })
  .refine((value) => value >= EARLIEST_DATE && value < '9999', { abort: true, error: 'That instant is out of range.' })
  .transform((value) => new Date(value).toISOString());

/** What every synced record carries besides its own fields. */
export const envelopeSchema = z.object({ id, updatedAt: instant, deletedAt: optional(instant) });

/** `userId` and `syncedAt` are the server's, so a record that has not reached it has neither. */
export type Envelope = z.output<typeof envelopeSchema> & { userId?: string; syncedAt?: string };

/** A rule that an end date, where there is one, is not before its start. */
export function datesInOrder<K extends string>(
  start: K,
  end: K,
  message: string,
): z.core.$ZodCheck<Record<K, string | null>> {
  return z.refine<Record<K, string | null>>(
    (record) => {
      const [from, to] = [record[start], record[end]];
      return !from || !to || to >= from;
    },
    { path: [end], error: message },
  );
}

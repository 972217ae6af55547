import { tzOffset } from '@date-fns/tz';
import { DAY_MS, daysBetween, HOUR_MS, readTypedDate, readTypedTime, utcDate, zoneOffset } from '@godwit/core/calendar';
import { formatDateAs } from '@godwit/core/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const TODAY = '2026-10-12';
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 3, numRuns: 500 });
const between = (first, last) => fc.integer({ min: Date.parse(first), max: Date.parse(last) });
const scribble = (pieces) => fc.string({ unit: fc.constantFrom(...pieces), maxLength: 8 });

test('a date is read back from any of its usual spellings', () => {
  const patterns = [
    'yyyy-MM-dd',
    'd/M/yyyy',
    'dd.MM.yy',
    'd MMM yyyy',
    'EEEE d MMMM yyyy',
    'MMMM do, yyyy',
    "do 'of' MMMM yyyy",
    'ddMMMyy',
  ];
  holds(between('1945', '2040').map(utcDate), fc.constantFrom(...patterns), fc.boolean(), (date, pattern, shouted) => {
    const typed = formatDateAs(date, pattern);
    expect(readTypedDate(shouted ? ` ${typed.toUpperCase()} ` : typed, TODAY)).toEqual({ date, precision: 'day' });
  });
});

test.each([
  ['1998', '1998-01-01', 'year'],
  ['Oct 1998', '1998-10-01', 'month'],
  ['1998-10', '1998-10-01', 'month'],
  ['3 May', '2026-05-03', 'day'],
  ['3 Feb', '2027-02-03', 'day'],
  ['Yesterday', '2026-10-11', 'day'],
])('“%s” is %s, known to the %s', (typed, date, precision) => {
  expect(readTypedDate(typed, TODAY)).toEqual({ date, precision });
});

test('a date with no year is never more than half a year from the day it is said to be around', () => {
  holds(between('2000', '2040').map(utcDate), between('2001', '2001-12-31').map(utcDate), (around, day) => {
    const { date } = readTypedDate(formatDateAs(day, 'd MMM'), TODAY, around);
    expect(date.slice(5)).toBe(day.slice(5));
    expect(Math.abs(daysBetween(around, date))).toBeLessThanOrEqual(183);
  });
});

test.each(['', '29/2/2025', '31 June 2026', '1/13/2026', '12 Ju 2026', '12/10/202', '1 2 3 4'])(
  '“%s” is no date',
  (typed) => {
    expect(readTypedDate(typed, TODAY)).toBeUndefined();
  },
);

test('whatever is typed, a date that is read is a real one', () => {
  holds(scribble(['0', '1', '2', '29', '31', '2024', '/', ' ', 'feb', 'mon']), (typed) => {
    const { date = TODAY } = readTypedDate(typed, TODAY) ?? {};
    expect(utcDate(Date.parse(date))).toBe(date);
  });
});

test('a time is read back from any of its usual spellings', () => {
  const patterns = ['HH:mm', 'H:mm:ss', 'HHmm', 'Hmm', 'H.mm', "H'h'mm", 'h:mm a', 'h:mmaaa', 'h.mm aaaa'];
  holds(fc.nat(DAY_MS - 1), fc.constantFrom(...patterns), (ms, pattern) => {
    const instant = new Date(ms).toISOString();
    expect(readTypedTime(formatDateAs(instant, pattern))).toBe(instant.slice(11, 16));
  });
});

test('whatever is typed, a time that is read is on the clock', () => {
  holds(scribble([...'0124569:. h', 'pm', 'am']), (typed) => {
    expect(readTypedTime(typed) ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
  });
});

test.each([
  ['Europe/London', '2026-03-20'],
  ['Australia/Lord_Howe', '2026-03-28'],
  ['Pacific/Apia', '2011-12-20'],
  ['America/Recife', '2000-10-01'],
])('kept offsets follow the clock changes of %s after %s to the hour', (zone, start) => {
  const hours = Array.from({ length: 20 * 24 }, (_, hour) => Date.parse(start) + hour * HOUR_MS);
  const offsets = hours.map((ms) => zoneOffset(zone, ms));
  expect(new Set(offsets).size).toBe(2);
  expect(offsets).toEqual(hours.map((ms) => tzOffset(zone, new Date(ms)) * 60_000));
});

import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import { type DatePrecision, daysBetween, type RoughDate } from '../calendar/index.ts';

const PATTERNS: Record<DatePrecision, string> = { day: 'd MMM yyyy', month: 'MMM yyyy', year: 'yyyy' };

/** A calendar date in any date-fns pattern, the same in every zone. */
export function formatDateAs(date: string, pattern: string): string {
  return format(new UTCDateMini(date), pattern);
}

/** "12 Oct 2026", or "Oct 2026" or "2026" for a date known only that well. */
export function formatDate(date: string, precision?: DatePrecision | null): string {
  return formatDateAs(date, PATTERNS[precision ?? 'day']);
}

/** "9–23 Nov 2026", "28 Oct – 3 Nov 2026", "28 Dec 2026 – 3 Jan 2027" */
export function formatDateRange(start: string, end: string): string {
  if (start === end) return formatDate(start);
  if (start.slice(0, 7) === end.slice(0, 7)) return `${formatDateAs(start, 'd')}–${formatDate(end)}`;
  const sameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${sameYear ? formatDateAs(start, 'd MMM') : formatDate(start)} – ${formatDate(end)}`;
}

/** "Today", "Tomorrow", "In 30 days" */
export function formatCountdown(today: string, date: string): string {
  const days = daysBetween(today, date);
  return ['Today', 'Tomorrow'][days] ?? `In ${days} days`;
}

/** "Mon 12 Oct 2026", "October 2026" or "2026", as a date field shows its value. */
export function formatRoughDate({ date, precision }: RoughDate): string {
  return formatDateAs(date, { day: 'EEE d MMM yyyy', month: 'MMMM yyyy', year: 'yyyy' }[precision]);
}

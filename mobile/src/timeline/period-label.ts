import { formatDateAs } from '@godwit/core/format';
import { UPCOMING } from '@godwit/core/timeline';

/** "Upcoming", "October" or "October 2026". Flights dated by year alone are in no month. */
export function periodLabel(period: string, withYear = false): string {
  if (period === UPCOMING) return 'Upcoming';
  if (period.length === 4) return withYear ? period : `Some time in ${period}`;
  return formatDateAs(`${period}-01`, withYear ? 'MMMM yyyy' : 'MMMM');
}

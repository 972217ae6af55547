import { daysBetween } from '../calendar/index.ts';
import { formatCount, formatDate } from '../format/index.ts';
import type { TravelDocument } from '../records/index.ts';

const WARNING_DAYS = 30;

type Dated = Pick<TravelDocument, 'validFrom' | 'validTo'>;

export type Expiry = { expired: boolean; label: string };

/** A document is expired from the day after `validTo`, and worth a warning for 30 days before that. */
export function expiryOf({ validTo }: Dated, today: string): Expiry | undefined {
  const days = validTo ? daysBetween(today, validTo) : Infinity;
  if (days > WARNING_DAYS) return undefined;
  if (days < 0) return { expired: true, label: 'Expired' };
  return { expired: false, label: days === 0 ? 'Last day' : `${formatCount(days, 'day')} left` };
}

export function countExpiring(documents: readonly Dated[], today: string): number {
  return documents.filter((document) => expiryOf(document, today)?.expired === false).length;
}

/** The date that matters today: "From 6 Feb 2027", "Until 31 Aug 2027" or "Ended 30 Apr 2026". */
export function validityOf({ validFrom, validTo }: Dated, today: string): string | undefined {
  if (validFrom && validFrom > today) return `From ${formatDate(validFrom)}`;
  return validTo ? `${validTo < today ? 'Ended' : 'Until'} ${formatDate(validTo)}` : undefined;
}

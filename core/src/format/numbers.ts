import type { Units } from '../records/user.ts';

export const MILES_PER_KM = 0.621371;

const grouped = new Intl.NumberFormat('en-GB');

/** "5,540" */
export function formatNumber(value: number): string {
  return grouped.format(value);
}

/** "1 flight", "2,000 flights", "3 cities" */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** "1st", "12th", "103rd" */
export function formatOrdinal(value: number): string {
  const teen = Math.floor(value / 10) % 10 === 1;
  return formatNumber(value) + ((!teen && ['', 'st', 'nd', 'rd'][value % 10]) || 'th');
}

/** Whole kilometres or miles. Sum first and call this last, so that rounding errors don't add up. */
export function inUnits(km: number, units: Units): number {
  return Math.round(units === 'mi' ? km * MILES_PER_KM : km);
}

/** "5,540 km" */
export function formatDistance(km: number, units: Units): string {
  return `${formatNumber(inUnits(km, units))} ${units}`;
}

/** "7 h 55 min", or "7 h 55" where space is short. */
export function formatDuration(minutes: number, length: 'long' | 'short' = 'long'): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  if (rest === 0) return `${hours} h`;
  return length === 'long' ? `${hours} h ${rest} min` : `${hours} h ${String(rest).padStart(2, '0')}`;
}

/** Joins details with middle dots, leaving out the missing ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A plus, or a true minus sign. */
export function formatSign(value: number): string {
  return value < 0 ? '−' : '+';
}

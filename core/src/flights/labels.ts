import type { Cabin, Reason, SeatPosition } from '../records/flight.ts';
import type { Leg } from './leg.ts';

export const CABIN_LABELS: Record<Cabin, string> = {
  economy: 'Economy',
  premium: 'Premium',
  business: 'Business',
  first: 'First',
};
export const SEAT_POSITION_LABELS: Record<SeatPosition, string> = {
  window: 'Window',
  middle: 'Middle',
  aisle: 'Aisle',
};
export const REASON_LABELS: Record<Reason, string> = { leisure: 'Leisure', work: 'Work', crew: 'Crew', other: 'Other' };

/** "LHR → JFK" */
export function routeLabel({ from, to }: Pick<Leg, 'from' | 'to'>): string {
  return `${from.code} → ${to.code}`;
}

/** "British Airways BA117", or as much of it as is known. */
export function serviceLabel({ airline, flight }: Leg): string {
  return [airline, flight.flightNumber].filter(Boolean).join(' ');
}

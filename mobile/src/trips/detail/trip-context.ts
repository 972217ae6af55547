import type { Trip } from '@godwit/core/records';
import { createContext, use } from 'react';

export const TripContext = createContext<Trip | null>(null);

/** The trip that a section belongs to. */
export function useTrip(): Trip {
  const trip = use(TripContext);
  if (!trip) throw new Error('This screen must be inside a trip.');
  return trip;
}

import { inTrip, type Itinerary, itineraryOf, legsInTrip } from '@godwit/core/trips';

import { useLog } from '@/data/log';
import { useRecords } from '@/data/records';

export function useItinerary(tripId: string): Itinerary {
  const stops = useRecords('stops');
  const attractions = useRecords('attractions');
  const log = useLog();
  return itineraryOf(inTrip(stops, tripId), attractions, legsInTrip(log, tripId));
}

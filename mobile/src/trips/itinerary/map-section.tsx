import { itineraryOn } from '@godwit/core/trips';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useTrip } from '../detail/trip-context';
import { ItineraryMap } from './itinerary-map';
import { useItinerary } from './use-itinerary';

/** The itinerary's map by itself, for a screen too narrow to show both. */
export function MapSection(): ReactNode {
  const { day } = useLocalSearchParams<{ day?: string }>();
  const whole = useItinerary(useTrip().id);
  return <ItineraryMap itinerary={day ? itineraryOn(whole, day) : whole} />;
}

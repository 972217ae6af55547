import { formatDate } from '@godwit/core/format';
import { daysOf, itineraryOn } from '@godwit/core/trips';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InnerHeader } from '@/components/header';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { useRecord } from '@/data/records';
import { useToday } from '@/data/today';

import { ItineraryMap } from './itinerary-map';
import { useItinerary } from './use-itinerary';

/** The map of a trip, or of one `day` of it, for a screen too narrow to show it beside the itinerary. */
export function ItineraryMapScreen(): ReactNode {
  const { id, day: asked } = useLocalSearchParams<{ id: string; day?: string }>();
  const today = useToday();
  const trip = useRecord('trips', id);
  const whole = useItinerary(id);
  if (!trip) return <MissingScreen noun="trip" />;

  const day = daysOf(trip, whole, today).find((date) => date === asked);
  const header = (
    <InnerHeader
      title={trip.name}
      subtitle={day ? formatDate(day) : 'Whole trip'}
      onBack={() => goBack(`/trips/${id}`)}
    />
  );
  return (
    <Screen scroll={false} width="page" header={header}>
      <ItineraryMap itinerary={day ? itineraryOn(whole, day) : whole} />
    </Screen>
  );
}

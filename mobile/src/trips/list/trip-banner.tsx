import { inOrder } from '@godwit/core/records';
import { mapOfBanner } from '@godwit/core/trips';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MapPicture } from '@/components/map/map-picture';

import { useTripColours } from '../trip-colours';
import type { TripSummary } from './trip-summary';

type Props = TripSummary & { style: StyleProp<ViewStyle> };

/** The cover photo or, without one, the trip's own routes in white on its colour. */
export function TripBanner({ trip, today, legs, stops, style }: Props): ReactNode {
  const { fill, banner } = useTripColours(trip.id);
  return (
    <View aria-hidden style={[style, { overflow: 'hidden', backgroundColor: fill }]}>
      <MapPicture model={mapOfBanner(legs, inOrder(stops), today)} colours={banner} />
    </View>
  );
}

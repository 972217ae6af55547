import { coverOf } from '@godwit/core/photos';
import { inOrder } from '@godwit/core/records';
import { mapOfBanner } from '@godwit/core/trips';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MapPicture } from '@/components/map/map-picture';
import { usePhotoUri } from '@/data/files/use-photo-uri';
import { FillingImage } from '@/photos/photo-image';

import { useTripColours } from '../trip-colours';
import type { TripSummary } from './trip-summary';

type Props = TripSummary & { style: StyleProp<ViewStyle> };

/** The cover photo or, without one, the trip's own routes in white on its colour. */
export function TripBanner({ trip, today, legs, stops, photos, style }: Props): ReactNode {
  const { fill, banner } = useTripColours(trip.id);
  const cover = coverOf(trip, photos);
  const [thumb, full] = [usePhotoUri(cover, 'thumb'), usePhotoUri(cover, 'file')];
  return (
    <View aria-hidden style={[style, { overflow: 'hidden', backgroundColor: fill }]}>
      {!thumb && <MapPicture model={mapOfBanner(legs, inOrder(stops), today)} colours={banner} />}
      <FillingImage uri={thumb} />
      <FillingImage uri={full} />
    </View>
  );
}

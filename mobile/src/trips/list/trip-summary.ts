import { type Progress, progressByTrip } from '@godwit/core/checklists';
import type { Leg, Log } from '@godwit/core/flights';
import type { Photo, Stop, TravelDocument, Trip } from '@godwit/core/records';
import { countIfAny, inTrip, legsInTrip } from '@godwit/core/trips';

import type { IconName } from '@/components/icon';
import { useRecords } from '@/data/records';

/** All that a trip's card shows. */
export type TripSummary = {
  trip: Trip;
  today: string;
  legs: readonly Leg[];
  stops: readonly Stop[];
  photos: readonly Photo[];
  documents: readonly TravelDocument[];
  ticked?: Progress;
};

export function useTripSummaries(log: Log): (trip: Trip) => TripSummary {
  const stops = useRecords('stops');
  const photos = useRecords('photos');
  const documents = useRecords('documents');
  const progress = progressByTrip(useRecords('checklists'), useRecords('items'));
  return (trip) => ({
    trip,
    today: log.today,
    legs: legsInTrip(log, trip.id),
    stops: inTrip(stops, trip.id),
    photos: inTrip(photos, trip.id),
    documents: inTrip(documents, trip.id),
    ticked: progress.get(trip.id),
  });
}

export function countsOf({ legs, stops, photos, documents, ticked }: TripSummary): { icon: IconName; text: string }[] {
  const counts: ReturnType<typeof countsOf> = [
    { icon: 'plane', text: countIfAny(legs, 'flight') },
    { icon: 'map-pin', text: countIfAny(stops, 'stop') },
    { icon: 'image', text: countIfAny(photos, 'photo') },
    { icon: 'file-text', text: countIfAny(documents, 'document') },
    { icon: 'check-square', text: ticked ? `${ticked.done} of ${ticked.total}` : '' },
  ];
  return counts.filter(({ text }) => text);
}

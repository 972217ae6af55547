import { inTakenOrder } from '@godwit/core/photos';
import type { Photo } from '@godwit/core/records';
import { inTrip } from '@godwit/core/trips';
import { router } from 'expo-router';
import { useState } from 'react';

import { useRecords } from '@/data/records';

// Too long to travel in an address.
let openedAmong: ReadonlySet<string> = new Set();

/** Opens the viewer, where swiping goes through `among`. */
export function openPhoto({ id }: Photo, among: readonly Photo[]): void {
  openedAmong = new Set(among.map((photo) => photo.id));
  router.push(`/photos/${id}`);
}

/** The photos that the viewer goes through. One opened by its address comes with the rest of its trip. */
export function useAlbum({ id, tripId }: Photo): Photo[] {
  const photos = useRecords('photos');
  const [among] = useState(() => openedAmong);
  return inTakenOrder(among.has(id) ? photos.filter((photo) => among.has(photo.id)) : inTrip(photos, tripId));
}

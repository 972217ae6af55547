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
export function useAlbum(open: Photo): Photo[] {
  const photos = useRecords('photos');
  const [ids] = useState(() =>
    openedAmong.has(open.id) ? openedAmong : new Set(inTrip(photos, open.tripId).map(({ id }) => id)),
  );
  // One that has just been deleted keeps its place until the viewer has moved on.
  return inTakenOrder([open, ...photos.filter(({ id }) => id !== open.id && ids.has(id))]);
}

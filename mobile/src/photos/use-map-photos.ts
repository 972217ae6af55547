import type { Focus } from '@godwit/core/map';
import { filterPhotos, inTakenOrder, shareOneSpot } from '@godwit/core/photos';
import type { Photo } from '@godwit/core/records';
import type { FlightFilter } from '@godwit/core/timeline';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { MapViewProps } from '@/components/map/map-view.types';
import { useRecords } from '@/data/records';
import { createRemembered } from '@/device/remembered';

import { photoPins } from './photo-pins';

const CLOSEST_SPAN_KM = 1;
const NONE: readonly Photo[] = [];

const usePinsShown = createRemembered('photo-pins', { shown: true });

export const togglePhotoPins = (): void => usePinsShown.setState(({ shown }) => ({ shown: !shown }));

export type MapPhotos = {
  /** How many the filter leaves, whether or not they are shown. */
  count: number;
  shown: readonly Photo[];
  pins: MapViewProps['pins'];
  /** The photos of the pin that is open, if one is. */
  group: Photo[];
  closeGroup: () => void;
  /** Where the map should close in, each time that `turn` goes up. */
  focus?: Focus;
  turn: number;
};

export function useMapPhotos(filter: FlightFilter): MapPhotos {
  // Every upload changes a record. Out of sight, the map doesn't gather its pins again for each.
  const latest = useRecords('photos');
  const [all, setAll] = useState(latest);
  if (useIsFocused() && all !== latest) setAll(latest);
  const matching = filterPhotos(all, useRecords('trips'), filter);
  const shown = usePinsShown().shown ? matching : NONE;
  const [openIds, setOpenIds] = useState<ReadonlySet<string>>();
  const [turn, setTurn] = useState(0);
  const group = openIds ? inTakenOrder(shown.filter(({ id }) => openIds.has(id))) : [];

  function openGroup(photos: Photo[]): void {
    setOpenIds(new Set(photos.map(({ id }) => id)));
    if (!shareOneSpot(photos)) setTurn((last) => last + 1);
  }

  return {
    count: matching.length,
    shown,
    pins: shown.length > 0 ? photoPins(shown, openGroup) : undefined,
    group,
    closeGroup: () => setOpenIds(undefined),
    focus: group.length > 0 && !shareOneSpot(group) ? { points: group, spanKm: CLOSEST_SPAN_KM } : undefined,
    turn,
  };
}

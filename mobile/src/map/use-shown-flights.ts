import type { Leg, Log } from '@godwit/core/flights';
import { type Focus, focusOf, type MapModel, mapOf } from '@godwit/core/map';
import { applyFilter, type FlightFilter, isFiltering } from '@godwit/core/timeline';
import { mapOfItinerary } from '@godwit/core/trips';
import { useLocalSearchParams } from 'expo-router';

import { useLog } from '@/data/log';
import { useRecords } from '@/data/records';
import { useIsAtLeast } from '@/theme/layout';
import { useItinerary } from '@/trips/itinerary/use-itinerary';

import { useShape } from './use-shape';

/** The share of all visits that the map opens on. A far-off trip or two is left for the person to pan to. */
export const USUAL_SHARE = 0.9;
const WIDE_FLAT_SHARE = 0.97;

type ShownFlights = {
  log: Log;
  filter: FlightFilter;
  shown: Log;
  /** What the filter would leave with no year chosen. */
  everyYear: Leg[];
  model: MapModel;
  /** The whole log opens on home. Anything less is shown entire. */
  opening: Focus;
};

/** The flights that the filter in the Map's address leaves, and their map. */
export function useShownFlights(): ShownFlights {
  const log = useLog();
  const wide = useIsAtLeast('tablet');
  const flat = useShape() === 'flat';
  const { search, year, airline, cabin, trip: tripId } = useLocalSearchParams<FlightFilter>();
  const trips = useRecords('trips');
  const trip = trips.find(({ id }) => id === tripId)?.id;
  const itinerary = useItinerary(trip ?? '');

  const filter = { search, year, airline, cabin, trip };
  const shown = applyFilter(log, filter, trips);
  // A trip with no flights shows its stops.
  const model = shown.legs.length > 0 ? mapOf(shown) : mapOfItinerary(itinerary);
  const opening = focusOf(model, isFiltering(filter) ? 1 : wide && flat ? WIDE_FLAT_SHARE : USUAL_SHARE);
  return {
    log,
    filter,
    shown,
    everyYear: applyFilter(log, { search, airline, cabin, trip }, trips).flown,
    model,
    opening,
  };
}

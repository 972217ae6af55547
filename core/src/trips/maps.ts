import type { Leg } from '../flights/index.ts';
import type { Point } from '../geo/index.ts';
import { EMPTY_MAP, type MapMarker, type MapModel, mapOf } from '../map/index.ts';
import type { Stop } from '../records/index.ts';
import type { Itinerary } from './itinerary.ts';

export function pinOf({ lat, lon }: { lat?: unknown; lon?: unknown }): Point | undefined {
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : undefined;
}

/**
 * Numbered stops joined in order, and a pin for each attraction that has one.
 * Attractions are named only at a stop that is seen `closeUp` or alone. From afar a name would seem to be the stop's.
 */
export function mapOfItinerary({ stays }: Itinerary, closeUp?: string): MapModel {
  const stops = stays.map(({ id, lat, lon, number, city }): MapMarker => ({ id, lat, lon, number, name: city }));
  const pins = stays
    .flatMap(({ attractions }) => attractions)
    .flatMap(({ id, name, stopId, ...place }): MapMarker[] => {
      const pin = pinOf(place);
      return pin ? [{ id, ...pin, name: stays.length === 1 || stopId === closeUp ? name : undefined }] : [];
    });
  return { ...EMPTY_MAP, markers: [...stops, ...pins], trail: stops };
}

/** A trip's routes or, while it has no flights, its stops. */
export function mapOfBanner(legs: readonly Leg[], sortedStops: readonly Stop[], today: string): MapModel {
  if (legs.length > 0) {
    const isFlown = ({ flight }: Leg): boolean => flight.date <= today;
    return mapOf({ flown: legs.filter(isFlown), upcoming: legs.filter((leg) => !isFlown(leg)) });
  }
  const markers = sortedStops.map(({ id, lat, lon, city }) => ({ id, lat, lon, name: city }));
  return { ...EMPTY_MAP, markers, trail: markers };
}

import type { MapColours } from '@godwit/core/map';

import { useColours } from '@/theme/theme';

const FILLS = ['#2B5A8C', '#1F7A7A', '#4F7A3A', '#B0532F', '#6E4A8C', '#A84870', '#8F6214', '#4A5562'];
export const ON_TRIP_FILL = '#FFFFFF';

/** `fill` is the same in both themes and takes white text. `ink` is the trip's colour as text on a card. */
export type TripColours = { fill: string; ink: string; banner: MapColours };

function lighten(colour: string, share: number): string {
  const channels = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  return `rgb(${channels.map((value) => Math.round(value + (255 - value) * share)).join(', ')})`;
}

/** A trip's colour comes from its id, so it is the same on every device. */
export function useTripColours(tripId: string): TripColours {
  const { scheme } = useColours();
  const fill = FILLS[parseInt(tripId[0], 16) % FILLS.length];
  const land = lighten(fill, 0.16);
  const [arc, label] = [ON_TRIP_FILL, ON_TRIP_FILL];
  return {
    fill,
    ink: scheme === 'dark' ? lighten(fill, 0.5) : fill,
    banner: {
      sea: fill,
      ring: fill,
      halo: fill,
      land,
      visited: land,
      border: land,
      arc,
      chosen: arc,
      label,
      place: label,
    },
  };
}

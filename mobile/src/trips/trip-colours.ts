import type { MapColours } from '@godwit/core/map';

import { useColours } from '@/theme/theme';
import { lighten, mapColoursOn } from '@/theme/tints';

const FILLS = ['#2B5A8C', '#1F7A7A', '#4F7A3A', '#B0532F', '#6E4A8C', '#A84870', '#8F6214', '#4A5562'];

/** `fill` is the same in both themes and takes white text. `ink` is the trip's colour as text on a card. */
export type TripColours = { fill: string; ink: string; banner: MapColours };

/** A trip's colour comes from its id, so it is the same on every device. */
export function useTripColours(tripId: string): TripColours {
  const { scheme } = useColours();
  const fill = FILLS[parseInt(tripId[0], 16) % FILLS.length];
  return { fill, ink: scheme === 'dark' ? lighten(fill, 0.5) : fill, banner: mapColoursOn(fill) };
}

import type { MapColours } from '@godwit/core/map';

import type { Palette } from '@/theme/tokens';

export function mapColoursOf({
  sea,
  land,
  landVisited,
  border,
  primary,
  amber,
  card,
  text,
  secondary,
}: Palette): MapColours {
  return {
    sea,
    land,
    visited: landVisited,
    border,
    arc: primary,
    chosen: amber,
    ring: card,
    label: text,
    place: secondary,
    halo: land,
  };
}

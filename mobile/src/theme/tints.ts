import type { MapColours } from '@godwit/core/map';

/** For text and lines on a strong colour that is the same in both themes. */
export const ON_FILL = '#FFFFFF';

export function lighten(colour: string, share: number): string {
  const channels = [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  return `rgb(${channels.map((value) => Math.round(value + (255 - value) * share)).join(', ')})`;
}

/** A map drawn in white on one colour. */
export function mapColoursOn(fill: string): MapColours {
  const land = lighten(fill, 0.16);
  const lines = { arc: ON_FILL, chosen: ON_FILL, label: ON_FILL, place: ON_FILL };
  return { sea: fill, ring: fill, halo: fill, land, visited: land, border: land, ...lines };
}

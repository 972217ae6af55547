import type { LineString } from 'geojson';

import { RADIANS } from '../geo/index.ts';
import { boundsOf, groundScale, type View } from './view.ts';

const GRID_FROM_SCALE = 20_000;
const SMALLEST_CELL_PX = 64;

/** Meridians and parallels for a close view, where there may be no coast or border to show the map moving. */
export function gridOf(view: View): LineString[] {
  const scale = groundScale(view);
  if (view.scale < GRID_FROM_SCALE) return [];
  const [west, south, east, north] = boundsOf(view);
  const marks = (from: number, to: number, pixelsPerRadian: number): number[] => {
    const step = 2 ** Math.ceil(Math.log2(SMALLEST_CELL_PX / pixelsPerRadian / RADIANS));
    const first = Math.floor(from / step);
    return Array.from({ length: Math.ceil(to / step) - first + 1 }, (_, index) => (first + index) * step);
  };
  const [lons, lats] = [marks(west, east, scale * Math.cos(view.lat * RADIANS)), marks(south, north, scale)];
  return [...lons.map((lon) => lats.map((lat) => [lon, lat])), ...lats.map((lat) => lons.map((lon) => [lon, lat]))].map(
    (coordinates) => ({ type: 'LineString', coordinates }),
  );
}

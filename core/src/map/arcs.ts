import { geoInterpolate } from 'd3-geo';
import type { LineString } from 'geojson';

import type { Point } from '../geo/index.ts';

// A flat map has no top edge for an arc to pass, so beyond this latitude arcs are eased into the next few degrees.
const POLAR_LATITUDE = 74;
const POLAR_BAND = 8;
const POLAR_STEPS = 128;

export type Arc = { from: Point; to: Point };
/** An oblique map is centred anywhere and turned any way, with no rim and no edge at the poles. It takes no gestures. */
export type Shape = 'flat' | 'globe' | 'oblique';

export const toPosition = ({ lon, lat }: Point): [number, number] => [lon, lat];

/** Evenly spaced points of a great circle, both ends included. */
export function pointsAlong({ from, to }: Arc, steps: number, share = 1): Point[] {
  const at = geoInterpolate(toPosition(from), toPosition(to));
  return Array.from({ length: steps + 1 }, (_, step) => {
    const [lon, lat] = at((share * step) / steps);
    return { lat, lon };
  });
}

export function easedFromPole({ lat, lon }: Point, limit = POLAR_LATITUDE): Point {
  const beyond = Math.abs(lat) - limit;
  return beyond <= 0
    ? { lat, lon }
    : { lat: Math.sign(lat) * (limit + POLAR_BAND * Math.tanh(beyond / POLAR_BAND)), lon };
}

export function isPolar(arc: Arc): boolean {
  return pointsAlong(arc, 8).some(({ lat }) => Math.abs(lat) > POLAR_LATITUDE);
}

const flatLines = new Map<string, LineString>();

/** An arc for d3, which draws a line of two points as their great circle. `id` lets it be worked out once. */
export function lineOf(arc: Arc & { id: string }, shape: Shape, share = 1): LineString {
  const line = (points: Point[]): LineString => ({ type: 'LineString', coordinates: points.map(toPosition) });
  const ends = (): Point[] => (share === 1 ? [arc.from, arc.to] : pointsAlong(arc, 1, share));
  if (shape !== 'flat') return line(ends());

  let flat = share === 1 ? flatLines.get(arc.id) : undefined;
  if (!flat) {
    // The ends stay on their airports, however far north those are.
    const limit = Math.max(POLAR_LATITUDE, Math.abs(arc.from.lat), Math.abs(arc.to.lat));
    flat = line(
      isPolar(arc) ? pointsAlong(arc, POLAR_STEPS, share).map((point) => easedFromPole(point, limit)) : ends(),
    );
    if (share === 1) flatLines.set(arc.id, flat);
  }
  return flat;
}

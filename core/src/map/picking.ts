import { type GeoContext, geoPath } from 'd3-geo';

import { lineOf } from './arcs.ts';
import { layOut } from './labels.ts';
import type { MapModel, Selection } from './model.ts';
import { clamp, type Pixel, projectionOf, type View } from './view.ts';

/** Half a fingertip. */
const REACH = 22;
// Every arc ends in an airport, so near one the airport wins even though an arc is nearer.
const DOT_REACH = 9;

function distanceToSegment([x, y]: Pixel, [ax, ay]: Pixel, [bx, by]: Pixel): number {
  const [dx, dy] = [bx - ax, by - ay];
  const along = clamp(((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(x - ax - along * dx, y - ay - along * dy);
}

/** What a tap at a pixel means: the nearest marker, airport or arc within a finger's reach. */
export function pick(model: MapModel, view: View, tap: Pixel): Selection | undefined {
  let nearest: { selection?: Selection; distance: number } = { distance: REACH };
  const offer = (selection: Selection | undefined, distance: number): void => {
    if (distance < nearest.distance) nearest = { selection, distance };
  };

  for (const { at, radius, selection } of layOut(model, view).dots)
    offer(selection, Math.hypot(at[0] - tap[0], at[1] - tap[1]) - radius);
  if (nearest.distance < DOT_REACH) return nearest.selection;

  // d3 traces each arc as it would for a canvas, and this measures in place of drawing.
  let [id, pen]: [string, Pixel] = ['', tap];
  const ruler: Pick<GeoContext, 'moveTo' | 'lineTo'> = {
    moveTo: (x, y) => (pen = [x, y]),
    lineTo: (x, y) => offer({ kind: 'route', id }, distanceToSegment(tap, pen, (pen = [x, y]))),
  };
  const trace = geoPath(projectionOf(view), ruler as GeoContext);
  for (const route of model.routes) {
    id = route.id;
    trace(lineOf(route, view.shape));
  }
  return nearest.selection;
}

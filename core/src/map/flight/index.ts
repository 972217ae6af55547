// The view of one flight, which shows the whole of its arc whatever its length and the size of the map.
// It has a path of its own, to stay out of a browser's first script.
import { distanceKm, EARTH_RADIUS_KM, type Point, RADIANS } from '../../geo/index.ts';
import { type Arc, isPolar, pointsAlong, toPosition } from '../arcs.ts';
import { type Focus, frame, type Inset, roomIn, USUAL_SPAN_KM } from '../framing.ts';
import { clamp, locator, type Pixel, projectionOf, type Size, type View } from '../view.ts';

const STEPS = 16;
/** A short hop is shown with this many times its length around it. */
const SURROUNDINGS = 1.6;
// In radians. An arc bows the more, the further to one side of it the map is centred.
const BOW = { perRadian: 0.4, most: 0.7 };

export function focusOfArc(arc: Arc): Required<Focus> {
  return {
    points: pointsAlong(arc, STEPS),
    spanKm: clamp(distanceKm(arc.from, arc.to) * SURROUNDINGS, 1, USUAL_SPAN_KM),
  };
}

const pixelOf = (view: View, point: Point): Pixel => projectionOf(view)(toPosition(point)) ?? [0, 0];

/** The way that an arc's middle points on the screen, in degrees clockwise from the right. */
export function headingOf(arc: Arc, view: View): number {
  const points = pointsAlong(arc, STEPS);
  const [[ax, ay], [bx, by]] = [-1, 1].map((side) => pixelOf(view, points[STEPS / 2 + side]));
  return Math.atan2(by - ay, bx - ax) / RADIANS;
}

/** An oblique view of a point, rolled as little as lays the arc level. */
function levelled(arc: Arc, size: Size, { lat, lon }: Point): View {
  const upright: View = { ...size, lat, lon, shape: 'oblique', scale: 1, anchor: [0, 0] };
  const heading = headingOf(arc, upright);
  return { ...upright, roll: heading - 180 * Math.round(heading / 180) };
}

function frameOblique(arc: Arc, size: Size, inset: Inset): View {
  const { points, spanKm } = focusOfArc(arc);
  const aside = Math.min(BOW.most, (BOW.perRadian * distanceKm(arc.from, arc.to)) / EARTH_RADIUS_KM);
  const [lon, lat] = projectionOf(levelled(arc, size, points[STEPS / 2])).invert?.([0, aside]) ?? [0, 0];
  const view = levelled(arc, size, { lat, lon });

  const pixels = points.map((point) => pixelOf(view, point));
  const [across, down] = [0, 1].map((axis) => {
    const values = pixels.map((pixel) => pixel[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: Math.max(most - least, spanKm / EARTH_RADIUS_KM) };
  });
  const { width, height, middle } = roomIn(size, inset);
  const scale = Math.min(width / across.span, height / down.span);
  return { ...view, scale, anchor: [middle[0] - across.middle * scale, middle[1] - down.middle * scale] };
}

/** The flat map where the arc fits on it. One that is too long for it, or passes a pole, gets an oblique map. */
export function frameArc(arc: Arc, size: Size, inset: Inset, leastScale = 0): View {
  const focus = focusOfArc(arc);
  const flat = frame(focus, size, 'flat', inset, leastScale);
  const { width, height, middle } = roomIn(size, inset);
  const fits = focus.points
    .map(locator(flat))
    .every((at) => at && Math.abs(at[0] - middle[0]) < width / 2 + 1 && Math.abs(at[1] - middle[1]) < height / 2 + 1);
  return fits && !isPolar(arc) ? flat : frameOblique(arc, size, inset);
}

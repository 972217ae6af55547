import { geoCentroid, geoDistance, geoInterpolate, geoOrthographic } from 'd3-geo';

import { distanceKm, EARTH_RADIUS_KM, type Point, RADIANS, wrapLongitude } from '../geo/index.ts';
import { easedFromPole, pointsAlong, type Shape, toPosition } from './arcs.ts';
import type { MapModel } from './model.ts';
import { clamp, latitudeAt, mercatorY, type Pixel, scaleLimits, type Size, type View } from './view.ts';

const FEW_AIRPORTS = 12;
const MOST_FRAMED_ROUTES = 60;
export const USUAL_SPAN_KM = 600;
// How far round the globe the first point may be from the middle.
const FURTHEST_TURN = 50 * RADIANS;
// Codes are written above their dots where they can be, so the points sit this much below the middle.
const CODE_ROOM = 6;
const TILT = 0.45;
const NEAR_THE_EDGE = 82;
const WHOLE_WORLD: Point[] = [
  { lat: 30, lon: 0 },
  { lat: 60, lon: -110 },
  { lat: -30, lon: -60 },
  { lat: 35, lon: 110 },
];

/** What a map should open on. The first point stays in sight even when not all of them fit. */
export type Focus = { points: Point[]; /** The least distance to show. */ spanKm?: number };
/** The room taken by whatever floats over the map's edges. */
export type Inset = { top?: number; right?: number; bottom?: number; left?: number };

/** Everything in a model, or, with `share` below 1, the airports nearest home that hold that share of all visits. */
export function focusOf({ airports, routes, markers = [] }: MapModel, share = 1): Focus {
  const home = airports[0];
  const framed = new Set<number>();
  let wanted =
    airports.length <= FEW_AIRPORTS || share === 1
      ? Infinity
      : share * airports.reduce((sum, { visits }) => sum + visits, 0) || Infinity;
  for (const airport of [...airports].sort((a, b) => distanceKm(a, home) - distanceKm(b, home))) {
    if (wanted > 0) framed.add(airport.id);
    wanted -= airport.visits;
  }
  const arcs = routes.filter(({ from, to }) => framed.has(from.id) && framed.has(to.id)).slice(0, MOST_FRAMED_ROUTES);
  return {
    points: [...airports.filter(({ id }) => framed.has(id)), ...markers, ...arcs.flatMap((arc) => pointsAlong(arc, 8))],
  };
}

/** The narrowest band of longitude that holds every point, which may lie across the date line. */
function longitudeBand(points: Point[]): { middle: number; span: number } {
  const sorted = points.map(({ lon }) => lon).sort((a, b) => a - b);
  let [start, gap] = [sorted[0], sorted[0] + 360 - sorted[sorted.length - 1]];
  for (let index = 1; index < sorted.length; index += 1) {
    if (sorted[index] - sorted[index - 1] > gap) [start, gap] = [sorted[index], sorted[index] - sorted[index - 1]];
  }
  return { middle: wrapLongitude(start + (360 - gap) / 2), span: 360 - gap };
}

/** `drop` moves the picture down from the middle of its room, in pixels. */
type Camera = Point & { scale: number; drop?: number };

function frameFlat(points: Point[], room: Size, span: number, least: number): Camera {
  const band = longitudeBand(points);
  const heights = points.map((point, index) =>
    mercatorY(index === 0 ? clamp(point.lat, -83, 83) : easedFromPole(point).lat),
  );
  const [top, bottom] = [Math.max(...heights), Math.min(...heights)];
  const closest = (Math.min(room.width, room.height) / span) * Math.cos(latitudeAt((top + bottom) / 2) * RADIANS);
  const scale = Math.max(least, Math.min(closest, room.width / (band.span * RADIANS), room.height / (top - bottom)));
  const [across, down] = [room.width / 2 / scale / RADIANS, room.height / 2 / scale];
  return {
    scale,
    lon: wrapLongitude(points[0].lon + clamp(wrapLongitude(band.middle - points[0].lon), -across, across)),
    lat: latitudeAt(clamp((top + bottom) / 2, heights[0] - down, heights[0] + down)),
  };
}

function frameGlobe(points: Point[], room: Size, span: number, least: number): Camera {
  const positions = points.map(toPosition);
  const middle = geoCentroid({ type: 'MultiPoint', coordinates: [positions[0], ...positions] });
  const facing = geoInterpolate(positions[0], middle)(Math.min(1, FURTHEST_TURN / geoDistance(positions[0], middle)));
  // Seen from straight above, every arc from home is a straight line. A tilt towards the equator shows their curve.
  const reach = Math.max(...positions.map((position) => geoDistance(position, facing))) / RADIANS;
  const tilt = clamp(Math.min(reach * TILT, NEAR_THE_EDGE - reach), 0, Math.abs(facing[1]));
  const [lon, lat] = [facing[0], facing[1] - Math.sign(facing[1]) * tilt];
  const project = geoOrthographic().rotate([-lon, -lat]).scale(1).translate([0, 0]);
  const pixels = positions.map((position) => project(position) ?? [0, 0]);
  const fits = pixels.map(([x, y]) => Math.min(room.width / 2 / Math.abs(x), room.height / 2 / Math.abs(y)));
  const scale = Math.max(least, Math.min(Math.min(room.width, room.height) / span, ...fits));
  // The tilt leaves the points to one side. A globe that is taller than its room slides to bring them to the middle.
  const heights = pixels.map(([, y]) => y * scale);
  const spare = Math.max(0, scale - room.height / 2);
  return { lat, lon, scale, drop: clamp(-(Math.min(...heights) + Math.max(...heights)) / 2, -spare, spare) };
}

/** The part of a map that framed points may fill. Airport codes sit beside their dots, so it keeps clear of the edges. */
export function roomIn(size: Size, { top = 0, right = 0, bottom = 0, left = 0 }: Inset): Size & { middle: Pixel } {
  const [width, height] = [Math.max(60, size.width - left - right), Math.max(60, size.height - top - bottom)];
  return {
    width: width - clamp(64, width * 0.12, width * 0.2),
    height: height - clamp(56, height * 0.12, height * 0.45),
    middle: [left + width / 2, top + height / 2 + CODE_ROOM],
  };
}

/** The view that shows a focus in the room that an inset leaves. `leastScale` is for a map that can't zoom all the way out. */
export function frame(
  { points, spanKm = USUAL_SPAN_KM }: Focus,
  size: Size,
  shape: Shape,
  inset: Inset = {},
  leastScale = 0,
): View {
  const room = roomIn(size, inset);
  const least = Math.max(leastScale, scaleLimits({ ...size, shape })[0]);
  const { drop = 0, ...camera } = (shape === 'flat' ? frameFlat : frameGlobe)(
    points.length > 0 ? points : WHOLE_WORLD,
    room,
    spanKm / EARTH_RADIUS_KM,
    least,
  );
  const anchor: Pixel = [room.middle[0], room.middle[1] + drop - (points.length > 1 ? 0 : CODE_ROOM)];
  return { ...size, ...camera, shape, anchor, framed: points[0] && { ...camera, subject: points[0] } };
}

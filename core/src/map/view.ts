// Where a map is looking, and how gestures change that.
import { geoDistance, geoMercator, geoOrthographic, type GeoProjection, geoStereographic } from 'd3-geo';

import { type Point, RADIANS, wrapLongitude } from '../geo/index.ts';
import { type Shape, toPosition } from './arcs.ts';

/** About three metres to a pixel. */
const MAX_SCALE = 2_000_000;
const FLAT_EDGE = 2.9;
const CLIP_MARGIN = 16;
const TILE_SIZE = 256;
/** What one press of a zoom button or key does. */
export const ZOOM_STEP = 1.8;

export type Size = { width: number; height: number };
export type Pixel = [x: number, y: number];

/** The point `lat`, `lon` is drawn at `anchor`. `scale` is pixels to a radian: the globe's radius. */
export type View = Size &
  Point & {
    shape: Shape;
    scale: number;
    anchor: Pixel;
    /** Degrees anticlockwise. */
    roll?: number;
    /** Where the view was framed, and the point that matters most in it. Sliding the map forgets this. */
    framed?: Point & { scale: number; subject: Point };
  };

export const clamp = (value: number, least: number, most: number): number => Math.max(least, Math.min(most, value));
export const mercatorY = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS));
export const latitudeAt = (y: number): number => Math.atan(Math.sinh(y)) / RADIANS;

/** The flat world always fills the width, so it wraps with no seam. */
export function scaleLimits({ shape, width, height }: Size & { shape: Shape }): [least: number, most: number] {
  return [shape === 'flat' ? width / (2 * Math.PI) : Math.min(width, height) * 0.3, MAX_SCALE];
}

/** Pixels to a radian of real distance, in the middle of the view. */
export function groundScale({ shape, scale, lat }: View): number {
  return shape === 'flat' ? scale / Math.cos(lat * RADIANS) : scale;
}

/** The zoom level of a tiled map that shows as much. */
export function zoomLevelOf(view: View): number {
  return Math.log2((groundScale(view) * Math.cos(view.lat * RADIANS) * 2 * Math.PI) / TILE_SIZE);
}

/** A tiled map's world always fills the view's height, and is never less than four tiles. */
export function leastTiledScale({ height }: Size): number {
  return Math.max(height, 4 * TILE_SIZE) / (2 * Math.PI);
}

export function viewAtZoomLevel(size: Size, centre: Point, zoom: number): View {
  return {
    ...size,
    ...centre,
    shape: 'flat',
    scale: (2 ** zoom * TILE_SIZE) / (2 * Math.PI),
    anchor: [size.width / 2, size.height / 2],
  };
}

export function projectionOf({ shape, lat, lon, scale, anchor, roll = 0, width, height }: View): GeoProjection {
  const projection =
    shape === 'flat'
      ? geoMercator().rotate([-lon, 0]).center([0, lat])
      : (shape === 'globe' ? geoOrthographic() : geoStereographic()).rotate([-lon, -lat]).angle(roll);
  // d3 draws the middle of a stereographic map at half its scale.
  return projection
    .scale(shape === 'oblique' ? 2 * scale : scale)
    .translate(anchor)
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [width + CLIP_MARGIN, height + CLIP_MARGIN],
    ]);
}

/** Gives where a point is on the screen, or nothing when it is off the edge or behind the globe. */
export function locator(view: View, margin = CLIP_MARGIN): (point: Point) => Pixel | undefined {
  const projection = projectionOf(view);
  return (point) => {
    if (view.shape === 'globe' && geoDistance(toPosition(point), toPosition(view)) > Math.PI / 2) return undefined;
    const [x, y] = projection(toPosition(point)) ?? [NaN, NaN];
    return x > -margin && x < view.width + margin && y > -margin && y < view.height + margin ? [x, y] : undefined;
  };
}

/** West, south, east and north of what is in sight. East may pass 180, and west −180. */
export function boundsOf(view: View): [number, number, number, number] {
  const {
    lat,
    lon,
    scale,
    width,
    height,
    anchor: [x, y],
  } = view;
  if (view.shape === 'flat') {
    const [top, bottom] = [mercatorY(lat) + y / scale, mercatorY(lat) - (height - y) / scale];
    return [lon - x / scale / RADIANS, latitudeAt(bottom), lon + (width - x) / scale / RADIANS, latitudeAt(top)];
  }
  const reach = reachOf(view);
  const across =
    Math.abs(lat) + reach / RADIANS >= 90 ? 180 : Math.asin(Math.sin(reach) / Math.cos(lat * RADIANS)) / RADIANS;
  return [lon - across, Math.max(-90, lat - reach / RADIANS), lon + across, Math.min(90, lat + reach / RADIANS)];
}

/** In radians: nothing further than this from the middle is in sight. */
export function reachOf({ shape, scale, width, height, anchor: [x, y] }: View): number {
  const corner = Math.hypot(Math.max(x, width - x), Math.max(y, height - y)) / scale;
  return shape === 'globe' ? Math.asin(Math.min(1, corner)) : corner;
}

/** The view after its picture is slid by `dx`, `dy` and then scaled by `ratio` about the anchor. */
export function moved(view: View, dx: number, dy: number, ratio = 1): View {
  const next = { ...view, scale: clamp(view.scale * ratio, ...scaleLimits(view)), framed: undefined };
  if (view.shape === 'globe') {
    const turn = dx / view.scale / Math.max(0.35, Math.cos(view.lat * RADIANS));
    return {
      ...next,
      lon: wrapLongitude(view.lon - turn / RADIANS),
      lat: clamp(view.lat + dy / view.scale / RADIANS, -89, 89),
    };
  }
  const y = clamp(mercatorY(view.lat) + dy / view.scale, -FLAT_EDGE, FLAT_EDGE);
  return { ...next, lon: wrapLongitude(view.lon - dx / view.scale / RADIANS), lat: latitudeAt(y) };
}

/** The view after a gesture that takes each pixel `p` of its picture to `p * ratio + shift`. */
export function transformed(view: View, shift: Pixel, ratio: number): View {
  const [x, y] = view.anchor;
  return moved(view, x - (x - shift[0]) / ratio, y - (y - shift[1]) / ratio, ratio);
}

/** A view part of the way between two, turning the short way round. */
export function between(from: View, to: View, share: number): View {
  const mix = (a: number, b: number): number => a + (b - a) * share;
  return {
    ...to,
    lat: mix(from.lat, to.lat),
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * share),
    scale: from.scale * (to.scale / from.scale) ** share,
    anchor: [mix(from.anchor[0], to.anchor[0]), mix(from.anchor[1], to.anchor[1])],
  };
}

/** One step of a zoom button. A view that is still as framed closes in on its subject, and comes back the same way. */
export function zoomed(view: View, ratio: number): View {
  const { framed } = view;
  const next = { ...moved(view, 0, 0, ratio), framed };
  if (!framed) return next;
  const over = ({ lat, lon }: Point): View => ({ ...next, lat, lon });
  return between(over(framed), over(framed.subject), Math.max(0, 1 - framed.scale / next.scale));
}

/** The point in the very middle of the picture, which is not the anchor's when something floats over an edge. */
export function centreOf(view: View): Point {
  const { lat, lon } = moved(view, view.anchor[0] - view.width / 2, view.anchor[1] - view.height / 2);
  return { lat, lon };
}

// Turns a model and a view into plain things to draw, so that the canvas and the SVG map look the same.
import type { GeoPermissibleObjects, GeoProjection } from 'd3-geo';

import { lineOf, toPosition } from './arcs.ts';
import { gridOf } from './grid.ts';
import { type Label, layOut } from './labels.ts';
import { arcOpacity, isLit, isOnMap, type MapModel, type Selection } from './model.ts';
import { coarseLand, type Detail, detailLevelOf, landInSight } from './outlines.ts';
import { groundScale, type Pixel, projectionOf, type View } from './view.ts';

const DRAFT_ROUTES = 200;
const DRAFT_AIRPORTS = 100;
const DRAFT_SMALLEST_LAND_PX = 6;
// Ten pixels to a kilometre. The coasts are out by a few kilometres, so any closer they would put streets in the sea.
const COASTLESS_FROM_SCALE = 64_000;
export const LIT_WIDTH = 3;

export type MapColours = Record<
  'sea' | 'land' | 'visited' | 'border' | 'arc' | 'chosen' | 'ring' | 'label' | 'place' | 'halo',
  string
>;

type Paint = { fill?: string; stroke?: string; width?: number; opacity?: number; dashed?: boolean };
export type Layer = Paint & { shapes: GeoPermissibleObjects[] };
type Disc = { at: Pixel; radius: number; fill: string; ring?: string };
type Writing = { at: Pixel; text: string; font: 'mono' | 500 | 600; colour: string; halo?: string };
export type Scene = {
  projection: GeoProjection;
  background?: string;
  /** The globe's outline, which is shaded in this colour to look round. */
  rim?: { at: Pixel; radius: number; colour: string };
  layers: Layer[];
  discs: Disc[];
  writings: Writing[];
};

type SceneOptions = {
  selection?: Selection;
  detail?: Detail;
  /** Leaves out the names of towns and countries. */
  unnamed?: boolean;
  /** Leaves out what is slow to draw, for a map that is moving on a slow device. */
  draft?: boolean;
};

const isCoastless = (view: View): boolean => groundScale(view) >= COASTLESS_FROM_SCALE;

function groundLayers(
  { countries }: MapModel,
  view: View,
  colours: MapColours,
  { detail, draft }: SceneOptions,
): Layer[] {
  const grid = { stroke: colours.border, width: 0.5, shapes: gridOf(view) };
  if (isCoastless(view)) return [grid];
  const inSight = landInSight(detail && !(draft && detailLevelOf(view) < 2) ? detail.land : coarseLand(), view);
  const land = draft ? inSight.filter(({ reach }) => reach * view.scale > DRAFT_SMALLEST_LAND_PX) : inSight;
  const edge = draft ? {} : { stroke: colours.border, width: detail ? 0.8 : 0.5 };
  const where = (visited: boolean): GeoPermissibleObjects[] =>
    land.filter(({ country }) => countries.has(country) === visited).map(({ polygon }) => polygon);
  return [
    { ...edge, fill: colours.sea, shapes: view.shape === 'globe' ? [{ type: 'Sphere' }] : [] },
    { ...edge, fill: colours.land, shapes: where(false) },
    { ...edge, fill: colours.visited, shapes: where(true) },
    grid,
  ];
}

/** Arcs that look alike share a layer, so there are few layers however long the log is. */
function lineLayers(
  model: MapModel,
  { shape }: View,
  colours: MapColours,
  { selection, draft }: SceneOptions,
): Layer[] {
  const opacity = arcOpacity(model, selection);
  const [resting, lit] = [new Map<number, Layer>(), new Map<number, Layer>()];
  model.routes.forEach((route, index) => {
    const chosen = isLit(route, selection);
    if (draft && index >= DRAFT_ROUTES && route.id !== selection?.id) return;
    const dashed = route.flown === 0;
    const width = chosen
      ? Math.max(route.width, route.id === selection?.id ? LIT_WIDTH : 1.25)
      : draft
        ? Math.min(1, route.width)
        : route.width;
    const [layers, key] = [chosen ? lit : resting, dashed ? -width : width];
    const layer = layers.get(key) ?? {
      stroke: chosen ? colours.chosen : colours.arc,
      opacity: chosen ? 1 : opacity,
      width,
      dashed,
      shapes: [],
    };
    layer.shapes.push(lineOf(route, shape));
    layers.set(key, layer);
  });

  const layers = [...[...resting.values()].reverse(), ...lit.values()];
  const { trail = [], flying } = model;
  if (trail.length > 1)
    layers.push({
      stroke: colours.arc,
      width: 3,
      shapes: [{ type: 'LineString', coordinates: trail.map(toPosition) }],
    });
  if (flying && isOnMap(flying.leg)) {
    layers.push({
      stroke: colours.chosen,
      width: LIT_WIDTH,
      shapes: [lineOf({ ...flying.leg, id: flying.leg.route }, shape, flying.share)],
    });
  }
  return layers;
}

export function sceneOf(model: MapModel, view: View, colours: MapColours, given: SceneOptions = {}): Scene {
  const options = detailLevelOf(view) > 0 ? given : { ...given, detail: undefined };
  const { selection, detail, unnamed, draft } = options;
  const shown = draft ? { ...model, airports: model.airports.slice(0, DRAFT_AIRPORTS) } : model;
  const { dots, labels } = layOut(shown, view, selection, unnamed || draft ? undefined : detail);

  const discs = dots.map(({ kind, at, radius, number, selection: own }): Disc => {
    if (kind === 'town') return { at, radius, fill: colours.place };
    const stands = own?.id === selection?.id || (kind === 'marker' && !number);
    return { at, radius, fill: stands ? colours.chosen : colours.arc, ring: colours.ring };
  });
  const write = ({ kind, at, text }: Label): Writing => {
    const own = kind === 'code' || kind === 'marker';
    return {
      at,
      text,
      font: kind === 'code' ? 'mono' : own ? 600 : 500,
      colour: own ? colours.label : colours.place,
      halo: draft ? undefined : colours.halo,
    };
  };
  const numbers = dots.flatMap(({ at, number }): Writing[] =>
    number ? [{ at, text: String(number), font: 600, colour: colours.ring }] : [],
  );

  return {
    projection: projectionOf(view).precision(draft ? 1.5 : 0.3),
    background: isCoastless(view) ? colours.land : view.shape === 'globe' ? undefined : colours.sea,
    rim: view.shape === 'globe' ? { at: view.anchor, radius: view.scale, colour: colours.arc } : undefined,
    layers: [...groundLayers(model, view, colours, options), ...lineLayers(model, view, colours, options)].filter(
      ({ shapes }) => shapes.length > 0,
    ),
    discs: discs.reverse(),
    writings: [...labels.map(write), ...numbers],
  };
}

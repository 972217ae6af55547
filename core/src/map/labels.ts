// Chooses which dots get a name and where it goes. A name that would touch another is left out.
import { EARTH_RADIUS_KM } from '../geo/index.ts';
import { isLit, type MapModel, type Selection } from './model.ts';
import { type Detail, detailLevelOf } from './outlines.ts';
import { groundScale, locator, type Pixel, reachOf, type View } from './view.ts';

export const LABEL_SIZE = 12;
const LINE_HEIGHT = 14;
const MARKER_RADIUS = 12;
const PIN_RADIUS = 5;
const DOT_GAP = 8;
const MANY_DOTS = 40;
const MOST_CODES = 80;
const MOST_TOWNS = 60;
const TOWNS_TRIED = 400;
// A town is named once its population times the square of the scale passes this.
const TOWN_THRESHOLD = 2e12;

/** A generous width for one letter, and the room kept clear round the name. */
const KINDS = {
  code: { letter: 7.4, clear: 3 },
  marker: { letter: 7, clear: 2 },
  country: { letter: 8.6, clear: 8 },
  town: { letter: 6.8, clear: 12 },
};

export type Label = { kind: keyof typeof KINDS; text: string; at: Pixel; width: number; height: number };
export type Dot = {
  kind: 'airport' | 'marker' | 'town';
  at: Pixel;
  radius: number;
  selection?: Selection;
  number?: number;
  label?: Label;
};

type Box = Pick<Label, 'at' | 'width' | 'height'>;

function startPlacing(
  view: View,
  dots: Dot[],
  pins: Box[],
): (kind: Label['kind'], text: string, at: Pixel, radius?: number) => Label | undefined {
  const taken: Label[] = [];
  const discs = dots.map(({ at, radius }): Box => ({ at, width: radius * 2, height: radius * 2 }));
  const touches = (a: Box, b: Box, clear: number): boolean =>
    Math.abs(a.at[0] - b.at[0]) < (a.width + b.width) / 2 + clear &&
    Math.abs(a.at[1] - b.at[1]) < (a.height + b.height) / 2 + clear;

  return (kind, text, [x, y], radius) => {
    if (x < 0 || x > view.width || y < 0 || y > view.height) return undefined;
    const { letter } = KINDS[kind];
    // Where there are many names, each keeps more room, so that the arcs show between them.
    const clear = KINDS[kind].clear + (dots.length > MANY_DOTS ? DOT_GAP / 2 : 0);
    const [width, height] = [text.length * letter, LINE_HEIGHT];
    const [dx, dy] = [(radius ?? 0) + width / 2 + 4, (radius ?? 0) + height / 2 + 2];
    const spots: Pixel[] =
      radius === undefined
        ? [[x, y]]
        : [
            [x, y - dy],
            [x + dx, y],
            [x - dx, y],
            [x, y + dy],
          ];
    const free = spots
      .map((at): Label => ({ kind, text, at, width, height }))
      .filter(
        ({ at }) =>
          at[0] > width / 2 && at[0] < view.width - width / 2 && at[1] > height / 2 && at[1] < view.height - height / 2,
      )
      .filter(
        (label) => !taken.some((other) => touches(label, other, clear)) && !pins.some((pin) => touches(label, pin, 0)),
      );
    // Home is named even where that covers a neighbour's dot.
    const label =
      free.find((spot) => !discs.some((disc) => touches(spot, disc, 0))) ?? (taken.length === 0 ? free[0] : undefined);
    if (label) taken.push(label);
    return label;
  };
}

/** The dots in sight, the most important first, and every label. Towns and countries are named only with `detail`. */
export function layOut(
  model: MapModel,
  view: View,
  selection?: Selection,
  detail?: Detail,
): { dots: Dot[]; labels: Label[] } {
  const locate = locator(view);
  const lit = new Set(
    model.routes.filter((route) => isLit(route, selection)).flatMap(({ from, to }) => [from.id, to.id]),
  );
  const rank = (id: number): number => Number(id === selection?.id) + Number(lit.has(id));
  const airports = selection ? [...model.airports].sort((a, b) => rank(b.id) - rank(a.id)) : model.airports;

  const named: [Dot, Label['kind'], string | undefined][] = [];
  for (const { id, number, name, ...point } of model.markers ?? []) {
    const at = locate(point);
    if (at)
      named.push([
        { kind: 'marker', at, number, radius: number ? MARKER_RADIUS : PIN_RADIUS, selection: { kind: 'marker', id } },
        'marker',
        name,
      ]);
  }
  // In a long log the lesser airports wait for a closer look, or their dots would hide the land between them.
  const isCrowded = ([x, y]: Pixel, radius: number): boolean =>
    airports.length > MOST_CODES &&
    named.some(([other]) => Math.hypot(other.at[0] - x, other.at[1] - y) < other.radius + radius + DOT_GAP);
  for (const airport of airports) {
    const at = locate(airport);
    if (at && !isCrowded(at, airport.radius))
      named.push([
        { kind: 'airport', at, radius: airport.radius, selection: { kind: 'airport', id: airport.id } },
        'code',
        airport.code,
      ]);
  }

  const dots = named.map(([dot]) => dot);
  const pins = (model.pins ?? []).flatMap((pin): Box | [] => {
    const at = locate(pin);
    return at ? { at: [at[0], at[1] - pin.size / 2], width: pin.size, height: pin.size } : [];
  });
  const place = startPlacing(view, dots.slice(0, MOST_CODES), pins);
  for (const [dot, kind, text] of named.slice(0, MOST_CODES))
    dot.label = text ? place(kind, text, dot.at, dot.radius) : undefined;

  const countries: Label[] = [];
  if (detail) {
    const scale = groundScale(view);
    for (const country of detail.countries) {
      const at = country.size * scale > country.name.length * KINDS.country.letter && locate(country);
      const label = at && place('country', country.name.toUpperCase(), at);
      if (label) countries.push(label);
    }
    const nearby =
      detailLevelOf(view) > 1
        ? detail.cities?.around(view, reachOf({ ...view, scale }) * EARTH_RADIUS_KM, TOWNS_TRIED)
        : undefined;
    for (const town of nearby ?? detail.towns.filter(({ size }) => size * scale * scale > TOWN_THRESHOLD)) {
      const at = dots.length < named.length + MOST_TOWNS && locate(town);
      const label = at && place('town', town.name, at, 2);
      if (label) dots.push({ kind: 'town', at, radius: 2, label });
    }
  }
  return { dots, labels: [...dots.flatMap(({ label }) => label ?? []), ...countries] };
}

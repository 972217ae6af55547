// What a map shows, whichever of the maps draws it.
import { type Leg, type Log, visitsOf } from '../flights/index.ts';
import type { Point } from '../geo/index.ts';
import type { Airport } from '../reference/airports.ts';

const THINNEST = 1.25;
const HEAVIEST = 4;
const SMALLEST_DOT = 3;
const LARGEST_DOT = 8;

/** Both directions between two airports. `flown` is 0 for a route that is only booked. */
export type MapRoute = { id: string; from: Airport; to: Airport; flown: number; width: number };
export type MapAirport = Point & { id: number; code: string; visits: number; radius: number };
/** A numbered disc, or a plain pin when it has no number. */
export type MapMarker = Point & { id: string; number?: number; name?: string };

export type MapModel = {
  /** The most flown first. */
  routes: MapRoute[];
  /** The most visited first. */
  airports: MapAirport[];
  /** The countries flown to, by ISO code. */
  countries: ReadonlySet<string>;
  markers?: MapMarker[];
  /** Points joined in order by a line, such as a trip's stops. */
  trail?: Point[];
  /** Squares that stand on their points, drawn by someone else. Names keep clear of them. */
  pins?: (Point & { size: number })[];
  /** A flight that is part of the way along, during a replay. */
  flying?: { leg: Leg; share: number };
};

export type Selection =
  { kind: 'route'; id: string } | { kind: 'airport'; id: number } | { kind: 'marker'; id: string };

export const EMPTY_MAP: MapModel = { routes: [], airports: [], countries: new Set() };

/** From 0 for one use to 1 for the most, on a log scale. A short log never reaches 1. */
function heft(count: number, most: number): number {
  return Math.log(Math.max(count, 1)) / Math.log(Math.max(most, 24));
}

export function isOnMap({ from, to }: Leg): boolean {
  return !Number.isNaN(from.lat + to.lat);
}

export function mapOf({ flown, upcoming }: Pick<Log, 'flown' | 'upcoming'>): MapModel {
  const byId = new Map<string, MapRoute>();
  const routeOf = ({ route: id, from, to }: Leg): MapRoute => {
    let route = byId.get(id);
    if (!route) byId.set(id, (route = { id, from, to, flown: 0, width: THINNEST }));
    return route;
  };
  for (const leg of flown) if (isOnMap(leg)) routeOf(leg).flown += 1;
  upcoming.filter(isOnMap).forEach(routeOf);

  const routes = [...byId.values()].sort((a, b) => b.flown - a.flown);
  // A lone arc can be bold. Hundreds must be fine, or they hide each other.
  const thinnest = routes.length <= 8 ? 2.25 : routes.length <= 150 ? THINNEST : 0.75;
  for (const route of routes) {
    const weight = heft(route.flown, routes[0].flown) ** (routes.length <= 150 ? 1 : 2);
    route.width = Math.round((thinnest + (HEAVIEST - thinnest) * weight) * 4) / 4;
  }

  const visitsAt = visitsOf(flown);
  const most = Math.max(1, ...visitsAt.values());
  const ends = [...new Set(routes.flatMap(({ from, to }) => [from, to]))];
  const airports = ends.map(({ id, code, lat, lon }): MapAirport => {
    const visits = visitsAt.get(id) ?? 0;
    const smallest = SMALLEST_DOT + (ends.length <= 8 ? 1.5 : ends.length <= 100 ? 0 : -1);
    return { id, code, lat, lon, visits, radius: smallest + (LARGEST_DOT - smallest) * heft(visits, most) ** 2 };
  });
  const countries = new Set(ends.filter(({ id }) => visitsAt.has(id)).map(({ country }) => country));
  return { routes, airports: airports.sort((a, b) => b.visits - a.visits), countries };
}

export function isLit(route: Pick<MapRoute, 'id' | 'from' | 'to'>, selection: Selection | undefined): boolean {
  if (selection?.kind === 'airport') return route.from.id === selection.id || route.to.id === selection.id;
  return route.id === selection?.id;
}

/** How strongly the arcs that are not chosen are drawn. */
export function arcOpacity({ routes }: MapModel, selection: Selection | undefined): number {
  const resting = routes.length <= 8 ? 0.95 : routes.length <= 150 ? 0.75 : 0.45;
  return selection && selection.kind !== 'marker' ? resting * 0.3 : resting;
}

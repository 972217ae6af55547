import { geoArea, geoCentroid, geoDistance } from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';

import { type Point, wrapLongitude } from '../geo/index.ts';
import { type Cities, loadCities } from '../reference/cities.ts';
import { countryName } from '../reference/countries.ts';
import coarseWorld from '../reference/data/outlines.json' with { type: 'json' };
import { toPosition } from './arcs.ts';
import { boundsOf, groundScale, reachOf, type View } from './view.ts';

const DETAIL_FROM_SCALE = 900;
const SMALL_TOWNS_FROM_SCALE = 9000;

/** One piece of a country, with its middle and how far it reaches from there. */
export type Land = Point & { country: string; polygon: Polygon; halfWidth: number; halfHeight: number; reach: number };
export type Place = Point & { name: string; /** A country's width in radians, or a town's population. */ size: number };
/** What a map needs only once it is zoomed in. */
export type Detail = { land: Land[]; countries: Place[]; towns: Place[]; cities?: Cities };

function measure(country: string, coordinates: Polygon['coordinates']): Land {
  const start = coordinates[0][0][0];
  let [west, south, east, north] = [0, 90, 0, -90];
  for (const [lon, lat] of coordinates[0]) {
    const across = wrapLongitude(lon - start);
    west = Math.min(west, across);
    east = Math.max(east, across);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  // Only Antarctica goes all the way round, and it holds the pole.
  if (east - west > 350) south = -90;
  const [lon, lat] = [start + (west + east) / 2, (south + north) / 2];
  const reach = Math.max(
    geoDistance([lon, lat], [start + west, south]),
    geoDistance([lon, lat], [start + west, north]),
  );
  return {
    country,
    polygon: { type: 'Polygon', coordinates },
    lon,
    lat,
    halfWidth: (east - west) / 2,
    halfHeight: (north - south) / 2,
    reach,
  };
}

function landOf(world: typeof coarseWorld): Land[] {
  return feature(world, world.objects.countries).features.flatMap(({ id, geometry }) => {
    const shape = geometry as Polygon | MultiPolygon | null;
    const polygons = shape?.type === 'Polygon' ? [shape.coordinates] : (shape?.coordinates ?? []);
    return polygons.map((rings) => measure(String(id), rings));
  });
}

let coarse: Land[] | undefined;
let fine: Detail | undefined;

export function coarseLand(): Land[] {
  return (coarse ??= landOf(coarseWorld));
}

export function landInSight(land: Land[], view: View): Land[] {
  if (view.shape !== 'flat') {
    const [middle, reach] = [toPosition(view), reachOf(view)];
    return land.filter((piece) => geoDistance(toPosition(piece), middle) < reach + piece.reach);
  }
  const [west, south, east, north] = boundsOf(view);
  return land.filter(
    ({ lon, lat, halfWidth, halfHeight }) =>
      lat + halfHeight >= south &&
      lat - halfHeight <= north &&
      Math.abs(wrapLongitude(lon - (west + east) / 2)) <= halfWidth + (east - west) / 2,
  );
}

function countryPlaces(land: Land[]): Place[] {
  const largest = new Map<string, Place>();
  for (const { country, polygon } of land) {
    const size = Math.sqrt(geoArea(polygon));
    if (!country || size <= (largest.get(country)?.size ?? 0)) continue;
    const [lon, lat] = geoCentroid(polygon);
    largest.set(country, { name: countryName(country), lat, lon, size });
  }
  return [...largest.values()].sort((a, b) => b.size - a.size);
}

/** 0 needs nothing more, 1 the fine outlines and large towns, 2 every town. */
export function detailLevelOf(view: View): number {
  return [DETAIL_FROM_SCALE, SMALL_TOWNS_FROM_SCALE].filter(
    (scale) => groundScale(view) >= scale && view.scale >= scale / 2,
  ).length;
}

export async function loadDetail(level: number): Promise<Detail> {
  const { world, towns } = await import('./detail-data.ts');
  fine ??= {
    land: landOf(world),
    countries: countryPlaces(coarseLand()),
    towns: towns.map(([name, lat, lon, size]) => ({ name, lat, lon, size })),
  };
  return level > 1 ? { ...fine, cities: await loadCities() } : fine;
}

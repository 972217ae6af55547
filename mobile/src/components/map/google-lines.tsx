import type { Point } from '@godwit/core/geo';
import {
  arcOpacity,
  isLit,
  isOnMap,
  type Land,
  lineOf,
  LIT_WIDTH,
  type MapModel,
  type Selection,
} from '@godwit/core/map';
import type { ReactNode } from 'react';

import { Polygon, Polyline } from '@/device/google-maps';
import { useColours } from '@/theme/theme';

const DASHES = [10, 8];
const TINT_OPACITY = 0.16;

type Coordinate = { latitude: number; longitude: number };

export const toCoordinate = ({ lat, lon }: Point): Coordinate => ({ latitude: lat, longitude: lon });
const fromPositions = (positions: number[][]): Coordinate[] =>
  positions.map(([lon, lat]) => toCoordinate({ lat, lon }));
const seeThrough = (hex: string, opacity: number): string =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** The tinted countries, the arcs and the trail on Google's map. */
export function GoogleLines({
  model,
  selection,
}: {
  model: MapModel & { land: Land[] };
  selection?: Selection;
}): ReactNode {
  const { primary, amber } = useColours();
  const resting = seeThrough(primary, arcOpacity(model, selection));
  const { land, routes, trail = [], flying } = model;
  return (
    <>
      {land.map(({ country, lat, lon, polygon }) => (
        <Polygon
          key={`${country} ${lat} ${lon}`}
          coordinates={fromPositions(polygon.coordinates[0])}
          fillColor={seeThrough(amber, TINT_OPACITY)}
          strokeColor="transparent"
          strokeWidth={0}
        />
      ))}
      {routes.map((route) => {
        const lit = isLit(route, selection);
        return (
          <Polyline
            key={`${route.id} ${route.flown === 0}`}
            testID="arc"
            geodesic
            coordinates={fromPositions(lineOf(route, 'flat').coordinates)}
            strokeColor={lit ? amber : resting}
            strokeWidth={Math.max(route.width, route.id === selection?.id ? LIT_WIDTH : 1)}
            lineDashPattern={route.flown === 0 ? DASHES : undefined}
            // Android turns dashes with round ends into dots.
            lineCap="butt"
            zIndex={lit ? 2 : 1}
          />
        );
      })}
      {trail.length > 1 && (
        <Polyline geodesic coordinates={trail.map(toCoordinate)} strokeColor={primary} strokeWidth={3} zIndex={2} />
      )}
      {flying && isOnMap(flying.leg) && (
        <Polyline
          geodesic
          coordinates={fromPositions(lineOf({ ...flying.leg, id: flying.leg.route }, 'flat', flying.share).coordinates)}
          strokeColor={amber}
          strokeWidth={LIT_WIDTH}
          zIndex={3}
        />
      )}
    </>
  );
}

import { distanceKm, EARTH_RADIUS_KM, type Point } from '@godwit/core/geo';
import {
  arcOpacity,
  groundScale,
  isLit,
  isOnMap,
  type Land,
  lineOf,
  LIT_WIDTH,
  type MapModel,
  type MapRoute,
  type Selection,
  type View,
} from '@godwit/core/map';
import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { Polygon, Polyline } from '@/device/google-maps';
import { useColours } from '@/theme/theme';

const [DASH, GAP] = [5, 4];
const MOST_DASHES = 400;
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

/** Android measures dashes in pixels. iOS measures them in metres on the ground, and makes an object of each. */
function dashesOf({ from, to }: MapRoute, view: View): number[] {
  const metresInAPoint = (EARTH_RADIUS_KM * 1000) / groundScale(view);
  const leastMetres = (distanceKm(from, to) * 1000) / MOST_DASHES / (DASH + GAP);
  const unit = process.env.EXPO_OS === 'ios' ? Math.max(metresInAPoint, leastMetres) : PixelRatio.get();
  return [DASH * unit, GAP * unit];
}

type Props = { model: MapModel & { land: Land[] }; view: View; selection?: Selection };

/** The tinted countries, the arcs and the trail on Google's map. */
export function GoogleLines({ model, view, selection }: Props): ReactNode {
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
            lineDashPattern={route.flown === 0 ? dashesOf(route, view) : undefined}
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

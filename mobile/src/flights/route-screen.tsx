import type { Leg } from '@godwit/core/flights';
import { formatCount, formatDistance, joinDetails } from '@godwit/core/format';
import type { Units } from '@godwit/core/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen } from '@/components/missing-screen';
import { useLog } from '@/data/log';
import { useUnits } from '@/data/units';

import { FlightList } from './flight-list';

/** "14 flights · 1 upcoming" */
export function countFlights(legs: readonly Leg[], today: string): string {
  const upcoming = legs.filter(({ flight }) => flight.date > today).length;
  return joinDetails(
    (legs.length > upcoming || upcoming === 0) && formatCount(legs.length - upcoming, 'flight'),
    upcoming > 0 && `${upcoming} upcoming`,
  );
}

/** `legs` are all on one route, and there is at least one. */
export function describeRoute(legs: readonly Leg[], today: string, units: Units): { title: string; subtitle: string } {
  const [{ from, to, flight }] = legs;
  return {
    title: `${from.city} ⇄ ${to.city}`,
    subtitle: joinDetails(countFlights(legs, today), `${formatDistance(flight.distanceKm, units)} each way`),
  };
}

export function RouteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const log = useLog();
  const units = useUnits();
  const legs = log.legs.filter(({ route }) => route === id);
  return legs.length === 0 ? (
    <MissingScreen noun="route" />
  ) : (
    <FlightList {...describeRoute(legs, log.today, units)} legs={legs} />
  );
}

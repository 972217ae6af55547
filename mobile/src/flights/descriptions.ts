import type { Leg } from '@godwit/core/flights';
import { formatCount, formatDistance, joinDetails } from '@godwit/core/format';
import type { Units } from '@godwit/core/records';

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

import { formatCount, formatDistance, joinDetails } from '@godwit/core/format';
import { groupName, isFacet, legsInGroup, totalsOf } from '@godwit/core/stats';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen } from '@/components/missing-screen';
import { useUnits } from '@/data/units';
import { FlightList } from '@/flights/flight-list';

import { useScope } from './scope';

/** The flights behind one bar, row or ring. */
export function GroupScreen(): ReactNode {
  const { facet, group: key } = useLocalSearchParams<{ facet: string; group: string }>();
  const scope = useScope();
  const units = useUnits();
  const legs = isFacet(facet) ? legsInGroup(scope.legs, facet, key) : [];
  if (!isFacet(facet) || legs.length === 0) return <MissingScreen noun="list of flights" />;

  const { flights, distanceKm } = totalsOf(legs);
  const subtitle = joinDetails(
    scope.year?.toString(),
    formatCount(flights, 'flight'),
    formatDistance(distanceKm, units),
  );
  return <FlightList title={groupName(facet, { key, first: legs[0] })} subtitle={subtitle} legs={legs} />;
}

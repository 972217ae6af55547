import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen } from '@/components/missing-screen';
import { useLog } from '@/data/log';
import { useUnits } from '@/data/units';

import { describeRoute } from './descriptions';
import { FlightList } from './flight-list';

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

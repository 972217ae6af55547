import { legOf } from '@godwit/core/flights';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { useOpenRecord } from '@/data/records';

import { FlightDetails } from './flight-details';

export function FlightScreen(): ReactNode {
  const flight = useOpenRecord('flights', useLocalSearchParams<{ id: string }>().id);
  return flight ? (
    <FlightDetails leg={legOf(flight)} onBack={() => goBack('/timeline')} />
  ) : (
    <MissingScreen noun="flight" />
  );
}

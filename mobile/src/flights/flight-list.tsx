import type { Leg } from '@godwit/core/flights';
import type { ReactNode } from 'react';

import { CardList } from '@/components/card-list';
import { InnerHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { useToday } from '@/data/today';

import { FlightRow } from './flight-row';

type Props = { title: string; subtitle: string; /** Oldest first, as in the log. */ legs: readonly Leg[] };

/** A whole screen of flights, the latest first. */
export function FlightList({ title, subtitle, legs }: Props): ReactNode {
  const today = useToday();
  return (
    <Screen scroll={false} header={<InnerHeader title={title} subtitle={subtitle} />}>
      <CardList
        rows={[...legs].reverse()}
        keyOf={({ flight }) => flight.id}
        renderRow={(leg) => <FlightRow leg={leg} today={today} />}
      />
    </Screen>
  );
}

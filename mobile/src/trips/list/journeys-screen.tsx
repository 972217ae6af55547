import type { ReactNode } from 'react';

import { CardList } from '@/components/card-list';
import { InnerHeader } from '@/components/header';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useLog } from '@/data/log';

import { journeyKey, JourneyRow, useJourneys } from './journey-row';

export function JourneysScreen(): ReactNode {
  const journeys = useJourneys(useLog());
  const header = (
    <InnerHeader
      title="From your log"
      subtitle="Flights that leave home and come back"
      onBack={() => goBack('/trips')}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <CardList rows={journeys} keyOf={journeyKey} renderRow={(journey) => <JourneyRow journey={journey} />}>
        {journeys.length === 0 && <Text colour="secondary">There are no more journeys to make into trips.</Text>}
      </CardList>
    </Screen>
  );
}

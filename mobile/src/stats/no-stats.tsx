import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useLog } from '@/data/log';
import { useIsFirstPullPending } from '@/data/syncing';
import { NoFlights, WaysToStart } from '@/flights/no-flights';

export function NoStats({ header }: { header: ReactNode }): ReactNode {
  const { upcoming } = useLog();
  return (
    <Screen header={header}>
      {useIsFirstPullPending() ? (
        <NoFlights />
      ) : (
        <EmptyState
          icon="bar-chart-2"
          title="Log a flight to see statistics"
          steps={[
            ['globe', 'How far you’ve flown, and for how long.'],
            ['award', 'Your top routes, airports, airlines and aircraft.'],
            ['image', 'A picture of your map to share.'],
          ]}
          footnote={upcoming.length > 0 ? 'Upcoming flights count from the day you fly them.' : undefined}
        >
          <WaysToStart />
        </EmptyState>
      )}
    </Screen>
  );
}

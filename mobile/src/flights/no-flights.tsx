import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useIsFirstPullPending } from '@/data/syncing';

import { addFlight } from './actions';

export function WaysToStart(): ReactNode {
  return (
    <>
      <Button label="Add flight" onPress={addFlight} />
      <Button kind="text" label="Import from another app" onPress={() => router.push('/import')} />
    </>
  );
}

/** The first thing that a new traveller sees, on the Map and on the Timeline. */
export function NoFlights(): ReactNode {
  if (useIsFirstPullPending())
    return (
      <EmptyState
        icon="download-cloud"
        title="Fetching your flights"
        message="After this, they’re here with or without a signal."
      />
    );
  return (
    <EmptyState
      icon="plane"
      title="No flights yet"
      steps={[
        ['edit-3', 'Log a flight with a date and two airports.'],
        ['globe', 'Watch your map and timeline fill in.'],
        ['cloud-off', 'Add more in the air. It all works offline.'],
      ]}
    >
      <WaysToStart />
    </EmptyState>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { InnerHeader } from './header';
import { Screen } from './screen';

/** For an address that names nothing, or a record that has been deleted. */
export function MissingScreen({ noun = 'page' }: { noun?: string }): ReactNode {
  return (
    <Screen header={<InnerHeader title="Not found" />}>
      <EmptyState
        icon="compass"
        title={`This ${noun} isn’t here`}
        message="It may have been deleted, or the link may be wrong."
      >
        <Button label="Open the map" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

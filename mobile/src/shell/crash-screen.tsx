import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is safe."
      >
        <Button label="Try again" onPress={retry} />
        <Button
          kind="outlined"
          label="Open the map"
          onPress={() => {
            router.replace('/');
            void retry();
          }}
        />
      </EmptyState>
    </Screen>
  );
}

import { type ComponentType, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { InnerHeader } from '@/components/header';
import { Screen } from '@/components/screen';

const BUSY_AT_MOST_MS = 1000;

type Screens = typeof import('./screens');

const useScreens = create<{ screens?: Screens; failed?: boolean }>(() => ({}));

function fetchScreens(): void {
  import('./screens').then(
    (screens) => useScreens.setState({ screens }),
    () => useScreens.setState({ failed: true }),
  );
}

/** Fetches the screens as soon as the browser has drawn the first one. */
export function useScreensAhead(wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    // Safari has no idle callback.
    if ('requestIdleCallback' in window) requestIdleCallback(fetchScreens, { timeout: BUSY_AT_MOST_MS });
    else fetchScreens();
  }, [wanted]);
}

function Waiting(): ReactNode {
  const { failed } = useScreens();
  useEffect(fetchScreens, []);
  if (!failed) return null;
  return (
    <Screen header={<InnerHeader title="Offline" />}>
      <EmptyState
        icon="cloud-off"
        title="Godwit hasn’t finished downloading"
        message="Connect once more, and from then on it works offline."
      >
        <Button label="Try again" onPress={fetchScreens} />
      </EmptyState>
    </Screen>
  );
}

function Fetched({ name }: { name: keyof Screens }): ReactNode {
  const { screens } = useScreens();
  if (!screens) return <Waiting />;
  const Named = screens[name];
  return <Named />;
}

export function screenNamed(name: keyof Screens): ComponentType {
  return function Route(): ReactNode {
    return <Fetched name={name} />;
  };
}

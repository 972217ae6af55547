import { retryDelay } from '@godwit/core/sync';
import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { watchNetwork } from '@/device/network';

import { useData } from './context';
import { SYNC_KEY, type SyncState } from './open-data';

const USUAL_INTERVAL_MS = 30_000;

onlineManager.setEventListener(watchNetwork);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
  return () => subscription.remove();
});

/** Syncs now and then at this interval, for as long as the calling screen is mounted and the app is in front. */
export function useSyncEvery(intervalMs: number | false): void {
  const { sync } = useData();
  useQuery({
    queryKey: SYNC_KEY,
    queryFn: () => sync().then(() => true),
    // With data in place, a refetch cuts short the wait before a retry.
    initialData: true,
    enabled: intervalMs !== false,
    refetchInterval: intervalMs,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    networkMode: 'online',
    retry: true,
    retryDelay,
    notifyOnChangeProps: [],
  });
}

/** Syncs at start, on reconnecting, on returning to the app, and every half minute. */
export function useBackgroundSync(): void {
  const { syncSoon } = useData();
  useSyncEvery(USUAL_INTERVAL_MS);
  useEffect(() => onlineManager.subscribe((online) => online && syncSoon()), [syncSoon]);
  useEffect(() => focusManager.subscribe((focused) => focused && syncSoon()), [syncSoon]);
}

export function useSyncState<T>(select: (state: SyncState) => T): T {
  return useStore(useData().state, select);
}

/** True with no network, and with a network that doesn't reach our server. */
export function useIsOffline(): boolean {
  const connected = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  return useSyncState(({ trouble }) => trouble === 'unreachable') || !connected;
}

/** True while a newly signed-in device is fetching, when an empty list doesn't yet mean an empty account. */
export function useIsFirstPullPending(): boolean {
  const offline = useIsOffline();
  return useSyncState(({ syncedAt }) => syncedAt === undefined) && !offline;
}

/** Props for a list's pull-to-refresh. A failure shows in the banner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useData();
  const [refreshing, setRefreshing] = useState(false);
  const stop = (): void => setRefreshing(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      sync().then(stop, stop);
    },
  };
}

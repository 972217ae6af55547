import { localDate, MINUTE_MS } from '@godwit/core/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  const returning = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    returning.remove();
  };
}

/** Today on this device's calendar. It moves on at midnight, and on landing in another zone. */
export function useToday(): string {
  return useSyncExternalStore(watchClock, localDate);
}

import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useProfile } from '@/data/records';
import { coverAppSwitcher } from '@/device/privacy-cover';

import { deviceLockOf, lockNow, setDeviceLock, useLockState } from './lock-state';

const AWAY_MS = 60_000;

// Face ID's own prompt makes the app `inactive`, so only `background` counts as being away.
function lockWhenAway(): () => void {
  let leftAt: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      leftAt ??= Date.now();
      timer ??= setTimeout(lockNow, AWAY_MS);
    } else if (state === 'active' && leftAt !== undefined) {
      // A phone stops timers in the background, and a clock that has been put back proves nothing.
      const away = Date.now() - leftAt;
      if (away >= AWAY_MS || away < 0) lockNow();
      clearTimeout(timer);
      leftAt = timer = undefined;
    }
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Runs the document lock for as long as someone is signed in. */
export function useAutoLock(): void {
  const { id, docLock } = useProfile();
  const { on, locked } = useLockState();
  const exposed = on && !locked;

  useEffect(() => {
    if (docLock && !deviceLockOf(id)) setDeviceLock(id, {});
  }, [id, docLock]);
  useEffect(() => (exposed ? lockWhenAway() : undefined), [exposed]);
  useEffect(() => (exposed ? coverAppSwitcher() : undefined), [exposed]);
  // An unlock must not outlast the lock or the sign-in, and still hold when either comes back.
  useEffect(() => (on ? lockNow : undefined), [on]);
}

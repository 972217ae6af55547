// The profile's `docLock` turns the lock on for every device. Each device then remembers that, and only it can turn its own off.
import { create } from 'zustand';

import { useProfile } from '@/data/records';
import { createRemembered } from '@/device/remembered';

import type { Passcode } from './passcode';

/** How this device checks. A browser that has only heard of the lock from another device has neither yet. */
export type DeviceLock = { credential?: string; passcode?: Passcode };

export const useDeviceLocks = createRemembered<{ byUser: Record<string, DeviceLock | undefined> }>('locks', {
  byUser: {},
});

/** Never stored, so every launch starts locked. */
const useOpenFor = create<{ userId?: string }>(() => ({}));

export function deviceLockOf(userId: string): DeviceLock | undefined {
  return useDeviceLocks.getState().byUser[userId];
}

export function setDeviceLock(userId: string, lock: DeviceLock | undefined): void {
  useDeviceLocks.setState(({ byUser }) => ({ byUser: { ...byUser, [userId]: lock } }));
}

export function openLock(userId: string): void {
  useOpenFor.setState({ userId });
}

export function lockNow(): void {
  useOpenFor.setState({ userId: undefined });
}

export function useLockState(): { on: boolean; locked: boolean } {
  const { id, docLock } = useProfile();
  const on = useDeviceLocks(({ byUser }) => byUser[id] !== undefined) || docLock;
  const open = useOpenFor(({ userId }) => userId === id);
  return { on, locked: on && !open };
}

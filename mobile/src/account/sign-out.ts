import { formatCount } from '@godwit/core/format';

import { endSession } from '@/api/session';
import { askToConfirm } from '@/components/questions';
import type { Data } from '@/data/open-data';
import { setDeviceLock } from '@/documents/lock/lock-state';

/** Removes all of this person's from the device, and returns to Sign-in. */
export async function leaveDevice({ userId, wipe }: Data): Promise<void> {
  await wipe();
  endSession();
  setDeviceLock(userId, undefined);
}

/** Asks first, and says what would be lost. */
export async function signOut(data: Data): Promise<void> {
  const unsent = new Set([
    ...data.state.getState().queue.map(({ record }) => record.id),
    ...data.files.state.getState().unsent.map(({ recordId }) => recordId),
  ]).size;
  const detail =
    unsent > 0
      ? `You’ll lose ${formatCount(unsent, 'change')} that this device hasn’t sent yet. To keep your work, connect first and let Godwit sync.`
      : 'Everything stays in your account, and is removed from this device.';
  if (await askToConfirm({ title: 'Sign out?', detail, confirm: 'Sign out', danger: unsent > 0 }))
    await leaveDevice(data);
}

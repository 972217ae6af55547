import { formatCount } from '@godwit/core/format';

import { endSession } from '@/api/session';
import { askToConfirm } from '@/components/questions';
import type { Data } from '@/data/open-data';

/** Asks first, then removes this person's data from the device. */
export async function signOut({ state, wipe }: Data): Promise<void> {
  const unsent = state.getState().queue.length;
  const detail =
    unsent > 0
      ? `You’ll lose ${formatCount(unsent, 'change')} that this device hasn’t sent yet. To keep your work, connect first and let Godwit sync.`
      : 'Everything stays in your account, and is removed from this device.';
  if (!(await askToConfirm({ title: 'Sign out?', detail, confirm: 'Sign out', danger: unsent > 0 }))) return;
  await wipe();
  endSession();
}

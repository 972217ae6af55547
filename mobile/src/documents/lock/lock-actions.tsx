import { RefusedError, type User } from '@godwit/core/records';

import { isSignInFresh } from '@/api/session';
import { confirmByEmail } from '@/auth/confirm-by-email';
import { askInSheet } from '@/components/ask-in-sheet';
import { askToConfirm } from '@/components/questions';
import type { Data } from '@/data/open-data';
import { ownerCheck } from '@/device/owner-check';

import { type DeviceLock, deviceLockOf, openLock, setDeviceLock } from './lock-state';
import { ChoosePasscode, EnterPasscode } from './passcode-forms';

const NOT_CONFIRMED = new RefusedError({ code: 'locked', message: 'Godwit couldn’t confirm it’s you. Try again.' });

async function sendToSettings(): Promise<undefined> {
  const detail = 'The document lock uses your phone’s face, fingerprint or passcode. Set one, then come back.';
  const question = { title: 'This phone has no screen lock', detail, confirm: 'Open Settings', danger: false };
  if (await askToConfirm(question)) await ownerCheck.openSettings?.();
}

async function chooseDeviceLock({ email }: User): Promise<DeviceLock | undefined> {
  const available = await ownerCheck.isAvailable();
  const credential = available ? await ownerCheck.enrol(email) : undefined;
  if (credential) return { credential };
  if (!ownerCheck.needsEnrolling) return available ? undefined : sendToSettings();
  return askInSheet<DeviceLock>(
    { title: 'Choose a passcode', detail: 'It unlocks your documents in this browser.' },
    (answer) => <ChoosePasscode onChosen={(passcode) => answer({ passcode })} />,
  );
}

async function enrol(user: User): Promise<boolean> {
  const lock = await chooseDeviceLock(user);
  if (!lock) return false;
  setDeviceLock(user.id, lock);
  openLock(user.id);
  return true;
}

/** Gives this browser a new way to unlock. Whoever is holding it must first prove that the account is theirs. */
export async function resetLock(user: User): Promise<boolean> {
  const detail = 'To set this browser’s lock, enter a code that we’ll email you. Your documents stay as they are.';
  return (await confirmByEmail(detail, 'Continue')) && enrol(user);
}

async function check(user: User): Promise<boolean> {
  const { credential, passcode } = deviceLockOf(user.id) ?? {};
  if (passcode) {
    const outcome = await askInSheet<'right' | 'forgotten'>({ title: 'Enter your passcode' }, (answer) => (
      <EnterPasscode userId={user.id} onRight={() => answer('right')} onForgotten={() => answer('forgotten')} />
    ));
    return outcome === 'forgotten' ? resetLock(user) : outcome === 'right';
  }
  if (ownerCheck.needsEnrolling) {
    if (!credential) return isSignInFresh() ? enrol(user) : resetLock(user);
  } else if (!(await ownerCheck.isAvailable())) {
    await sendToSettings();
    return false;
  }
  if (!(await ownerCheck.verify(credential))) throw NOT_CONFIRMED;
  return true;
}

/** The one way past the lock. Resolves to false if the person backs out, and throws if the device turns them down. */
export async function unlock(user: User): Promise<boolean> {
  const passed = await check(user);
  if (passed) openLock(user.id);
  return passed;
}

export async function turnLockOn({ save }: Data, user: User): Promise<void> {
  if (await enrol(user)) await save('users', { id: user.id, docLock: true });
}

/** Checks again even while unlocked, since this outlasts the minute that an unlock does. */
export async function turnLockOff({ save }: Data, user: User): Promise<void> {
  if (!(await unlock(user))) return;
  await save('users', { id: user.id, docLock: false });
  setDeviceLock(user.id, undefined);
}

// Who is signed in on this device. It is remembered on disk, so the app opens with no network.
import { FRESH_SIGN_IN_MS, type SignedIn, signedInSchema } from '@godwit/core/records';
import { z } from 'zod';

import { createRemembered } from '@/device/remembered';
import { tokenVault } from '@/device/token-vault';

import { callAuth, openClient } from './client';
import { refusalIn } from './errors';

type Session = {
  user: SignedIn['user'] | null;
  /** The address of someone whose sign-in ran out. Their store and queue are still here. */
  lapsedEmail: string | null;
  /** Set from signing out until the server has heard of it. */
  owesLogout: boolean;
  signedInAt?: number;
};

export const useSession = createRemembered<Session>('session', { user: null, lapsedEmail: null, owesLogout: false });

export async function sendOwedLogout(serverUrl: string): Promise<void> {
  if (!useSession.getState().owesLogout) return;
  await callAuth(serverUrl, 'logout', { refreshToken: (await tokenVault.read())?.refreshToken }, z.literal(''));
  if (!useSession.getState().owesLogout) return;
  await tokenVault.write(undefined);
  useSession.setState({ owesLogout: false });
}

export async function signIn(serverUrl: string, route: 'login' | 'social', proof: object): Promise<void> {
  await sendOwedLogout(serverUrl);
  const earlier = await tokenVault.read();
  const { user, ...tokens } = await callAuth(serverUrl, route, proof, signedInSchema);
  await tokenVault.write({ userId: user.id, ...tokens });
  useSession.setState({ user, lapsedEmail: null, signedInAt: Date.now() });
  if (!earlier) return;
  // The sign-in that this one replaces would otherwise live on, and count as another device.
  const headers = { authorization: `Bearer ${earlier.accessToken}` };
  openClient(serverUrl)
    .post('/auth/logout', { refreshToken: earlier.refreshToken }, { headers })
    .catch(() => undefined);
}

export function isSignInFresh(): boolean {
  const age = Date.now() - (useSession.getState().signedInAt ?? 0);
  return age >= 0 && age < FRESH_SIGN_IN_MS;
}

/** Takes effect at once, offline too. The Sign-in screen tells the server when it can. */
export function endSession(): void {
  useSession.setState({ user: null, lapsedEmail: null, owesLogout: true });
}

/** Gets a new access token for this person. Only our own server's 401 signs them out; a timeout never does. */
export async function renewTokens(serverUrl: string, userId: string): Promise<string> {
  const isCurrent = (): boolean => useSession.getState().user?.id === userId;
  if (isCurrent()) {
    const refreshToken = (await tokenVault.read())?.refreshToken;
    const renewed = await callAuth(serverUrl, 'refresh', { refreshToken }, signedInSchema).catch((error: unknown) => {
      if (refusalIn(error)?.status !== 401) throw error;
    });
    if (isCurrent() && renewed?.user.id === userId) {
      await tokenVault.write({ userId, accessToken: renewed.accessToken, refreshToken: renewed.refreshToken });
      return renewed.accessToken;
    }
    if (isCurrent()) useSession.setState(({ user }) => ({ user: null, lapsedEmail: user?.email }));
  }
  throw new Error('This person is no longer signed in.');
}

import { MINUTE_MS } from '@godwit/core/calendar';
import { CODE_MINUTES } from '@godwit/core/records';
import { z } from 'zod';

import { callAuth } from '@/api/client';
import { createRemembered } from '@/device/remembered';

/** A code that has been sent and is waiting to be typed. */
export type Challenge = { email: string; challengeId: string; sentAt: number };

export async function requestCode(serverUrl: string, email: string): Promise<Challenge> {
  const { challengeId } = await callAuth(serverUrl, 'code', { email }, z.object({ challengeId: z.string() }));
  return { email, challengeId, sentAt: Date.now() };
}

/** Kept on disk, because a phone may close the app or reload the page while its owner reads their mail. */
export const useAwaitedCode = createRemembered<{ challenge: Challenge | null }>('awaited-code', { challenge: null });

export function awaitCode(challenge: Challenge | null): void {
  useAwaitedCode.setState({ challenge });
}

export function forgetExpiredCode(): void {
  const { challenge } = useAwaitedCode.getState();
  if (challenge && Date.now() - challenge.sentAt > CODE_MINUTES * MINUTE_MS) awaitCode(null);
}

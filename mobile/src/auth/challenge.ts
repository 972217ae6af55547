import { z } from 'zod';

import { callAuth } from '@/api/client';

/** A code that has been sent and is waiting to be typed. */
export type Challenge = { email: string; challengeId: string };

export async function requestCode(serverUrl: string, email: string): Promise<Challenge> {
  return { email, ...(await callAuth(serverUrl, 'code', { email }, z.object({ challengeId: z.string() }))) };
}

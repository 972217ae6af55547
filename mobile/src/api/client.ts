import { SESSION_HEADER } from '@godwit/core/records';
import { type AxiosInstance, create } from 'axios';
import { z } from 'zod';

import { tokenVault } from '@/device/token-vault';

import { notOurServer } from './errors';

const TIMEOUT_MS = 30_000;

// The page's content security policy forbids the code that zod would otherwise generate to check replies.
z.config({ jitless: true });

/** A client with no token. It names no content type, since one set here would turn uploads into JSON. */
export function openClient(serverUrl: string): AxiosInstance {
  return create({ baseURL: serverUrl, timeout: TIMEOUT_MS });
}

/** Calls one of the `/auth` routes, and checks that the reply is really our server's. */
export async function callAuth<T>(serverUrl: string, route: string, body: object, reply: z.ZodType<T>): Promise<T> {
  const headers = tokenVault.usesCookie ? { [SESSION_HEADER]: 'cookie' } : {};
  const { data } = await openClient(serverUrl).post<unknown>(`/auth/${route}`, body, { headers });
  const parsed = reply.safeParse(data);
  if (!parsed.success) throw notOurServer();
  return parsed.data;
}

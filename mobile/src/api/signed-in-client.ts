import { type AxiosInstance, isAxiosError } from 'axios';

import { tokenVault } from '@/device/token-vault';

import { openClient } from './client';
import { renewTokens } from './session';

/** A client that only ever sends one person's token, so their queue can't reach whoever signs in next. A 401 refreshes once. */
export function openSignedInClient(serverUrl: string, userId: string): AxiosInstance {
  const client = openClient(serverUrl);
  let renewing: Promise<string> | undefined;
  const renew = (): Promise<string> =>
    (renewing ??= renewTokens(serverUrl, userId).finally(() => (renewing = undefined)));

  client.interceptors.request.use(async (config) => {
    const tokens = await tokenVault.read();
    config.headers.setAuthorization(`Bearer ${tokens?.userId === userId ? tokens.accessToken : await renew()}`);
    return config;
  });
  client.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) && error.status === 401 ? error.config : undefined;
    if (!config?.headers.hasAuthorization()) throw error;
    config.headers.setAuthorization(`Bearer ${await renew()}`);
    return openClient(serverUrl).request(config);
  });
  return client;
}

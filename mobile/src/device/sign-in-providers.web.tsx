import { RefusedError } from '@godwit/core/records';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import type { SignInProvider } from '@/api/services';

import { GOOGLE, type ProviderSettings } from './sign-in-providers.types';

const DISCOVERY = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };

// Google's window comes back to this same app, which hands the answer to the page that opened it.
maybeCompleteAuthSession();

function explainBlocked(error: { code?: string }): never {
  if (error.code !== 'ERR_WEB_BROWSER_BLOCKED') throw error;
  throw new RefusedError({
    code: 'blocked',
    message: 'Your browser blocked Google’s window. Allow pop-ups and try again.',
  });
}

async function askGoogle(clientId: string, nonce: string): ReturnType<SignInProvider['getIdToken']> {
  const { AuthRequest, Prompt, ResponseType } = await import('expo-auth-session');
  const request = new AuthRequest({
    clientId,
    redirectUri: `${location.origin}/sign-in`,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    usePKCE: false,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(DISCOVERY).catch(explainBlocked);
  if (result.type === 'error') throw result.error;
  return result.type === 'success' ? { idToken: result.params.id_token } : undefined;
}

export function signInProviders({ googleWebClientId }: ProviderSettings): SignInProvider[] {
  return googleWebClientId ? [{ ...GOOGLE, getIdToken: (nonce) => askGoogle(googleWebClientId, nonce) }] : [];
}

import { createRemoteJWKSet, type JWTPayload, type JWTVerifyGetKey } from 'jose';

import type { Settings } from '../settings.ts';

/** An OpenID provider whose ID tokens sign people in. */
export type IdProvider = {
  name: string;
  issuers: string[];
  audiences: string[];
  keys: JWTVerifyGetKey;
  /** Whether the provider is the authority on the token's address. */
  vouchesForEmail: (claims: JWTPayload) => boolean;
  /** For a provider whose phone library can't send a nonce. A token that has one is still checked. */
  mayOmitNonce?: boolean;
};

// Apple sends this claim as a string or as a boolean.
const isVerified = (claims: JWTPayload): boolean => String(claims.email_verified) === 'true';

export function googleProvider(audiences: string[]): IdProvider {
  return {
    name: 'google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    audiences,
    keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    // Any address can be put on a Google account, and can change hands afterwards.
    vouchesForEmail: (claims) =>
      isVerified(claims) && (String(claims.email).endsWith('@gmail.com') || Boolean(claims.hd)),
    mayOmitNonce: true,
  };
}

export function appleProvider(audiences: string[]): IdProvider {
  return {
    name: 'apple',
    issuers: ['https://appleid.apple.com'],
    audiences,
    keys: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    vouchesForEmail: isVerified,
  };
}

export function configuredProviders(settings: Settings): IdProvider[] {
  return [googleProvider(settings.GOOGLE_CLIENT_IDS), appleProvider(settings.APPLE_CLIENT_IDS)].filter(
    ({ audiences }) => audiences.length > 0,
  );
}

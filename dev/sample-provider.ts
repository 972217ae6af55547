// A stand-in OpenID provider with one person in it. Its tokens go through the real verifier.
import type { IdProvider } from '@godwit/server/auth/providers';
import { generateKeyPair, SignJWT } from 'jose';

const NAME = 'sample';
const TRAVELLER = { sub: 'sample-traveller', email: 'sam@godwit.example', name: 'Sam Traveller' };

const { publicKey, privateKey } = await generateKeyPair('ES256');

export const sampleProvider: IdProvider = {
  name: NAME,
  issuers: [NAME],
  audiences: [NAME],
  keys: () => publicKey,
  vouchesForEmail: () => true,
};

export function sampleIdToken(nonce: string): Promise<string> {
  return new SignJWT({ ...TRAVELLER, nonce })
    .setProtectedHeader({ alg: 'ES256' })
    .setIssuer(NAME)
    .setAudience(NAME)
    .setExpirationTime('5m')
    .sign(privateKey);
}

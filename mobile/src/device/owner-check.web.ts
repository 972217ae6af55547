import { fromBase64, toBase64 } from '@godwit/core/files';

import type { OwnerCheck } from './owner-check.types';

const [ES256, RS256] = [-7, -257];
const FLAGS_AT = 32;
const USER_VERIFIED = 0b100;

const randomBytes = (): BufferSource => crypto.getRandomValues(new Uint8Array(32));

export const ownerCheck: OwnerCheck = {
  needsEnrolling: true,
  isAvailable: async () =>
    'PublicKeyCredential' in window && PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  async enrol(email) {
    const publicKey: PublicKeyCredentialCreationOptions = {
      challenge: randomBytes(),
      rp: { name: 'Godwit' },
      // A random id, since a passkey that syncs between devices would replace another browser's under the same one.
      user: { id: randomBytes(), name: email, displayName: 'Godwit document lock' },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    };
    const made = (await navigator.credentials.create({ publicKey }).catch(() => null)) as PublicKeyCredential | null;
    return made ? toBase64(new Uint8Array(made.rawId)) : undefined;
  },
  async verify(credential) {
    if (!credential) return false;
    const publicKey: PublicKeyCredentialRequestOptions = {
      challenge: randomBytes(),
      allowCredentials: [{ type: 'public-key', id: fromBase64(credential), transports: ['internal'] }],
      userVerification: 'required',
    };
    const given = (await navigator.credentials.get({ publicKey }).catch(() => null)) as PublicKeyCredential | null;
    if (!given) return false;
    const { authenticatorData } = given.response as AuthenticatorAssertionResponse;
    return (new Uint8Array(authenticatorData)[FLAGS_AT] & USER_VERIFIED) !== 0;
  },
};

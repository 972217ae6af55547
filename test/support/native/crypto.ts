// As much of expo-crypto as the app uses, on Node's own AES-GCM.
import { randomBytes } from 'node:crypto';

import { Platform } from 'react-native';

import { seal, unseal } from '../../../server/src/crypto/seal.ts';

export { getRandomValues, randomUUID } from 'node:crypto';

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined: (bytes) => ({ ivSize: 12, tagSize: 16, combined: async () => new Uint8Array(bytes) }),
};

export const aesEncryptAsync = async (plain, key, { additionalData }) =>
  AESSealedData.fromCombined(seal(key.bytes, additionalData, plain));

/** As on an older Android, where the result ends in a zero for each byte of the tag. */
export async function aesDecryptAsync(sealed, key, { additionalData }) {
  const plain = unseal(key.bytes, additionalData, await sealed.combined());
  return new Uint8Array(Buffer.concat([plain, Buffer.alloc(Platform.OS === 'android' ? sealed.tagSize : 0)]));
}

// As much of expo-crypto as the app uses, on Node's own AES-GCM.
import { randomBytes } from 'node:crypto';

import { seal, unseal } from '../../../server/src/crypto/seal.ts';

export { getRandomValues, randomUUID } from 'node:crypto';

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = { fromCombined: (bytes) => ({ combined: async () => new Uint8Array(bytes) }) };

export const aesEncryptAsync = async (plain, key, { additionalData }) =>
  AESSealedData.fromCombined(seal(key.bytes, additionalData, plain));

export const aesDecryptAsync = async (sealed, key, { additionalData }) =>
  new Uint8Array(unseal(key.bytes, additionalData, await sealed.combined()));

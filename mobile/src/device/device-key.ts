import type { Bytes } from '@godwit/core/files';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { DeviceKey } from './device-key.types';
import { readSecret, writeSecret } from './secure-store';

const boundTo = (place: string): { additionalData: Uint8Array } => ({
  additionalData: new TextEncoder().encode(place),
});

export async function openDeviceKey(userId: string): Promise<DeviceKey> {
  const name = `godwit.key.${userId}`;
  const stored = await readSecret(name);
  const key = await (stored ? AESEncryptionKey.import(stored, 'base64') : AESEncryptionKey.generate());
  if (!stored) await writeSecret(name, await key.encoded('base64'));

  return {
    isNew: !stored,
    seal: async (place, plain) => (await (await aesEncryptAsync(plain, key, boundTo(place))).combined()) as Bytes,
    async unseal(place, sealed) {
      const box = AESSealedData.fromCombined(sealed);
      const plain = (await aesDecryptAsync(box, key, boundTo(place))) as Bytes;
      // Older Androids ask for room for the tag too, and the library hands that back as zeros.
      return plain.subarray(0, sealed.length - box.ivSize - box.tagSize);
    },
    destroy: () => writeSecret(name, undefined),
  };
}

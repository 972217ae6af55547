import { deleteDB, openDB } from 'idb';

import type { DeviceKey } from './device-key.types';

const NONCE_BYTES = 12;

function boundTo(place: string, iv: BufferSource): AesGcmParams {
  return { name: 'AES-GCM', iv, additionalData: new TextEncoder().encode(place) };
}

/** The key is not extractable: scripts can use it, and can't read it. */
export async function openDeviceKey(userId: string): Promise<DeviceKey> {
  const name = `godwit-key-${userId}`;
  const fresh = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  const db = await openDB<{ keys: { key: string; value: CryptoKey } }>(name, 1, {
    upgrade: (created) => void created.createObjectStore('keys'),
  });
  // One transaction, so that two tabs opening together agree on the key.
  const tx = db.transaction('keys', 'readwrite', { durability: 'strict' });
  const stored = await tx.store.get('device');
  await Promise.all([stored ?? tx.store.put(fresh, 'device'), tx.done]);
  db.close();
  const key = stored ?? fresh;

  return {
    isNew: !stored,
    async seal(place, plain) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const hidden = new Uint8Array(await crypto.subtle.encrypt(boundTo(place, nonce), key, plain));
      const sealed = new Uint8Array(NONCE_BYTES + hidden.length);
      sealed.set(nonce);
      sealed.set(hidden, NONCE_BYTES);
      return sealed;
    },
    async unseal(place, sealed) {
      const [nonce, hidden] = [sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES)];
      return new Uint8Array(await crypto.subtle.decrypt(boundTo(place, nonce), key, hidden));
    },
    destroy: () => deleteDB(name),
  };
}

// AES-256-GCM. Sealed bytes are a 12-byte nonce, the ciphertext, then a 16-byte tag.
import { type CipherGCM, createCipheriv, createDecipheriv, type DecipherGCM, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function newCipher(key: Buffer, place: string): { nonce: Buffer; cipher: CipherGCM } {
  const nonce = randomBytes(NONCE_BYTES);
  return { nonce, cipher: createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(place)) };
}

function newDecipher(key: Buffer, place: string, sealed: Buffer): DecipherGCM {
  const nonce = sealed.subarray(0, NONCE_BYTES);
  return createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES }).setAAD(Buffer.from(place));
}

/** `place` says whose value this is and where it belongs, so that it can't be opened anywhere else. */
export function seal(key: Buffer, place: string, plain: Buffer): Buffer {
  const { nonce, cipher } = newCipher(key, place);
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

/** Throws if the bytes were changed, or sealed under another key or for another place. */
export function unseal(key: Buffer, place: string, sealed: Buffer): Buffer {
  const decipher = newDecipher(key, place, sealed).setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
}

/** `seal`, for a file that is too large to hold in memory. */
export async function* sealStream(key: Buffer, place: string, plain: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const { nonce, cipher } = newCipher(key, place);
  yield nonce;
  for await (const chunk of plain) yield cipher.update(chunk);
  yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
}

/** `unseal`, for a stream. It throws only at the end, so nothing it has given can be trusted until then. */
export async function* unsealStream(key: Buffer, place: string, sealed: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let decipher: DecipherGCM | undefined;
  let rest: Buffer = Buffer.alloc(0);
  for await (const chunk of sealed) {
    rest = Buffer.concat([rest, chunk]);
    if (!decipher && rest.length >= NONCE_BYTES) {
      decipher = newDecipher(key, place, rest);
      rest = rest.subarray(NONCE_BYTES);
    }
    if (!decipher || rest.length <= TAG_BYTES) continue;
    yield decipher.update(rest.subarray(0, -TAG_BYTES));
    rest = rest.subarray(-TAG_BYTES);
  }
  if (!decipher) throw new Error('The sealed file is cut short.');
  decipher.setAuthTag(rest).final();
}

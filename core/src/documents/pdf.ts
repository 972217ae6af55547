const ENCRYPT = Array.from('/Encrypt', (character) => character.charCodeAt(0));

/** Whether a PDF is encrypted, be it with a password or only to forbid editing. The trailer that says so is never compressed. */
export function isEncryptedPdf(bytes: Uint8Array): boolean {
  for (let at = bytes.indexOf(ENCRYPT[0]); at >= 0; at = bytes.indexOf(ENCRYPT[0], at + 1)) {
    if (ENCRYPT.every((byte, offset) => bytes[at + offset] === byte)) return true;
  }
  return false;
}

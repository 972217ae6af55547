import { scanFromURLAsync } from 'expo-camera';

import { readPixels } from './barcode-pixels';

/** The text of every PDF417, Aztec or QR code in a picture, which is given by its address and as a JPEG. */
export async function readBarcodes({ uri, jpeg }: { uri: string; jpeg: Uint8Array }): Promise<string[]> {
  // On iOS the system finds only QR codes in a picture, and on Android it misses small ones.
  const found = await scanFromURLAsync(uri, ['pdf417', 'aztec', 'qr']);
  return [...found.map(({ raw, data }) => raw || data), ...readPixels(jpeg)];
}

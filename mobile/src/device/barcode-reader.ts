import { readBoardingPass } from '@godwit/core/boarding-pass';
import { localDate } from '@godwit/core/calendar';
import { scanFromURLAsync } from 'expo-camera';

import { readPixels } from './barcode-pixels';

const isPass = (text: string): boolean => readBoardingPass(text, localDate()).length > 0;

/** The text of the PDF417, Aztec and QR codes in a picture, which is given by its address and as a JPEG. */
export async function readBarcodes({ uri, jpeg }: { uri: string; jpeg: Uint8Array }): Promise<string[]> {
  // On iOS the system finds only QR codes in a picture. On Android it misses small ones, and fails without ML Kit.
  const found = await scanFromURLAsync(uri, ['pdf417', 'aztec', 'qr']).catch(() => []);
  const texts = found.map(({ raw, data }) => raw || data);
  // Reading the pixels holds up the whole app while it lasts.
  return texts.some(isPass) ? texts : [...texts, ...readPixels(jpeg)];
}

// Read in JavaScript, because Hermes has no WebAssembly.
import { findAztecCentres } from '@godwit/core/boarding-pass';
import {
  AztecCodeReader,
  BinaryBitmap,
  HybridBinarizer,
  PDF417Reader,
  RGBLuminanceSource,
  ZXingStringEncoding,
} from '@zxing/library';
import { decode } from 'jpeg-js';

// A phone's TextDecoder knows only UTF-8, and ZXing asks for Latin-1. A boarding pass is plain ASCII.
ZXingStringEncoding.customDecoder = (bytes) => String.fromCharCode(...bytes);

/** The text of every PDF417 or Aztec code in a JPEG. */
export function readPixels(jpeg: Uint8Array): string[] {
  const { data, width, height } = decode(jpeg, { useTArray: true });
  const grey = new Uint8ClampedArray(width * height).map((_, pixel) => data[pixel * 4 + 1]);
  const whole = new BinaryBitmap(new HybridBinarizer(new RGBLuminanceSource(grey, width, height)));

  // ZXing looks for an Aztec code only in the very middle, so it is handed a square around each likely one.
  const black = whole.getBlackMatrix();
  const squares = findAztecCentres(width, height, (x, y) => black.get(x, y)).map(([x, y]) => {
    const reach = Math.min(x, y, width - x, height - y);
    return whole.crop(x - reach, y - reach, 2 * reach, 2 * reach);
  });

  const tries = [
    { reader: new PDF417Reader(), bitmap: whole },
    ...squares.map((bitmap) => ({ reader: new AztecCodeReader(), bitmap })),
  ];
  return tries.flatMap(({ reader, bitmap }) => {
    try {
      return reader.decode(bitmap).getText();
    } catch {
      // This is how ZXing says that it found none.
      return [];
    }
  });
}

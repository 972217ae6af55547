// Left alone, the library fetches its WebAssembly from a public CDN.
const FROM_OUR_SERVER = { locateFile: (): string => '/vendor/zxing_reader.wasm' };

/** The text of every PDF417, Aztec or QR code in a picture. */
export async function readBarcodes({ jpeg }: { uri: string; jpeg: Uint8Array }): Promise<string[]> {
  const zxing = await import('zxing-wasm/reader');
  zxing.prepareZXingModule({ overrides: FROM_OUR_SERVER });
  const found = await zxing.readBarcodes(jpeg, { formats: ['PDF417', 'Aztec', 'QRCode'], textMode: 'Plain' });
  return found.map(({ text }) => text);
}

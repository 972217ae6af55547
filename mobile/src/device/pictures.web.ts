import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';

import { type Exif, type Picked, type Pictures, unreadablePicture, USUAL_QUALITY } from './pictures.types';

async function exifOf(file: File): Promise<Exif> {
  const { parse } = await import('exifr/dist/lite.esm.mjs');
  const tags = await parse(file, { reviveValues: false }).catch(() => undefined);
  const { latitude, longitude, GPSLatitudeRef, GPSLongitudeRef, DateTimeOriginal } = tags ?? {};
  return { GPSLatitude: latitude, GPSLongitude: longitude, GPSLatitudeRef, GPSLongitudeRef, DateTimeOriginal };
}

async function picked(assets: { uri: string; file?: File }[] | null): Promise<Picked> {
  const chosen = [];
  for (const { uri, file } of assets ?? []) if (file) chosen.push({ uri, name: file.name, exif: await exifOf(file) });
  return { refused: false, pictures: chosen };
}

async function decode(blob: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(blob);
  } catch (error) {
    // Only Safari reads HEIC itself. The decoder is large, so it is fetched only for a file of that family.
    if ((await blob.slice(4, 8).text()) !== 'ftyp') throw error;
    const { heicTo } = await import('heic-to/csp');
    return heicTo({ blob, type: 'bitmap' });
  }
}

export const pictures: Pictures = {
  // expo-image-picker would refuse a HEIC file, to which most browsers give no type.
  async pick(limit = 1) {
    const type = ['image/*', '.heic', '.heif'];
    return picked((await getDocumentAsync({ type, multiple: limit > 1, base64: false })).assets);
  },
  take: async () => picked((await launchCameraAsync().catch(() => Promise.reject(unreadablePicture()))).assets),
  // The browser scales the picture. expo-image-manipulator would do it pixel by pixel in script, and freeze the page.
  async toJpeg(uri, longestSide, quality = USUAL_QUALITY) {
    const bitmap = await decode(await (await fetch(uri)).blob()).catch(() => Promise.reject(unreadablePicture()));
    const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    // JPEG has no transparency, and would turn it black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
  },
};

import type { Bytes } from '@godwit/core/files';
import { RefusedError } from '@godwit/core/records';

/** As the picture holds them. Android's coordinates are already signed; iOS's and a browser's rely on their Refs. */
export type Exif = {
  GPSLatitude?: number;
  GPSLatitudeRef?: string;
  GPSLongitude?: number;
  GPSLongitudeRef?: string;
  /** Such as `2026:07:14 18:03:22`. */
  DateTimeOriginal?: string;
};

export type Picture = { uri: string; name?: string; exif: Exif };

/** Cancelling gives no pictures, and is not a refusal. */
export type Picked = { refused: true } | { refused: false; pictures: Picture[] };

type Jpeg = { bytes: Bytes; width: number; height: number };

export type Pictures = {
  /** A browser can't hold the person to a `limit` above one, so count what comes back. */
  pick: (limit?: number) => Promise<Picked>;
  take: () => Promise<Picked>;
  /** Upright, never enlarged, and without its EXIF. A large picture takes much memory, so do one at a time. */
  toJpeg: (uri: string, longestSide: number, quality?: number) => Promise<Jpeg>;
  /** A browser has no settings to open, and never refuses. */
  openSettings?: () => Promise<void>;
};

export const USUAL_QUALITY = 0.82;

export function unreadablePicture(): RefusedError {
  return new RefusedError({ code: 'picture', message: 'Godwit can’t read that picture. Choose another.' });
}

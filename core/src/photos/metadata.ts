// Reads where and when a picture was taken from its EXIF tags, which may hold anything.
import type { Point } from '../geo/index.ts';
import { calendarDate } from '../records/fields.ts';

const CAMERA_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)/;
const realDate = calendarDate();

type Tags = Partial<
  Record<'GPSLatitude' | 'GPSLatitudeRef' | 'GPSLongitude' | 'GPSLongitudeRef' | 'DateTimeOriginal', unknown>
>;

/** Android's degrees are already signed and iOS's are not, so a hemisphere sets the sign and never flips it. */
function degreesOf(value: unknown, hemisphere: unknown): number {
  if (typeof value !== 'number') return NaN;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(value) : value;
}

/** Nothing for 0,0, which is what Android leaves when it strips a location. */
export function placeTaken(tags: Tags): Point | undefined {
  const lat = degreesOf(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lon = degreesOf(tags.GPSLongitude, tags.GPSLongitudeRef);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) ? { lat, lon } : undefined;
}

/** The camera's own clock, with no zone. A camera whose clock was never set writes zeros. */
export function timeTaken({ DateTimeOriginal: written }: Tags): string | null {
  const [, year, month, day, time] = (typeof written === 'string' && CAMERA_TIME.exec(written)) || [];
  const date = `${year}-${month}-${day}`;
  return realDate.safeParse(date).success ? `${date}T${time}` : null;
}

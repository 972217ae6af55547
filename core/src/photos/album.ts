import { formatDateAs, joinDetails } from '../format/index.ts';
import type { Photo, Trip } from '../records/index.ts';
import type { FlightFilter } from '../timeline/index.ts';

/** The longest side, in pixels, of each of a photo's files. */
export const PHOTO_SIDES = { file: 2048, thumb: 300 } as const;

/** The earliest first, and undated ones last. */
export function inTakenOrder(photos: readonly Photo[]): Photo[] {
  const keyOf = ({ takenAt, id }: Photo): string => `${takenAt ?? 'undated'} ${id}`;
  return [...photos].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

/** The chosen cover while it is still among the trip's photos, and otherwise the first of them. */
export function coverOf({ coverPhotoId }: Trip, photos: readonly Photo[]): Photo | undefined {
  return photos.find(({ id }) => id === coverPhotoId) ?? inTakenOrder(photos)[0];
}

/** "Sat 14 Nov 2026 · 07:12", as the camera wrote it. */
export function formatTakenAt(takenAt: string | null): string {
  return takenAt ? joinDetails(formatDateAs(takenAt.slice(0, 10), 'EEE d MMM yyyy'), takenAt.slice(11, 16)) : 'No date';
}

/** What a screen reader calls a photo. */
export function photoLabel({ caption, takenAt }: Photo): string {
  return `Photo: ${caption ?? formatTakenAt(takenAt)}`;
}

/** An undated photo counts in the year that its trip began. A filter that only flights can match leaves none. */
export function filterPhotos(
  photos: readonly Photo[],
  trips: readonly Trip[],
  { trip, year, search, airline, cabin }: FlightFilter,
): readonly Photo[] {
  if (search || airline || cabin) return [];
  if (!trip && !year) return photos;
  const starts = new Map<string | null, string>(trips.map(({ id, startDate }) => [id, startDate]));
  return photos.filter(
    ({ tripId, takenAt }) => (!trip || tripId === trip) && (!year || (takenAt ?? starts.get(tripId))?.startsWith(year)),
  );
}

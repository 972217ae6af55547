import { frame, NATIVE_BUDGET, viewAtZoomLevel } from '@godwit/core/map';
import {
  clustersIn,
  coverOf,
  filterPhotos,
  formatTakenAt,
  inTakenOrder,
  placeTaken,
  shareOneSpot,
  timeTaken,
} from '@godwit/core/photos';
import { photoSchema } from '@godwit/core/records';
import { anything, assert, constantFrom, double, oneof, property, record, stringMatching } from 'fast-check';
import { describe, expect, test } from 'vitest';

import { seeded } from '../support/random.ts';
import { CITIES, photo, trip } from '../support/trips.ts';

const PHONE = { width: 390, height: 760 };
const tags = (GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef) => ({
  GPSLatitude,
  GPSLatitudeRef,
  GPSLongitude,
  GPSLongitudeRef,
});

describe('a picture’s metadata', () => {
  test('Buenos Aires gives the same pin from signed and from unsigned coordinates', () => {
    const readings = [
      tags(34.6037, 'S', 58.3816, 'W'),
      tags(-34.6037, 'S', -58.3816, 'W'),
      tags(-34.6037, undefined, -58.3816),
    ];
    for (const reading of readings) expect(placeTaken(reading)).toEqual(CITIES['Buenos Aires']);
  });

  test.each([
    [0, 0],
    [NaN, 10],
    [91, 10],
    [10, 181],
    [10, undefined],
    [null, null],
    ['35', '139'],
  ])('a location of %s, %s asks for a pin', (lat, lon) => expect(placeTaken(tags(lat, 'S', lon, 'W'))).toBeUndefined());

  test('one zero alone is a real place', () => {
    expect(placeTaken(tags(51.4779, 'N', 0, 'E'))).toEqual({ lat: 51.4779, lon: 0 });
  });

  test('the time reads as the camera wrote it, whatever the zone', () => {
    expect(formatTakenAt(timeTaken({ DateTimeOriginal: '2025:12:31 23:58:07' }))).toBe('Wed 31 Dec 2025 · 23:58');
    expect(formatTakenAt('2026-01-01T00:10:00+09:00')).toBe('Thu 1 Jan 2026 · 00:10');
  });

  test.each([
    '0000:00:00 00:00:00',
    '2026:02:30 10:00:00',
    '2026:07:14 25:00:00',
    '    :  :     :  :  ',
    20260714,
    undefined,
  ])('a time of %j is no date', (DateTimeOriginal) => expect(timeTaken({ DateTimeOriginal })).toBeNull());

  test('whatever the tags hold, what is read from them can be saved', () => {
    const [degrees, side] = [
      oneof(double({ min: -200, max: 200 }), anything()),
      oneof(constantFrom(...'NSEW'), anything()),
    ];
    const DateTimeOriginal = oneof(stringMatching(/^[12]\d{3}:[01]\d:[0-3]\d [0-2]\d:[0-6]\d:[0-6]\d$/), anything());
    const readings = record({ ...tags(degrees, side, degrees, side), DateTimeOriginal });
    const canBeSaved = (reading) =>
      photoSchema.safeParse({ ...(placeTaken(reading) ?? CITIES.Kyoto), takenAt: timeTaken(reading) }).success;
    assert(property(readings, canBeSaved), { seed: 5, numRuns: 1000 });
  });
});

describe('a trip’s photos', () => {
  const japan = trip('New year', '2025-12-28', '2026-01-04');
  const [late, undated, early] = ['2026-01-02T09:00:00', null, '2025-12-30T09:00:00'].map((takenAt) =>
    photo(japan, 'Kyoto', { takenAt }),
  );
  const photos = [late, undated, early];

  test('stand in the order taken, and the first is the cover until one that is still there is chosen', () => {
    expect(inTakenOrder(photos)).toEqual([early, late, undated]);
    expect(coverOf(japan, photos)).toBe(early);
    expect(coverOf({ ...japan, coverPhotoId: late.id }, photos)).toBe(late);
    expect(coverOf({ ...japan, coverPhotoId: late.id }, [undated, early])).toBe(early);
  });

  test('follow the map’s filters', () => {
    const kept = photo(null, 'Sydney');
    const left = (filter) => filterPhotos([...photos, kept], [japan], filter);
    expect(left({})).toHaveLength(4);
    expect(left({ trip: japan.id })).toEqual(photos);
    expect(left({ year: '2025' })).toEqual([undated, early]);
    expect(left({ airline: 'Qantas' })).toEqual([]);
  });
});

describe('pins', () => {
  const counts = (photos, centre, zoom) =>
    clustersIn(photos, viewAtZoomLevel(PHONE, centre, zoom)).map((pin) => pin.photos.length);

  test('gather from afar and part up close, but photos of one spot stay under one pin', () => {
    const photos = ['Kyoto', 'Kyoto', 'Hiroshima'].map((city) => photo(null, city));
    expect(counts(photos, CITIES.Kyoto, 2)).toEqual([3]);
    expect(counts(photos, CITIES.Kyoto, 6).sort()).toEqual([1, 2]);
    expect(counts(photos, CITIES.Kyoto, 21)).toEqual([2]);
    expect([shareOneSpot(photos), shareOneSpot(photos.slice(0, 2))]).toEqual([false, true]);
  });

  test('show on both sides of the date line', () => {
    const photos = [178, -178].map((lon) => photo(null, '', { lat: -17, lon }));
    expect(counts(photos, { lat: -17, lon: 179.9 }, 6)).toEqual([1, 1]);
  });

  test('keep within what a phone’s map can hold, with each of 5,000 photos under exactly one', () => {
    const random = seeded(3);
    const photos = Array.from({ length: 5000 }, () => ({
      id: random.id(),
      lat: random.next() * 40,
      lon: random.next() * 80,
    }));
    const clusters = clustersIn(photos, frame({ points: photos }, { width: 1440, height: 900 }, 'flat'));
    const ids = clusters.flatMap((cluster) => cluster.photos).map(({ id }) => id);
    expect(clusters.length).toBeLessThanOrEqual(NATIVE_BUDGET.pins);
    expect([ids.length, new Set(ids).size]).toEqual([5000, 5000]);
  });
});

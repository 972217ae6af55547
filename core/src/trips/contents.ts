// What belongs to a trip. Each list is grouped once, however many trips ask about it.
import type { Leg, Log } from '../flights/index.ts';
import { formatCount } from '../format/index.ts';
import type { Attraction } from '../records/index.ts';

const NOTHING: readonly never[] = [];
const groupings = new WeakMap<object, Map<string | null, unknown[]>>();

function childrenIn<T>(rows: readonly T[], parentId: string | null, parentOf: (row: T) => string | null): readonly T[] {
  let groups = groupings.get(rows);
  if (!groups) {
    groupings.set(rows, (groups = new Map()));
    for (const row of rows) if (!groups.get(parentOf(row))?.push(row)) groups.set(parentOf(row), [row]);
  }
  return (groups.get(parentId) as T[] | undefined) ?? NOTHING;
}

/** With null, the records that are in no trip. */
export function inTrip<T extends { tripId: string | null }>(
  records: readonly T[],
  tripId: string | null,
): readonly T[] {
  return childrenIn(records, tripId, (record) => record.tripId);
}

export function legsInTrip({ legs }: Log, tripId: string | null): readonly Leg[] {
  return childrenIn(legs, tripId, ({ flight }) => flight.tripId);
}

export function atStop(attractions: readonly Attraction[], stopId: string): readonly Attraction[] {
  return childrenIn(attractions, stopId, (attraction) => attraction.stopId);
}

/** "3 photos", and nothing for none. */
export function countIfAny({ length }: readonly unknown[], one: string, many?: string): string {
  return length > 0 ? formatCount(length, one, many) : '';
}

import type { Checklist, Item } from '../records/checklist.ts';

export type Progress = { done: number; total: number };

export function progressOf(items: readonly Pick<Item, 'checked'>[]): Progress {
  return { done: items.filter(({ checked }) => checked).length, total: items.length };
}

/** "9 of 24 ticked" */
export function progressLabel({ done, total }: Progress): string {
  if (total === 0) return 'Nothing on it yet';
  return done === total ? 'All ticked' : `${done} of ${total} ticked`;
}

/** All of each trip's checklists together, by trip id. A trip with no items is left out. */
export function progressByTrip(checklists: readonly Checklist[], items: readonly Item[]): Map<string, Progress> {
  const tripIds = new Map(checklists.map(({ id, tripId }) => [id, tripId]));
  const byTrip = new Map<string, Progress>();
  for (const { checklistId, checked } of items) {
    const tripId = tripIds.get(checklistId);
    if (!tripId) continue;
    const { done, total } = byTrip.get(tripId) ?? progressOf([]);
    byTrip.set(tripId, { done: done + Number(checked), total: total + 1 });
  }
  return byTrip;
}

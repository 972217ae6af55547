const GAP = 1024;
const SMALLEST_GAP = 1e-6;

export type Ordered = { id: string; order: number };

/** Two devices can give the same place to different rows, so the id settles a tie the same way everywhere. */
export function inOrder<T extends Ordered>(rows: readonly T[]): T[] {
  return [...rows].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

/** The place for a row added at the end. `skip` counts the rows added along with it and before it. */
export function orderAtEnd(rows: readonly Pick<Ordered, 'order'>[], skip = 0): number {
  return rows.reduce((last, row) => Math.max(last, row.order), 0) + GAP * (skip + 1);
}

/** What to write to move a row of a sorted list to an index: that row alone, or all of them when a gap has run out. */
export function moveTo(sorted: readonly Ordered[], id: string, index: number): Ordered[] {
  const others = sorted.filter((row) => row.id !== id);
  const before = others[index - 1]?.order ?? (others[index]?.order ?? 0) - 2 * GAP;
  const after = others[index]?.order ?? before + 2 * GAP;
  const order = (before + after) / 2;
  if (Math.min(order - before, after - order) > SMALLEST_GAP) return [{ id, order }];
  others.splice(index, 0, { id, order });
  return others.map((row, place) => ({ id: row.id, order: GAP * (place + 1) }));
}

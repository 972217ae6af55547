// Also part of the shared page's small script, so nothing here may import a library.

// Bullets, numbers and tick boxes, as notes apps put them before each line.
const LIST_MARK = /^\s*(?:[-*•◦–]\s+|\d+[.)]\s+)?(?:(?:\[[ x]?\]|[☐☑✓✔])\s*)?/i;

export type Group<T> = { category: string | null; lines: T[] };

/** The items in typed or pasted text: one for each line that says anything. */
export function readLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.replace(LIST_MARK, '').trim())
    .filter(Boolean);
}

/** Categories in alphabetical order, whatever their letter case, and then the lines that have none. Lines keep their order. */
export function groupByCategory<T extends { category: string | null }>(lines: readonly T[]): Group<T>[] {
  const groups = new Map<string, Group<T>>();
  for (const line of lines) {
    const key = line.category?.toLowerCase() ?? '';
    if (!groups.get(key)?.lines.push(line)) groups.set(key, { category: line.category, lines: [line] });
  }
  return [...groups].sort(([a], [b]) => Number(!a) - Number(!b) || a.localeCompare(b)).map(([, group]) => group);
}

/** What a group is headed by. A list with no categories at all needs no heading. */
export function groupHeading({ category }: Group<unknown>, groups: readonly Group<unknown>[]): string | undefined {
  return category ?? (groups.length > 1 ? 'Everything else' : undefined);
}

const LONGEST_STRETCH_MS = 40;

/** `map` for long work. It pauses now and then, so that the screen can draw and take touches, and says how many are done. */
export async function mapInStretches<T, R>(
  items: Iterable<T>,
  work: (item: T) => R,
  onPause?: (done: number) => void,
): Promise<R[]> {
  const results: R[] = [];
  let began = Date.now();
  for (const item of items) {
    results.push(work(item));
    if (Date.now() - began > LONGEST_STRETCH_MS) {
      onPause?.(results.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
      began = Date.now();
    }
  }
  return results;
}

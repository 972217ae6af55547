export type Turns = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs pieces of work one after another. One that fails doesn't stop the next. */
export function oneAtATime(): Turns {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

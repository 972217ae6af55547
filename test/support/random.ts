import { createHash } from 'node:crypto';

/** The same seed always gives the same numbers. */
export function seeded(seed) {
  let count = 0;
  const bytes = () => createHash('md5').update(`${seed} ${count++}`).digest();
  const next = () => bytes().readUInt32BE() / 2 ** 32;
  return {
    next,
    below: (limit) => Math.floor(next() * limit),
    /** With a `bias` above 1, the first items come up more often. */
    pick: (items, bias = 1) => items[Math.floor(next() ** bias * items.length)],
    id: () =>
      bytes()
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}

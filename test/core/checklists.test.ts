import { groupByCategory, readLines } from '@godwit/core/checklists';
import { inOrder, moveTo } from '@godwit/core/records';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

test('pasted lines lose their bullets, and keep numbers that are part of the item', () => {
  expect(readLines('- Passport\r\n\n2. Skis\n• [x] Gloves\n☐ Hat\n 3 shirts \n1.5 l bottle\n-10° bag')).toEqual([
    'Passport',
    'Skis',
    'Gloves',
    'Hat',
    '3 shirts',
    '1.5 l bottle',
    '-10° bag',
  ]);
});

test('categories ignore letter case, and lines with none come last', () => {
  const groups = groupByCategory([null, 'Tech', 'Clothes', 'tech'].map((category) => ({ category })));
  expect(groups.map(({ category, lines }) => [category, lines.length])).toEqual([
    ['Clothes', 1],
    ['Tech', 2],
    [null, 1],
  ]);
});

function move(rows, from, to) {
  const written = moveTo(rows, rows[from].id, to);
  const after = inOrder(rows.map((row) => written.find(({ id }) => id === row.id) ?? row));
  expect(after.map(({ id }) => id)).toEqual(
    rows
      .toSpliced(from, 1)
      .toSpliced(to, 0, rows[from])
      .map(({ id }) => id),
  );
  return { after, written };
}

const ROWS = [...'abcde'].map((id, index) => ({ id, order: 1024 * index }));

test('any run of moves leaves the rows in the order asked for', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(4), fc.nat(4))),
      (moves) => void moves.reduce((rows, [from, to]) => move(rows, from, to).after, ROWS),
    ),
    { seed: 1 },
  );
});

test('a move writes one row until its gap runs out', () => {
  let rows = ROWS;
  const counts = Array.from({ length: 40 }, () => {
    const { after, written } = move(rows, 4, 1);
    rows = after;
    return written.length;
  });
  expect(counts.filter((count) => count > 1)).toEqual([5]);
});

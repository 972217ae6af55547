import {
  countExpiring,
  expiryOf,
  fileNameFor,
  groupDocuments,
  searchDocuments,
  validityOf,
} from '@godwit/core/documents';
import { expect, test } from 'vitest';

const TODAY = '2027-01-07';

test.each([
  [null, undefined],
  ['2027-02-07', undefined],
  ['2027-02-06', '30 days left'],
  ['2027-01-08', '1 day left'],
  ['2027-01-07', 'Last day'],
  ['2027-01-06', 'Expired'],
])('on 7 January, a document valid to %s is tagged %s', (validTo, label) => {
  expect(expiryOf({ validTo }, TODAY)?.label).toBe(label);
});

test('the badge counts what is about to expire, and not what already has', () => {
  const documents = ['2027-01-06', '2027-01-07', '2027-02-06', '2027-02-07', null].map((validTo) => ({ validTo }));
  expect(countExpiring(documents, TODAY)).toBe(2);
});

test.each([
  [{ validFrom: '2027-02-06', validTo: '2027-02-17' }, 'From 6 Feb 2027'],
  [{ validFrom: TODAY, validTo: TODAY }, 'Until 7 Jan 2027'],
  [{ validTo: '2026-04-30' }, 'Ended 30 Apr 2026'],
  [{ validFrom: '2020-01-01' }, undefined],
])('%o reads as %s', (dates, words) => {
  expect(validityOf(dates, TODAY)).toBe(words);
});

test('groups follow the types’ order, with expired documents last', () => {
  const documents = [
    { type: 'visa', title: 'Kenya' },
    { type: 'insurance', title: 'Alpine', validTo: '2026-04-30' },
    { type: 'insurance', title: 'Yearly' },
    { type: 'insurance', title: 'Diving' },
  ];
  const titles = groupDocuments(documents, TODAY).map((group) => group.map(({ title }) => title));
  expect(titles).toEqual([['Diving', 'Yearly', 'Alpine'], ['Kenya']]);
});

test.each([
  ['', 1, 1],
  ['turkiye visa', 1, 1],
  ['ministry', 1, 1],
  ['tr55201187', 1, 0],
  ['5520-11', 1, 0],
  ['grace', 1, 0],
  ['scan', 1, 0],
  ['kenya', 0, 0],
])('searching for “%s” finds %i unlocked and %i locked', (typed, ...found) => {
  const visa = {
    type: 'visa',
    title: 'Türkiye',
    provider: 'Ministry',
    reference: 'TR-5520 1187',
    notes: 'Grace',
    fileName: 'scan.pdf',
  };
  expect([false, true].map((locked) => searchDocuments([visa], typed, locked).length)).toEqual(found);
});

test.each([
  ['IMG_1.HEIC', 'image/jpeg', 'IMG_1.jpg'],
  ['../../visa.pdf', 'application/pdf', 'visa.pdf'],
  ['visa\u202efdp.exe', 'application/pdf', 'visa fdp.exe.pdf'],
  ['.png', 'image/png', 'Untitled.png'],
  ['🛂'.repeat(200), 'image/png', `${'🛂'.repeat(48)}.png`],
])('the name %s becomes safe and says what the file is', (name, mime, safe) => {
  expect(fileNameFor(name, mime)).toBe(safe);
});

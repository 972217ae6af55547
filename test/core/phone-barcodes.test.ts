import { expect, test } from 'vitest';

import { readPixels } from '../../mobile/src/device/barcode-pixels.ts';
import { passPicture, passText } from '../support/boarding-passes.ts';

const TEXT = passText(['2026-10-12 LHR JFK BA 0117 022K J', '2026-10-12 JFK SFO AA 0015 031A Y'], '2026-10-11');

test.each(['PDF417', 'Aztec'])('a phone reads %s from anywhere in a screenshot', async (format) => {
  expect(readPixels(await passPicture(TEXT, format))).toEqual([TEXT]);
});

test('a picture with no such code gives nothing', async () => {
  expect(readPixels(await passPicture('12', 'Code128'))).toEqual([]);
});

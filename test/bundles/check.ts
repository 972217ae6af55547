// Bundles the phone apps, and checks that no production bundle holds a file from dev/ or test/. Run `npm run build` first.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';

import { expo, ROOT } from './expo.ts';
import './permissions.ts';

const PHONES = 'mobile/.expo/bundles';

function ownSourcesIn(folder) {
  const maps = readdirSync(join(ROOT, folder), { recursive: true }).filter((name) => name.endsWith('.map'));
  const sources = maps.flatMap((name) => JSON.parse(readFileSync(join(ROOT, folder, name), 'utf8')).sources);
  return sources.filter((source) => !source.includes('node_modules'));
}

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
before(() =>
  expo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    'external',
    '--output-dir',
    join(ROOT, PHONES),
    ...bytecode,
  ]),
);

for (const [name, folder, landmark] of [
  ['iOS', `${PHONES}/_expo/static/js/ios`, 'components/glass.ios.tsx'],
  ['Android', `${PHONES}/_expo/static/js/android`, 'device/record-store.ts'],
  ['browser', 'mobile/dist', 'device/record-store.web.ts'],
  ['server', 'server/dist', 'sync/writer.ts'],
]) {
  test(`the ${name} bundle holds the product and nothing from dev/ or test/`, () => {
    const sources = ownSourcesIn(folder);
    assert.ok(sources.some((source) => source.endsWith(landmark)));
    assert.deepEqual(
      sources.filter((source) => /(^|\/)(dev|test)\//.test(source)),
      [],
    );
  });
}

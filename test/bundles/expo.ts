import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { EXPO_CLI, EXPO_ENV } from '../../mobile/scripts/expo.ts';

export const ROOT = join(import.meta.dirname, '../..');

/** Runs Expo's command in a project, and gives what it printed. */
export const expo = (words, { project = 'mobile', settings } = {}) =>
  execFileSync(process.execPath, [EXPO_CLI, ...words], {
    cwd: join(ROOT, project),
    env: { ...EXPO_ENV, ...settings },
    maxBuffer: 2 ** 26,
  });

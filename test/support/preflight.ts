// Says in one sentence what the tests lack, before any of them runs.
import { launchOptions } from './chromium.ts';
import { throwAwayDatabase } from './database.ts';

try {
  launchOptions();
  await (await throwAwayDatabase()).drop();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

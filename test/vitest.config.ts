import { defineConfig } from 'vitest/config';

// Far from UTC, with summer time and a 45-minute offset, so that a date passing through the machine's zone shows.
process.env.TZ = 'Pacific/Chatham';

export default defineConfig({
  test: { dir: import.meta.dirname, include: ['{core,server}/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});

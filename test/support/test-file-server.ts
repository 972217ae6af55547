import { afterAll } from 'vitest';

import { startAppServer } from './app-server.ts';

/** One app server for a whole test file, stopped after its last test. */
export async function serverForFile(overrides) {
  const server = await startAppServer(overrides);
  afterAll(server.stop);
  return server;
}

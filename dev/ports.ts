import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Gives the port if it is free, or any free one for 0. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted, 'localhost');
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${wanted} is taken: stop what is using it, or choose another with PORT=${wanted + 1}.`);
  });
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

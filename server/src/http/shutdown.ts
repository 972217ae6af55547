import type { FastifyInstance } from 'fastify';

// Inside the 30 s that Kubernetes allows before it kills a process.
const GRACE_MS = 25_000;

/** On SIGINT or SIGTERM, takes no new requests and lets those under way finish. */
export function closeOnSignal(app: FastifyInstance): void {
  let closing = false;
  // A connection that is kept alive after its last answer would hold the process open.
  app.addHook('onResponse', async (request) => void (closing && request.socket.end()));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      closing = true;
      setTimeout(() => process.exit(1), GRACE_MS).unref();
      void app.close();
    });
  }
}

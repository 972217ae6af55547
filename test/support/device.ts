// The real sync engine on a disk in memory, with a network that a test can interfere with.
import { RefusedError } from '@godwit/core/records';
import { nameOf, NO_ROWS, oneAtATime, openEngine } from '@godwit/core/sync';

function cell(value) {
  return { get: () => value, set: (next) => (value = next) };
}

function memoryDisk() {
  const [rows, queue] = [new Map(), new Map()];
  let progress;
  const disk = {
    isFull: false,
    load: async () => structuredClone({ rows: [...rows.values()], queued: [...queue.values()], progress }),
    async commit(given) {
      if (disk.isFull) throw new Error('The disk is full.');
      const batch = structuredClone(given);
      batch.dequeued?.forEach((key) => queue.delete(key));
      batch.queued?.forEach((entry) => queue.set(entry.key, entry));
      batch.rows?.forEach((row) => rows.set(nameOf(row), row));
      progress = batch.progress ?? progress;
    },
  };
  return disk;
}

/** Set `device.network = (send, kind) => …` to drop, delay or change what passes. */
export async function openDevice(traveller, { skew = 0, pageRows = 500 } = {}) {
  async function request(method, path, body) {
    const response = await traveller.call(method, path, body);
    const reply = await response.json();
    if (response.status >= 500) throw new Error(`The server failed on ${JSON.stringify(body)}`);
    if (!response.ok) throw new RefusedError(reply.error);
    return reply;
  }

  const device = {
    disk: memoryDisk(),
    network: (send) => send(),
    /** Forgets everything that is not on disk. */
    async restart() {
      const queue = cell([]);
      const engine = await openEngine({
        store: device.disk,
        transport: {
          push: (changes) => device.network(() => request('POST', '/sync', { changes }), 'push', changes),
          pull: (since = '') => device.network(() => request('GET', `/sync?since=${since}&limit=${pageRows}`), 'pull'),
        },
        now: () => Date.now() + skew,
        rows: cell(NO_ROWS),
        queue,
        writer: 'test',
        exclusive: oneAtATime(),
      });
      Object.assign(device, engine, { queue: queue.get, edit: (entity, record) => engine.save([{ entity, record }]) });
    },
  };
  await device.restart();
  return device;
}

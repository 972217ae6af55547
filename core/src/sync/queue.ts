// Decisions about the queue, as pure functions of the two layers.
import { type Change, childrenOf, ENTITIES, type Entity, LIMITS, parentIdOf } from '../records/index.ts';
import type { Result } from './protocol.ts';
import { type Batch, isNewer, nameOf, type Queue, type Queued, type Rows } from './state.ts';

// Keeps a request well inside the server's body limit, however long the notes are.
const MAX_PUSH_CHARACTERS = 1_000_000;
const KEY_DIGITS = 15;

/** Gives changes their places after everything in the queue. The time and `writer` keep two browser tabs' keys in order and apart. */
export function enqueue(changes: readonly Change[], queue: Queue, now: number, writer: string): Queued[] {
  const last = Math.max(Math.floor(now), parseInt(queue.at(-1)?.key ?? '0', 10));
  return changes.map((change, index) => ({
    ...change,
    key: `${String(last + 1 + index).padStart(KEY_DIGITS, '0')}-${writer}`,
  }));
}

/** The next changes to send, in order. A refused one stays behind, and so do the children of a parent that the server lacks. */
export function nextToPush(queue: Queue, rows: Rows): Queued[] {
  const unsent = new Set(
    queue.filter(({ entity, record }) => !rows[entity].get(record.id)?.syncedAt).map(({ record }) => record.id),
  );
  const batch: Queued[] = [];
  let characters = 0;
  for (const entry of queue) {
    if (batch.length === LIMITS.changesPerPush || characters > MAX_PUSH_CHARACTERS) break;
    if (entry.refusal || unsent.has(parentIdOf(entry) ?? '')) continue;
    unsent.delete(entry.record.id);
    characters += JSON.stringify(entry.record).length;
    batch.push(entry);
  }
  return batch;
}

/** Adopts the rows that the server answered with, and marks the changes that it refused. */
export function settle(queue: Queue, rows: Rows, sent: readonly Queued[], results: readonly Result[]): Batch {
  const lastKeys = new Map(queue.map((entry) => [nameOf(entry), entry.key]));
  const answered = new Map<string, string>();
  const stored = new Map<string, Change>();
  const refused = new Map<string, Queued>();
  sent.forEach((entry, index) => {
    const [name, result] = [nameOf(entry), results[index]];
    answered.set(name, entry.key);
    if ('record' in result) stored.set(name, { entity: entry.entity, record: result.record });
    else if (lastKeys.get(name) === entry.key) refused.set(entry.key, { ...entry, refusal: result.error });
  });
  return {
    rows: [...stored.values()].filter((change) => isNewer(rows, change)),
    queued: [...refused.values()],
    // Each change holds the whole record, so an answer to one also settles any earlier change that was held back.
    dequeued: queue
      .filter((entry) => entry.key <= (answered.get(nameOf(entry)) ?? '') && !refused.has(entry.key))
      .map(({ key }) => key),
  };
}

/** Drops a record's unsent changes. If the server never had it, its children go too or are unlinked. */
export function discard(
  queue: Queue,
  rows: Rows,
  entity: Entity,
  id: string,
): Required<Pick<Batch, 'queued' | 'dequeued'>> {
  const dequeued = queue.filter((entry) => entry.entity === entity && entry.record.id === id).map(({ key }) => key);
  const queued: Queued[] = [];
  for (const { entity: child, parent } of rows[entity].has(id) ? [] : childrenOf(entity)) {
    for (const entry of queue.filter((other) => other.entity === child && parentIdOf(other) === id)) {
      if (parent.onDelete === 'delete') dequeued.push(...discard(queue, rows, child, entry.record.id).dequeued);
      else queued.push({ ...entry, record: { ...entry.record, [parent.field]: null } });
    }
  }
  return { queued, dequeued };
}

/**
 * For a server that was restored from a backup: queues every row again, parents first and ahead of unsent changes.
 * The rows lose their stamps, which belong to a history that the server no longer has.
 */
export function sendAllAgain(queue: Queue, rows: Rows, now: number, writer: string): Batch {
  const held = ENTITIES.flatMap((entity) =>
    [...rows[entity].values()].map((record): Change => ({ entity, record: { ...record, syncedAt: undefined } })),
  );
  const unsent = queue.map(({ entity, record }): Change => ({ entity, record }));
  return {
    rows: held,
    queued: enqueue([...held, ...unsent], queue, now, writer),
    dequeued: queue.map(({ key }) => key),
  };
}

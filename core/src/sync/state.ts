// A device holds two layers: the server's rows, and an ordered queue of its own changes laid over them.
import { type AnyRecord, type Change, ENTITIES, type Entity, type Refusal } from '../records/index.ts';

export type Rows = Record<Entity, ReadonlyMap<string, AnyRecord>>;

/** Keys sort in the order that the changes were made. */
export type Queued = Change & { key: string; refusal?: Refusal };
export type Queue = readonly Queued[];

/** How far this device has read the server. */
export type Progress = {
  cursor?: string;
  epoch?: string;
  /** The server's clock less this device's, in milliseconds. */
  clockOffset?: number;
  /** When a pull last came back, on this device's clock. */
  pulledAt?: number;
};

/** What one disk transaction writes. `queued` adds entries, or replaces those with the same key. */
export type Batch = { rows?: Change[]; queued?: Queued[]; dequeued?: string[]; progress?: Progress };

/** One person's rows and queue on disk. */
export type Store = {
  load: () => Promise<Batch>;
  /** Writes all of the batch or none of it, and resolves once it is on disk. */
  commit: (batch: Batch) => Promise<void>;
};

/** Somewhere to keep a layer in memory, so that the app can hold it where its screens subscribe. */
export type Cell<T> = { get: () => T; set: (value: T) => void };

export const NO_ROWS = Object.fromEntries(ENTITIES.map((entity) => [entity, new Map()])) as unknown as Rows;

export function nameOf({ entity, record }: { entity: Entity; record: { id: string } }): string {
  return `${entity}/${record.id}`;
}

/** A row with no stamp is one whose server was restored from a backup. Any row replaces it, and it replaces any. */
export function isNewer(rows: Rows, { entity, record }: Change): boolean {
  return !record.syncedAt || record.syncedAt > (rows[entity]?.get(record.id)?.syncedAt ?? '');
}

export function withRows(rows: Rows, changes: readonly Change[]): Rows {
  const changed: Partial<Record<Entity, Map<string, AnyRecord>>> = {};
  const next = { ...rows };
  for (const change of changes) {
    if (!isNewer(next, change)) continue;
    const { entity, record } = change;
    next[entity] = (changed[entity] ??= new Map(rows[entity])).set(record.id, record);
  }
  return next;
}

export function withQueued(queue: Queue, { queued = [], dequeued = [] }: Batch): Queue {
  const gone = new Set([...dequeued, ...queued.map(({ key }) => key)]);
  return [...queue.filter(({ key }) => !gone.has(key)), ...queued].sort((a, b) => (a.key < b.key ? -1 : 1));
}

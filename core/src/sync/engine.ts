/*
 * The device's side of sync, for every entity.
 * - A save that resolves is on disk. One that rejects changed nothing.
 * - A change leaves the queue only in the transaction that stores the server's answer to it.
 * - A page of rows and its cursor are stored together.
 * - Every step is safe to repeat, so a lost reply or a closed app costs only time.
 */
import { type Change, type Entity, RefusedError } from '../records/index.ts';
import { changeMaker, type Edit } from './edits.ts';
import { type Page, pageSchema, type Result, resultsSchema, type Transport } from './protocol.ts';
import { discard, enqueue, nextToPush, sendAllAgain, settle } from './queue.ts';
import {
  type Batch,
  type Cell,
  isNewer,
  nameOf,
  type Progress,
  type Queue,
  type Queued,
  type Rows,
  type Store,
  withQueued,
  withRows,
} from './state.ts';
import { oneAtATime, type Turns } from './turns.ts';
import { createView, type View } from './view.ts';

export type EngineParts = {
  store: Store;
  transport: Transport;
  now: () => number;
  rows: Cell<Rows>;
  queue: Cell<Queue>;
  /** Tells this engine from others on the same store, such as another browser tab's. */
  writer: string;
  /** Lets one sync run at a time, among all the engines on the store. */
  exclusive: Turns;
};

/** Maps edits in order, and may pause between them. */
export type Pace = <T, R>(edits: readonly T[], check: (edit: T) => R) => R[] | Promise<R[]>;

export type Engine = View & {
  /** Saves all of the edits or none. Throws a RefusedError for one that breaks a rule. A long save can be given a `pace`. */
  save: (edits: readonly (Edit | Change)[], pace?: Pace) => Promise<void>;
  /** Gives up a record's unsent changes. */
  discard: (entity: Entity, id: string) => Promise<void>;
  /** Pushes, then pulls. Throws when the server can't be reached. */
  sync: () => Promise<void>;
  /** Takes in what another engine wrote to the same store. */
  absorb: (batch: Batch) => void;
  progress: () => Progress;
};

export async function openEngine({
  store,
  transport,
  now,
  rows,
  queue,
  writer,
  exclusive,
}: EngineParts): Promise<Engine> {
  const view = createView(rows.get, queue.get);
  const inTurn = oneAtATime();
  let progress: Progress = {};

  function absorb(batch: Batch): void {
    progress = batch.progress ?? progress;
    // Rows first, so that a record is never missing from both layers.
    if (batch.rows?.length) rows.set(withRows(rows.get(), batch.rows));
    if (batch.queued?.length || batch.dequeued?.length) queue.set(withQueued(queue.get(), batch));
  }

  // The batch is planned in its turn, so that it builds on every write before it.
  const write = (plan: () => Batch | Promise<Batch>): Promise<void> =>
    inTurn(async () => {
      const batch = await plan();
      await store.commit(batch);
      absorb(batch);
    });

  async function send(entries: Queued[]): Promise<Result[]> {
    try {
      const { results } = resultsSchema.parse(
        await transport.push(entries.map(({ entity, record }) => ({ entity, record }))),
      );
      if (results.length !== entries.length) throw new Error('The reply doesn’t match the request.');
      return results;
    } catch (error) {
      if (error instanceof RefusedError) return entries.map(() => ({ error: error.refusal }));
      throw error;
    }
  }

  async function push(): Promise<void> {
    for (;;) {
      const entries = nextToPush(queue.get(), rows.get());
      if (entries.length === 0) return;
      const results = await send(entries);
      await write(() => settle(queue.get(), rows.get(), entries, results));
    }
  }

  function takePage({ changes, cursor, epoch, serverTime }: Page): Batch {
    return {
      // Entities from a newer server are stored too, so that they are here once the app is updated.
      rows: (changes as Change[]).filter((change) => isNewer(rows.get(), change)),
      progress: { cursor, epoch, clockOffset: Date.parse(serverTime) - now(), pulledAt: now() },
    };
  }

  async function pushThenPull(): Promise<void> {
    await push();
    for (;;) {
      const page = pageSchema.parse(await transport.pull(progress.cursor));
      if (progress.epoch && progress.epoch !== page.epoch) {
        const afresh = { ...progress, epoch: page.epoch, cursor: undefined };
        await write(() => ({ ...sendAllAgain(queue.get(), rows.get(), now(), writer), progress: afresh }));
        return pushThenPull();
      }
      await write(() => takePage(page));
      if (!page.hasMore) return;
    }
  }

  // Callers share a sync that hasn't started yet, since it will see all of their changes.
  let waiting: Promise<void> | undefined;
  const sync = (): Promise<void> =>
    (waiting ??= exclusive(() => {
      waiting = undefined;
      return pushThenPull();
    }));

  absorb(await store.load());
  return {
    ...view,
    absorb,
    progress: () => progress,
    sync,
    discard: (entity, id) => write(() => discard(queue.get(), rows.get(), entity, id)),
    save: (edits, pace = (all, check) => all.map(check)) =>
      write(async () => {
        const changes = await pace(edits, changeMaker(view, now() + (progress.clockOffset ?? 0)));
        const edited = new Set(changes.map(nameOf));
        const mended = queue.get().filter((entry) => entry.refusal && edited.has(nameOf(entry)));
        return { queued: enqueue(changes, queue.get(), now(), writer), dequeued: mended.map(({ key }) => key) };
      }),
  };
}

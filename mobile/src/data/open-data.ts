import type { AnyRecord, Entity, SignedIn } from '@godwit/core/records';
import { type Edit, type Engine, NO_ROWS, openEngine, type Patch, type Queue, type Rows } from '@godwit/core/sync';
import { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand';

import { openSignedInClient } from '@/api/signed-in-client';
import { transportOver } from '@/api/transport';
import { openDeviceKey } from '@/device/device-key';
import { newId } from '@/device/ids';
import { openRecordStore } from '@/device/record-store';

import { DISK_FAILED } from './disk-failed';
import { type Files, openFiles } from './files/open-files';
import { openShelf } from './files/shelf';
import { withSealedFields } from './sealed-store';

export { DISK_FAILED };

const ROWS_KEY = ['rows'];
export const SYNC_KEY = ['sync'];

export type SyncState = {
  queue: Queue;
  /** Why the last sync failed. */
  trouble: 'unreachable' | 'disk' | null;
  /** When this device last finished a sync. */
  syncedAt?: number;
};

/** One signed-in person's data on this device. */
export type Data = {
  userId: string;
  api: AxiosInstance;
  engine: Engine;
  files: Files;
  queries: QueryClient;
  state: StoreApi<SyncState>;
  /** Calls back whenever any record may have changed. */
  subscribe: (onChange: () => void) => () => void;
  /** Each of these resolves once the change is on disk, and rejects with a RefusedError if it wasn't saved. */
  save: <E extends Entity>(entity: E, patch: Patch<E>) => Promise<void>;
  saveAll: (edits: Edit[]) => Promise<void>;
  remove: (entity: Entity, ...ids: string[]) => Promise<void>;
  /** Syncs now, and rejects if that fails. */
  sync: () => Promise<void>;
  /** Syncs in the background, and keeps trying. */
  syncSoon: () => void;
  close: () => Promise<void>;
  /** Removes everything of this person's from the device. */
  wipe: () => Promise<void>;
};

export function deletion(entity: Entity, id: string): Edit {
  return { entity, record: { id, deletedAt: new Date().toISOString() } };
}

export async function openData(serverUrl: string, user: SignedIn['user']): Promise<Data> {
  const api = openSignedInClient(serverUrl, user.id);
  const [key, records] = await Promise.all([openDeviceKey(user.id), openRecordStore(user.id)]);
  const store = withSealedFields(records, key);
  const state = createStore<SyncState>(() => ({ queue: [], trouble: null }));
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
  queries.setQueryDefaults(ROWS_KEY, { gcTime: Infinity, structuralSharing: false });
  const rows = (): Rows => queries.getQueryData<Rows>(ROWS_KEY) ?? NO_ROWS;

  const opening = openEngine({
    store: { load: store.load, commit: (batch) => store.commit(batch).catch(() => Promise.reject(DISK_FAILED)) },
    transport: transportOver(api),
    now: Date.now,
    rows: { get: rows, set: (changed) => queries.setQueryData(ROWS_KEY, changed) },
    queue: { get: () => state.getState().queue, set: (queue) => state.setState({ queue }) },
    writer: newId().slice(0, 8),
    exclusive: store.exclusive,
  });
  store.watch?.((batch) => void opening.then(({ absorb }) => absorb(batch)));
  const [engine, shelf] = await Promise.all([opening, openShelf(user.id, key)]);
  state.setState({ syncedAt: engine.progress().pulledAt });
  // The profile that came with signing in stands until the first pull brings it.
  engine.absorb({ rows: [{ entity: 'users', record: user as unknown as AnyRecord }] });

  const syncSoon = (): void => void queries.refetchQueries({ queryKey: SYNC_KEY });
  const saveAll = (edits: Edit[]): Promise<void> => engine.save(edits).then(syncSoon);

  function subscribe(onChange: () => void): () => void {
    const stopQueue = state.subscribe(onChange);
    const stopRows = queries.getQueryCache().subscribe(({ query }) => query.queryKey[0] === ROWS_KEY[0] && onChange());
    return () => {
      stopQueue();
      stopRows();
    };
  }

  async function sync(): Promise<void> {
    try {
      await engine.sync();
      state.setState({ trouble: null, syncedAt: engine.progress().pulledAt });
    } catch (error) {
      state.setState({ trouble: error === DISK_FAILED ? 'disk' : 'unreachable' });
      throw error;
    }
  }

  const files = openFiles({ api, engine, rows, shelf, subscribe, saveAll, sync });
  let closing: Promise<void> | undefined;

  async function close(): Promise<void> {
    files.stop();
    shelf.close();
    await store.close();
  }

  async function wipe(): Promise<void> {
    files.stop();
    await Promise.all([store.wipe(), shelf.wipe(), key.destroy()]);
  }

  return {
    userId: user.id,
    api,
    engine,
    files,
    queries,
    state,
    subscribe,
    save: (entity, record) => saveAll([{ entity, record } as Edit]),
    saveAll,
    remove: (entity, ...ids) => saveAll(ids.map((id) => deletion(entity, id))),
    sync,
    syncSoon,
    close: () => (closing ??= close()),
    wipe: () => (closing = wipe()),
  };
}

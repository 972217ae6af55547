/*
 * Photos and document files, on the device and on their way to and from the server.
 * - A file is on disk before the record that names it.
 * - A file that this device holds and the server lacks is uploaded, once the server has its record.
 * - A document's file is fetched ahead. A photo is fetched when it is first shown, and then kept.
 * - A file that no record names any more is removed.
 */
import {
  type Bytes,
  createTransfers,
  FILE_ENTITIES,
  type FileEntity,
  type FileKind,
  type FileOwner,
  type FileRef,
  filesOf,
  type TransferState,
  type Watch,
} from '@godwit/core/files';
import { RefusedError } from '@godwit/core/records';
import type { Edit, Patch, Rows } from '@godwit/core/sync';
import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { fetchFile, sendFile } from '@/api/media';
import { newId } from '@/device/ids';

import type { Data } from '../open-data';
import type { Shelf } from './shelf';

// Another browser tab may be between writing a file and saving its record.
const STRAY_GRACE_MS = 60_000;

const NOT_SENT_YET = new RefusedError({
  code: 'not_uploaded',
  message: 'This file hasn’t arrived yet. Open Godwit on the device that added it, with a connection.',
});

export type FilesState = {
  /** Each living record's files, by its id. */
  named: ReadonlyMap<string, FileRef[]>;
  held: ReadonlySet<string>;
  /** What this device still has to upload, and how many it has uploaded since there was last none. */
  unsent: FileRef[];
  sentCount: number;
  uploads: TransferState;
};

export type Files = {
  state: StoreApi<FilesState>;
  /** Keeps the bytes under a new `fileId`, then saves the record with it. If that fails, nothing is kept. */
  save: <E extends FileEntity>(
    entity: E,
    patch: Patch<E>,
    contents: Record<E extends 'photos' ? FileKind : 'file', Bytes>,
  ) => Promise<void>;
  /** From this device if it holds the file, and otherwise from the server. */
  read: (entity: FileEntity, record: FileOwner) => Promise<Bytes>;
  /** An address for one of a photo's files. */
  uriOf: (file: FileRef, signal?: AbortSignal) => Promise<string>;
  /** Tries every waiting or failed transfer now. */
  retry: () => void;
  stop: () => void;
};

type Parts = Pick<Data, 'api' | 'engine' | 'subscribe' | 'saveAll' | 'sync'> & { rows: () => Rows; shelf: Shelf };

const namesOf = (files: FileRef[]): string[] => files.map(({ name }) => name);

export function openFiles({ api, engine, rows, shelf, subscribe, saveAll, sync }: Parts): Files {
  const state = createStore<FilesState>(() => ({
    named: new Map(),
    held: new Set(),
    unsent: [],
    sentCount: 0,
    uploads: { failed: new Map() },
  }));
  // Uploaded, but with no path until the next pull.
  const justSent = new Set<string>();
  let all: FileRef[] = [];
  let surveyed: unknown[] = [];

  const isHeld = ({ name }: { name: string }): boolean => shelf.held.getState().names.has(name);
  const whenOnline = (files: FileRef[]): FileRef[] => (onlineManager.isOnline() ? files : []);

  async function download(file: FileRef, watch?: Partial<Watch>): Promise<Bytes> {
    if (!file.path) throw NOT_SENT_YET;
    return fetchFile(api, file.path, watch);
  }

  const uploads = createTransfers({
    exclusive: shelf.turnsAt('uploads'),
    onChange: (changed) => state.setState({ uploads: changed }),
    due: () =>
      whenOnline(state.getState().unsent).filter(({ entity, recordId, fileId }) => {
        const stored = rows()[entity].get(recordId);
        return stored?.syncedAt && stored.fileId === fileId;
      }),
    async move(file, watch) {
      await sendFile(api, file, await shelf.read(file), watch);
      justSent.add(file.name);
      takeStock(1);
      sync().then(
        () => justSent.delete(file.name) && takeStock(),
        () => undefined,
      );
    },
  });

  const fetchesAhead = createTransfers({
    exclusive: shelf.turnsAt('downloads'),
    onChange() {},
    due: () => whenOnline(all).filter((file) => file.entity === 'documents' && file.path && !isHeld(file)),
    move: async (file, watch) => shelf.keep(file, await download(file, watch)),
  });

  function takeStock(newlySent = 0): void {
    const unsent = all.filter((file) => !file.path && isHeld(file) && !justSent.has(file.name));
    const sentCount = unsent.length > 0 ? state.getState().sentCount + newlySent : 0;
    state.setState({ held: shelf.held.getState().names, unsent, sentCount });
    uploads.wake();
    fetchesAhead.wake();
  }

  function dropUnnamed(names: string[]): void {
    const wanted = new Set(namesOf(all));
    for (const name of names) if (!wanted.has(name) && isHeld({ name })) void shelf.drop(name);
  }

  function survey(): void {
    const sources = FILE_ENTITIES.flatMap((entity): unknown[] => [engine.list(entity), rows()[entity]]);
    if (shallow(sources, surveyed)) return;
    surveyed = sources;
    const named = new Map<string, FileRef[]>();
    for (const entity of FILE_ENTITIES) {
      const stored = rows()[entity];
      for (const record of engine.list(entity)) named.set(record.id, filesOf(entity, record, stored.get(record.id)));
    }
    const before = all;
    all = [...named.values()].flat();
    dropUnnamed(namesOf(before));
    state.setState({ named });
    takeStock();
  }

  function retry(): void {
    uploads.retry();
    fetchesAhead.retry();
  }

  survey();
  const foundAtLaunch = [...shelf.held.getState().names];
  const straySweep = setTimeout(() => dropUnnamed(foundAtLaunch), STRAY_GRACE_MS);
  const stops = [
    subscribe(survey),
    shelf.held.subscribe(() => takeStock()),
    onlineManager.subscribe((online) => online && retry()),
    uploads.stop,
    fetchesAhead.stop,
    () => clearTimeout(straySweep),
  ];

  return {
    state,
    retry,
    stop: () => stops.forEach((stop) => stop()),
    async save(entity, patch, contents) {
      const record = { ...patch, fileId: newId() };
      const files = filesOf(entity, record);
      try {
        for (const file of files) await shelf.keep(file, (contents as Record<FileKind, Bytes>)[file.kind]);
        await saveAll([{ entity, record } as Edit]);
      } catch (error) {
        dropUnnamed(namesOf(files));
        throw error;
      }
    },
    async read(entity, record) {
      const file = filesOf(entity, record, rows()[entity].get(record.id)).find(({ kind }) => kind === 'file');
      if (!file) throw NOT_SENT_YET;
      const kept = isHeld(file) && (await shelf.read(file).catch(() => undefined));
      if (kept) return kept;
      const bytes = await download(file);
      // A full disk is no reason not to show it.
      await shelf.keep(file, bytes).catch(() => undefined);
      return bytes;
    },
    async uriOf(file, signal) {
      if (!isHeld(file)) await shelf.keep(file, await download(file, { signal }));
      return shelf.uriOf(file.name);
    },
  };
}

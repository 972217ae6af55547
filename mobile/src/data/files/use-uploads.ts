import type { FileOwner, FileRef } from '@godwit/core/files';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useData } from '../context';
import type { FilesState } from './open-files';

export type FileStatus = {
  /** `uploading` and `failed` belong to the device that has the file. Others see `pending` until the server has it. */
  state: 'pending' | 'uploading' | 'done' | 'failed';
  /** From 0 to 1. */
  progress: number;
  /** Why it failed, as a sentence. */
  reason?: string;
  /** Whether this device holds the full file. */
  held: boolean;
};

type Uploads = {
  /** How many photos and documents this device has yet to upload, the failed ones included. */
  waiting: number;
  failed: number;
  /** From 0 to 1, since there was last nothing to upload. */
  progress: number;
  /** Why the first of the failed ones failed. */
  reason?: string;
};

const countRecords = (files: FileRef[]): number => new Set(files.map(({ recordId }) => recordId)).size;

function statusOf({ named, held, unsent, uploads }: FilesState, id: string): FileStatus | undefined {
  const files = named.get(id) ?? [];
  const full = files.find(({ kind }) => kind === 'file');
  if (!full) return undefined;
  const status = { held: held.has(full.name), progress: 0 };
  const missing = files.filter((file) => !file.path && (!held.has(file.name) || unsent.includes(file)));
  if (missing.length === 0) return { ...status, state: 'done', progress: 1 };

  const { moving, failed } = uploads;
  if (missing.some(({ name }) => name === moving?.name)) {
    return { ...status, state: 'uploading', progress: moving?.name === full.name ? moving.fraction : 0 };
  }
  const reason = missing.map(({ name }) => failed.get(name)?.message).find(Boolean);
  return { ...status, state: reason ? 'failed' : 'pending', reason };
}

function uploadsOf({ unsent, sentCount, uploads: { moving, failed } }: FilesState): Uploads {
  const refused = unsent.filter(({ name }) => failed.has(name));
  const underWay = unsent.some(({ name }) => name === moving?.name) ? (moving?.fraction ?? 0) : 0;
  return {
    waiting: countRecords(unsent),
    failed: countRecords(refused),
    progress: unsent.length > 0 ? (sentCount + underWay) / (sentCount + unsent.length) : 1,
    reason: failed.get(refused[0]?.name)?.message,
  };
}

/** How a photo's or a document's upload stands. Nothing for a record with no file. */
export function useFileStatus(record: FileOwner | undefined): FileStatus | undefined {
  const select = useShallow((state: FilesState) => statusOf(state, record?.id ?? ''));
  return useStore(useData().files.state, select);
}

/** How all of this device's uploads stand. `useData().files.retry()` tries the failed ones again. */
export function useUploads(): Uploads {
  return useStore(useData().files.state, useShallow(uploadsOf));
}

/** Whether every file that these records name is on this device. */
export function useHoldsAllFiles(records: readonly FileOwner[]): boolean {
  return useStore(useData().files.state, ({ named, held }) =>
    records.every(({ id }) => named.get(id)?.every(({ name }) => held.has(name))),
  );
}

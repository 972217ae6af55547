import type { Bytes } from '@godwit/core/files';
import type { Turns } from '@godwit/core/sync';

/** One person's photos and document files on this device. */
export type FileStore = {
  names: () => Promise<string[]>;
  /** Writes all of the file or none of it, and resolves once it is on disk. */
  write: (name: string, bytes: Bytes) => Promise<void>;
  read: (name: string) => Promise<Bytes>;
  /** An address that an image can load the file from. */
  uriOf: (name: string) => Promise<string>;
  remove: (name: string) => Promise<void>;
  /** Takes turns at a job with other browser tabs. */
  turnsAt: (job: string) => Turns;
  /** Calls back when another browser tab has written or removed a file. */
  watch?: (onChange: (name: string, held: boolean) => void) => void;
  close: () => void;
  /** Closes the store and removes it from the device. */
  wipe: () => Promise<void>;
};

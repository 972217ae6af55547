import type { Batch, Store, Turns } from '@godwit/core/sync';

/** One person's rows and queue on this device. */
export type RecordStore = Store & {
  exclusive: Turns;
  /** Calls back with what another browser tab has written. */
  watch?: (onWrite: (batch: Batch) => void) => void;
  close: () => Promise<void>;
  /** Closes the store and removes it from the device. */
  wipe: () => Promise<void>;
};

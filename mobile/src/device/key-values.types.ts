import type { StateStorage } from 'zustand/middleware';

/** Small settings that are read before the first frame. */
export type KeyValues = StateStorage & {
  /** Calls back when another browser tab changes a key. */
  watch?: (key: string, onChange: () => void) => void;
};

import type { Bytes } from '@godwit/core/files';

/** An AES-256-GCM key that never leaves this device. `place` says where a value belongs, so that it opens nowhere else. */
export type DeviceKey = {
  /** True if it was made just now, in which case nothing sealed earlier can be opened. */
  isNew: boolean;
  seal: (place: string, plain: Bytes) => Promise<Bytes>;
  unseal: (place: string, sealed: Bytes) => Promise<Bytes>;
  destroy: () => Promise<void>;
};

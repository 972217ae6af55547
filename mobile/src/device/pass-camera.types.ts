import type { ComponentType } from 'react';

export type PassCamera = {
  /** Resolves to whether the person allows it. */
  ask: () => Promise<boolean>;
  /** Fills its parent, and calls back for as long as a barcode is in sight. */
  Viewfinder: ComponentType<{ onRead: (text: string) => void }>;
};

import type { ReactNode } from 'react';

export type SortableListProps<T extends { id: string }> = {
  rows: readonly T[];
  /** Names a row in its handle's label. */
  nameOf: (row: T) => string;
  /** Put `handle` somewhere in the row. It drags, takes the up and down keys, and has move actions for screen readers. */
  renderRow: (row: T, handle: ReactNode) => ReactNode;
  onMove: (id: string, toIndex: number) => void;
  gap?: number;
};

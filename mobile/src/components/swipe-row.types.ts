import type { ReactNode } from 'react';

export type SwipeRowProps = {
  /** Names the row in its buttons' labels. */
  name: string;
  onDelete: () => void;
  /** Opens the row's whole menu, where it has one. */
  onMore?: () => void;
  children: ReactNode;
};

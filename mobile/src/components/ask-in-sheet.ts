import type { ReactNode } from 'react';

import { closeSheet, type Sheet, showSheet } from './sheet';

/** Opens a sheet, and resolves to the answer that its content gives, or to nothing if it is closed first. */
export function askInSheet<T>(
  heading: Pick<Sheet, 'title' | 'detail' | 'closeLabel'>,
  content: (answer: (value: T) => void) => ReactNode,
): Promise<T | undefined> {
  return new Promise((resolve) => {
    const answer = (value: T): void => {
      resolve(value);
      closeSheet();
    };
    showSheet({ ...heading, onClose: () => resolve(undefined), content: content(answer) });
  });
}

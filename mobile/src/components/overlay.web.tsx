import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './overlay.types';

/** Covers the page. It holds the keyboard's focus and gives it back, and Escape closes it. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { onDismissKey } from '@/device/dismiss-key';

import type { OverlayProps } from './overlay.types';

/** Covers its parent. It is not a system modal, because iOS can't open a picker or the share sheet while one is closing. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useEffect(() => onDismissKey(onClose), [onClose]);
  return (
    <View role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

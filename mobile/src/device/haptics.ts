import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptic } from './haptics.types';

const PLAY: Record<Haptic, () => Promise<void>> = {
  action: () => impactAsync(ImpactFeedbackStyle.Light),
  choice: selectionAsync,
  warning: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function feel(haptic: Haptic): void {
  // A tablet with no motor refuses, and nothing is lost by that.
  PLAY[haptic]().catch(() => undefined);
}

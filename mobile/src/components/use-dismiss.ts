import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { onDismissKey } from '@/device/dismiss-key';

/** While something is `open` on the screen in front, Escape or Android's back button closes it. */
export function useDismiss(open: boolean, close: () => void): void {
  const listening = useIsFocused() && open;
  const dismiss = useEffectEvent(close);
  useEffect(() => (listening ? onDismissKey(() => dismiss()) : undefined), [listening]);
}

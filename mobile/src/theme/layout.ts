import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

/** From these widths come columns and an icon rail, then the sidebar, then a second pane. */
const BREAKPOINTS = { tablet: 768, desktop: 1024, split: 1180 } as const;

function watchWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsAtLeast(size: keyof typeof BREAKPOINTS): boolean {
  return useSyncExternalStore(watchWindow, () => Dimensions.get('window').width >= BREAKPOINTS[size]);
}

/** A wide browser window, where navigation moves to the side and forms open as dialogs. */
export function useIsWideBrowser(): boolean {
  return useIsAtLeast('tablet') && process.env.EXPO_OS === 'web';
}

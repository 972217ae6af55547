import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

/** From these widths come columns and an icon rail, then the sidebar, then a second pane. */
const BREAKPOINTS = { tablet: 768, desktop: 1024, split: 1180 } as const;

const WIDEST_PHONE = 500;

/** A phone on its side is wide, but too short for a sidebar. This goes by the screen, since a keyboard makes the window short too. */
function isPhone(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) <= WIDEST_PHONE;
}

function watchWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsAtLeast(size: keyof typeof BREAKPOINTS): boolean {
  return useSyncExternalStore(watchWindow, () => !isPhone() && Dimensions.get('window').width >= BREAKPOINTS[size]);
}

/** A wide browser window, where navigation moves to the side and forms open as dialogs. */
export function useIsWideBrowser(): boolean {
  return useIsAtLeast('tablet') && process.env.EXPO_OS === 'web';
}

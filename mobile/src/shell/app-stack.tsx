import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { isFormRoute } from './form-routes';
import { Page } from './page';
import { useScreensAhead } from './screen-named';

// The navigator then hides nothing, and `Page` decides what shows.
const IN_A_BROWSER: NativeStackNavigationOptions = { presentation: 'transparentModal' };
// Not a system modal: that would sit above the sheet, the toast and the keyboard's padding.
const AS_SHEET: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 240 };

export function AppStack(): ReactNode {
  useScreensAhead(true);
  return (
    <Stack
      screenLayout={({ children }) => <Page>{children}</Page>}
      screenOptions={({ route }) => ({
        headerShown: false,
        // On iOS 26 a swipe anywhere would go back, and take the place of a row's, a photo's or a map's.
        fullScreenGestureEnabled: false,
        ...(process.env.EXPO_OS === 'web' ? IN_A_BROWSER : isFormRoute(route) && AS_SHEET),
      })}
    />
  );
}

import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useSession } from '@/api/session';
import { keepAppOffline } from '@/device/app-updates';
import { GestureRoot } from '@/device/gesture-root';
import { share } from '@/device/share';
import { ThemeRoot } from '@/theme/theme-root';

import { offerUpdate } from './banner';
import { useScreensAhead } from './screen-named';
import { WindowTitle } from './window-title';

export function RootLayout(): ReactNode {
  const signedIn = useSession(({ user }) => user !== null);
  // While someone reads their mail, so that they can go offline as soon as they are in.
  useScreensAhead(!signedIn);
  useEffect(() => {
    share.clearCopies();
    keepAppOffline(offerUpdate);
  }, []);

  return (
    <ThemeRoot>
      <WindowTitle />
      <GestureRoot style={styles.fill}>
        {/* One for the whole app, at the top of the window where it measures right. Edge-to-edge Android needs it too. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
            <Stack.Protected guard={signedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!signedIn}>
              <Stack.Screen name="(auth)/sign-in" />
            </Stack.Protected>
          </Stack>
        </KeyboardAvoidingView>
      </GestureRoot>
    </ThemeRoot>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

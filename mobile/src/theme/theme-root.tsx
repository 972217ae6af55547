import Feather from '@expo/vector-icons/Feather';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { colourWindow } from '@/device/window-colours';

import { PaletteContext, useThemeChoice } from './theme';
import { FONTS, PALETTES } from './tokens';

const FONT_FILES = {
  [FONTS[400]]: Geist_400Regular,
  [FONTS[500]]: Geist_500Medium,
  [FONTS[600]]: Geist_600SemiBold,
  [FONTS[700]]: Geist_700Bold,
  [FONTS.mono]: GeistMono_600SemiBold,
  ...Feather.font,
};

void preventAutoHideAsync();

/** Gives its children the palette and the fonts, and holds the splash screen until it can. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const { choice } = useThemeChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colours = PALETTES[choice === 'system' ? system : choice];
  const [loaded, failed] = useFonts(FONT_FILES);
  // A browser swaps fonts in as they arrive, so only a phone has to wait.
  const ready = loaded || failed !== null || process.env.EXPO_OS === 'web';

  useEffect(() => colourWindow(colours, choice), [colours, choice]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <PaletteContext value={colours}>
      <StatusBar style={colours.scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider
        value={{
          ...DefaultTheme,
          dark: colours.scheme === 'dark',
          colors: { ...DefaultTheme.colors, background: colours.page },
        }}
      >
        {ready && children}
      </ThemeProvider>
    </PaletteContext>
  );
}

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { createRemembered } from '@/device/remembered';

import { type Palette, PALETTES, type ThemeChoice } from './tokens';

export const useThemeChoice = createRemembered<{ choice: ThemeChoice }>('theme', { choice: 'system' });

export function chooseTheme(choice: ThemeChoice): void {
  useThemeChoice.setState({ choice });
}

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function useColours(): Palette {
  return use(PaletteContext);
}

/** Makes a hook for styles that are written as a function of the palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(write: (colours: Palette) => T): () => T {
  const sheets = new Map<Palette, T>();
  function sheetFor(colours: Palette): T {
    const sheet = sheets.get(colours) ?? StyleSheet.create(write(colours));
    sheets.set(colours, sheet);
    return sheet;
  }
  return function useStyles(): T {
    return sheetFor(useColours());
  };
}

import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Palette, ThemeChoice } from '@/theme/tokens';

/** Colours what the system draws around the app: the keyboard, the pickers and the window behind. */
export function colourWindow(colours: Palette, choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(colours.page);
}

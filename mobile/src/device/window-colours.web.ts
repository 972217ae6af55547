import type { Palette, ThemeChoice } from '@/theme/tokens';

/** Colours what the browser draws around the app: its bars, the scrollbars and the focus ring. */
export function colourWindow(colours: Palette, _choice: ThemeChoice): void {
  const { style } = document.documentElement;
  style.background = colours.page;
  style.colorScheme = colours.scheme;
  style.setProperty('--focus', colours.primary);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colours.page);
}

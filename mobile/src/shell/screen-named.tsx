import type { ComponentType } from 'react';

import * as screens from './screens';

export function screenNamed(name: keyof typeof screens): ComponentType {
  return screens[name];
}

/** A phone has every screen already. */
export function useScreensAhead(_wanted: boolean): void {}

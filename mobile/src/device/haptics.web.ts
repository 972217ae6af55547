import type { Haptic } from './haptics.types';

/** Browsers stay still. */
export function feel(_haptic: Haptic): void {}

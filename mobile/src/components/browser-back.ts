import type { OnBack } from './browser-back.types';

/** A phone's Back goes through the navigator, which asks the screen first. */
export function useBrowserBack(_wanted: boolean, _onBack: OnBack): void {}

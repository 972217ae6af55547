/** A phone has the whole app already, and its store brings new versions. */
export function keepAppOffline(_onUpdateReady: (install: () => void) => void): void {}

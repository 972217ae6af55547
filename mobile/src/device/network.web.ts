/** The browser's own events, which NetInfo ignores wherever `navigator.connection` exists. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const listening = new AbortController();
  for (const type of ['online', 'offline']) {
    window.addEventListener(type, () => onChange(navigator.onLine), { signal: listening.signal });
  }
  onChange(navigator.onLine);
  return () => listening.abort();
}

import { Workbox } from 'workbox-window';

/**
 * Starts the service worker, which keeps every file of the app.
 * A new version waits until the person takes it up or closes every tab, so no page ever mixes two versions.
 */
export function keepAppOffline(onUpdateReady: (install: () => void) => void): void {
  // The build adds this tag along with the worker.
  const address = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]')?.content;
  if (!address || !('serviceWorker' in navigator)) return;

  const workbox = new Workbox(address);
  let chosenHere = false;
  let hadWorker = navigator.serviceWorker.controller !== null;
  workbox.addEventListener('waiting', () =>
    onUpdateReady(() => {
      chosenHere = true;
      workbox.messageSkipWaiting();
    }),
  );
  workbox.addEventListener('controlling', () => {
    if (chosenHere) window.location.reload();
    // Another tab took the new version up.
    else if (hadWorker) onUpdateReady(() => window.location.reload());
    hadWorker = true;
  });
  // Both fail with no network, and are tried again on the next visit.
  workbox.register().catch(() => undefined);
  document.addEventListener('visibilitychange', () => document.hidden || workbox.update().catch(() => undefined));
}

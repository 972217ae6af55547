// The router follows a browser's Back and Forward without asking the screen, and a page can't cancel them.
// So the move is hidden from the router, and undone.
import { usePathname } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';

import type { OnBack } from './browser-back.types';

type Entry = [state: unknown, title: string, url: string];
type Hold = { path: string; entry: Entry; onBack: OnBack };

/** The latest has the say: a sheet, before the form under it. */
let holds: Hold[] = [];

const entryNow = (): Entry => [history.state, '', location.href];

function release(hold: Hold): void {
  holds = holds.filter((other) => other !== hold);
}

// Added as the script loads, since Chromium calls a window's listeners in that order, capturing or not.
window.addEventListener('popstate', (event) => {
  const hold = holds.at(-1);
  if (!hold) return;
  if (location.pathname === hold.path) {
    // The router's own move, which brings the address up to date with the screen.
    for (const each of holds) each.entry = entryNow();
    return;
  }
  event.stopImmediatePropagation();
  history.pushState(...hold.entry);
  hold.onBack(() => {
    release(hold);
    history.back();
  });
});

export function useBrowserBack(wanted: boolean, onBack: OnBack): void {
  const path = usePathname();
  const tell = useEffectEvent(onBack);

  // At once, since the router throws if a screen starts guarding just after Back has removed it.
  useLayoutEffect(() => {
    if (!wanted) return undefined;
    const hold: Hold = { path, entry: entryNow(), onBack: (carryOn) => tell(carryOn) };
    holds.push(hold);
    // The router writes a new screen's entry just after showing it.
    setTimeout(() => (hold.entry = entryNow()));
    return () => release(hold);
  }, [wanted, path]);
}

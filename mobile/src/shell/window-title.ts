import { usePathname } from 'expo-router';
import { useEffect } from 'react';

// By the start of the address. A record's own name would stay in the browser's history after signing out.
const TITLES: Record<string, string | undefined> = {
  '': 'Map',
  about: 'About',
  account: 'Account',
  attractions: 'Itinerary',
  checklists: 'Checklists',
  documents: 'Documents',
  export: 'Export & Share',
  flights: 'Flight',
  import: 'Import',
  more: 'More',
  photos: 'Photos',
  routes: 'Route',
  'sign-in': 'Sign in',
  stats: 'Stats',
  stops: 'Itinerary',
  templates: 'Checklists',
  timeline: 'Timeline',
  trips: 'Trips',
};

/** Names a browser's tab after the screen. It is a component, so that a move redraws nothing else. */
export function WindowTitle(): null {
  const title = TITLES[usePathname().split('/')[1]];
  useEffect(() => {
    if (process.env.EXPO_OS === 'web') document.title = typeof title === 'string' ? `${title} · Godwit` : 'Godwit';
  }, [title]);
  return null;
}

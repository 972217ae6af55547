import type { Href } from 'expo-router';

import type { IconName } from '@/components/icon';
import { useExpiringCount } from '@/documents/use-expiring-count';

export type Section = {
  route: string;
  href: Href & string;
  label: string;
  icon: IconName;
  /** How many things there need attention. */
  badge?: number;
};

/** The app's main sections, for the tab bar and the sidebar alike. */
export function useSections(): Section[] {
  return [
    { route: 'index', href: '/', label: 'Map', icon: 'globe' },
    { route: 'timeline', href: '/timeline', label: 'Timeline', icon: 'clock' },
    { route: 'trips', href: '/trips', label: 'Trips', icon: 'briefcase' },
    { route: 'stats', href: '/stats', label: 'Stats', icon: 'bar-chart-2' },
    { route: 'more', href: '/more', label: 'More', icon: 'more-horizontal', badge: useExpiringCount() },
  ];
}

import type { ReactNode } from 'react';

import { TripChecklists } from '@/checklists/trip-checklists';

import { SectionScroller } from './section-scroller';
import { useTrip } from './trip-context';

export function ChecklistsSection(): ReactNode {
  return (
    <SectionScroller>
      <TripChecklists tripId={useTrip().id} />
    </SectionScroller>
  );
}

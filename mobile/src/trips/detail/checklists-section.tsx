import { inTrip } from '@godwit/core/trips';
import type { ReactNode } from 'react';

import { addChecklist, byName } from '@/checklists/actions';
import { ChecklistRow } from '@/checklists/checklist-row';
import { useData } from '@/data/context';
import { useRecords } from '@/data/records';

import { SectionActions } from './section-actions';
import { SectionList } from './section-list';
import { useTrip } from './trip-context';

const EMPTY = {
  icon: 'check-square',
  title: 'No checklists yet',
  message: 'Make a packing list, and share it with whoever’s coming.',
} as const;

export function ChecklistsSection(): ReactNode {
  const data = useData();
  const tripId = useTrip().id;
  const checklists = [...inTrip(useRecords('checklists'), tripId)].sort(byName);
  return (
    <SectionList
      rows={checklists}
      keyOf={({ id }) => id}
      renderRow={(checklist) => <ChecklistRow checklist={checklist} />}
    >
      <SectionActions
        empty={checklists.length === 0 && EMPTY}
        add={{ label: 'Add checklist', onPress: () => addChecklist(data, tripId) }}
      />
    </SectionList>
  );
}

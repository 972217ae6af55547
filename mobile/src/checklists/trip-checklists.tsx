import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useData } from '@/data/context';
import { useRecords } from '@/data/records';

import { addChecklist, byName } from './actions';
import { ChecklistRow } from './checklist-row';

/** The Checklists section of a trip. */
export function TripChecklists({ tripId }: { tripId: string }): ReactNode {
  const data = useData();
  const checklists = useRecords('checklists')
    .filter((checklist) => checklist.tripId === tripId)
    .sort(byName);
  return (
    <Column gap={12}>
      {checklists.length === 0 && (
        <Text colour="secondary">Make a packing list, and share it with whoever’s coming.</Text>
      )}
      <RowGroup>
        {checklists.map((checklist) => (
          <ChecklistRow key={checklist.id} checklist={checklist} />
        ))}
      </RowGroup>
      <Button kind="outlined" icon="plus" label="Add checklist" onPress={() => addChecklist(data, tripId)} />
    </Column>
  );
}

import { groupDocuments, validityOf, WORDING } from '@godwit/core/documents';
import { joinDetails } from '@godwit/core/format';
import { expiresTooSoon, inTrip } from '@godwit/core/trips';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useRecords } from '@/data/records';
import { useToday } from '@/data/today';
import { DocumentRow } from '@/documents/document-row';

import { askToLink } from '../link-sheet';
import { SectionList } from './section-list';
import { useTrip } from './trip-context';

export function DocumentsSection(): ReactNode {
  const today = useToday();
  const documents = useRecords('documents');
  const trip = useTrip();
  const tripId = trip.id;
  const [own, loose] = [tripId, null].map((id) => groupDocuments(inTrip(documents, id), today).flat());

  const link = (): void =>
    askToLink({
      entity: 'documents',
      tripId,
      rows: loose,
      optionOf: (document) => ({
        id: document.id,
        title: document.title,
        detail: joinDetails(WORDING[document.type].name, validityOf(document, today)),
      }),
    });

  return (
    <SectionList
      rows={own}
      keyOf={({ id }) => id}
      warningOf={(document) => expiresTooSoon(trip, document, today) && 'Expires before this trip ends'}
      empty="Keep this trip’s tickets, bookings and visas here."
      renderRow={(document) => <DocumentRow document={document} />}
    >
      <Button
        kind="outlined"
        icon="plus"
        label="Add document"
        onPress={() => router.push({ pathname: '/documents/edit', params: { tripId } })}
      />
      {loose.length > 0 && <Button kind="text" icon="link" label="Link from your documents" onPress={link} />}
    </SectionList>
  );
}

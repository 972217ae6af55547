import { groupDocuments, validityOf, WORDING } from '@godwit/core/documents';
import { joinDetails } from '@godwit/core/format';
import { expiresTooSoon, inTrip } from '@godwit/core/trips';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useRecords } from '@/data/records';
import { useToday } from '@/data/today';
import { DocumentRow } from '@/documents/document-row';

import { askToLink } from '../link-sheet';
import { SectionActions } from './section-actions';
import { SectionList } from './section-list';
import { useTrip } from './trip-context';

const EMPTY = {
  icon: 'shield',
  title: 'No documents yet',
  message: 'Keep its tickets, bookings and visas here, ready with no signal.',
} as const;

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
      renderRow={(document) => <DocumentRow document={document} />}
    >
      <SectionActions
        empty={own.length === 0 && EMPTY}
        add={{ label: 'Add document', onPress: () => router.push({ pathname: '/documents/edit', params: { tripId } }) }}
        link={loose.length > 0 && { label: 'Link from your documents', onPress: link }}
      />
    </SectionList>
  );
}

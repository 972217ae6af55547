import { formatDateRange } from '@godwit/core/format';
import type { Trip } from '@godwit/core/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from './list-row';

/** A row that opens the trip that a flight or a document belongs to. */
export function TripLink({ trip: { id, name, startDate, endDate } }: { trip: Trip }): ReactNode {
  return (
    <ListRow
      icon="briefcase"
      title={name}
      detail={formatDateRange(startDate, endDate)}
      onPress={() => router.push(`/trips/${id}`)}
    />
  );
}

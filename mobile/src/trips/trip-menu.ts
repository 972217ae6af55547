import { formatDateRange } from '@godwit/core/format';
import type { Trip } from '@godwit/core/records';

import { showMenu } from '@/components/menu';
import { openTab } from '@/components/navigation';

import { editTrip } from './actions';
import { useDeleteTrip } from './delete-trip';

export function useTripMenu(): (trip: Trip, onDeleted?: () => void) => void {
  const deleteTrip = useDeleteTrip();
  return (trip, onDeleted) =>
    showMenu({
      title: trip.name,
      detail: formatDateRange(trip.startDate, trip.endDate),
      actions: [
        { label: 'Edit trip', icon: 'edit-2', onPress: () => editTrip(trip.id) },
        { label: 'Show on map', icon: 'globe', onPress: () => openTab({ pathname: '/', params: { trip: trip.id } }) },
        {
          label: 'Delete trip',
          icon: 'trash-2',
          danger: true,
          onPress: async () => (await deleteTrip(trip)) && onDeleted?.(),
        },
      ],
    });
}

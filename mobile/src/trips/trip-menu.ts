import { formatDateRange } from '@godwit/core/format';
import type { Trip } from '@godwit/core/records';
import { router } from 'expo-router';

import { showMenu } from '@/components/menu';

import { editTrip } from './actions';
import { useDeleteTrip } from './delete-trip';

function showOnMap(trip: string): void {
  const map = { pathname: '/', params: { trip } } as const;
  if (router.canDismiss()) router.dismissTo(map);
  else router.navigate(map);
}

export function useTripMenu(): (trip: Trip, onDeleted?: () => void) => void {
  const deleteTrip = useDeleteTrip();
  return (trip, onDeleted) =>
    showMenu({
      title: trip.name,
      detail: formatDateRange(trip.startDate, trip.endDate),
      actions: [
        { label: 'Edit trip', icon: 'edit-2', onPress: () => editTrip(trip.id) },
        { label: 'Show on map', icon: 'globe', onPress: () => showOnMap(trip.id) },
        {
          label: 'Delete trip',
          icon: 'trash-2',
          danger: true,
          onPress: async () => (await deleteTrip(trip)) && onDeleted?.(),
        },
      ],
    });
}

import { formatDateRange } from '@godwit/core/format';
import type { Trip } from '@godwit/core/records';
import type { ReactNode } from 'react';

import { useRecords } from '@/data/records';

import type { Bound } from './field';
import { showMenu } from './menu';
import { PickerField } from './picker-field';

type TripChoice = {
  trips: readonly Trip[];
  chosen: string | null | undefined;
  none: string;
  onChoose: (id: string | null) => unknown;
};

/** Opens a menu of trips, the latest first. */
export function chooseTrip({ trips, chosen, none, onChoose }: TripChoice): void {
  const latestFirst = [...trips].sort((a, b) => b.startDate.localeCompare(a.startDate));
  showMenu({
    title: 'Choose a trip',
    actions: [
      { label: none, selected: !chosen, onPress: () => onChoose(null) },
      ...latestFirst.map(({ id, name, startDate, endDate }) => ({
        label: name,
        detail: formatDateRange(startDate, endDate),
        selected: id === chosen,
        onPress: () => onChoose(id),
      })),
    ],
  });
}

/** A form's linked trip. It is left out while there are no trips. */
export function TripField({ value, onChange, error }: Bound<string | null | undefined, string | null>): ReactNode {
  const trips = useRecords('trips');
  if (trips.length === 0) return null;
  return (
    <PickerField
      label="Trip"
      optional
      error={error}
      placeholder="No trip"
      shown={trips.find(({ id }) => id === value)?.name}
      onPress={() => chooseTrip({ trips, chosen: value, none: 'No trip', onChoose: onChange })}
    />
  );
}

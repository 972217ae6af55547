import { type ExportRange, rangeErrors } from '@godwit/core/export';
import { type Log, yearsOf } from '@godwit/core/flights';
import type { Trip } from '@godwit/core/records';
import type { ReactNode } from 'react';

import { DateField } from '@/components/date-field';
import { SideBySide } from '@/components/form-layout';
import { showMenu } from '@/components/menu';
import { PickerField } from '@/components/picker-field';
import { Segmented } from '@/components/segmented';
import { Column } from '@/components/stack';
import { chooseTrip } from '@/components/trip-field';
import { useRecords } from '@/data/records';

const KINDS = { all: 'All time', year: 'Year', dates: 'Dates' };

const rangeOfTrip = (trip: Trip | undefined): ExportRange =>
  trip ? { kind: 'trip', id: trip.id, name: trip.name } : { kind: 'all' };

type Props = { range: ExportRange; onChange: (range: ExportRange) => void; log: Log };

/** Offers the years and trips that have flights. Each starts at the latest that has been flown. */
export function RangeFields({ range, onChange, log }: Props): ReactNode {
  const errors = rangeErrors(range);
  const years = yearsOf(log.legs);
  const tripIds = new Set(log.legs.map(({ flight }) => flight.tripId));
  const trips = useRecords('trips')
    .filter(({ id }) => tripIds.has(id))
    .sort((a, b) => b.startDate.localeCompare(a.startDate));
  const firstOfKind: Record<string, ExportRange> = {
    all: { kind: 'all' },
    year: { kind: 'year', year: log.flown.at(-1)?.year ?? years[0] },
    dates: { kind: 'dates' },
    trip: rangeOfTrip(trips.find(({ startDate }) => startDate <= log.today) ?? trips[0]),
  };
  const chooseYear = (chosen: number): void =>
    showMenu({
      title: 'Choose a year',
      actions: years.map((year) => ({
        label: String(year),
        selected: year === chosen,
        onPress: () => onChange({ kind: 'year', year }),
      })),
    });
  const onChoose = (id: string | null): void => onChange(rangeOfTrip(trips.find((trip) => trip.id === id)));

  return (
    <Column gap={16}>
      <Segmented<string>
        label="Which flights"
        options={trips.length > 0 ? { ...KINDS, trip: 'Trip' } : KINDS}
        value={range.kind}
        onChange={(kind) => kind !== range.kind && onChange(firstOfKind[kind])}
      />
      {range.kind === 'year' && (
        <PickerField label="Year" placeholder="" shown={String(range.year)} onPress={() => chooseYear(range.year)} />
      )}
      {range.kind === 'trip' && (
        <PickerField
          label="Trip"
          placeholder=""
          shown={range.name}
          onPress={() => chooseTrip({ trips, chosen: range.id, none: 'All flights', onChoose })}
        />
      )}
      {range.kind === 'dates' && (
        <SideBySide least={200}>
          <DateField
            label="First day"
            past
            optional
            value={range.start}
            near={range.end}
            error={errors.start}
            onChange={(start) => onChange({ ...range, start: start || undefined })}
          />
          <DateField
            label="Last day"
            past
            optional
            value={range.end}
            near={range.start}
            error={errors.end}
            onChange={(end) => onChange({ ...range, end: end || undefined })}
          />
        </SideBySide>
      )}
    </Column>
  );
}

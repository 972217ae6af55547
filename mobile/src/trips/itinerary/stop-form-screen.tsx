import type { Point } from '@godwit/core/geo';
import { orderAtEnd, type Stop, stopSchema, type Trip } from '@godwit/core/records';
import { countryName } from '@godwit/core/reference';
import { changedFrom } from '@godwit/core/sync';
import { inTrip, legsInTrip, nextArrival, outsideHint, pinOf, placesOf } from '@godwit/core/trips';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { DateField } from '@/components/date-field';
import { Form } from '@/components/form';
import { FieldGroup, SideBySide } from '@/components/form-layout';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { PinField } from '@/components/place/pin-field';
import { PlaceSearch } from '@/components/place/place-search';
import { useCities } from '@/components/place/use-cities';
import { showToast } from '@/components/toast';
import { useField } from '@/components/use-field';
import { useData } from '@/data/context';
import { useLog } from '@/data/log';
import { useRecords } from '@/data/records';
import { newId } from '@/device/ids';

import { deleteStop, refuseIfGone } from './actions';

function StopForm({ trip, edited }: { trip: Trip; edited?: Stop }): ReactNode {
  const data = useData();
  const log = useLog();
  const cities = useCities();
  const stops = inTrip(useRecords('stops'), trip.id);
  const blank = { tripId: trip.id, order: orderAtEnd(stops), city: '', arrive: nextArrival(trip, stops), depart: null };
  const form = useForm({
    defaultValues: edited ?? { ...blank, country: null, lat: undefined, lon: undefined },
    resolver: zodResolver(stopSchema),
  });
  const city = useField(form.control, 'city');
  const country = useField(form.control, 'country');
  const lat = useField(form.control, 'lat');
  const lon = useField(form.control, 'lon');
  const arrive = useField(form.control, 'arrive');
  const depart = useField(form.control, 'depart');
  const pin = pinOf({ lat: lat.value, lon: lon.value });
  const leave = (): void => goBack(`/trips/${trip.id}`);

  function place(point: Point, inCountry = countryName(cities?.near(point)?.country ?? '')): void {
    lat.onChange(point.lat);
    lon.onChange(point.lon);
    country.onChange(inCountry);
  }

  async function save(fields: z.output<typeof stopSchema>): Promise<void> {
    refuseIfGone(data, 'trips', trip.id);
    await data.save('stops', { ...changedFrom(edited, fields), id: edited?.id ?? newId() });
    if (!edited) showToast(`${fields.city} added`);
    leave();
  }

  return (
    <Form
      form={form}
      title={edited ? 'Edit stop' : 'Add stop'}
      subtitle={trip.name}
      saveLabel="Save stop"
      onSave={save}
      remove={edited && { label: 'Delete stop', onPress: async () => (await deleteStop(data, edited)) && leave() }}
    >
      <FieldGroup title="Where" detail="A city, or any name with a pin">
        <PlaceSearch
          label="City or place"
          example="Kyoto"
          hint={country.value || undefined}
          autoFocus={!edited}
          freeText={pin !== undefined}
          {...city}
          onPick={(found) => {
            city.onChange(found.name);
            place(found, found.country);
          }}
        />
        <PinField
          label="On the map"
          hint={pin ? undefined : 'Not in the list? Type its name and drop a pin.'}
          error={lat.error && 'Choose a place from the list, or drop a pin.'}
          value={pin}
          near={placesOf(stops, legsInTrip(log, trip.id)).at(-1)}
          onChange={(point) => place(point)}
        />
      </FieldGroup>
      <FieldGroup title="When">
        <SideBySide least={200}>
          <DateField label="Arrive" optional near={trip.startDate} hint={outsideHint(trip, arrive.value)} {...arrive} />
          <DateField
            label="Leave"
            optional
            near={arrive.value || trip.startDate}
            hint={outsideHint(trip, depart.value)}
            {...depart}
          />
        </SideBySide>
      </FieldGroup>
    </Form>
  );
}

/** `id` edits a stop, and `tripId` adds one to a trip. */
export function StopFormScreen(): ReactNode {
  const { id, tripId } = useLocalSearchParams<{ id?: string; tripId?: string }>();
  const { engine } = useData();
  const [edited] = useState(() => engine.find('stops', id ?? ''));
  const [trip] = useState(() => engine.find('trips', edited?.tripId ?? tripId ?? ''));
  return trip ? <StopForm trip={trip} edited={edited} /> : <MissingScreen noun={id ? 'stop' : 'trip'} />;
}

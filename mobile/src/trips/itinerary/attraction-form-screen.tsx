import type { Point } from '@godwit/core/geo';
import { type Attraction, attractionSchema, inOrder, orderAtEnd, type Stop, type Trip } from '@godwit/core/records';
import { changedFrom } from '@godwit/core/sync';
import { atStop, inTrip, outsideHint, pinOf } from '@godwit/core/trips';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { RowGroup } from '@/components/card';
import { DateField } from '@/components/date-field';
import { Form } from '@/components/form';
import { FieldGroup } from '@/components/form-layout';
import { showMenu } from '@/components/menu';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { PickerField } from '@/components/picker-field';
import { PinField } from '@/components/place/pin-field';
import { PlaceSearch } from '@/components/place/place-search';
import { SwitchRow } from '@/components/switch-row';
import { TextField } from '@/components/text-field';
import { showToast } from '@/components/toast';
import { useField } from '@/components/use-field';
import { useData } from '@/data/context';
import { useRecords } from '@/data/records';
import { newId } from '@/device/ids';

import { deleteAttraction, refuseIfGone } from './actions';

const BLANK = { order: 0, name: '', placeId: null, lat: null, lon: null, note: null, done: false };

type Props = { trip: Trip; firstStop: Stop; firstDay: string | null; edited?: Attraction };

function AttractionForm({ trip, firstStop, firstDay, edited }: Props): ReactNode {
  const data = useData();
  const stops = inOrder(inTrip(useRecords('stops'), trip.id));
  const form = useForm({
    defaultValues: edited ?? { ...BLANK, stopId: firstStop.id, day: firstDay },
    resolver: zodResolver(attractionSchema),
  });
  const name = useField(form.control, 'name');
  const stopId = useField(form.control, 'stopId');
  const place = useField(form.control, 'placeId');
  const lat = useField(form.control, 'lat');
  const lon = useField(form.control, 'lon');
  const day = useField(form.control, 'day');
  const note = useField(form.control, 'note');
  const done = useField(form.control, 'done');
  const stop = stops.find(({ id }) => id === stopId.value) ?? firstStop;
  const leave = (): void => goBack(`/trips/${trip.id}`);

  function pin(point: Point | null): void {
    lat.onChange(point && point.lat);
    lon.onChange(point && point.lon);
  }

  const chooseStop = (): void =>
    showMenu({
      title: 'Choose a stop',
      actions: stops.map(({ id, city }) => ({
        label: city,
        selected: id === stop.id,
        onPress: () => stopId.onChange(id),
      })),
    });

  async function save(fields: z.output<typeof attractionSchema>): Promise<void> {
    refuseIfGone(data, 'stops', stop.id);
    const id = edited?.id ?? newId();
    const others = atStop(data.engine.list('attractions'), stop.id);
    const order = others.find((other) => other.id === id)?.order ?? orderAtEnd(others);
    await data.save('attractions', { ...changedFrom(edited, fields), id, stopId: stop.id, order });
    if (!edited) showToast(`${fields.name} added`);
    leave();
  }

  return (
    <Form
      form={form}
      title={edited ? 'Edit attraction' : 'Add attraction'}
      subtitle={stop.city}
      saveLabel="Save attraction"
      onSave={save}
      remove={edited && { label: 'Delete attraction', onPress: () => deleteAttraction(data, edited).then(leave) }}
    >
      <FieldGroup title="What and when">
        <TextField label="Name" example="Fushimi Inari shrine" autoFocus={!edited} {...name} />
        <DateField
          label="Planned day"
          optional
          near={stop.arrive ?? trip.startDate}
          hint={outsideHint(trip, day.value, stop)}
          {...day}
        />
        <TextField label="Note" optional multiline example="Go before eight, while it’s quiet" {...note} />
        <RowGroup>{edited && <SwitchRow title="Done" value={done.value === true} onChange={done.onChange} />}</RowGroup>
      </FieldGroup>
      <FieldGroup title="Where" detail="A pin puts it on the trip’s map">
        {stops.some(({ id }) => id !== stop.id) && (
          <PickerField label="Stop" shown={stop.city} placeholder="" onPress={chooseStop} />
        )}
        <PlaceSearch
          label="Place"
          optional
          freeText
          placeholder="A town, an airport or an address"
          {...place}
          onPick={(found) => {
            place.onChange(found.name);
            pin(found);
          }}
        />
        <PinField
          label="On the map"
          optional
          value={pinOf({ lat: lat.value, lon: lon.value })}
          near={stop}
          onChange={pin}
          onClear={() => pin(null)}
        />
      </FieldGroup>
    </Form>
  );
}

/** `id` edits an attraction. `stopId` adds one to a stop, and `day` plans it for that day. */
export function AttractionFormScreen(): ReactNode {
  const { id, stopId, day } = useLocalSearchParams<{ id?: string; stopId?: string; day?: string }>();
  const { engine } = useData();
  const [edited] = useState(() => engine.find('attractions', id ?? ''));
  const [stop] = useState(() => engine.find('stops', edited?.stopId ?? stopId ?? ''));
  const [trip] = useState(() => engine.find('trips', stop?.tripId ?? ''));
  if (!stop || !trip) return <MissingScreen noun={id ? 'attraction' : 'stop'} />;
  return <AttractionForm trip={trip} firstStop={stop} firstDay={day ?? null} edited={edited} />;
}

import { formatCount } from '@godwit/core/format';
import { tripSchema } from '@godwit/core/records';
import { changedFrom } from '@godwit/core/sync';
import { daysMoved, shiftItinerary, unlinkedDuring } from '@godwit/core/trips';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { RowGroup } from '@/components/card';
import { DateField } from '@/components/date-field';
import { Field } from '@/components/field';
import { Form } from '@/components/form';
import { FieldGroup, SideBySide } from '@/components/form-layout';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { Paged } from '@/components/paged';
import { SwitchRow } from '@/components/switch-row';
import { TextField } from '@/components/text-field';
import { TickRow } from '@/components/tick-row';
import { useField } from '@/components/use-field';
import { useData } from '@/data/context';
import { useLog } from '@/data/log';
import { newId } from '@/device/ids';

import { linking } from './actions';
import { useDeleteTrip } from './delete-trip';
import { useItinerary } from './itinerary/use-itinerary';
import { flightOption } from './link-sheet';

export function TripFormScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string }>();
  const { engine, saveAll } = useData();
  const log = useLog();
  const deleteTrip = useDeleteTrip();
  const [edited] = useState(() => engine.find('trips', params.id ?? ''));
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const form = useForm({
    defaultValues: { name: edited?.name ?? '', startDate: edited?.startDate ?? '', endDate: edited?.endDate ?? '' },
    resolver: zodResolver(tripSchema),
  });
  const nameField = useField(form.control, 'name');
  const start = useField(form.control, 'startDate');
  const end = useField(form.control, 'endDate');
  const offered = edited ? [] : unlinkedDuring(log, { startDate: start.value, endDate: end.value });
  const itinerary = useItinerary(edited?.id ?? '');
  const [takesPlans, setTakesPlans] = useState(true);
  const days = edited ? daysMoved(edited, { startDate: start.value, endDate: end.value }) : 0;
  const shifts = days === 0 ? [] : shiftItinerary(itinerary, days);

  async function save({ name, startDate, endDate }: z.output<typeof tripSchema>): Promise<void> {
    const id = edited?.id ?? newId();
    const legs = offered.filter(({ flight }) => !leftOut[flight.id]);
    await saveAll([
      { entity: 'trips', record: { ...changedFrom(edited, { name, startDate, endDate }), id } },
      ...linking(legs, id),
      ...(takesPlans ? shifts : []),
    ]);
    if (edited) goBack(`/trips/${id}`);
    else router.replace(`/trips/${id}`);
  }

  if (params.id && !edited) return <MissingScreen noun="trip" />;
  return (
    <Form
      form={form}
      title={edited ? 'Edit trip' : 'New trip'}
      saveLabel="Save trip"
      onSave={save}
      remove={
        edited && {
          label: 'Delete trip',
          onPress: async () => (await deleteTrip(edited)) && router.dismissTo('/trips'),
        }
      }
    >
      <FieldGroup title="Trip" detail="What it’s called, and when">
        <TextField label="Name" example="Autumn in Japan" autoFocus={!edited} {...nameField} />
        <SideBySide least={200}>
          <DateField label="Starts" near={end.value} {...start} />
          <DateField label="Ends" near={start.value} {...end} />
        </SideBySide>
        <RowGroup>
          {shifts.length > 0 && (
            <SwitchRow
              title="Move the itinerary too"
              detail={`Its stops and attractions go ${formatCount(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}. Flights stay as they are.`}
              value={takesPlans}
              onChange={setTakesPlans}
            />
          )}
        </RowGroup>
      </FieldGroup>
      {offered.length > 0 && (
        <FieldGroup title="Flights" detail="From your log">
          <Field label="Flights on these dates" hint="The ticked ones join the trip.">
            <Paged rows={offered} pageSize={20}>
              {(shown) => (
                <RowGroup>
                  {shown.map(flightOption).map(({ id, title, detail }) => (
                    <TickRow
                      key={id}
                      title={title}
                      detail={detail}
                      ticked={!leftOut[id]}
                      onChange={(ticked) => setLeftOut({ ...leftOut, [id]: !ticked })}
                    />
                  ))}
                </RowGroup>
              )}
            </Paged>
          </Field>
        </FieldGroup>
      )}
    </Form>
  );
}

import { type Draft, draftOf, FOLLOW_UPS, followUpDraft, inputOf, legOf, newDraft } from '@godwit/core/flights';
import { type FlightFields, flightSchemaFor, measureFlight } from '@godwit/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Form } from '@/components/form';
import { goBack } from '@/components/header';
import { MissingScreen } from '@/components/missing-screen';
import { useData } from '@/data/context';
import { useLog } from '@/data/log';
import { newId } from '@/device/ids';

import { deleteFlight } from '../actions';
import { Measures } from './measures';
import { OnBoardFields } from './on-board-fields';
import { RouteFields } from './route-fields';
import { ScheduleFields } from './schedule-fields';

/** `id` edits a flight, `kind` and `after` follow one up, and `tripId` starts one in a trip. */
type Params = { id?: string; kind?: string; after?: string; tripId?: string };

export function FlightFormScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const navigation = useNavigation();
  const data = useData();
  // The form works from the log as it was on opening, so that a sync never changes it under someone's hands.
  const [log] = useState(useLog());
  const { today } = log;
  const [edited] = useState(() => data.engine.find('flights', params.id ?? ''));

  const [defaultValues] = useState((): Draft => {
    if (edited) return draftOf(legOf(edited));
    const earlier = data.engine.find('flights', params.after ?? '');
    const kind = FOLLOW_UPS.find((name) => name === params.kind);
    if (earlier && kind) return followUpDraft(kind, legOf(earlier), today);
    const trip = data.engine.find('trips', params.tripId ?? '');
    const away = trip && (today < trip.startDate || today > trip.endDate);
    return { ...newDraft(log), tripId: trip?.id ?? null, date: away ? trip.startDate : today };
  });
  const schema = z.preprocess(
    (draft: Draft) => inputOf(draft, today),
    flightSchemaFor(() => today),
  );
  const form = useForm<Draft, unknown, FlightFields>({ defaultValues, resolver: zodResolver(schema) });

  const isOverItsDetails = (): boolean => navigation.getState()?.routes.at(-2)?.name === 'flights/[id]';

  async function save(fields: FlightFields): Promise<void> {
    const id = edited?.id ?? newId();
    await data.save('flights', { ...measureFlight(fields), id });
    if (edited) goBack(`/flights/${id}`);
    else router.replace(`/flights/${id}`);
  }

  async function remove(): Promise<void> {
    if (!edited || !(await deleteFlight(data, legOf(edited)))) return;
    if (isOverItsDetails()) router.dismissTo('/timeline');
    else goBack('/timeline');
  }

  if (params.id && !edited) return <MissingScreen noun="flight" />;
  return (
    <Form
      form={form}
      title={edited ? 'Edit flight' : 'Add flight'}
      subtitle={<Measures form={form} today={today} />}
      saveLabel="Save flight"
      onSave={save}
      remove={edited && { label: 'Delete flight', onPress: remove }}
    >
      <RouteFields form={form} log={log} />
      <ScheduleFields form={form} log={log} />
      <OnBoardFields form={form} />
    </Form>
  );
}

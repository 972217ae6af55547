import { type Draft, draftOf, FOLLOW_UPS, followUpDraft, inputOf, legOf, newDraft } from '@godwit/core/flights';
import { type FlightFields, flightSchemaFor, measureFlight } from '@godwit/core/records';
import { changedFrom } from '@godwit/core/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Form } from '@/components/form';
import { IconButton } from '@/components/icon-button';
import { MissingScreen } from '@/components/missing-screen';
import { goBack, useLeaveDeleted } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { useData } from '@/data/context';
import { useLogAsOpened } from '@/data/log';
import { newId } from '@/device/ids';

import { deleteFlight } from '../actions';
import { fill } from './draft-form';
import { Measures } from './measures';
import { OnBoardFields } from './on-board-fields';
import { scanBoardingPass } from './pass-scanner';
import { RouteFields } from './route-fields';
import { ScheduleFields } from './schedule-fields';

/** `id` edits a flight, `kind` and `after` follow one up, and `tripId` starts one in a trip. */
type Params = { id?: string; kind?: string; after?: string; tripId?: string };

export function FlightFormScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const leaveDeleted = useLeaveDeleted('flights/[id]', '/timeline');
  const data = useData();
  const log = useLogAsOpened();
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

  const [pass, setPass] = useState<{ legs: Draft[]; index: number }>();
  const hasNextLeg = pass !== undefined && pass.index + 1 < pass.legs.length;

  function showLeg(legs: Draft[], index = 0): void {
    const { tripId, reason, notes } = form.getValues();
    form.reset();
    fill(form, { ...legs[index], tripId, reason, notes: index === 0 ? notes : '' });
    setPass({ legs, index });
  }

  async function save(fields: FlightFields): Promise<void> {
    const id = edited?.id ?? newId();
    await data.save('flights', { ...changedFrom(edited, measureFlight(fields)), id });
    if (hasNextLeg) showLeg(pass.legs, pass.index + 1);
    else if (edited) goBack(`/flights/${id}`);
    else router.replace(`/flights/${id}`);
  }

  async function remove(): Promise<void> {
    if (!edited || !(await deleteFlight(data, legOf(edited)))) return;
    leaveDeleted();
  }

  if (params.id && !edited) return <MissingScreen noun="flight" />;
  return (
    <Form
      // Each leg of a pass starts again at the top.
      key={pass?.index ?? 0}
      form={form}
      title={edited ? 'Edit flight' : 'Add flight'}
      subtitle={<Measures form={form} today={today} />}
      actions={
        !edited && (
          <IconButton
            icon="maximize"
            label="Scan a boarding pass"
            onPress={() => scanBoardingPass({ today, onRead: showLeg })}
          />
        )
      }
      saveLabel={hasNextLeg ? 'Save and see next leg' : 'Save flight'}
      onSave={save}
      remove={edited && { label: 'Delete flight', onPress: remove }}
    >
      {pass && (
        <Notice
          tone="primary"
          message={`${pass.legs.length > 1 ? `Leg ${pass.index + 1} of ${pass.legs.length}` : 'Filled in'} from your pass. Passes don’t give the year, so check the date.`}
        />
      )}
      <RouteFields form={form} log={log} editedId={edited?.id} />
      <ScheduleFields form={form} log={log} />
      <OnBoardFields form={form} />
    </Form>
  );
}

import { flownBefore, type Log, routeLabel, serviceLabel } from '@godwit/core/flights';
import { joinDetails } from '@godwit/core/format';
import { airlineOfFlightNumber, countryName, fold, searchAirlines } from '@godwit/core/reference';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/card';
import { TimeField } from '@/components/date-field';
import { FieldGroup, SideBySide } from '@/components/form-layout';
import { ListRow } from '@/components/list-row';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { TypeAhead } from '@/components/type-ahead';
import { useField } from '@/components/use-field';

import { type DraftForm, fill } from './draft-form';
import { DurationWarning } from './measures';

type Props = { form: DraftForm; log: Log };

function FlownBefore({ form, log }: Props): ReactNode {
  const draft = useWatch({ control: form.control });
  // Until the person touches it, From is only a guess: where they last landed.
  const guessed = !draft.toAirportId && draft.fromAirportId === form.formState.defaultValues?.fromAirportId;
  const before = flownBefore(log, guessed ? { ...draft, fromAirportId: null } : draft);
  if (!before) return null;
  const { leg, fills } = before;
  const { depLocal, arrLocal, aircraft } = leg.flight;
  return (
    <RowGroup>
      <ListRow
        icon="rotate-ccw"
        title={`Flown before: ${serviceLabel(leg)}`}
        detail={joinDetails(routeLabel(leg), [depLocal, arrLocal].filter(Boolean).join('–'), aircraft)}
        chevron={false}
        trailing={
          <Text size="label" weight={600} colour="primary">
            Fill in
          </Text>
        }
        onPress={() => fill(form, fills)}
      />
    </RowGroup>
  );
}

export function ScheduleFields({ form, log }: Props): ReactNode {
  const number = useField(form.control, 'flightNumber');
  const airline = useField(form.control, 'airlineName');
  const departs = useField(form.control, 'depLocal');
  const arrives = useField(form.control, 'arrLocal');
  const flown = new Set(log.legs.flatMap(({ flight }) => flight.airlineId ?? []));

  function typeNumber(flightNumber: string): void {
    const { date, airlineId, airlineName } = form.getValues();
    const [before, named] = [number.value ?? '', flightNumber].map((text) => airlineOfFlightNumber(text, date));
    // An airline that the person chose stays, since a codeshare's number is another airline's.
    const follows =
      named && (!airlineName || airlineId === before?.id || (!before && !form.getFieldState('airlineName').isDirty));
    const orphaned = !named && before && airlineId === before.id;
    fill(form, {
      flightNumber,
      ...((follows || orphaned) && { airlineId: named?.id ?? null, airlineName: named?.name ?? '' }),
    });
  }

  function typeAirline(airlineName: string): void {
    const listed = searchAirlines(airlineName).find(({ name }) => fold(name) === fold(airlineName));
    fill(form, { airlineName, airlineId: listed?.id ?? null });
  }

  return (
    <FieldGroup title="Flight" detail="Times are local to each airport.">
      <TextField
        label="Flight number"
        optional
        example="BA117"
        autoCapitalize="characters"
        autoCorrect={false}
        {...number}
        onChange={typeNumber}
      />
      <FlownBefore form={form} log={log} />
      <TypeAhead
        label="Airline"
        optional
        freeText
        example="British Airways"
        {...airline}
        onChange={typeAirline}
        options={searchAirlines(airline.value ?? '', flown)}
        onPick={({ id, name }) => fill(form, { airlineId: id, airlineName: name })}
        renderOption={({ iata, name, country }) => (
          <>
            <Text weight="mono" colour="primary">
              {iata}
            </Text>
            <Column grow>
              <Text size="label" weight={600} numberOfLines={1}>
                {name}
              </Text>
            </Column>
            <Text size="detail" colour="secondary">
              {countryName(country)}
            </Text>
          </>
        )}
      />
      <SideBySide>
        <TimeField label="Departs" optional example="08:25" {...departs} />
        <TimeField label="Arrives" optional example="11:20" {...arrives} />
      </SideBySide>
      <DurationWarning form={form} today={log.today} />
    </FieldGroup>
  );
}

import { CABIN_LABELS, REASON_LABELS, SEAT_POSITION_LABELS } from '@godwit/core/flights';
import { formatDateRange } from '@godwit/core/format';
import { searchAircraft } from '@godwit/core/reference';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/choice-field';
import { FieldGroup, SideBySide } from '@/components/form-layout';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { TripField } from '@/components/trip-field';
import { TypeAhead } from '@/components/type-ahead';
import { useField } from '@/components/use-field';
import { useRecord } from '@/data/records';

import type { DraftForm } from './draft-form';

function TripDatesWarning({ form }: { form: DraftForm }): ReactNode {
  const [date, tripId] = useWatch({ control: form.control, name: ['date', 'tripId'] });
  const trip = useRecord('trips', tripId);
  // A month or a year alone is compared with as much of the trip's dates.
  if (!trip || (date >= trip.startDate.slice(0, date.length) && date <= trip.endDate)) return null;
  return (
    <Notice
      tone="amber"
      message={`This flight is outside the trip’s dates, ${formatDateRange(trip.startDate, trip.endDate)}. You can still save it.`}
    />
  );
}

export function OnBoardFields({ form }: { form: DraftForm }): ReactNode {
  const { control } = form;
  const cabin = useField(control, 'cabin');
  const position = useField(control, 'seatPosition');
  const aircraft = useField(control, 'aircraft');
  const reason = useField(control, 'reason');
  return (
    <>
      <FieldGroup title="On board">
        <ChoiceField label="Class" optional options={CABIN_LABELS} {...cabin} onClear={() => cabin.onChange(null)} />
        <SideBySide least={150}>
          <TextField
            label="Seat"
            optional
            example="22K"
            autoCapitalize="characters"
            autoCorrect={false}
            {...useField(control, 'seat')}
          />
          <TextField
            label="Registration"
            optional
            example="G-STBA"
            autoCapitalize="characters"
            autoCorrect={false}
            {...useField(control, 'registration')}
          />
        </SideBySide>
        <ChoiceField
          label="Seat position"
          optional
          options={SEAT_POSITION_LABELS}
          {...position}
          onClear={() => position.onChange(null)}
        />
        <TypeAhead
          label="Aircraft"
          optional
          freeText
          example="Boeing 777-300ER"
          {...aircraft}
          options={searchAircraft(aircraft.value ?? '')}
          onPick={({ name }) => aircraft.onChange(name)}
          renderOption={({ icao, name }) => (
            <>
              <Column grow>
                <Text size="label" weight={600}>
                  {name}
                </Text>
              </Column>
              <Text size="detail" weight="mono" colour="secondary">
                {icao}
              </Text>
            </>
          )}
        />
      </FieldGroup>
      <FieldGroup title="To remember">
        <ChoiceField
          label="Reason"
          optional
          options={REASON_LABELS}
          {...reason}
          onClear={() => reason.onChange(null)}
        />
        <TripField {...useField(control, 'tripId')} />
        <TripDatesWarning form={form} />
        <TextField
          label="Notes"
          optional
          multiline
          example="Clear skies over Newfoundland."
          {...useField(control, 'notes')}
        />
      </FieldGroup>
    </>
  );
}

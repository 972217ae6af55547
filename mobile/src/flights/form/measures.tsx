import { doubtAbout, type Draft, measureDraft } from '@godwit/core/flights';
import { formatDistance, formatDuration, joinDetails } from '@godwit/core/format';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useUnits } from '@/data/units';

import type { DraftForm } from './draft-form';

const LANDS: Record<number, string | undefined> = {
  [-1]: 'lands the day before',
  1: 'lands next day',
  2: 'lands two days later',
};

type Props = { form: DraftForm; today: string };

/** The distance and duration so far. It sits in the form's header, so that it stays in sight. */
export function Measures({ form, today }: Props): ReactNode {
  const units = useUnits();
  const { km, minutes, arrivalDay } = measureDraft(useWatch({ control: form.control }) as Draft, today);
  if (!km) return null;
  return (
    <Text aria-live="polite" size="detail" weight={600} colour="primary" numberOfLines={1}>
      {joinDetails(formatDistance(km, units), minutes !== null && formatDuration(minutes), LANDS[arrivalDay])}
    </Text>
  );
}

export function DurationWarning({ form, today }: Props): ReactNode {
  const { km, minutes } = measureDraft(useWatch({ control: form.control }) as Draft, today);
  const doubt = km && minutes ? doubtAbout(km, minutes) : undefined;
  return (
    doubt && (
      <Notice
        tone="amber"
        message={`${formatDuration(minutes ?? 0)} is very ${doubt} for this route. Check that each time is local to its airport.`}
      />
    )
  );
}

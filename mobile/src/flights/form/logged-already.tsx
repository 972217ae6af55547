import { type Log, routeLabel } from '@godwit/core/flights';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/notice';

import type { DraftForm } from './draft-form';

/** A warning only, since crew do fly one route twice in a day. */
export function LoggedAlready({ form, log, editedId }: { form: DraftForm; log: Log; editedId?: string }): ReactNode {
  const [date, fromId, toId] = useWatch({ control: form.control, name: ['date', 'fromAirportId', 'toAirportId'] });
  const twin = log.legs.find(
    ({ flight, from, to }) =>
      flight.date === date && !flight.datePrecision && from.id === fromId && to.id === toId && flight.id !== editedId,
  );
  return twin && <Notice tone="amber" message={`Your log already has ${routeLabel(twin)} on this day.`} />;
}

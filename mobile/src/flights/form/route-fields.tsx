import { likelyAirports, type Log, visitsOf } from '@godwit/core/flights';
import { prepareAirportSearch } from '@godwit/core/reference';
import { type ReactNode, useEffect } from 'react';

import { DateField } from '@/components/date-field';
import { FieldGroup } from '@/components/form-layout';
import { useField } from '@/components/use-field';
import { useIsWideBrowser } from '@/theme/layout';

import { AirportField } from './airport-field';
import { type DraftForm, fill } from './draft-form';
import { LoggedAlready } from './logged-already';

// Long enough for the form to be on screen first, and shorter than anyone takes to reach a key.
const PREPARE_AFTER_MS = 100;

export function RouteFields({ form, log, editedId }: { form: DraftForm; log: Log; editedId?: string }): ReactNode {
  const date = useField(form.control, 'date');
  const from = useField(form.control, 'fromAirportId');
  const to = useField(form.control, 'toAirportId');
  const visits = visitsOf(log.flown);
  // On a phone the keyboard would cover the suggestions.
  const hasKeys = useIsWideBrowser();

  useEffect(() => {
    const timer = setTimeout(prepareAirportSearch, PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  // A duration that was stated for one route says nothing about another.
  const setEnd =
    (end: 'fromAirportId' | 'toAirportId') =>
    (id: number | null): void => {
      const was = form.formState.defaultValues;
      const now = { ...form.getValues(), [end]: id };
      const same = now.fromAirportId === was?.fromAirportId && now.toAirportId === was.toAirportId;
      fill(form, { [end]: id, durationMin: same ? was.durationMin : null });
    };

  return (
    <FieldGroup title="Route" detail="The date is the one at the departure airport.">
      <DateField label="Date" rough past {...date} />
      <AirportField
        label="From"
        {...from}
        onChange={setEnd('fromAirportId')}
        visits={visits}
        likely={likelyAirports(log, to.value)}
        offered
        autoFocus={hasKeys}
      />
      <AirportField
        label="To"
        {...to}
        onChange={setEnd('toAirportId')}
        visits={visits}
        likely={likelyAirports(log, from.value)}
        offered={from.value !== null}
        autoFocus={hasKeys && from.value !== null}
      />
      <LoggedAlready form={form} log={log} editedId={editedId} />
    </FieldGroup>
  );
}

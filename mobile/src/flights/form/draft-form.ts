import type { Draft } from '@godwit/core/flights';
import type { FlightFields } from '@godwit/core/records';
import type { UseFormReturn } from 'react-hook-form';

export type DraftForm = UseFormReturn<Draft, unknown, FlightFields>;

/** Sets fields as though the person had. */
export function fill(form: DraftForm, fields: Partial<Draft>): void {
  for (const [name, value] of Object.entries(fields)) form.setValue(name as keyof Draft, value, { shouldDirty: true });
}

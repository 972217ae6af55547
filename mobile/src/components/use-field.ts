import { type Control, type FieldPath, type FieldPathValue, type FieldValues, useController } from 'react-hook-form';

import type { Bound } from './field';

/** Binds a field of the kit to a form: `<TextField label="Seat" {...useField(control, 'seat')} />`. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Checked>(
  control: Control<Values, unknown, Checked>,
  name: Name,
): Bound<FieldPathValue<Values, Name>> {
  const {
    field: { value, onChange, ref: onMount },
    fieldState,
  } = useController({ control, name });
  return { value, onChange, onMount, error: fieldState.error?.message };
}

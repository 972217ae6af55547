import { type ReactNode, useEffect } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { messageOf, refusalIn } from '@/api/errors';
import { feel } from '@/device/haptics';

import { FormFrame, type FormFrameProps } from './form-frame';
import { useLeaveGuard } from './leave-guard';
import { SubmitContext } from './text-field';
import { attempt } from './toast';

type Props<Values extends FieldValues, Checked> = Omit<FormFrameProps, 'onSave' | 'saving' | 'error'> & {
  form: UseFormReturn<Values, unknown, Checked>;
  /** Saves, then leaves the form. If it throws, the reason is shown and everything typed stays. */
  onSave: (values: Checked) => Promise<void>;
  /** Set while there is work to lose that the form's values don't show yet. */
  unsaved?: boolean;
};

/** An add or edit screen for a react-hook-form form. */
export function Form<Values extends FieldValues, Checked>({
  form,
  onSave,
  remove,
  unsaved = false,
  ...frame
}: Props<Values, Checked>): ReactNode {
  const { isDirty, isSubmitted, isSubmitting, errors } = useFormState({ control: form.control });
  const leaving = useLeaveGuard(isDirty || unsaved);

  // Rules span fields, so once Save has been tried, any change checks them all again.
  useEffect(
    () =>
      isSubmitted ? form.subscribe({ formState: { values: true }, callback: () => void form.trigger() }) : undefined,
    [form, isSubmitted],
  );

  function showFailure(error: unknown): void {
    const field = refusalIn(error)?.refusal.field;
    form.setError(field && field in form.getValues() ? (field as FieldPath<Values>) : 'root', {
      message: messageOf(error),
    });
  }

  function submit(): void {
    if (isSubmitting || frame.disabled) return;
    void form.handleSubmit((values) => leaving(() => onSave(values)).then(() => feel('success'), showFailure))();
  }

  // A phone's pickers can't take the focus, so an error at one may be out of sight.
  const hidden = process.env.EXPO_OS !== 'web' && Object.keys(errors).length > 0;
  return (
    <SubmitContext value={process.env.EXPO_OS === 'web' ? submit : undefined}>
      <FormFrame
        {...frame}
        saving={isSubmitting}
        onSave={submit}
        error={errors.root?.message ?? (hidden ? 'Check the fields marked in red.' : undefined)}
        remove={remove && { ...remove, onPress: () => attempt(() => leaving(remove.onPress)) }}
      />
    </SubmitContext>
  );
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useRef } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { messageOf, refusalIn } from '@/api/errors';
import { feel } from '@/device/haptics';

import { FormFrame, type FormFrameProps } from './form-frame';
import { askToConfirm } from './questions';
import { SubmitContext } from './text-field';
import { attempt } from './toast';

/** Asks before unsaved work is left behind. Work passed to the returned function may leave without the question. */
export function useLeaveGuard(unsaved: boolean): (work: () => unknown) => Promise<void> {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      detail: 'They haven’t been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    };
    if (mayLeave.current || (await askToConfirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (process.env.EXPO_OS !== 'web' || !unsaved) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return async (work) => {
    mayLeave.current = true;
    // The router carries a move out after the next render, so the guard stays open a moment longer.
    await Promise.resolve()
      .then(work)
      .finally(() => setTimeout(() => (mayLeave.current = false), 500));
  };
}

type Props<Values extends FieldValues, Checked> = Omit<FormFrameProps, 'onSave' | 'saving' | 'error'> & {
  form: UseFormReturn<Values, unknown, Checked>;
  /** Saves, then leaves the form. If it throws, the reason is shown and everything typed stays. */
  onSave: (values: Checked) => Promise<void>;
};

/** An add or edit screen for a react-hook-form form. */
export function Form<Values extends FieldValues, Checked>({
  form,
  onSave,
  remove,
  ...frame
}: Props<Values, Checked>): ReactNode {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const leaving = useLeaveGuard(isDirty);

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

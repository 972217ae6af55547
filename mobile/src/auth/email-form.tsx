import { codeRequestSchema } from '@godwit/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '@/api/services';
import { Button } from '@/components/button';
import { useField } from '@/components/field';
import { Column } from '@/components/stack';
import { TextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';

import { type Challenge, requestCode } from './challenge';

export function EmailForm({ initial, onSent }: { initial: string; onSent: (challenge: Challenge) => void }): ReactNode {
  const { serverUrl } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initial },
  });
  const field = useField(control, 'email');
  const { run, busy, error } = useAction(() =>
    handleSubmit(async ({ email }) => onSent(await requestCode(serverUrl, email)))(),
  );
  return (
    <Column gap={20}>
      <TextField
        {...field}
        label="Email"
        error={field.error ?? error}
        hint="We’ll send you a code. If you’re new, that makes your account."
        placeholder="ada@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => run()}
      />
      <Button label="Send code" busy={busy} onPress={run} />
    </Column>
  );
}

import { checked, codeRequestSchema } from '@godwit/core/records';
import { type ReactNode, useState } from 'react';

import { useServices } from '@/api/services';
import { Button } from '@/components/button';
import { Column } from '@/components/stack';
import { TextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';

import { type Challenge, requestCode } from './challenge';

export function EmailForm({ initial, onSent }: { initial: string; onSent: (challenge: Challenge) => void }): ReactNode {
  const { serverUrl } = useServices();
  const [typed, setTyped] = useState(initial);
  const { run, busy, error } = useAction(async () => {
    const { email } = checked(codeRequestSchema, { email: typed });
    onSent(await requestCode(serverUrl, email));
  });
  return (
    <Column gap={20}>
      <TextField
        label="Email"
        value={typed}
        onChange={setTyped}
        error={error}
        hint="We’ll send you a code. If you’re new, that makes your account."
        example="ada@example.com"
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

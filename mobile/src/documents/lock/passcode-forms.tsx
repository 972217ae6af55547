import { MINUTE_MS } from '@godwit/core/calendar';
import { formatCount } from '@godwit/core/format';
import { RefusedError } from '@godwit/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/button';
import { Column } from '@/components/stack';
import { SubmitContext, TextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';
import { useField } from '@/components/use-field';

import { deviceLockOf, setDeviceLock } from './lock-state';
import { afterGuess, isPasscode, LEAST_PASSCODE_LENGTH, newPasscode, type Passcode } from './passcode';

const LENGTH_RULE = `Use at least ${LEAST_PASSCODE_LENGTH} digits or letters.`;

const choiceSchema = z
  .object({ passcode: z.string().min(LEAST_PASSCODE_LENGTH, LENGTH_RULE), again: z.string() })
  .refine(({ passcode, again }) => passcode === again, { path: ['again'], error: 'The two don’t match.' });

export function ChoosePasscode({ onChosen }: { onChosen: (passcode: Passcode) => void }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(choiceSchema),
    defaultValues: { passcode: '', again: '' },
  });
  const { run, busy } = useAction(() => handleSubmit(async ({ passcode }) => onChosen(await newPasscode(passcode)))());
  return (
    <SubmitContext value={run}>
      <TextField {...useField(control, 'passcode')} label="Passcode" hint={LENGTH_RULE} secureTextEntry autoFocus />
      <TextField {...useField(control, 'again')} label="Passcode again" secureTextEntry />
      <Button label="Set passcode" busy={busy} onPress={run} />
    </SubmitContext>
  );
}

function adviceFor({ waitUntil }: Passcode): string {
  const ms = waitUntil - Date.now();
  if (ms <= 0) return 'Try again.';
  const wait =
    ms > MINUTE_MS ? formatCount(Math.ceil(ms / MINUTE_MS), 'minute') : formatCount(Math.ceil(ms / 1000), 'second');
  return `Try again in ${wait}.`;
}

/** A guess is counted before it is checked, so closing the page at the right moment gains nothing. */
async function checkGuess(userId: string, typed: string): Promise<void> {
  const before = deviceLockOf(userId)?.passcode;
  if (!before) throw new Error('Another tab has removed the passcode.');
  if (before.waitUntil > Date.now()) {
    throw new RefusedError({ code: 'rate_limited', message: `That’s too many wrong passcodes. ${adviceFor(before)}` });
  }
  const counted = afterGuess(before, Date.now());
  setDeviceLock(userId, { passcode: counted });
  if (!(await isPasscode(before, typed))) {
    throw new RefusedError({ code: 'passcode_wrong', message: `That isn’t your passcode. ${adviceFor(counted)}` });
  }
  setDeviceLock(userId, { passcode: { ...before, guesses: 0, waitUntil: 0 } });
}

type EnterProps = { userId: string; onRight: () => void; onForgotten: () => void };

export function EnterPasscode({ userId, onRight, onForgotten }: EnterProps): ReactNode {
  const [typed, setTyped] = useState('');
  const { run, busy, error } = useAction(async () => {
    if (typed === '') throw new RefusedError({ code: 'invalid', message: 'What’s your passcode?' });
    setTyped('');
    await checkGuess(userId, typed);
    onRight();
  });
  return (
    <SubmitContext value={run}>
      <TextField
        label="Passcode"
        value={typed}
        onChange={setTyped}
        error={error}
        secureTextEntry
        autoFocus
        blurOnSubmit={false}
      />
      <Column gap={4}>
        <Button label="Unlock" busy={busy} onPress={run} />
        <Button kind="text" label="Forgotten your passcode?" onPress={onForgotten} />
      </Column>
    </SubmitContext>
  );
}

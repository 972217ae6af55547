import { CODE_DIGITS, CODE_MINUTES, CODE_RESEND_SECONDS } from '@godwit/core/records';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/api/services';
import { signIn } from '@/api/session';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';
import { FONTS, TYPE } from '@/theme/tokens';

import { type Challenge, requestCode } from './challenge';

type Props = {
  challenge: Challenge;
  onResent: (challenge: Challenge) => void;
  confirm?: string;
  onSignedIn: () => unknown;
};

/** Takes the emailed code, and signs in as its last digit is typed. */
export function CodeForm({ challenge, onResent, confirm = 'Sign in', onSignedIn }: Props): ReactNode {
  const { serverUrl } = useServices();
  const { email, challengeId, sentAt } = challenge;
  const [code, setCode] = useState('');
  const [now, setNow] = useState(Date.now);
  const secondsToWait = CODE_RESEND_SECONDS - Math.max(0, Math.floor((now - sentAt) / 1000));

  const check = useAction(async (digits: string) => {
    await signIn(serverUrl, 'login', { challengeId, code: digits });
    await onSignedIn();
  });
  const resend = useAction(async () => {
    onResent(await requestCode(serverUrl, email));
    setCode('');
  });

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  function type(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_DIGITS);
    setCode(digits);
    if (digits.length === CODE_DIGITS && digits !== code) check.run(digits);
  }

  return (
    <Column gap={16}>
      <Text colour="secondary">
        We sent {CODE_DIGITS} digits to <Text weight={600}>{email}</Text>. They work for {CODE_MINUTES} minutes.
      </Text>
      <TextField
        label="Code"
        value={code}
        onChange={type}
        error={check.error}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => check.run(code)}
        style={styles.code}
      />
      <Button label={confirm} busy={check.busy} onPress={() => check.run(code)} />
      {resend.error !== undefined && <Notice message={resend.error} />}
      <Button
        kind="text"
        label={secondsToWait > 0 ? `Send a new code in ${secondsToWait} s` : 'Send a new code'}
        disabled={secondsToWait > 0}
        busy={resend.busy}
        onPress={resend.run}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  code: {
    height: 57,
    paddingHorizontal: 4,
    fontSize: TYPE.heading.fontSize,
    fontFamily: FONTS[700],
    letterSpacing: 10,
    textAlign: 'center',
  },
});

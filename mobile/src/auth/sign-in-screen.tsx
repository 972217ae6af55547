import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/api/services';
import { sendOwedLogout, useSession } from '@/api/session';
import { Button } from '@/components/button';
import { Logo } from '@/components/logo';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { watchNetwork } from '@/device/network';
import { useIsAtLeast } from '@/theme/layout';

import { awaitCode, forgetExpiredCode, useAwaitedCode } from './challenge';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';
import { MigrationPicture } from './migration-picture';
import { ProviderButtons } from './provider-buttons';

export function SignInScreen(): ReactNode {
  const { serverUrl } = useServices();
  const wide = useIsAtLeast('desktop');
  const { lapsedEmail } = useSession();
  const { challenge } = useAwaitedCode();
  const [lastTyped, setLastTyped] = useState(lapsedEmail ?? '');
  useLayoutEffect(forgetExpiredCode, []);

  // A logout that fails here is still owed, and goes before the next sign-in.
  useEffect(
    () => watchNetwork((connected) => connected && sendOwedLogout(serverUrl).catch(() => undefined)),
    [serverUrl],
  );

  const form = (
    <Screen width="form" contentStyle={styles.centred}>
      <Logo size={56} />
      {challenge ? (
        <>
          <Text role="heading" size="heading">
            Check your email
          </Text>
          <Column gap={4}>
            <CodeForm challenge={challenge} onResent={awaitCode} onSignedIn={() => awaitCode(null)} />
            <Button
              kind="text"
              label="Use another address"
              onPress={() => {
                setLastTyped(challenge.email);
                awaitCode(null);
              }}
            />
          </Column>
        </>
      ) : (
        <>
          <Column gap={8}>
            <Text role="heading" size="hero">
              Godwit
            </Text>
            <Text colour="secondary">Every flight, trip and travel document, with or without a signal.</Text>
          </Column>
          {lapsedEmail !== null && (
            <Notice tone="primary" message="Sign in again to carry on. Your unsent changes are safe on this device." />
          )}
          <ProviderButtons />
          <EmailForm initial={lastTyped} onSent={awaitCode} />
        </>
      )}
    </Screen>
  );
  return (
    <Row grow align="stretch">
      <Column grow>{form}</Column>
      {wide && <MigrationPicture />}
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24, paddingBottom: 48 },
});

import type { ReactNode } from 'react';
import { z } from 'zod';

import { callAuth } from '@/api/client';
import { type SignInProvider, useServices } from '@/api/services';
import { signIn } from '@/api/session';
import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { Notice } from '@/components/notice';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';

export function ProviderButtons(): ReactNode {
  const { serverUrl, signInProviders } = useServices();
  const { run, busy, error } = useAction(async ({ name, getIdToken }: SignInProvider) => {
    const { nonce } = await callAuth(serverUrl, 'nonce', {}, z.object({ nonce: z.string() }));
    const proof = await getIdToken(nonce);
    if (proof) await signIn(serverUrl, 'social', { provider: name, nonce, ...proof });
  });
  if (signInProviders.length === 0) return null;

  return (
    <>
      <Column gap={12}>
        {signInProviders.map((provider) =>
          provider.OwnButton ? (
            <provider.OwnButton key={provider.name} onPress={() => run(provider)} />
          ) : (
            <Button
              key={provider.name}
              kind="outlined"
              label={provider.label}
              disabled={busy}
              onPress={() => run(provider)}
            />
          ),
        )}
        {error !== undefined && <Notice message={error} />}
      </Column>
      <Row gap={12}>
        <Column grow>
          <Divider />
        </Column>
        <Text size="detail" colour="secondary">
          or with your email
        </Text>
        <Column grow>
          <Divider />
        </Column>
      </Row>
    </>
  );
}

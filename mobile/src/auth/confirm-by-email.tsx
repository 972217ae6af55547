import { type ReactNode, useState } from 'react';

import { useServices } from '@/api/services';
import { askInSheet } from '@/components/ask-in-sheet';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useAction } from '@/components/use-action';
import { useProfile } from '@/data/records';

import { type Challenge, requestCode } from './challenge';
import { CodeForm } from './code-form';

function Confirmation({ confirm, onConfirmed }: { confirm: string; onConfirmed: () => void }): ReactNode {
  const { serverUrl } = useServices();
  const { email } = useProfile();
  const [challenge, setChallenge] = useState<Challenge>();
  const send = useAction(async () => setChallenge(await requestCode(serverUrl, email)));
  if (challenge)
    return <CodeForm challenge={challenge} onResent={setChallenge} confirm={confirm} onSignedIn={onConfirmed} />;
  return (
    <>
      {send.error !== undefined && <Notice message={send.error} />}
      <Button label="Send code" busy={send.busy} onPress={send.run} />
    </>
  );
}

/** Has the person sign in afresh without leaving the app, and resolves to whether they did. */
export async function confirmByEmail(detail: string, confirm: string): Promise<boolean> {
  const confirmed = await askInSheet<true>({ title: 'Confirm it’s you', detail }, (answer) => (
    <Confirmation confirm={confirm} onConfirmed={() => answer(true)} />
  ));
  return confirmed ?? false;
}

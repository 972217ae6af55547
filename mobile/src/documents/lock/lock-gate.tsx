import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { InnerHeader } from '@/components/header';
import { useLeaveGuard } from '@/components/leave-guard';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useAction } from '@/components/use-action';
import { useProfile } from '@/data/records';
import { ownerCheck } from '@/device/owner-check';

import { resetLock, unlock } from './lock-actions';
import { useDeviceLocks, useLockState } from './lock-state';

type Props = {
  title: string;
  /** Whether a form behind the gate holds changes. */
  unsaved?: boolean;
};

function LockedScreen({ title, unsaved = false }: Props): ReactNode {
  useLeaveGuard(unsaved);
  const user = useProfile();
  const focused = useIsFocused();
  const { credential, passcode } = useDeviceLocks(({ byUser }) => byUser[user.id]) ?? {};
  const unset = ownerCheck.needsEnrolling && !credential && !passcode;
  const { run, error } = useAction((pass: typeof unlock) => pass(user));

  const askAtOnce = useEffectEvent(() => focused && !unset && AppState.currentState !== 'background' && run(unlock));
  useEffect(() => void askAtOnce(), []);

  const how = passcode ? 'Enter your passcode' : 'Use your face, fingerprint or device passcode';
  return (
    <Screen header={<InnerHeader title={title} onBack={() => goBack('/documents')} />}>
      <EmptyState
        icon="lock"
        title="Your documents are locked"
        message={
          unset ? 'You turned the lock on elsewhere. Choose how this browser unlocks.' : `${how} to see this one.`
        }
      >
        {error !== undefined && <Notice message={error} />}
        <Button icon="unlock" label={unset ? 'Set up this browser' : 'Unlock documents'} onPress={() => run(unlock)} />
        {ownerCheck.needsEnrolling && credential !== undefined && (
          <Button kind="text" label="Reset the lock" onPress={() => run(resetLock)} />
        )}
      </EmptyState>
    </Screen>
  );
}

/** Every screen that shows a document's reference, notes or file sits inside this. While locked, they are not mounted. */
export function LockGate({ children, ...props }: Props & { children: ReactNode }): ReactNode {
  return useLockState().locked ? <LockedScreen {...props} /> : children;
}

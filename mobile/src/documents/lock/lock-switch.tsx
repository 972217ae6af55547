import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/switch-row';
import { attempt } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useData } from '@/data/context';
import { useProfile } from '@/data/records';

import { turnLockOff, turnLockOn } from './lock-actions';
import { useLockState } from './lock-state';

export function LockSwitch(): ReactNode {
  const data = useData();
  const user = useProfile();
  const { on } = useLockState();
  const { run } = useAction((wanted: boolean) => attempt(() => (wanted ? turnLockOn : turnLockOff)(data, user)));
  return (
    <SwitchRow icon="lock" title="Document lock" detail="Face, fingerprint or passcode" value={on} onChange={run} />
  );
}

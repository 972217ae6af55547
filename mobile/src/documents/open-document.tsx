import type { TravelDocument } from '@godwit/core/records';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { MissingScreen } from '@/components/missing-screen';
import { useOpenRecord } from '@/data/records';

import { LockGate } from './lock/lock-gate';

/** Shows the document that the address names, once the lock allows it. */
export function OpenDocument({ as: Shown }: { as: ComponentType<{ document: TravelDocument }> }): ReactNode {
  const document = useOpenRecord('documents', useLocalSearchParams<{ id: string }>().id);
  if (!document) return <MissingScreen noun="document" />;
  return (
    <LockGate title={document.title}>
      <Shown key={document.fileId} document={document} />
    </LockGate>
  );
}

import { joinDetails } from '@godwit/core/format';
import type { TravelDocument } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useHoldsAllFiles } from '@/data/files/use-uploads';

import { useLockState } from './lock/lock-state';

/** How the documents are guarded just now, and whether every file is on this device. */
export function SafeStatus({ documents }: { documents: readonly TravelDocument[] }): ReactNode {
  const { on, locked } = useLockState();
  const offline = useHoldsAllFiles(documents) && 'saved offline';
  const unlocked = on && !locked;
  const colour = unlocked ? 'amberText' : 'secondary';
  return (
    <Row gap={4}>
      {on && <Icon name={locked ? 'lock' : 'unlock'} size={12} colour={colour} />}
      <Text size="label" colour={colour} style={styles.words}>
        {unlocked ? 'Unlocked' : joinDetails(locked ? 'Locked' : 'Encrypted', offline)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });

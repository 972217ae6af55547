import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CORNERS } from '@/theme/tokens';

import { useBrowserBack } from '../browser-back';
import { Glass } from '../glass';
import { IconButton } from '../icon-button';
import { Column, Row } from '../stack';
import { Text } from '../text';
import { useDismiss } from '../use-dismiss';

type Props = { title: string; details: string[]; onClose: () => void; children: ReactNode };

/** What is chosen on a map, in a panel over its foot. */
export function MapPanel({ title, details, onClose, children }: Props): ReactNode {
  useDismiss(true, onClose);
  useBrowserBack(useIsFocused(), onClose);
  return (
    <Glass role="region" aria-label={title} style={styles.panel}>
      <Column aria-live="polite" style={styles.heading}>
        <Row gap={8}>
          <Text role="heading" aria-level={2} size="title" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="x" label="Close" onPress={onClose} />
        </Row>
        {details.map((detail) => (
          <Text key={detail} size="detail" colour="secondary">
            {detail}
          </Text>
        ))}
      </Column>
      {children}
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 6, borderRadius: CORNERS.panel },
  heading: { paddingLeft: 14, paddingRight: 4, paddingVertical: 4 },
  title: { flex: 1 },
});

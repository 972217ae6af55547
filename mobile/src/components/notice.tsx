import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColours } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { Icon } from './icon';
import { Column, Row } from './stack';
import { type Tone, TONES } from './tag';
import { Text } from './text';

type Props = { message: string; tone?: Tone; /** Buttons, shown under the message. */ children?: ReactNode };

/** A tinted box for an error, a warning or a piece of news. Screen readers announce it. */
export function Notice({ message, tone = 'red', children }: Props): ReactNode {
  const colours = useColours();
  const { fill, ink } = TONES[tone];
  return (
    <Column gap={8} style={[styles.box, { backgroundColor: colours[fill] }]}>
      <Row gap={8} align="flex-start" role={tone === 'red' ? 'alert' : 'status'} aria-live="polite">
        <Icon name={tone === 'red' || tone === 'amber' ? 'alert-circle' : 'info'} size={19} colour={ink} />
        <Text size="label" weight={500} colour={ink} style={styles.message}>
          {message}
        </Text>
      </Row>
      {Boolean(children) && (
        <Row gap={8} wrap>
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ box: { padding: 12, borderRadius: CORNERS.card }, message: { flex: 1 } });

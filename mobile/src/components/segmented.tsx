import type { ReactNode } from 'react';

import { themedStyles } from '@/theme/theme';
import { CORNERS, TOUCH_SIZE } from '@/theme/tokens';

import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<T extends string> = { label: string; options: Record<T, string>; value: T; onChange: (value: T) => void };

export function Segmented<T extends string>({ label, options, value, onChange }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {(Object.keys(options) as T[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          haptic="choice"
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text size="label" weight={600} colour={option === value ? 'text' : 'secondary'}>
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { padding: 4, borderRadius: CORNERS.card, backgroundColor: colours.quiet },
  segment: { flex: 1, minHeight: TOUCH_SIZE, borderRadius: 9, alignItems: 'center', justifyContent: 'center' },
  chosen: { backgroundColor: colours.scheme === 'dark' ? colours.border : colours.card, boxShadow: colours.cardShadow },
}));

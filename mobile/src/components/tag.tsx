import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColours } from '@/theme/theme';
import { type Colour, CORNERS } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

export type Tone = 'primary' | 'amber' | 'red' | 'quiet';

export const TONES: Record<Tone, { fill: Colour; ink: Colour }> = {
  primary: { fill: 'primaryTint', ink: 'primaryDeep' },
  amber: { fill: 'amberTint', ink: 'amberText' },
  red: { fill: 'redTint', ink: 'redText' },
  quiet: { fill: 'quiet', ink: 'secondary' },
};

export function Tag({ label, tone = 'primary', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactNode {
  const colours = useColours();
  const { fill, ink } = TONES[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colours[fill] }]}>
      {icon && <Icon name={icon} size={12} colour={ink} />}
      <Text size="tag" colour={ink} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ tag: { minHeight: 24, paddingHorizontal: 9, borderRadius: CORNERS.pill } });

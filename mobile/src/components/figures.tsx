import { formatNumber } from '@godwit/core/format';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './stack';
import { Text } from './text';

// Rough widths: a large digit, a letter of a unit, the gap after a figure, and the padding around them all.
const WIDTHS = { digit: 13, letter: 6.5, gap: 12, margins: 66 };

/** A number with its unit for one, and for any other amount where that isn't made by adding an s. */
export type Figure = [value: number, one: string, many?: string];

/** Totals side by side, each a number over its unit. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const worded = figures.map(([value, one, many]) => [formatNumber(value), value === 1 ? one : (many ?? `${one}s`)]);
  const needed = worded.reduce(
    (sum, [number, unit]) => sum + Math.max(number.length * WIDTHS.digit, unit.length * WIDTHS.letter) + WIDTHS.gap,
    -WIDTHS.gap,
  );
  const size = needed * fontScale > width - WIDTHS.margins ? 'body' : 'title';
  return (
    <Row wrap gap={8} style={styles.spread}>
      {worded.map(([number, unit], index) => (
        <View key={index} accessible role="group" aria-label={`${number} ${unit}`}>
          <Text size={size} weight={600}>
            {number}
          </Text>
          <Text size="detail" colour="secondary">
            {unit}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' } });

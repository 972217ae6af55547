import { formatNumber } from '@godwit/core/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './stack';
import { Text } from './text';

/** A number with its unit for one, and for any other amount where that isn't made by adding an s. */
export type Figure = [value: number, one: string, many?: string];

/** Totals side by side, each a number over its unit. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Row wrap gap={8} style={styles.spread}>
      {figures.map(([value, one, many]) => {
        const unit = value === 1 ? one : (many ?? `${one}s`);
        return (
          <View key={one} accessible role="group" aria-label={`${formatNumber(value)} ${unit}`}>
            <Text size="title">{formatNumber(value)}</Text>
            <Text size="detail" colour="secondary">
              {unit}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' } });

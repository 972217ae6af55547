import type { ReactNode } from 'react';
import { type FlexAlignType, StyleSheet, View, type ViewProps } from 'react-native';

type Props = ViewProps & {
  gap?: number;
  /** Takes the room that is left, and lets long text inside it wrap or be cut. */
  grow?: boolean;
  align?: FlexAlignType;
};

export function Column({ gap, grow, align, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap, alignItems: align }, grow && styles.grow, style]} />;
}

export function Row({ align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

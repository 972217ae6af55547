import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { useColours } from '@/theme/theme';
import { type Colour, FONTS, TYPE } from '@/theme/tokens';

type Props = TextProps & { size?: keyof typeof TYPE; weight?: keyof typeof FONTS; colour?: Colour };

export function Text({ size = 'body', weight, colour = 'text', style, ...props }: Props): ReactNode {
  const colours = useColours();
  return (
    <NativeText
      {...props}
      style={[styles.figures, styles[size], weight && { fontFamily: FONTS[weight] }, { color: colours[colour] }, style]}
    />
  );
}

/** The small label above a group of rows. */
export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} size="detail" weight={600} colour="secondary">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ ...TYPE, figures: { fontVariant: ['tabular-nums'] } });

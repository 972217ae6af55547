import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColours } from '@/theme/theme';

/** A surface for things that float: Liquid Glass from iOS 26, and a blur before it. */
export function Glass({ style, children, ...props }: ViewProps): ReactNode {
  const { scheme, floatShadow } = useColours();
  const backing = [
    StyleSheet.absoluteFill,
    { borderRadius: StyleSheet.flatten(style)?.borderRadius, overflow: 'hidden' as const },
  ];
  return (
    <View {...props} style={[{ boxShadow: floatShadow }, style]}>
      {isGlassEffectAPIAvailable() && isLiquidGlassAvailable() ? (
        <GlassView colorScheme={scheme} style={backing} />
      ) : (
        <BlurView intensity={90} tint={scheme} style={backing} />
      )}
      {children}
    </View>
  );
}

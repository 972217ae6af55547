import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useColours } from '@/theme/theme';

/** A pin with its tip in the middle of the map that it is laid over. */
export function CentrePin({ size }: { size: number }): ReactNode {
  const { primary, card } = useColours();
  return (
    <View style={[styles.pin, { marginTop: -size, marginLeft: -size / 2 }]}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
        <Path
          d="M20 39C14 30 7 23 7 14a13 13 0 0 1 26 0c0 9-7 16-13 25Z"
          fill={primary}
          stroke={card}
          strokeWidth={2}
        />
        <Circle cx={20} cy={14} r={4.5} fill={card} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ pin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' } });

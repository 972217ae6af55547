import type { ReactNode } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

import mark from '@/theme/mark.json';
import { PALETTES } from '@/theme/tokens';

/** A godwit in flight on its tile, the same in both themes. */
export function Logo({ size }: { size: number }): ReactNode {
  const { primary, onPrimary } = PALETTES.light;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
      <Rect width={mark.size} height={mark.size} rx={18} fill={primary} />
      <G fill={onPrimary} transform="translate(6.4 8.8) scale(0.8)">
        <Path d={mark.farWing} opacity={0.6} />
        <Path d={mark.bird} />
      </G>
    </Svg>
  );
}

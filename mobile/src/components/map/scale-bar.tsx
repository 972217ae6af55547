import { detailLevelOf, type Inset, scaleBarOf, type View as MapFrame } from '@godwit/core/map';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUnits } from '@/data/units';
import { themedStyles } from '@/theme/theme';

import { Text } from '../text';

/** Shown once the map is close enough for one scale to hold across it. */
export function ScaleBar({ view, inset }: { view: MapFrame; inset?: Inset }): ReactNode {
  const styles = useStyles();
  const { pixels, label } = scaleBarOf(view, useUnits());
  if (detailLevelOf(view) === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${label}`}
      style={[styles.place, { bottom: (inset?.bottom ?? 0) + 12 }]}
    >
      <Text size="tag">{label}</Text>
      <View style={[styles.bar, { width: pixels }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  place: { position: 'absolute', left: 24, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colours.text },
}));

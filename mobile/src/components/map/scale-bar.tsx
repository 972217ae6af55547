import { joinDetails } from '@godwit/core/format';
import { detailLevelOf, type Inset, scaleBarOf, type View as MapFrame } from '@godwit/core/map';
import type { Cities } from '@godwit/core/reference';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUnits } from '@/data/units';
import { themedStyles } from '@/theme/theme';

import { Text } from '../text';

// From here in, a view may hold no town's name.
const NAMED_FROM_SCALE = 100_000;

type Props = { view: MapFrame; inset?: Inset; cities?: Cities };

/** Shown once the map is close enough for one scale to hold across it. Closer still, it says what town is near. */
export function ScaleBar({ view, inset, cities }: Props): ReactNode {
  const styles = useStyles();
  const { pixels, label } = scaleBarOf(view, useUnits());
  if (detailLevelOf(view) === 0) return null;
  const town = view.scale > NAMED_FROM_SCALE ? cities?.near(view) : undefined;
  const words = joinDetails(label, town && `Near ${town.name}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${words}`}
      style={[styles.place, { bottom: (inset?.bottom ?? 0) + 12 }]}
    >
      <Text size="tag">{words}</Text>
      <View style={[styles.bar, { width: pixels }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  place: {
    position: 'absolute',
    left: 12,
    padding: 6,
    paddingTop: 3,
    borderRadius: 8,
    backgroundColor: `${colours.card}D9`,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colours.text },
}));

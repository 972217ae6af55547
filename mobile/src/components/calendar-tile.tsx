import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { Text } from './text';

type Props = { top: string; main: string; fill?: string; ink?: string };

/** A leaf from a calendar: a month or weekday over a day. */
export function CalendarTile({ top, main, fill, ink }: Props): ReactNode {
  const colours = useColours();
  const text = { color: ink ?? colours.primaryDeep };
  return (
    <View style={[styles.tile, { backgroundColor: fill ?? colours.primaryTint }]}>
      <Text size="tag" style={text}>
        {top.toUpperCase()}
      </Text>
      <Text size={main.length > 2 ? 'label' : 'title'} weight={600} style={text}>
        {main}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 50,
    minHeight: 54,
    paddingTop: 3,
    borderRadius: CORNERS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

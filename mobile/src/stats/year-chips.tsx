import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { Chip, ChipStrip } from '@/components/chips';
import { Row } from '@/components/stack';
import { useIsWideBrowser } from '@/theme/layout';

import type { Scope } from './scope';

export function YearChips({ years, year: chosen }: Pick<Scope, 'years' | 'year'>): ReactNode {
  const strip = useRef<ScrollView>(null);
  // A year that the screen opens on may be far along the strip.
  const [opened] = useState(chosen);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    strip.current?.scrollTo({ x: layout.x - layout.width, animated: false });
  const chips = [undefined, ...years].map((year) => (
    <Chip
      key={year ?? 'all'}
      label={String(year ?? 'All time')}
      selected={year === chosen}
      onLayout={year && year === opened ? reveal : undefined}
      onPress={() => router.setParams({ year })}
    />
  ));
  // A mouse can't swipe a strip along.
  return useIsWideBrowser() ? (
    <Row role="radiogroup" aria-label="Year" gap={8} wrap>
      {chips}
    </Row>
  ) : (
    <ChipStrip ref={strip} label="Year">
      {chips}
    </ChipStrip>
  );
}

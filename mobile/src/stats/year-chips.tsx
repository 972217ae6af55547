import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip, ChipStrip } from '@/components/chips';
import { Row } from '@/components/stack';
import { useIsWideBrowser } from '@/theme/layout';

import type { Scope } from './scope';

export function YearChips({ years, year: chosen }: Pick<Scope, 'years' | 'year'>): ReactNode {
  const chips = [undefined, ...years].map((year) => (
    <Chip
      key={year ?? 'all'}
      label={String(year ?? 'All time')}
      selected={year === chosen}
      onPress={() => router.setParams({ year })}
    />
  ));
  // A mouse can't swipe a strip along.
  return useIsWideBrowser() ? (
    <Row role="radiogroup" aria-label="Year" gap={8} wrap>
      {chips}
    </Row>
  ) : (
    <ChipStrip label="Year">{chips}</ChipStrip>
  );
}

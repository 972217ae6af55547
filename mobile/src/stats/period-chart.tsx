import { formatCount, formatDateAs, formatNumber } from '@godwit/core/format';
import { periodsOf } from '@godwit/core/stats';
import { type ReactNode, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { themedStyles, useColours } from '@/theme/theme';

import { openGroup, type Scope } from './scope';
import { Footnote, StatCard } from './stat-card';

const TALLEST = 96;
const DIGIT_WIDTH = 7.5;
const MOST_WRITTEN_IN_FULL = 7;

/** Flights by year, or by month once a year is chosen. Where the bars don't all fit, it opens on the latest. */
export function PeriodChart({ legs, year }: Pick<Scope, 'legs' | 'year'>): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const { width, fontScale } = useWindowDimensions();
  const strip = useRef<ScrollView>(null);
  const facet = year ? 'month' : 'year';
  const periods = periodsOf(legs, year);
  const most = Math.max(...periods.map(({ count }) => count));
  const unplaced = periods.reduce((left, { count }) => left - count, legs.length);
  if (most === 0) return null;

  const roomy = periods.length <= MOST_WRITTEN_IN_FULL || width / periods.length > 56;
  const minWidth = 5 + Math.max(roomy ? 4 : 2, formatNumber(most).length) * DIGIT_WIDTH * fontScale;
  const written = (key: string, month: string, whole: string): string => formatDateAs(key, year ? month : whole);
  return (
    <StatCard title={`Flights by ${facet}`}>
      <ScrollView
        horizontal
        ref={strip}
        contentContainerStyle={styles.bars}
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      >
        {periods.map(({ key, count }) => {
          const height = count === 0 ? 2 : Math.max(6, (TALLEST * count) / most);
          const fill = count === most ? colours.primary : count === 0 ? colours.divider : colours.primaryFaded;
          return (
            <Touchable
              key={key}
              aria-label={`${written(key, 'MMMM yyyy', 'yyyy')}, ${formatCount(count, 'flight')}`}
              disabled={count === 0}
              shrink={1}
              onPress={() => openGroup(facet, key, undefined)}
              style={[styles.period, { width: minWidth }]}
              activeStyle={styles.active}
            >
              <Text size="tag" weight={count === most ? 600 : 400} colour={count === most ? 'text' : 'secondary'}>
                {count > 0 && formatNumber(count)}
              </Text>
              <Svg aria-hidden width="100%" height={height}>
                <Rect x="12%" width="76%" height={height} rx={Math.min(4, height / 2)} fill={fill} />
              </Svg>
              <Text size="tag" weight={400} colour="secondary">
                {roomy ? written(key, 'MMM', 'yyyy') : written(key, 'MMMMM', 'yy')}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      {unplaced > 0 && <Footnote>{`Leaves out ${formatCount(unplaced, 'flight')} dated by year alone.`}</Footnote>}
    </StatCard>
  );
}

const useStyles = themedStyles((colours) => ({
  bars: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12 },
  period: {
    flexGrow: 1,
    maxWidth: 116,
    paddingVertical: 6,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 8,
    outlineOffset: -2,
  },
  active: { backgroundColor: colours.quiet },
}));

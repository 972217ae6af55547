import { formatCount, formatDateAs, formatNumber, joinDetails } from '@godwit/core/format';
import { type Period, periodsOf } from '@godwit/core/stats';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Divider } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Scrubber } from '@/components/scrubber';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { themedStyles } from '@/theme/theme';
import { CORNERS, LIST_PADDING, TOUCH_SIZE } from '@/theme/tokens';

import { openGroup, type Scope } from './scope';
import { CARD_PADDING, Footnote, StatCard } from './stat-card';

const TALLEST = 96;
const WIDEST = 116;
const SIDE_MARGIN = 12;
const DIGIT_WIDTH = 7.5;
const LABEL_GAP = 4;

/** How each kind of period is named in full, under a wide bar and under a narrow one. */
const FORMATS = {
  year: { full: 'yyyy', wide: 'yyyy', narrow: 'yy' },
  month: { full: 'MMMM yyyy', wide: 'MMM', narrow: 'MMMMM' },
};

/** Centred on its bar, and free to be wider than it. */
function BarLabel({ strong, children }: { strong: boolean; children: string | false }): ReactNode {
  return (
    <Text size="tag" weight={strong ? 600 : 400} colour={strong ? 'text' : 'secondary'} style={useStyles().label}>
      {children || ' '}
    </Text>
  );
}

/**
 * Flights by year, or by month when they are all of one year. Where the bars are narrower than a thumb, sliding along
 * them picks one, and a row beneath opens it.
 */
export function PeriodChart({ legs, year: chosenYear, years }: Scope): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [room = width - 2 * (LIST_PADDING + SIDE_MARGIN), setRoom] = useState<number>();
  const [reached, setReached] = useState<string>();
  const year = years.length === 1 ? years[0] : chosenYear;
  const facet = year ? 'month' : 'year';
  const periods = periodsOf(legs, year);
  const busiest = periods.reduce((most, period) => (period.count >= most.count ? period : most));
  const unplaced = periods.reduce((left, { count }) => left - count, legs.length);
  if (busiest.count === 0) return null;

  const barWidth = Math.min(WIDEST, room / periods.length);
  const barsFor = (letters: number): number => Math.ceil((letters * DIGIT_WIDTH * fontScale + LABEL_GAP) / barWidth);
  const format = FORMATS[facet][barsFor(4) === 1 ? 'wide' : 'narrow'];
  const namedEvery = barsFor(formatDateAs(busiest.key, format).length);
  const allCounted = barsFor(formatNumber(busiest.count).length) === 1;
  const picked = periods.find(({ key }) => key === reached) ?? busiest;
  const nameOf = ({ key }: Period): string => formatDateAs(key, FORMATS[facet].full);
  const open = ({ key, count }: Period): void => (count > 0 ? openGroup(facet, key, undefined) : setReached(key));

  return (
    <StatCard title={`Flights by ${facet}`}>
      <View style={styles.plot} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}>
        <Scrubber
          count={periods.length}
          onReach={(index) => setReached(periods[index].key)}
          style={[styles.bars, { maxWidth: WIDEST * periods.length }]}
        >
          {periods.map((period, index) => {
            const { key, count } = period;
            const strong = period === picked;
            return (
              <Touchable
                key={key}
                aria-label={`${nameOf(period)}, ${formatCount(count, 'flight')}`}
                shrink={1}
                onPress={() => open(period)}
                style={styles.period}
                activeStyle={styles.active}
              >
                <BarLabel strong={strong}>{(strong || (allCounted && count > 0)) && formatNumber(count)}</BarLabel>
                <View
                  style={[
                    styles.bar,
                    { height: count === 0 ? 2 : Math.max(6, (TALLEST * count) / busiest.count) },
                    count === 0 && styles.none,
                    strong && styles.picked,
                  ]}
                />
                <BarLabel strong={strong}>
                  {(periods.length - 1 - index) % namedEvery === 0 && formatDateAs(key, format)}
                </BarLabel>
              </Touchable>
            );
          })}
        </Scrubber>
      </View>
      {unplaced > 0 && <Footnote>{`Leaves out ${formatCount(unplaced, 'flight')} dated by year alone.`}</Footnote>}
      {barWidth < TOUCH_SIZE && (
        <View style={styles.foot}>
          <Divider />
          <ListRow
            title={joinDetails(nameOf(picked), picked.count > 0 ? formatCount(picked.count, 'flight') : 'No flights')}
            detail="Slide along the bars to choose."
            style={styles.row}
            onPress={picked.count > 0 ? () => open(picked) : undefined}
          />
        </View>
      )}
    </StatCard>
  );
}

const useStyles = themedStyles((colours) => ({
  plot: { marginHorizontal: SIDE_MARGIN, alignItems: 'center' },
  bars: { width: '100%' },
  period: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 6,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 8,
    outlineOffset: -2,
  },
  active: { backgroundColor: colours.quiet },
  label: { width: 64, textAlign: 'center', pointerEvents: 'none' },
  bar: { width: '76%', borderRadius: 4, backgroundColor: colours.primaryFaded },
  none: { backgroundColor: colours.divider },
  picked: { backgroundColor: colours.primary },
  foot: { marginBottom: -8 },
  row: { paddingHorizontal: CARD_PADDING, borderBottomLeftRadius: CORNERS.card, borderBottomRightRadius: CORNERS.card },
}));

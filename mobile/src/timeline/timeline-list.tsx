import type { Leg, Log } from '@godwit/core/flights';
import { formatCount, formatDistance, joinDetails } from '@godwit/core/format';
import type { Units } from '@godwit/core/records';
import { firstsOf, type TimelineRow, type YearRow } from '@godwit/core/timeline';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { List } from '@/components/list';
import { showMenu } from '@/components/menu';
import { columnStyle } from '@/components/screen';
import { Column } from '@/components/stack';
import { GroupLabel, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { usePullToRefresh } from '@/data/syncing';
import { useUnits } from '@/data/units';
import { themedStyles } from '@/theme/theme';
import { LIST_FOOT, TOUCH_SIZE } from '@/theme/tokens';
import { TripStrip } from '@/trips/trip-strip';

import { periodLabel } from './period-label';
import { TimelineFlight } from './timeline-flight';

const AT_ONCE = { minimumViewTime: 0, itemVisiblePercentThreshold: 1 };

type Props = {
  log: Log;
  rows: TimelineRow[];
  /** The list goes back to its top when this changes. */ topKey: string;
  selectedId?: string;
  onPress: (leg: Leg) => void;
};

const totalsOfYear = ({ flights, distanceKm }: YearRow, units: Units): string =>
  flights === 0 ? '' : joinDetails(formatCount(flights, 'flight'), formatDistance(distanceKm, units));

export function TimelineList({ log: { flown, today }, rows, topKey, selectedId, onPress }: Props): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const refresh = usePullToRefresh();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const [stuck, setStuck] = useState<string>();
  const firsts = firstsOf(flown);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);

  function jumpToYear(): void {
    const actions = (list.current?.props.data ?? []).map(
      (row, index) =>
        row.kind === 'year' && {
          label: String(row.year),
          detail: totalsOfYear(row, units),
          onPress: () => list.current?.scrollToIndex({ index, animated: false }),
        },
    );
    showMenu({ title: 'Jump to a year', actions });
  }

  function draw(row: TimelineRow): ReactNode {
    switch (row.kind) {
      case 'year':
        return (
          <Touchable accessibilityHint="Jump to a year" shrink={1} onPress={jumpToYear} style={styles.year}>
            <Text size="title">{row.year}</Text>
            <Icon name="chevron-down" size={16} colour="secondary" />
            <Text size="label" colour="secondary" style={styles.totals}>
              {totalsOfYear(row, units)}
            </Text>
          </Touchable>
        );
      case 'period':
        return (
          <View style={styles.period}>
            <GroupLabel>{periodLabel(row.period)}</GroupLabel>
          </View>
        );
      case 'trip':
        return <TripStrip trip={row.trip} alone={row.closes} />;
      case 'flight':
        return (
          <TimelineFlight
            entry={row}
            today={today}
            firsts={firsts.get(row.key)}
            selected={row.key === selectedId}
            onPress={onPress}
          />
        );
    }
  }

  return (
    <Column grow>
      <List
        ref={list}
        testID="timeline"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <View style={styles.column}>{draw(item)}</View>}
        viewabilityConfig={AT_ONCE}
        onViewableItemsChanged={({ viewableItems: [top] }) =>
          setStuck(top?.index && top.item?.kind !== 'year' ? top.item?.period : undefined)
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
        {...refresh}
      />
      {stuck !== undefined && (
        <View style={styles.stuck}>
          <Touchable
            aria-label={`${periodLabel(stuck, true)}. Jump to a year`}
            shrink={1}
            hitSlop={6}
            onPress={jumpToYear}
            style={[styles.column, styles.month]}
          >
            <Text size="label" weight={600}>
              {periodLabel(stuck, true)}
            </Text>
            <Icon name="chevron-down" size={16} colour="secondary" />
          </Touchable>
        </View>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  column: columnStyle(),
  content: { paddingBottom: LIST_FOOT },
  year: { minHeight: TOUCH_SIZE, marginTop: 4, flexDirection: 'row', alignItems: 'center', gap: 4 },
  totals: { flex: 1, textAlign: 'right' },
  period: { paddingTop: 4, paddingBottom: 8 },
  stuck: { position: 'absolute', top: -1, left: 0, right: 0, pointerEvents: 'box-none' },
  month: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
    backgroundColor: colours.page,
  },
}));

import type { Leg } from '@godwit/core/flights';
import { formatDate, formatDistance, formatDuration, joinDetails } from '@godwit/core/format';
import { recordsOf } from '@godwit/core/stats';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useUnits } from '@/data/units';
import { openFlight } from '@/flights/actions';
import { useIsAtLeast } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { RANKING_TILE } from './ranking-card';
import { CARD_GAP, CARD_PADDING } from './stat-card';

function RecordCard({ title, leg, large }: { title: string; leg: Leg; large: boolean }): ReactNode {
  const styles = useStyles();
  const { flight, from, to } = leg;
  const distance = formatDistance(flight.distanceKm, useUnits());
  const cities = `${from.city} to ${to.city}`;
  return (
    <Touchable
      aria-label={`${title}, ${cities}, ${distance}`}
      shrink={0.98}
      onPress={() => openFlight(leg)}
      style={styles.card}
      activeStyle={styles.active}
    >
      <Text size="detail" colour="secondary">
        {title}
      </Text>
      <Text size={large ? 'heading' : 'body'} weight="mono">{`${from.code} – ${to.code}`}</Text>
      <Text size="label">{joinDetails(large && cities, distance)}</Text>
      <Text size="detail" colour="secondary">
        {joinDetails(
          formatDate(flight.date, flight.datePrecision),
          large && flight.durationMin !== null && formatDuration(flight.durationMin),
        )}
      </Text>
    </Touchable>
  );
}

/** Side by side on a phone. Beside other cards they are one above the other, to fill the same height. */
export function RecordCards({ legs }: { legs: Leg[] }): ReactNode {
  const wide = useIsAtLeast('tablet');
  const records = recordsOf(legs);
  if (!records) return null;
  return (
    <View style={[RANKING_TILE, { gap: CARD_GAP, flexDirection: wide ? 'column' : 'row' }]}>
      <RecordCard title="Longest flight" leg={records.longest} large={wide} />
      {records.shortest !== records.longest && (
        <RecordCard title="Shortest flight" leg={records.shortest} large={wide} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 136,
    justifyContent: 'center',
    gap: 2,
    padding: CARD_PADDING,
    borderRadius: CORNERS.card,
    backgroundColor: colours.card,
    boxShadow: colours.cardShadow,
  },
  active: { backgroundColor: colours.quiet },
}));

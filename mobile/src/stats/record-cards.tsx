import type { Leg } from '@godwit/core/flights';
import { formatDate, formatDistance, formatDuration, joinDetails } from '@godwit/core/format';
import { isOnMap, mapOf } from '@godwit/core/map';
import { focusOfArc } from '@godwit/core/map/flight';
import { recordsOf } from '@godwit/core/stats';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mapColoursOf } from '@/components/map/map-colours';
import { MapPicture } from '@/components/map/map-picture';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useUnits } from '@/data/units';
import { openFlight } from '@/flights/actions';
import { useIsAtLeast } from '@/theme/layout';
import { themedStyles, useColours } from '@/theme/theme';
import { CORNERS } from '@/theme/tokens';

import { RANKING_TILE } from './ranking-card';
import { CARD_GAP, CARD_PADDING } from './stat-card';

function RecordCard({ title, leg, large }: { title: string; leg: Leg; large: boolean }): ReactNode {
  const styles = useStyles();
  const colours = mapColoursOf(useColours());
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
      <Column grow gap={2} style={styles.words}>
        <Text size="detail" colour="secondary">
          {title}
        </Text>
        <Text size={large ? 'title' : 'body'} weight="mono">{`${from.code} – ${to.code}`}</Text>
        {large && <Text size="label">{cities}</Text>}
        <Text size="label">
          {joinDetails(distance, large && flight.durationMin !== null && formatDuration(flight.durationMin))}
        </Text>
        <Text size="detail" colour="secondary">
          {formatDate(flight.date, flight.datePrecision)}
        </Text>
      </Column>
      {large && isOnMap(leg) && (
        <View style={styles.map}>
          <MapPicture model={mapOf({ flown: [leg], upcoming: [] })} focus={focusOfArc(leg)} colours={colours} />
        </View>
      )}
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
    flexDirection: 'row',
    borderRadius: CORNERS.card,
    backgroundColor: colours.card,
    boxShadow: colours.cardShadow,
  },
  words: { justifyContent: 'center', padding: CARD_PADDING },
  map: { width: '36%', maxWidth: 240, margin: 6, marginLeft: 0, borderRadius: 8, overflow: 'hidden' },
  active: { backgroundColor: colours.quiet },
}));

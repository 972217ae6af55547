import { formatDateRange, joinDetails } from '@godwit/core/format';
import type { Trip } from '@godwit/core/records';
import { countIfAny, inTrip, placesOf } from '@godwit/core/trips';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useRecords } from '@/data/records';
import { ON_FILL } from '@/theme/tints';
import { CORNERS } from '@/theme/tokens';

import { openTrip } from './actions';
import { useTripColours } from './trip-colours';

/** A trip in its own colour, at the head of a card. Set `alone` when no flights follow it. */
export function TripStrip({
  trip: { id, name, startDate, endDate },
  alone,
}: {
  trip: Trip;
  alone: boolean;
}): ReactNode {
  const { fill } = useTripColours(id);
  const cities = placesOf(inTrip(useRecords('stops'), id), []);
  const photos = inTrip(useRecords('photos'), id);
  return (
    <Touchable
      shrink={1}
      onPress={() => openTrip(id)}
      style={[styles.strip, alone && styles.alone, { backgroundColor: fill }]}
      activeStyle={styles.active}
    >
      <Icon name="briefcase" tint={ON_FILL} />
      <Column grow>
        <Text weight={600} numberOfLines={1} style={styles.text}>
          {name}
        </Text>
        <Text size="detail" style={styles.text}>
          {joinDetails(
            formatDateRange(startDate, endDate),
            countIfAny(cities, 'city', 'cities'),
            countIfAny(photos, 'photo'),
          )}
        </Text>
      </Column>
      <Icon name="chevron-right" tint={ON_FILL} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    padding: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderTopLeftRadius: CORNERS.card,
    borderTopRightRadius: CORNERS.card,
  },
  alone: { marginBottom: 8, borderRadius: CORNERS.card },
  active: { filter: 'brightness(0.9)' },
  text: { color: ON_FILL },
});

import { CABIN_LABELS, type Log, yearsOf } from '@godwit/core/flights';
import { formatCount, formatNumber, joinDetails } from '@godwit/core/format';
import type { Cabin } from '@godwit/core/records';
import type { FlightFilter } from '@godwit/core/timeline';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glass } from '@/components/glass';
import { Icon, type IconName } from '@/components/icon';
import { showMenu } from '@/components/menu';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { TouchableProps } from '@/components/touchable.types';
import { chooseTrip } from '@/components/trip-field';
import { useRecords } from '@/data/records';
import { countFlights } from '@/flights/descriptions';
import { type MapPhotos, togglePhotoPins } from '@/photos/use-map-photos';
import { CORNERS } from '@/theme/tokens';

type PillProps = TouchableProps & { label: string; icon: IconName; iconFirst?: boolean };

function Pill({ label, icon, iconFirst, ...props }: PillProps): ReactNode {
  return (
    <Touchable hitSlop={2} haptic="choice" style={styles.round} {...props}>
      <Glass style={[styles.round, styles.pill, iconFirst && styles.reversed]}>
        <Text size="label" weight={600} numberOfLines={1} style={styles.shrinks}>
          {label}
        </Text>
        <Icon name={icon} size={16} />
      </Glass>
    </Touchable>
  );
}

type Props = { log: Log; filter: FlightFilter; photos: MapPhotos; onChange: (change: FlightFilter) => void };

/** They wrap where the map is narrow, and a long trip's name is cut short first. */
export function FilterPills({ log: { legs, today }, filter, photos, onChange }: Props): ReactNode {
  const trips = useRecords('trips');
  const { search, airline, cabin } = filter;
  const fromTimeline = joinDetails(search && `“${search}”`, airline, CABIN_LABELS[cabin as Cabin]);

  function chooseYear(): void {
    const actions = [undefined, ...yearsOf(legs).map(String)].map((year) => ({
      label: year ?? 'All years',
      detail: countFlights(year ? legs.filter((leg) => leg.year === Number(year)) : legs, today),
      selected: year === filter.year,
      onPress: () => onChange({ year }),
    }));
    showMenu({ title: 'Choose a year', actions });
  }

  return (
    <Row wrap gap={8} style={styles.pills}>
      <Row gap={8} style={styles.menus}>
        {legs.length > 0 && <Pill label={filter.year ?? 'All years'} icon="chevron-down" onPress={chooseYear} />}
        {trips.length > 0 && (
          <Pill
            label={trips.find(({ id }) => id === filter.trip)?.name ?? 'All trips'}
            icon="chevron-down"
            style={[styles.round, styles.shrinks]}
            onPress={() =>
              chooseTrip({
                trips,
                chosen: filter.trip,
                none: 'All trips',
                onChoose: (id) => onChange({ trip: id ?? undefined, year: undefined }),
              })
            }
          />
        )}
      </Row>
      {fromTimeline !== '' && (
        <Pill
          label={fromTimeline}
          aria-label={`Clear ${fromTimeline}`}
          icon="x"
          onPress={() => onChange({ search: undefined, airline: undefined, cabin: undefined })}
        />
      )}
      {photos.count > 0 && (
        <Pill
          role="switch"
          aria-checked={photos.shown.length > 0}
          aria-label={`Show ${formatCount(photos.count, 'photo')}`}
          label={formatNumber(photos.count)}
          icon={photos.shown.length > 0 ? 'image' : 'eye-off'}
          iconFirst
          onPress={togglePhotoPins}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { paddingLeft: 16, paddingRight: 8, paddingTop: 16, pointerEvents: 'box-none' },
  menus: { maxWidth: '100%' },
  round: { borderRadius: CORNERS.pill },
  pill: { minHeight: 40, maxWidth: 232, paddingHorizontal: 14, flexDirection: 'row', alignItems: 'center', gap: 6 },
  reversed: { flexDirection: 'row-reverse' },
  shrinks: { flexShrink: 1 },
});

import { CABIN_LABELS, type Log, yearsOf } from '@godwit/core/flights';
import { joinDetails } from '@godwit/core/format';
import type { Cabin } from '@godwit/core/records';
import type { FlightFilter } from '@godwit/core/timeline';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Glass } from '@/components/glass';
import { Icon, type IconName } from '@/components/icon';
import { showMenu } from '@/components/menu';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { TouchableProps } from '@/components/touchable.types';
import { chooseTrip } from '@/components/trip-field';
import { useRecords } from '@/data/records';
import { countFlights } from '@/flights/descriptions';
import { CORNERS } from '@/theme/tokens';

type PillProps = TouchableProps & { label: string; icon: IconName; iconFirst?: boolean };

export function Pill({ label, icon, iconFirst, ...props }: PillProps): ReactNode {
  return (
    <Touchable hitSlop={2} haptic="choice" style={styles.round} {...props}>
      <Glass style={[styles.round, styles.pill, iconFirst && styles.reversed]}>
        <Text size="label" weight={600} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name={icon} size={16} />
      </Glass>
    </Touchable>
  );
}

type Props = { log: Log; filter: FlightFilter; onChange: (change: FlightFilter) => void; children?: ReactNode };

export function FilterPills({ log: { legs, today }, filter, onChange, children }: Props): ReactNode {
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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {fromTimeline !== '' && (
        <Pill
          label={fromTimeline}
          aria-label={`Clear ${fromTimeline}`}
          icon="x"
          onPress={() => onChange({ search: undefined, airline: undefined, cabin: undefined })}
        />
      )}
      {legs.length > 0 && <Pill label={filter.year ?? 'All years'} icon="chevron-down" onPress={chooseYear} />}
      {trips.length > 0 && (
        <Pill
          label={trips.find(({ id }) => id === filter.trip)?.name ?? 'All trips'}
          icon="chevron-down"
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
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  // The room below is for the shadows, which a scroll view would cut off.
  pills: { gap: 8, paddingHorizontal: 16, paddingTop: 16, paddingBottom: 24 },
  round: { borderRadius: CORNERS.pill },
  pill: { minHeight: 40, maxWidth: 220, paddingHorizontal: 14, flexDirection: 'row', alignItems: 'center', gap: 6 },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});

import { type Leg, legOf, logOf } from '@godwit/core/flights';
import { formatOrdinal } from '@godwit/core/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { FlightMap } from '@/components/map/flight-map';
import { Notice } from '@/components/notice';
import { columnStyle } from '@/components/screen';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { attempt } from '@/components/toast';
import { TripLink } from '@/components/trip-link';
import { useData } from '@/data/context';
import { useRecord, useRecords } from '@/data/records';
import { useSyncState } from '@/data/syncing';
import { useToday } from '@/data/today';
import { useIsAtLeast } from '@/theme/layout';
import { themedStyles } from '@/theme/theme';

import { deleteFlight, editFlight, FOLLOW_UP_ACTIONS, followUp } from './actions';
import { countFlights } from './descriptions';
import { Ticket } from './ticket';

const MAP_HEIGHT = { narrow: 300, wide: 380 };
const MOST_OF_WINDOW = 0.55;
const OVERLAP = 44;
const BUTTONS_HEIGHT = 60;
const SIDE_WIDTH = 460;

/** A flight's map, ticket and actions. Without `onBack` it is a pane beside a list. */
export function FlightDetails({ leg, onBack }: { leg: Leg; onBack?: () => void }): ReactNode {
  const styles = useStyles();
  const data = useData();
  const { top, bottom } = useSafeAreaInsets();
  const flights = useRecords('flights');
  const today = useToday();
  const wide = useIsAtLeast('tablet');
  const { height } = useWindowDimensions();
  // With a wide window to itself, the ticket stands beside the map and not under it.
  const beside = useIsAtLeast('split') && onBack !== undefined;
  const { flight, route } = leg;
  const trip = useRecord('trips', flight.tripId);
  const refusal = useSyncState(
    ({ queue }) => queue.find((entry) => entry.refusal && entry.record.id === flight.id)?.refusal,
  );

  const onRoute = logOf(
    flights.filter((other) => legOf(other).route === route),
    today,
  ).legs;
  const nth = onRoute.findIndex((other) => other.flight.id === flight.id) + 1;
  const [main, ...lesser] = FOLLOW_UP_ACTIONS;
  const map = (
    <View
      style={[
        styles.map,
        beside
          ? styles.fill
          : { height: Math.min(MAP_HEIGHT[wide ? 'wide' : 'narrow'], height * MOST_OF_WINDOW) + top },
      ]}
    >
      <FlightMap leg={leg} upcoming={flight.date > today} inset={{ top: top + BUTTONS_HEIGHT, bottom: OVERLAP }} />
    </View>
  );

  return (
    <View style={styles.page}>
      <ScrollView style={beside ? styles.side : styles.fill} contentContainerStyle={{ paddingBottom: bottom + 32 }}>
        {!beside && map}
        <Column gap={12} style={[columnStyle('form'), { marginTop: beside ? top + BUTTONS_HEIGHT + 16 : -OVERLAP }]}>
          <Ticket leg={leg} />
          {refusal && <Notice message={`This flight couldn’t sync. ${refusal.message}`} />}
          <RowGroup>
            <ListRow
              icon="repeat"
              title={`Your ${nth > 1 ? formatOrdinal(nth) : 'first'} flight on this route`}
              detail={nth < onRoute.length ? `In all: ${countFlights(onRoute, today)}` : undefined}
              onPress={onRoute.length > 1 ? () => router.push(`/routes/${route}`) : undefined}
            />
            {trip && <TripLink trip={trip} />}
          </RowGroup>
          {flight.notes !== null && (
            <Text selectable size="label" colour="secondary" style={styles.notes}>
              {flight.notes}
            </Text>
          )}
          <Button kind="outlined" label={main.label} icon={main.icon} onPress={() => followUp(main.kind, leg)} />
          <Row wrap style={styles.lesser}>
            {lesser.map(({ kind, label, icon }) => (
              <Button key={kind} kind="text" label={label} icon={icon} onPress={() => followUp(kind, leg)} />
            ))}
          </Row>
        </Column>
      </ScrollView>
      {beside && map}
      <Row gap={8} style={[styles.buttons, { top: top + 16, width: beside ? SIDE_WIDTH : '100%' }]}>
        {onBack && <IconButton kind="glass" icon="chevron-left" label="Back" onPress={onBack} style={styles.back} />}
        <IconButton kind="glass" icon="edit-2" label="Edit flight" onPress={() => editFlight(leg)} />
        <IconButton
          kind="glass"
          icon="trash-2"
          label="Delete flight"
          onPress={() => attempt(async () => (await deleteFlight(data, leg)) && onBack?.())}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colours.page },
  fill: { flex: 1 },
  side: { flexGrow: 0, width: SIDE_WIDTH },
  map: { backgroundColor: colours.sea },
  notes: { padding: 4 },
  lesser: { justifyContent: 'space-evenly' },
  buttons: { position: 'absolute', paddingHorizontal: 20, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  back: { marginRight: 'auto' },
}));

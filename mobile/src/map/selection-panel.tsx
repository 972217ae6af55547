import { type Leg, type Log, visitsOf } from '@godwit/core/flights';
import { formatCount, formatDate, joinDetails } from '@godwit/core/format';
import type { Selection } from '@godwit/core/map';
import { airportById, shortAirportName } from '@godwit/core/reference';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapPanel } from '@/components/map/map-panel';
import { useUnits } from '@/data/units';
import { FlightRow } from '@/flights/flight-row';
import { countFlights, describeRoute } from '@/flights/descriptions';
import { useIsAtLeast } from '@/theme/layout';
import { CORNERS } from '@/theme/tokens';

const ROW_HEIGHT = 84;
const SHORT_SCREEN = 700;
/** The most of the window's height that the flights take. */
const LIST_SHARE = { short: 0.18, tall: 0.25, wide: 0.4 };

type Heading = { title: string; subtitle: string; dates?: string };

function describeAirport(id: number, legs: Leg[], { flown, today }: Log): Heading {
  const airport = airportById(id);
  const visits = visitsOf(flown).get(id);
  const past = legs.filter(({ flight }) => flight.date <= today);
  const [first, last] = [past.at(0), past.at(-1)].map(
    (leg) => leg && formatDate(leg.flight.date, leg.flight.datePrecision),
  );
  return {
    title: `${airport.code} · ${shortAirportName(airport)}`,
    subtitle: joinDetails(
      airport.city,
      visits !== undefined && formatCount(visits, 'visit'),
      countFlights(legs, today),
    ),
    dates: first && joinDetails(`First visit ${first}`, last !== first && `last ${last}`),
  };
}

type Props = { selection: Selection; legs: Leg[]; log: Log; onClose: () => void };

/** The flights of the chosen route or airport, the latest first. */
export function SelectionPanel({ selection, legs, log, onClose }: Props): ReactNode {
  const units = useUnits();
  const wide = useIsAtLeast('tablet');
  const { height, fontScale } = useWindowDimensions();
  const { title, subtitle, dates }: Heading =
    selection.kind === 'airport' ? describeAirport(selection.id, legs, log) : describeRoute(legs, log.today, units);
  return (
    <MapPanel title={title} details={dates ? [subtitle, dates] : [subtitle]} onClose={onClose}>
      <View
        style={[
          styles.list,
          {
            height: Math.min(
              legs.length * ROW_HEIGHT * fontScale,
              height * LIST_SHARE[wide ? 'wide' : height < SHORT_SCREEN ? 'short' : 'tall'],
            ),
          },
        ]}
      >
        <FlatList
          initialNumToRender={4}
          windowSize={5}
          key={selection.id}
          data={[...legs].reverse()}
          keyExtractor={({ flight }) => flight.id}
          renderItem={({ item }) => <FlightRow leg={item} today={log.today} />}
        />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: CORNERS.lead, overflow: 'hidden' },
});

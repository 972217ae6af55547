import { type Leg, type Log, visitsOf } from '@godwit/core/flights';
import { formatCount, formatDate, joinDetails } from '@godwit/core/format';
import type { Selection } from '@godwit/core/map';
import { airportById, shortAirportName } from '@godwit/core/reference';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Glass } from '@/components/glass';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useUnits } from '@/data/units';
import { FlightRow } from '@/flights/flight-row';
import { countFlights, describeRoute } from '@/flights/descriptions';
import { CORNERS } from '@/theme/tokens';

const ROW_HEIGHT = 84;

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
  const { height, fontScale } = useWindowDimensions();
  const { title, subtitle, dates }: Heading =
    selection.kind === 'airport' ? describeAirport(selection.id, legs, log) : describeRoute(legs, log.today, units);
  return (
    <Glass role="region" aria-label={title} style={styles.panel}>
      <Row gap={8} align="flex-start" style={styles.heading}>
        <Column grow aria-live="polite">
          <Text role="heading" aria-level={2} size="title" numberOfLines={2}>
            {title}
          </Text>
          <Text size="label" colour="secondary">
            {subtitle}
          </Text>
          {dates !== undefined && (
            <Text size="detail" colour="secondary">
              {dates}
            </Text>
          )}
        </Column>
        <IconButton icon="x" label="Close" onPress={onClose} />
      </Row>
      <View style={[styles.list, { height: Math.min(legs.length * ROW_HEIGHT * fontScale, height * 0.25) }]}>
        <FlatList
          initialNumToRender={4}
          windowSize={5}
          key={selection.id}
          data={[...legs].reverse()}
          keyExtractor={({ flight }) => flight.id}
          renderItem={({ item }) => <FlightRow leg={item} today={log.today} />}
        />
      </View>
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 6, borderRadius: CORNERS.panel },
  heading: { paddingLeft: 14, paddingRight: 10, paddingTop: 10, paddingBottom: 4 },
  list: { borderRadius: CORNERS.lead, overflow: 'hidden' },
});

import { legOf } from '@godwit/core/flights';
import { formatCount, formatDate, joinDetails } from '@godwit/core/format';
import { type FlightLog, FORMAT_NAMES, type ImportPlan } from '@godwit/core/import';
import type { Flight } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { Figures } from '@/components/figures';
import { MapView } from '@/components/map/map-view';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { routeMapOf } from '@/stats/route-map';
import { CORNERS } from '@/theme/tokens';

type Flights = FlightLog['flights'];

function FileMap({ flights }: { flights: Flights }): ReactNode {
  // A map needs no ids, which these flights don't have yet.
  const { model, focus } = routeMapOf(flights.map((flight) => legOf(flight as Flight)));
  return (
    <View style={styles.map}>
      <MapView
        still
        label={`Map of the file’s ${formatCount(model.routes.length, 'route')}`}
        model={model}
        focus={focus}
        focusKey={String(flights.length)}
        shape="flat"
      />
    </View>
  );
}

function spanOf(flights: Flights): string {
  const ends = [
    flights.reduce((a, b) => (b.date < a.date ? b : a)),
    flights.reduce((a, b) => (b.date > a.date ? b : a)),
  ];
  return [...new Set(ends.map(({ date, datePrecision }) => formatDate(date, datePrecision)))].join(' to ');
}

export function ImportSummary({
  log: { format, flights, problems },
  plan,
}: {
  log: FlightLog;
  plan: ImportPlan;
}): ReactNode {
  const source = format === 'spreadsheet' ? 'your spreadsheet' : FORMAT_NAMES[format];
  return (
    <Card style={styles.card}>
      {flights.length > 0 && <FileMap flights={flights} />}
      <Column gap={16} style={styles.counts}>
        <Column gap={2}>
          <Text role="heading" aria-level={2} size="title">{`From ${source}`}</Text>
          <Text size="label" colour="secondary">
            {joinDetails(formatCount(flights.length + problems.length, 'row'), flights.length > 0 && spanOf(flights))}
          </Text>
        </Column>
        <Divider />
        <Figures
          figures={[
            [plan.fresh.length, 'new', 'new'],
            [plan.logged.length, 'already logged', 'already logged'],
            [plan.near.length + problems.length, 'needs a look', 'need a look'],
          ]}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNERS.lead },
  map: { aspectRatio: 1.8, borderTopLeftRadius: CORNERS.lead, borderTopRightRadius: CORNERS.lead, overflow: 'hidden' },
  counts: { padding: 20 },
});

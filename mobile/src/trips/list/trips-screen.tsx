import { formatNumber } from '@godwit/core/format';
import type { Trip } from '@godwit/core/records';
import { groupTrips, type Journey } from '@godwit/core/trips';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { PageHeader } from '@/components/header';
import { List } from '@/components/list';
import { columnStyle, Screen } from '@/components/screen';
import { Column, Row } from '@/components/stack';
import { GroupLabel } from '@/components/text';
import { useLog } from '@/data/log';
import { useRecords } from '@/data/records';
import { useIsFirstPullPending, usePullToRefresh } from '@/data/syncing';
import { useIsAtLeast } from '@/theme/layout';
import { CORNERS, LIST_FOOT, TOUCH_SIZE } from '@/theme/tokens';

import { addTrip } from '../actions';
import { journeyKey, JourneyRow, useJourneys } from './journey-row';
import { LeadTripCard, TripCard } from './trip-cards';
import { useTripSummaries } from './trip-summary';

type Line = { key: string } & (
  | { kind: 'empty' | 'journeys' | 'label' }
  | { kind: 'lead'; trip: Trip }
  | { kind: 'cards'; trips: (Trip | undefined)[] }
);

/** A group's label and its cards, so many to a line. */
function linesOf(label: string, trips: Trip[], columns: number): Line[] {
  const lines: Line[] = trips.length > 0 ? [{ kind: 'label', key: label }] : [];
  for (let first = 0; first < trips.length; first += columns) {
    const across = Array.from({ length: columns }, (_, column) => trips.at(first + column));
    lines.push({ kind: 'cards', key: trips[first].id, trips: across });
  }
  return lines;
}

function NoTrips(): ReactNode {
  if (useIsFirstPullPending()) return <EmptyState icon="download-cloud" title="Fetching your trips" />;
  return (
    <EmptyState
      icon="briefcase"
      title="No trips yet"
      steps={[
        ['map-pin', 'Plan the stops, and what to see at each.'],
        ['file-text', 'Keep its flights, tickets and packing list together.'],
        ['image', 'Add photos, pinned where you took them.'],
      ]}
      footnote="It’s all there on the road, with or without a signal."
    >
      <Button label="Plan a trip" onPress={addTrip} />
    </EmptyState>
  );
}

function LatestJourneys({ journeys, count }: { journeys: Journey[]; count: number }): ReactNode {
  return (
    <Column>
      <Row style={styles.heading}>
        <GroupLabel>From your log</GroupLabel>
        {journeys.length > count && (
          <Button
            kind="text"
            compact
            label={`See all ${formatNumber(journeys.length)}`}
            onPress={() => router.push('/trips/suggested')}
          />
        )}
      </Row>
      <RowGroup>
        {journeys.slice(0, count).map((journey) => (
          <JourneyRow key={journeyKey(journey)} journey={journey} />
        ))}
      </RowGroup>
    </Column>
  );
}

export function TripsScreen(): ReactNode {
  const log = useLog();
  const trips = useRecords('trips');
  const journeys = useJourneys(log);
  const summaryOf = useTripSummaries(log);
  const refresh = usePullToRefresh();
  const columns = 1 + Number(useIsAtLeast('tablet')) + Number(useIsAtLeast('split'));
  const width = columns > 1 && trips.length > 0 ? 'page' : 'list';

  const { lead, current, upcoming, past } = groupTrips(trips, log.today);
  const lines: (Line | false | undefined)[] = [
    trips.length === 0 && { kind: 'empty', key: 'empty' },
    lead && { kind: 'lead', key: 'lead', trip: lead },
    ...linesOf('Also under way', current, columns),
    ...linesOf('Upcoming trips', upcoming, columns),
    journeys.length > 0 && { kind: 'journeys', key: 'journeys' },
    ...linesOf('Past trips', past, columns),
  ];

  function draw(line: Line): ReactNode {
    switch (line.kind) {
      case 'empty':
        return <NoTrips />;
      case 'lead':
        return <LeadTripCard {...summaryOf(line.trip)} />;
      case 'journeys':
        return <LatestJourneys journeys={journeys} count={past.length > 0 ? 1 : 3} />;
      case 'label':
        return <GroupLabel>{line.key}</GroupLabel>;
      case 'cards':
        return (
          <Row gap={16} align="flex-start">
            {line.trips.map((trip, column) => (
              <Column key={column} grow>
                {trip && <TripCard {...summaryOf(trip)} />}
              </Column>
            ))}
          </Row>
        );
    }
  }

  const header = (
    <PageHeader title="Trips">
      <Button compact icon="plus" label="New trip" onPress={addTrip} style={styles.add} />
    </PageHeader>
  );
  return (
    <Screen scroll={false} width={width} header={header}>
      <List
        data={lines.flatMap((line) => line || [])}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <View style={[columnStyle(width), item.kind === 'label' ? styles.label : styles.line]}>{draw(item)}</View>
        )}
        contentContainerStyle={styles.content}
        {...refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  add: { minHeight: TOUCH_SIZE, borderRadius: CORNERS.pill },
  content: { paddingTop: 6, paddingBottom: LIST_FOOT },
  line: { paddingBottom: 12 },
  label: { paddingTop: 12, paddingBottom: 8 },
  heading: { minHeight: 40, justifyContent: 'space-between' },
});

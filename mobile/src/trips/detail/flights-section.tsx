import { type Leg, routeLabel } from '@godwit/core/flights';
import { fliesOutside, legsInTrip, unlinkedByNearness, unlinkedDuring } from '@godwit/core/trips';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { showMenu } from '@/components/menu';
import { SwipeRow } from '@/components/swipe-row';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';
import { useLog } from '@/data/log';
import { deleteFlight, editFlight } from '@/flights/actions';
import { FlightRow } from '@/flights/flight-row';

import { askToLink, flightOption } from '../link-sheet';
import { SectionActions } from './section-actions';
import { SectionList } from './section-list';
import { useTrip } from './trip-context';

const EMPTY = {
  icon: 'plane',
  title: 'No flights linked yet',
  message: 'They take their place in the itinerary, between its stops.',
} as const;

export function FlightsSection(): ReactNode {
  const data = useData();
  const log = useLog();
  const trip = useTrip();
  const tripId = trip.id;
  const legs = legsInTrip(log, tripId);

  const link = (): void =>
    askToLink({
      entity: 'flights',
      tripId,
      rows: unlinkedByNearness(log, trip),
      optionOf: flightOption,
      likely: unlinkedDuring(log, trip).map(({ flight }) => flight.id),
    });

  function showActions(leg: Leg): void {
    const { id, ...heading } = flightOption(leg);
    showMenu({
      ...heading,
      actions: [
        { label: 'Edit flight', icon: 'edit-2', onPress: () => editFlight(leg) },
        {
          label: 'Remove from this trip',
          detail: 'It stays in your log',
          icon: 'minus-circle',
          onPress: () => data.save('flights', { id, tripId: null }),
        },
        { label: 'Delete flight', icon: 'trash-2', danger: true, onPress: () => deleteFlight(data, leg) },
      ],
    });
  }

  return (
    <SectionList
      rows={legs}
      keyOf={({ flight }) => flight.id}
      warningOf={(leg) => fliesOutside(trip, leg) && 'Outside this trip’s dates'}
      renderRow={(leg) => (
        <SwipeRow
          name={routeLabel(leg)}
          onMore={() => showActions(leg)}
          onDelete={() => attempt(() => deleteFlight(data, leg))}
        >
          <FlightRow leg={leg} today={log.today} onLongPress={showActions} />
        </SwipeRow>
      )}
    >
      <SectionActions
        empty={legs.length === 0 && EMPTY}
        add={{ label: 'Add flight', onPress: () => router.push({ pathname: '/flights/edit', params: { tripId } }) }}
        link={legsInTrip(log, null).length > 0 && { label: 'Link from your log', onPress: link }}
      />
    </SectionList>
  );
}

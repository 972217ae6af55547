import type { Leg } from '@godwit/core/flights';
import type { Ordered } from '@godwit/core/records';
import { type Itinerary, moveAmong } from '@godwit/core/trips';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SortableList } from '@/components/sortable/sortable-list';
import { attempt } from '@/components/toast';
import { useData } from '@/data/context';

import { addAttraction } from './actions';
import { AttractionCard, FlightCard, StopCard } from './plan-cards';
import { AddPrompt, Connected, PlanRow } from './plan-row';

const flightCards = (legs: Leg[]): ReactNode => legs.map((leg) => <FlightCard key={leg.flight.id} leg={leg} />);

type Props = { whole: Itinerary; /** The whole of it, or the part for `day`. */ shown: Itinerary; day?: string };

/** Flights, stops and attractions down one line. Stops and attractions are dragged into order. */
export function Plan({ whole, shown, day }: Props): ReactNode {
  const { saveAll } = useData();
  const reorder = (entity: 'stops' | 'attractions', places: Ordered[]): Promise<void> =>
    attempt(() => saveAll(places.map((record) => ({ entity, record }))));

  return (
    <Connected>
      <SortableList
        rows={shown.stays}
        nameOf={({ city }) => city}
        onMove={(id, index) => reorder('stops', moveAmong(whole.stays, shown.stays, id, index))}
        renderRow={(stay, stopHandle) => (
          <View style={styles.stay}>
            {flightCards(stay.legs)}
            <StopCard stay={stay} handle={shown.stays.length > 1 && stopHandle} />
            <SortableList
              rows={stay.attractions}
              nameOf={({ name }) => name}
              onMove={(id, index) =>
                reorder('attractions', moveAmong(whole.stays[stay.number - 1].attractions, stay.attractions, id, index))
              }
              renderRow={(attraction, handle) => (
                <AttractionCard attraction={attraction} handle={stay.attractions.length > 1 && handle} on={day} />
              )}
            />
            <PlanRow>
              <AddPrompt
                label="Add attraction"
                aria-label={`Add attraction in ${stay.city}`}
                onPress={() => addAttraction(stay.id, day)}
              />
            </PlanRow>
          </View>
        )}
      />
      {flightCards(shown.homeward)}
    </Connected>
  );
}

const styles = StyleSheet.create({ stay: { paddingBottom: 12 } });

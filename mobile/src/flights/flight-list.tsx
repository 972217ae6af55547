import type { Leg } from '@godwit/core/flights';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/card-list';
import { InnerHeader } from '@/components/header';
import { FlightMap } from '@/components/map/flight-map';
import { Screen } from '@/components/screen';
import { useToday } from '@/data/today';
import { CORNERS } from '@/theme/tokens';

import { FlightRow } from './flight-row';
import { RoutesMap } from './routes-map';

type Props = {
  title: string;
  subtitle: string;
  /** Oldest first, as in the log. There is at least one. */
  legs: readonly Leg[];
};

/** A whole screen of flights, the latest first, under a map of them. */
export function FlightList({ title, subtitle, legs }: Props): ReactNode {
  const today = useToday();
  const [first] = legs;
  const map = (
    <View style={styles.map}>
      {legs.every(({ route }) => route === first.route) ? (
        <FlightMap leg={first} upcoming={first.flight.date > today} inset={{}} />
      ) : (
        <RoutesMap legs={legs} />
      )}
    </View>
  );
  return (
    <Screen scroll={false} header={<InnerHeader title={title} subtitle={subtitle} />}>
      <CardList
        above={map}
        rows={[...legs].reverse()}
        keyOf={({ flight }) => flight.id}
        renderRow={(leg) => <FlightRow leg={leg} today={today} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 2, marginBottom: 12, borderRadius: CORNERS.card, overflow: 'hidden' },
});

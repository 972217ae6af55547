import type { Leg } from '@godwit/core/flights';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSlice } from '@/components/card';
import { InnerHeader } from '@/components/header';
import { columnStyle, Screen } from '@/components/screen';
import { Column } from '@/components/stack';
import { useToday } from '@/data/today';
import { LIST_FOOT } from '@/theme/tokens';

import { FlightRow } from './flight-row';

type Props = { title: string; subtitle: string; /** Oldest first, as in the log. */ legs: readonly Leg[] };

/** A whole screen of flights, the latest first. */
export function FlightList({ title, subtitle, legs }: Props): ReactNode {
  const today = useToday();
  return (
    <Screen scroll={false} header={<InnerHeader title={title} subtitle={subtitle} />}>
      <FlashList
        data={[...legs].reverse()}
        keyExtractor={({ flight }) => flight.id}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <Column style={columnStyle()}>
            <CardSlice opens={index === 0} closes={index === legs.length - 1}>
              <FlightRow leg={item} today={today} />
            </CardSlice>
          </Column>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 8, paddingBottom: LIST_FOOT } });

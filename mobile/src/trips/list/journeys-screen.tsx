import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSlice } from '@/components/card';
import { goBack, InnerHeader } from '@/components/header';
import { columnStyle, Screen } from '@/components/screen';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useLog } from '@/data/log';
import { LIST_FOOT } from '@/theme/tokens';

import { journeyKey, JourneyRow, useJourneys } from './journey-row';

export function JourneysScreen(): ReactNode {
  const journeys = useJourneys(useLog());
  const header = (
    <InnerHeader
      title="From your log"
      subtitle="Flights that leave home and come back"
      onBack={() => goBack('/trips')}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <FlashList
        data={journeys}
        keyExtractor={journeyKey}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <Column style={columnStyle()}>
            <Text colour="secondary">There are no more journeys to make into trips.</Text>
          </Column>
        }
        renderItem={({ item, index }) => (
          <Column style={columnStyle()}>
            <CardSlice opens={index === 0} closes={index === journeys.length - 1}>
              <JourneyRow journey={item} />
            </CardSlice>
          </Column>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 8, paddingBottom: LIST_FOOT } });

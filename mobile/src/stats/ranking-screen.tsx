import { formatNumber, joinDetails } from '@godwit/core/format';
import { groupsOf } from '@godwit/core/stats';
import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice } from '@/components/card';
import { goBack, InnerHeader } from '@/components/header';
import { MissingScreen } from '@/components/missing-screen';
import { columnStyle, Screen } from '@/components/screen';
import { LIST_FOOT } from '@/theme/tokens';

import { type Ranked, RankingRow, RANKINGS } from './ranking-row';
import { useScope } from './scope';

/** The whole of a league table. */
export function RankingScreen(): ReactNode {
  const { facet } = useLocalSearchParams<{ facet: Ranked }>();
  const scope = useScope();
  if (!Object.hasOwn(RANKINGS, facet)) return <MissingScreen />;

  const groups = groupsOf(scope.legs, facet);
  const { things, counted } = RANKINGS[facet];
  const subtitle = joinDetails(
    String(scope.year ?? 'All time'),
    `${formatNumber(groups.length)} in all`,
    `Most ${counted}s first`,
  );
  return (
    <Screen
      scroll={false}
      header={<InnerHeader title={`Your ${things}`} subtitle={subtitle} onBack={() => goBack('/stats')} />}
    >
      <FlashList
        data={groups}
        keyExtractor={({ key }) => key}
        contentContainerStyle={styles.rows}
        renderItem={({ item, index }) => (
          <View style={columnStyle()}>
            <CardSlice opens={index === 0} closes={index === groups.length - 1}>
              <RankingRow facet={facet} group={item} most={groups[0].count} scope={scope} />
            </CardSlice>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: 8, paddingBottom: LIST_FOOT } });

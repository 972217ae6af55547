import { formatNumber, joinDetails } from '@godwit/core/format';
import { groupsOf } from '@godwit/core/stats';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CardList } from '@/components/card-list';
import { InnerHeader } from '@/components/header';
import { MissingScreen } from '@/components/missing-screen';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/screen';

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
      <CardList
        rows={groups}
        keyOf={({ key }) => key}
        renderRow={(group) => <RankingRow facet={facet} group={group} most={groups[0].count} scope={scope} />}
      />
    </Screen>
  );
}

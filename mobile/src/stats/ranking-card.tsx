import { formatNumber } from '@godwit/core/format';
import { groupsOf } from '@godwit/core/stats';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Column } from '@/components/stack';

import { type Ranked, RankingRow, RANKINGS } from './ranking-row';
import type { Scope } from './scope';
import { StatCard, tileStyle } from './stat-card';

const SHOWN = 5;
export const RANKING_TILE = tileStyle(320);

export function RankingCard({ facet, scope }: { facet: Ranked; scope: Scope }): ReactNode {
  const groups = groupsOf(scope.legs, facet);
  const { things, counted } = RANKINGS[facet];
  if (groups.length === 0) return null;
  return (
    <StatCard title={`Top ${things}`} caption={`${counted}s`} style={RANKING_TILE}>
      <Column>
        {groups.slice(0, SHOWN).map((group) => (
          <RankingRow key={group.key} facet={facet} group={group} most={groups[0].count} scope={scope} />
        ))}
        {groups.length > SHOWN && (
          <Button
            kind="text"
            compact
            style={styles.all}
            label={`See all ${formatNumber(groups.length)} ${things}`}
            onPress={() => router.push({ pathname: '/stats/ranking', params: { facet, year: scope.year } })}
          />
        )}
      </Column>
    </StatCard>
  );
}

const styles = StyleSheet.create({ all: { marginHorizontal: 8 } });

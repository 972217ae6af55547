import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { PageHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Row } from '@/components/stack';
import { usePullToRefresh } from '@/data/syncing';
import { useIsAtLeast } from '@/theme/layout';

import { NoStats } from './no-stats';
import { PeriodChart } from './period-chart';
import { RankingCard } from './ranking-card';
import { RecordCards } from './record-cards';
import { openCard, useScope } from './scope';
import { SplitCard } from './split-card';
import { CARD_GAP } from './stat-card';
import { TotalsCard } from './totals-card';
import { YearChips } from './year-chips';

const LOWER_RANKINGS = ['airport', 'country', 'airline', 'aircraft'] as const;
const SPLITS = [
  { facet: 'cabin', title: 'Class' },
  { facet: 'seat', title: 'Seat' },
  { facet: 'reach', title: 'Domestic and international' },
  { facet: 'reason', title: 'Work and leisure' },
] as const;

export function StatsScreen(): ReactNode {
  const scope = useScope();
  const refresh = usePullToRefresh();
  const wide = useIsAtLeast('tablet');
  // What is on a phone's first screen is drawn at once, and the cards below it a moment later.
  const whole = useDeferredValue(true, wide);
  if (scope.flown.length === 0) return <NoStats header={<PageHeader title="Stats" />} />;

  const header = (
    <>
      <PageHeader title="Stats">
        <IconButton icon="share" label="Share a picture" onPress={() => openCard(scope.year)} />
      </PageHeader>
      <YearChips {...scope} />
    </>
  );
  return (
    <Screen header={header} width={wide ? 'page' : 'list'} refresh={refresh} contentStyle={styles.cards}>
      <TotalsCard {...scope} />
      <PeriodChart {...scope} />
      <Row wrap gap={CARD_GAP} align="stretch">
        <RankingCard facet="route" scope={scope} />
        <RecordCards legs={scope.legs} />
        {whole && LOWER_RANKINGS.map((facet) => <RankingCard key={facet} facet={facet} scope={scope} />)}
      </Row>
      <Row wrap gap={CARD_GAP} align="stretch">
        {whole && SPLITS.map((split) => <SplitCard key={split.facet} {...split} scope={scope} />)}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: CARD_GAP, paddingTop: 4, paddingBottom: 32 } });

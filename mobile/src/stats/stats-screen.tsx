import type { ReactNode } from 'react';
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

export function StatsScreen(): ReactNode {
  const scope = useScope();
  const refresh = usePullToRefresh();
  const wide = useIsAtLeast('tablet');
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
        <RankingCard facet="airport" scope={scope} />
        <RankingCard facet="country" scope={scope} />
        <RankingCard facet="airline" scope={scope} />
        <RankingCard facet="aircraft" scope={scope} />
      </Row>
      <Row wrap gap={CARD_GAP} align="stretch">
        <SplitCard facet="cabin" title="Class" scope={scope} />
        <SplitCard facet="seat" title="Seat" scope={scope} />
        <SplitCard facet="reach" title="Domestic and international" scope={scope} />
        <SplitCard facet="reason" title="Work and leisure" scope={scope} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: CARD_GAP, paddingTop: 4, paddingBottom: 32 } });

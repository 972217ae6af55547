import { formatCount, formatNumber, inUnits } from '@godwit/core/format';
import { lapsOfTheEarth, totalsOf } from '@godwit/core/stats';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { Figures } from '@/components/figures';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useUnits } from '@/data/units';
import { RoutesMap } from '@/flights/routes-map';
import { useIsAtLeast } from '@/theme/layout';
import { CORNERS } from '@/theme/tokens';

import { figuresOf } from './figures-of';
import type { Scope } from './scope';

export function TotalsCard({ legs }: Pick<Scope, 'legs'>): ReactNode {
  const units = useUnits();
  const wide = useIsAtLeast('split');
  const totals = totalsOf(legs);
  return (
    <Card role="region" aria-label="Totals" style={styles.card}>
      <Column grow gap={16} style={[styles.totals, wide && styles.roomy]}>
        <Column gap={4}>
          <Text size="hero" colour="primary">
            {formatNumber(inUnits(totals.distanceKm, units))}
            <Text size="title" colour="primary">{` ${units}`}</Text>
          </Text>
          <Text size="label" colour="secondary">
            {lapsOfTheEarth(totals.distanceKm)}
          </Text>
        </Column>
        <Divider />
        <Figures figures={figuresOf(totals)} />
        {totals.estimated > 0 && (
          <Text size="detail" colour="secondary">
            {`Hours are estimated for ${formatCount(totals.estimated, 'flight')} with no times.`}
          </Text>
        )}
      </Column>
      {wide && (
        <View style={styles.map}>
          <RoutesMap legs={legs} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: CORNERS.lead },
  totals: { padding: 20, justifyContent: 'center' },
  roomy: { padding: 32 },
  map: { width: '56%', minHeight: 320, margin: 8, borderRadius: CORNERS.card, overflow: 'hidden' },
});

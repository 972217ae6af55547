import { formatDistance } from '@godwit/core/format';
import { totalsOf } from '@godwit/core/stats';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Figures } from '@/components/figures';
import { PageHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useLog } from '@/data/log';
import { useUnits } from '@/data/units';
import { CORNERS } from '@/theme/tokens';

export function StatsScreen(): ReactNode {
  const totals = totalsOf(useLog().flown);
  const units = useUnits();
  return (
    <Screen header={<PageHeader title="Stats" />}>
      {totals.flights === 0 ? (
        <EmptyState icon="bar-chart-2" title="Log a flight to see statistics">
          <Button label="Add flight" onPress={() => router.push('/flights/edit')} />
        </EmptyState>
      ) : (
        <Card style={styles.totals}>
          <Text size="hero" colour="primary">
            {formatDistance(totals.distanceKm, units)}
          </Text>
          <Divider />
          <Figures
            figures={[
              [totals.flights, 'flight'],
              [Math.round(totals.minutes / 60), 'hour'],
              [totals.airports, 'airport'],
              [totals.countries, 'country', 'countries'],
              [totals.airlines, 'airline'],
            ]}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ totals: { padding: 20, gap: 16, borderRadius: CORNERS.lead } });

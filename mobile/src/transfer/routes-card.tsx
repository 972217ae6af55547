import type { Leg } from '@godwit/core/flights';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { type Figure, Figures } from '@/components/figures';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { RoutesMap } from '@/flights/routes-map';
import { CORNERS } from '@/theme/tokens';

type Props = { legs: Leg[]; title: string; detail?: string; figures: Figure[] };

/** The flights that are about to be imported or exported, as a map over their figures. */
export function RoutesCard({ legs, title, detail, figures }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      {legs.length > 0 && (
        <View style={styles.map}>
          <RoutesMap legs={legs} />
        </View>
      )}
      <Column gap={16} style={styles.counts}>
        <Column gap={2}>
          <Text role="heading" aria-level={2} size="title">
            {title}
          </Text>
          {Boolean(detail) && (
            <Text size="label" colour="secondary">
              {detail}
            </Text>
          )}
        </Column>
        <Divider />
        <Figures figures={figures} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNERS.lead },
  map: { aspectRatio: 2, borderTopLeftRadius: CORNERS.lead, borderTopRightRadius: CORNERS.lead, overflow: 'hidden' },
  counts: { padding: 20 },
});

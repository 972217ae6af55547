import type { Leg } from '@godwit/core/flights';
import { formatCount } from '@godwit/core/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/card';
import { type Figure, Figures } from '@/components/figures';
import { MapView } from '@/components/map/map-view';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { routeMapOf } from '@/stats/route-map';
import { CORNERS } from '@/theme/tokens';

function RouteMap({ legs }: { legs: Leg[] }): ReactNode {
  const { model, focus } = routeMapOf(legs);
  return (
    <View style={styles.map}>
      <MapView
        still
        label={`Map of these flights’ ${formatCount(model.routes.length, 'route')}`}
        model={model}
        focus={focus}
        focusKey={model.airports.map(({ id }) => id).join()}
        shape="flat"
      />
    </View>
  );
}

type Props = { legs: Leg[]; title: string; detail?: string; figures: Figure[] };

/** The flights that are about to be imported or exported, as a map over their figures. */
export function RoutesCard({ legs, title, detail, figures }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      {legs.length > 0 && <RouteMap legs={legs} />}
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

import type { Leg } from '@godwit/core/flights';
import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';

/** A flight's two airport codes, with an aeroplane between them. */
export function RouteCodes({ leg: { from, to } }: { leg: Leg }): ReactNode {
  return (
    <Row gap={8}>
      <Text weight="mono">{from.code}</Text>
      <Icon name="plane" size={15} colour="primaryFaded" />
      <Text weight="mono">{to.code}</Text>
    </Row>
  );
}

import { WORDING } from '@godwit/core/documents';
import { formatDate } from '@godwit/core/format';
import type { TravelDocument } from '@godwit/core/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/card';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TripLink } from '@/components/trip-link';
import { useRecord } from '@/data/records';
import { useIsAtLeast } from '@/theme/layout';

// A small phone's header cuts off a title of more than this.
const SHORT_TITLE = 32;

function Fact({ label, value }: { label: string; value: string | null }): ReactNode {
  if (!value) return null;
  return (
    <Column gap={2} style={styles.fact}>
      <Text size="detail" colour="secondary">
        {label}
      </Text>
      <Text selectable weight={500}>
        {value}
      </Text>
    </Column>
  );
}

export function DocumentFacts({ document }: { document: TravelDocument }): ReactNode {
  const { type, title, provider, validFrom, validTo, notes, tripId } = document;
  const words = WORDING[type];
  const isCutOff = !useIsAtLeast('tablet') && title.length > SHORT_TITLE;
  const trip = useRecord('trips', tripId);
  return (
    <RowGroup>
      {isCutOff && <Fact label="Title" value={title} />}
      {Boolean(validFrom ?? validTo) && (
        <Row align="flex-start">
          <Fact label={words.validFrom} value={validFrom && formatDate(validFrom)} />
          <Fact label={words.validTo} value={validTo && formatDate(validTo)} />
        </Row>
      )}
      {provider !== null && <Fact label={words.provider} value={provider} />}
      {notes !== null && <Fact label="Notes" value={notes} />}
      {trip && <TripLink trip={trip} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 14, paddingVertical: 12 } });

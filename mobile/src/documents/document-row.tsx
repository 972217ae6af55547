import { validityOf } from '@godwit/core/documents';
import { joinDetails } from '@godwit/core/format';
import type { DocumentType, TravelDocument } from '@godwit/core/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useRecord } from '@/data/records';
import { useToday } from '@/data/today';
import { themedStyles } from '@/theme/theme';

import { ExpiryTag } from './expiry-tag';
import { FileLine } from './file-line';
import { IconTile } from './icon-tile';
import { useLockState } from './lock/lock-state';

const ICONS: Record<DocumentType, IconName> = {
  insurance: 'shield',
  frequentFlyer: 'award',
  flightTicket: 'file-text',
  hotel: 'home',
  visa: 'book',
  other: 'paperclip',
};

type Props = {
  document: TravelDocument;
  /** Leave it off in a trip's own list. */
  showsTrip?: boolean;
};

/** A row that opens a document. While locked it shows nothing secret, so it can be listed anywhere. */
export function DocumentRow({ document, showsTrip }: Props): ReactNode {
  const styles = useStyles();
  const { locked } = useLockState();
  const { id, type, title, reference, provider, tripId } = document;
  const trip = useRecord('trips', showsTrip ? tripId : null);
  const membership = type === 'frequentFlyer' && reference && (locked ? '•••• ••••' : reference);
  const detail = joinDetails(membership, trip?.name, validityOf(document, useToday())) || provider;

  return (
    <Touchable
      shrink={1}
      style={styles.row}
      activeStyle={styles.active}
      onPress={() => router.push(`/documents/${id}`)}
    >
      <IconTile icon={ICONS[type]} />
      <Row grow wrap gap={4}>
        <Column style={styles.words}>
          <Text weight={600} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text size="detail" colour="secondary" numberOfLines={2}>
              {detail}
            </Text>
          )}
          <FileLine document={document} />
        </Column>
        <ExpiryTag document={document} />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    outlineOffset: -2,
  },
  active: { backgroundColor: colours.quiet },
  // On a narrow phone the tag drops below.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
}));

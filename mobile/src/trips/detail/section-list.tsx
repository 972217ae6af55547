import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSlice } from '@/components/card';
import { Icon } from '@/components/icon';
import { columnStyle } from '@/components/screen';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { usePullToRefresh } from '@/data/syncing';
import { useColours } from '@/theme/theme';
import { LIST_FOOT } from '@/theme/tokens';

function Warning({ message }: { message: string }): ReactNode {
  return (
    <Row gap={6} style={[styles.warning, { backgroundColor: useColours().amberTint }]}>
      <Icon name="alert-circle" size={14} colour="amberText" />
      <Text size="detail" weight={500} colour="amberText" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

type Props<T> = {
  rows: readonly T[];
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactNode;
  warningOf: (row: T) => string | false;
  empty: string;
  /** The buttons that add to it. */
  children: ReactNode;
};

/** A trip's flights or documents on one card, each with its warning if it has one. */
export function SectionList<T>({ rows, keyOf, renderRow, warningOf, empty, children }: Props<T>): ReactNode {
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => {
        const warning = warningOf(item);
        return (
          <Column style={styles.column}>
            <CardSlice opens={index === 0} closes={index === rows.length - 1}>
              {renderRow(item)}
              {warning !== false && <Warning message={warning} />}
            </CardSlice>
          </Column>
        );
      }}
      ListFooterComponent={
        <Column gap={12} style={[styles.column, styles.foot]}>
          {rows.length === 0 && <Text colour="secondary">{empty}</Text>}
          {children}
        </Column>
      }
      {...usePullToRefresh()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 16, paddingBottom: LIST_FOOT },
  column: columnStyle('content'),
  foot: { paddingTop: 4 },
  warning: { paddingHorizontal: 14, paddingVertical: 6 },
  message: { flex: 1 },
});

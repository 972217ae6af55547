import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/card-list';
import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { usePullToRefresh } from '@/data/syncing';
import { useColours } from '@/theme/theme';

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
  warningOf?: (row: T) => string | false;
  /** The buttons that add to it. */
  children: ReactElement;
};

/** A trip's flights, documents or checklists on one card, each with its warning if it has one. */
export function SectionList<T>({ renderRow, warningOf, ...list }: Props<T>): ReactNode {
  return (
    <CardList
      {...list}
      width="content"
      top={16}
      refresh={usePullToRefresh()}
      renderRow={(row) => {
        const warning = warningOf?.(row);
        return (
          <>
            {renderRow(row)}
            {warning ? <Warning message={warning} /> : null}
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: 14, paddingVertical: 6 },
  message: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LIST_FOOT } from '@/theme/tokens';

import { CardSlice } from './card';
import { List } from './list';
import { columnStyle, type Refresh, type Width } from './screen';

type Props<T> = {
  rows: readonly T[];
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactNode;
  width?: Width;
  /** The room above the card. */
  top?: number;
  refresh?: Refresh;
  above?: ReactElement;
  /** Shown under the card. */
  children?: ReactElement | false;
};

/** Any number of rows on one card. It scrolls by itself, and draws only the rows in sight. */
export function CardList<T>({ rows, keyOf, renderRow, width, top = 8, refresh, above, children }: Props<T>): ReactNode {
  const column = columnStyle(width);
  return (
    <List
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={column}>
          <CardSlice opens={index === 0} closes={index === rows.length - 1}>
            {renderRow(item)}
          </CardSlice>
        </View>
      )}
      ListHeaderComponent={above ? <View style={column}>{above}</View> : null}
      ListFooterComponent={children ? <View style={column}>{children}</View> : null}
      contentContainerStyle={{ paddingTop: top, paddingBottom: LIST_FOOT }}
      {...refresh}
    />
  );
}

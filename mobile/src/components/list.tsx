import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

// Without this, a row that is added at the top is held above the edge, out of sight.
const NOT_ANCHORED = { disabled: true };

/** A browser reports a size late. Told to the row that the cell held before the list shrank, it would throw. */
function Cell({ onLayout, index: _index, ...props }: ViewProps & { index: number }): ReactNode {
  return <View {...props} onLayout={useLatestCallback((event: LayoutChangeEvent) => onLayout?.(event))} />;
}

/** A list that draws only the rows in sight. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactNode {
  return <FlashList maintainVisibleContentPosition={NOT_ANCHORED} CellRendererComponent={Cell} {...props} />;
}

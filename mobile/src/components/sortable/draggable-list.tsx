import { type KeyboardEvent, type ReactNode, use, useCallback, useImperativeHandle } from 'react';
import { Platform, type ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import useLatestCallback from 'use-latest-callback';

import { feel } from '@/device/haptics';
import { TOUCH_SIZE } from '@/theme/tokens';

import { Icon } from '../icon';
import { ScrollerContext } from '../scroller';
import type { SortableListProps } from './sortable.types';

const MOVES = [
  { name: 'ArrowUp', label: 'Move up' },
  { name: 'ArrowDown', label: 'Move down' },
];
const STEPS: Record<string, number | undefined> = { ArrowUp: -1, ArrowDown: 1 };

/** Under a finger a handle only drags. React's own touch listeners are passive, and couldn't stop the page scrolling. */
function keepPageStill(grip: HTMLElement | null): void {
  grip?.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
}

function Grip({ name, onStep }: { name: string; onStep: (step: number) => void }): ReactNode {
  const inBrowser: object = {
    ref: keepPageStill,
    onKeyDown(event: KeyboardEvent): void {
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      onStep(step);
    },
  };
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${name}`}
        aria-keyshortcuts="ArrowUp ArrowDown"
        accessibilityActions={MOVES}
        onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName] ?? 0)}
        {...(process.env.EXPO_OS === 'web' && inBrowser)}
        style={styles.grip}
      >
        <Icon name="menu" size={18} colour="outline" />
      </View>
    </Sortable.Handle>
  );
}

export function DraggableList<T extends { id: string }>({
  rows,
  nameOf,
  renderRow,
  onMove,
  gap = 0,
}: SortableListProps<T>): ReactNode {
  const scroller = use(ScrollerContext);
  const scrollable = useAnimatedRef<ScrollView>();
  // Set before the grid's own effects run, since they start watching the scroll position.
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollable, () => scroller, [scroller]);

  // These keep their identity, so the grid draws again only the rows that changed.
  const step = useLatestCallback((id: string, to: number) => rows[to] && onMove(id, to));
  const renderItem = useCallback(
    ({ item, index }: { item: T; index: number }) =>
      renderRow(item, <Grip name={nameOf(item)} onStep={(by) => step(item.id, index + by)} />),
    [renderRow, nameOf, step],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <Sortable.Grid
        columns={1}
        rowGap={gap}
        data={rows as T[]}
        keyExtractor={({ id }) => id}
        customHandle
        scrollableRef={scroller ? scrollable : undefined}
        dragActivationDelay={0}
        // A handle does nothing but drag, so a quick start must not be taken for scrolling.
        dragActivationFailOffset={Infinity}
        // The middle of a tall row may be far from the finger, or off the screen.
        reorderTriggerOrigin="touch"
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        onDragStart={() => feel('choice')}
        onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && onMove(key, toIndex)}
        renderItem={renderItem}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  grip: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -4,
    ...Platform.select<object>({ web: { cursor: 'grab' } }),
  },
});

import { createContext, type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The scroll view around a part, for one that scrolls it: a list being dragged, or a screen that opens part of the way down. */
export const ScrollerContext = createContext<ScrollView | null>(null);

export function Scroller({ children, ...props }: ScrollViewProps): ReactNode {
  const [scroller, setScroller] = useState<ScrollView | null>(null);
  return (
    <ScrollView ref={setScroller} keyboardShouldPersistTaps="handled" {...props}>
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}

import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { feel } from '@/device/haptics';

const SLIDE_TO_START = 6;

type Props = ViewProps & {
  /** How many equal bars fill its width. */
  count: number;
  /** Called with a bar's index each time a sliding finger reaches one. */
  onReach: (index: number) => void;
};

/** A row of bars too narrow to tap with confidence. A finger can slide along them, and each still takes its own press. */
export function Scrubber({ count, onReach, style, ...props }: Props): ReactNode {
  const row = useRef<View>(null);
  const slide = useRef({ x: 0, y: 0, left: 0, width: 0, index: -1 });
  const [sliding, setSliding] = useState(false);

  function noteStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    Object.assign(slide.current, { x: pageX, y: pageY, index: -1 });
    row.current?.measureInWindow((left, _top, width) => Object.assign(slide.current, { left, width }));
    return false;
  }

  function isSliding({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    return Math.abs(pageX - slide.current.x) > Math.max(SLIDE_TO_START, Math.abs(pageY - slide.current.y));
  }

  function follow({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const { left, width, index } = slide.current;
    const reached = Math.max(0, Math.min(count - 1, Math.floor((count * (pageX - left)) / width)));
    if (width === 0 || reached === index) return;
    slide.current.index = reached;
    feel('choice');
    onReach(reached);
  }

  return (
    <View
      ref={row}
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponderCapture={isSliding}
      onResponderGrant={() => setSliding(true)}
      onResponderMove={follow}
      onResponderTerminationRequest={() => false}
      onResponderRelease={() => setSliding(false)}
      onResponderTerminate={() => setSliding(false)}
      style={[styles.row, sliding && styles.sliding, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', ...Platform.select({ web: { touchAction: 'pan-y' } as ViewStyle }) },
  // A mouse that lets go over the bar where it began would press that bar too.
  sliding: { pointerEvents: 'box-only' },
});

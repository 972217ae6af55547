import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { LONG_PRESS_MS } from '@/theme/tokens';

import type { TouchableProps } from './touchable.types';

let lastPressed: unknown;
let held = false;
window.addEventListener('pointerdown', () => (held = false), true);

/** The second half of a double click, and the finger that lifts from a long press, land on whatever has just opened. */
function isStray({ detail = 0, currentTarget }: { detail?: number; currentTarget: unknown }): boolean {
  const stray = (held && detail > 0) || (detail === 2 && currentTarget !== lastPressed);
  lastPressed = currentTarget;
  return stray;
}

function hold(onLongPress: () => void): void {
  held = true;
  onLongPress();
}

/** Everything that can be pressed is built on this. */
export function Touchable({
  style,
  activeStyle,
  shrink = 0.97,
  haptic: _haptic,
  role = 'button',
  onPress,
  onLongPress,
  ...props
}: TouchableProps): ReactNode {
  const { disabled } = props;
  const browserEvents = {
    // react-native-web gives the space bar to buttons alone, not to checkboxes, switches or tabs.
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || role === 'button' || disabled || event.target !== event.currentTarget) return;
      event.preventDefault();
      onPress?.();
    },
    onContextMenu(event: MouseEvent): void {
      if (!onLongPress || event.defaultPrevented) return;
      event.preventDefault();
      onLongPress();
    },
  };
  return (
    <Pressable
      role={role}
      delayLongPress={LONG_PRESS_MS}
      onPress={(event) => isStray(event) || onPress?.()}
      onLongPress={onLongPress && (() => hold(onLongPress))}
      {...browserEvents}
      {...props}
      style={({ pressed, hovered }) => [
        styles.eased,
        style,
        (pressed || hovered) && activeStyle,
        pressed && { transform: [{ scale: shrink }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  eased: { transitionProperty: 'transform, opacity', transitionDuration: '120ms', userSelect: 'none' },
});

import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { LONG_PRESS_MS } from '@/theme/tokens';

import type { TouchableProps } from './touchable.types';

let lastPressed: unknown;

/** The second half of a double click lands on whatever the first half opened, which nobody meant to press. */
function isStray({ detail, currentTarget }: { detail?: number; currentTarget: unknown }): boolean {
  const stray = detail === 2 && currentTarget !== lastPressed;
  lastPressed = currentTarget;
  return stray;
}

/** Everything that can be pressed is built on this. */
export function Touchable({
  style,
  activeStyle,
  shrink = 0.97,
  haptic: _haptic,
  role = 'button',
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const { onLongPress, disabled } = props;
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

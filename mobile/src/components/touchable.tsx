import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { feel } from '@/device/haptics';
import { LONG_PRESS_MS } from '@/theme/tokens';

import type { TouchableProps } from './touchable.types';

const SPRING = { damping: 20, stiffness: 400, mass: 0.6 };

// A screen reader can't hold a finger down.
const LONG_PRESS = [{ name: 'longpress', label: 'More actions' }];

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Everything that can be pressed is built on this. */
export function Touchable({ style, activeStyle, shrink = 0.97, haptic, onPress, ...props }: TouchableProps): ReactNode {
  const [pressed, setPressed] = useState(false);
  const scale = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(pressed ? shrink : 1, SPRING) }] }));
  return (
    <AnimatedPressable
      role="button"
      delayLongPress={LONG_PRESS_MS}
      accessibilityActions={props.onLongPress && LONG_PRESS}
      onAccessibilityAction={props.onLongPress}
      {...props}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={() => {
        if (haptic) feel(haptic);
        onPress?.();
      }}
      style={[style, pressed && activeStyle, scale]}
    />
  );
}

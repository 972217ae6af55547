import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';

import { motionMs } from '@/theme/motion';

const STAGGER_MS = 45;
const LONGEST_DELAY_MS = 270;

type Props = ViewProps & {
  /** Its place in a list, so that rows come in one after another. */
  index?: number;
  rise?: number;
  duration?: number;
};

/** Fades and slides its children in when it mounts. */
export function Appear({ index = 0, rise = 12, duration = 260, style, ...props }: Props): ReactNode {
  const [shown] = useState(() => new Animated.Value(motionMs(duration) === 0 ? 1 : 0));
  useEffect(() => {
    const animation = Animated.timing(shown, {
      toValue: 1,
      duration: motionMs(duration),
      delay: Math.min(index * STAGGER_MS, LONGEST_DELAY_MS),
      easing: Easing.out(Easing.cubic),
      useNativeDriver: process.env.EXPO_OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [shown, index, duration]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return <Animated.View {...props} style={[style, { opacity: shown, transform: [{ translateY }] }]} />;
}

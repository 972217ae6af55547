import type { ReactNode, Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';

import type { Haptic } from '@/device/haptics.types';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onLongPress'> & {
  ref?: Ref<View>;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Added under a finger or a pointer. */
  activeStyle?: StyleProp<ViewStyle>;
  /** The scale that it shrinks to while pressed. */
  shrink?: number;
  haptic?: Haptic;
  onPress?: () => void;
  /** A right click does the same in a browser. */
  onLongPress?: () => void;
};

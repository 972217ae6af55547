import { clamp } from '@godwit/core/map';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { CORNERS, TOUCH_SIZE } from '@/theme/tokens';

import { ProgressBar } from './progress-bar';
import type { SliderProps } from './slider.types';

const THUMB = 20;

export function Slider({ label, valueText, value, step, onChange }: SliderProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const follow = ({ nativeEvent }: GestureResponderEvent): void => onChange(clamp(nativeEvent.locationX / width, 0, 1));
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(clamp(value + (nativeEvent.actionName === 'increment' ? step : -step), 0, 1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.slider}
    >
      <ProgressBar share={value} label={valueText} />
      <View style={[styles.thumb, { left: value * (width - THUMB) }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  slider: { height: TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: CORNERS.pill,
    backgroundColor: colours.primary,
  },
}));

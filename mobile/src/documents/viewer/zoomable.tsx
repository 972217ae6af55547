import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOST_ZOOM } from './viewer.types';

const DOUBLE_TAP_ZOOM = 2.5;

type Pose = { x: number; y: number; scale: number };
type Size = { width: number; height: number };

/** Zooms by `factor` about a point of the frame, and leaves no gap at any edge. */
function zoomed({ x, y, scale }: Pose, { width, height }: Size, factor: number, aboutX = 0, aboutY = 0): Pose {
  'worklet';
  const next = clamp(scale * factor, 1, MOST_ZOOM);
  const shift = (offset: number, about: number, side: number): number => {
    const [fromCentre, slack] = [about - side / 2, (side * (next - 1)) / 2];
    return clamp(fromCentre - ((fromCentre - offset) * next) / scale, -slack, slack);
  };
  return { x: shift(x, aboutX, width), y: shift(y, aboutY, height), scale: next };
}

/** Pinch, drag and double-tap. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const size = useSharedValue<Size>({ width: 0, height: 0 });
  const pose = useSharedValue<Pose>({ x: 0, y: 0, scale: 1 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    pose.set(zoomed(pose.get(), size.get(), scaleChange, focalX, focalY));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = pose.get();
      pose.set(zoomed({ x: x + changeX, y: y + changeY, scale }, size.get(), 1));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      pose.set(withTiming(zoomed(pose.get(), size.get(), pose.get().scale > 1 ? 0 : DOUBLE_TAP_ZOOM, x, y)));
    });
  const posed = useAnimatedStyle(() => {
    const { x, y, scale } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.fill} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}>
        <Animated.View style={[styles.fill, posed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, justifyContent: 'center' } });

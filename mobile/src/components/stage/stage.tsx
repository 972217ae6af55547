import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOST_ZOOM, SLIDE_MS, type StageProps, SWIPE_DISTANCE } from './stage.types';

const WHOLE = { x: 0, y: 0, scale: 1 };
const TAP_ZOOM = 2.5;
const EASED = { duration: SLIDE_MS };

type PageProps = { place: number; position: SharedValue<number>; width: number; hidden: boolean; children: ReactNode };

function Page({ place, position, width, hidden, children }: PageProps): ReactNode {
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: (place - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={hidden} style={[StyleSheet.absoluteFill, slid]}>
      {children}
    </Animated.View>
  );
}

export function Stage({ size, index, pages, onStep }: StageProps): ReactNode {
  const { width, height } = size;
  const places = pages.map((page) => page.index);
  // Counted in pictures, so that it holds when the phone is turned.
  const position = useSharedValue(index);
  const held = useSharedValue(WHOLE);
  const pulled = useSharedValue(0);
  useEffect(() => {
    position.set(withTiming(index, EASED));
    held.set(WHOLE);
  }, [position, held, index]);

  const inFrame = (x: number, y: number, scale: number): typeof WHOLE => {
    'worklet';
    return { x: clamp(x, width * (1 - scale), 0), y: clamp(y, height * (1 - scale), 0), scale };
  };
  const zoomedAbout = (atX: number, atY: number, wanted: number): typeof WHOLE => {
    'worklet';
    const { x, y, scale } = held.get();
    const next = clamp(wanted, 1, MOST_ZOOM);
    return inFrame(atX + ((x - atX) * next) / scale, atY + ((y - atY) * next) / scale, next);
  };

  const pinch = Gesture.Pinch()
    .withTestId('stage-pinch')
    .onChange(({ focalX, focalY, scaleChange }) => {
      'worklet';
      held.set(zoomedAbout(focalX, focalY, held.get().scale * scaleChange));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      'worklet';
      held.set(withTiming(zoomedAbout(x, y, held.get().scale > 1 ? 1 : TAP_ZOOM), EASED));
    });
  const pan = Gesture.Pan()
    .withTestId('stage-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      const { x, y, scale } = held.get();
      if (scale > 1) held.set(inFrame(x + changeX, y + changeY, scale));
      if (scale > 1 || numberOfPointers > 1) return;
      pulled.set(pulled.get() - changeX);
      position.set(position.get() - changeX / width);
    })
    .onEnd(() => {
      'worklet';
      const step = Math.abs(pulled.get()) > SWIPE_DISTANCE ? Math.sign(pulled.get()) : 0;
      pulled.set(0);
      if (step !== 0 && places.includes(index + step)) scheduleOnRN(onStep, step);
      else position.set(withTiming(index, EASED));
    });

  // Its neighbours are out of the frame while a picture is zoomed, so the whole row is zoomed with it.
  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: held.get().x }, { translateY: held.get().y }, { scale: held.get().scale }],
  }));
  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap)}>
      <View collapsable={false} style={size}>
        <Animated.View style={[size, styles.zoomed, zoomed]}>
          {pages.map((page) => (
            <Page key={page.key} place={page.index} position={position} width={width} hidden={page.index !== index}>
              {page.content}
            </Page>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ zoomed: { transformOrigin: 'top left' } });

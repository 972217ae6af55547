import {
  centreOf,
  detailLevelOf,
  frame,
  locator,
  NATIVE_BUDGET,
  pick,
  scaleLimits,
  sceneOf,
  transformed,
  type View as MapFrame,
  zoomed,
} from '@godwit/core/map';
import { type ReactNode, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Svg } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { useColours } from '@/theme/theme';

import { Touchable } from '../touchable';
import { mapColoursOf } from './map-colours';
import type { SizedMapProps } from './map-view.types';
import { ScaleBar } from './scale-bar';
import { SceneSvg } from './scene-svg';
import { useDetail } from './use-detail';

const UNMOVED = { x: 0, y: 0, ratio: 1 };
const whenReady = (): void => undefined;

/** A phone's map on the bundled outlines. Fingers move the finished picture, and it is drawn again when they lift. */
export function DrawnMap({
  ref,
  label,
  model,
  focus,
  focusKey,
  inset,
  still,
  selection,
  onSelect,
  pins,
  onMoved,
  size,
}: SizedMapProps): ReactNode {
  const palette = useColours();
  const framing = `${focusKey} ${size.width} ${size.height}`;
  const [{ view, framedFor }, setLooking] = useState(() => ({
    view: frame(focus, size, 'flat', inset),
    framedFor: framing,
  }));
  if (framedFor !== framing) setLooking({ view: frame(focus, size, 'flat', inset), framedFor: framing });
  const detail = useDetail(detailLevelOf(view));

  const held = useSharedValue(UNMOVED);
  const fingers = useSharedValue(0);
  const heldStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: held.get().x }, { translateY: held.get().y }, { scale: held.get().ratio }],
  }));
  useLayoutEffect(() => held.set(UNMOVED), [held, view]);

  function look(next: MapFrame): void {
    setLooking({ view: next, framedFor });
    onMoved?.(centreOf(next));
  }
  useImperativeHandle(ref, () => ({ zoomBy: (ratio) => look(zoomed(view, ratio)) }));

  const letGo = ({ x, y, ratio }: typeof UNMOVED): void => look(transformed(view, [x, y], ratio));
  const [least, most] = scaleLimits(view).map((scale) => scale / view.scale);
  const begin = (): void => {
    'worklet';
    fingers.set(fingers.get() + 1);
  };
  const end = (): void => {
    'worklet';
    fingers.set(fingers.get() - 1);
    if (fingers.get() === 0) scheduleOnRN(letGo, held.get());
  };
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(begin)
    .onEnd(end)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, ratio } = held.get();
      held.set({ x: x + changeX, y: y + changeY, ratio });
    });
  const pinch = Gesture.Pinch()
    .onStart(begin)
    .onEnd(end)
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const { x, y, ratio } = held.get();
      const step = Math.max(least, Math.min(most, ratio * scaleChange)) / ratio;
      held.set({ x: focalX + (x - focalX) * step, y: focalY + (y - focalY) * step, ratio: ratio * step });
    });
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => onSelect?.(pick(model, view, [x, y])));

  const shownPins = pins?.(view).slice(0, NATIVE_BUDGET.pins);
  const locate = locator(view);
  return (
    <View style={[size, { backgroundColor: palette.sea, pointerEvents: still ? 'none' : 'auto' }]}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View accessible role="img" aria-label={label} collapsable={false} style={size}>
          <Animated.View style={[styles.held, heldStyle]}>
            <Svg {...size}>
              <SceneSvg
                scene={sceneOf({ ...model, pins: shownPins ?? model.pins }, view, mapColoursOf(palette), {
                  selection,
                  detail,
                })}
                size={size}
              />
            </Svg>
          </Animated.View>
        </View>
      </GestureDetector>
      <Animated.View style={[StyleSheet.absoluteFill, styles.held, heldStyle]}>
        {shownPins?.map((pin) => {
          const at = locate(pin);
          const place = at && {
            left: at[0] - pin.size / 2,
            top: at[1] - pin.size,
            width: pin.size,
            height: pin.size,
          };
          return (
            place && (
              <Touchable key={pin.key} aria-label={pin.label} onPress={pin.onPress} style={[styles.pin, place]}>
                {pin.draw(whenReady)}
              </Touchable>
            )
          );
        })}
      </Animated.View>
      {!still && <ScaleBar view={view} inset={inset} cities={detail?.cities} />}
    </View>
  );
}

const styles = StyleSheet.create({
  held: { transformOrigin: 'top left', pointerEvents: 'box-none' },
  pin: { position: 'absolute' },
});

import {
  centreOf,
  frame,
  leastTiledScale,
  locator,
  NATIVE_BUDGET,
  pick,
  type View as MapFrame,
  viewAtZoomLevel,
  withinBudget,
  zoomLevelOf,
} from '@godwit/core/map';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { type MapStyleElement, NativeMap, PROVIDER_GOOGLE } from '@/device/google-maps';
import { motionMs } from '@/theme/motion';
import { useColours } from '@/theme/theme';
import type { Palette } from '@/theme/tokens';

import { GoogleLines, toCoordinate } from './google-lines';
import { GoogleDots, GooglePin } from './google-markers';
import type { SizedMapProps } from './map-view.types';

const GLIDE_MS = 400;

function styleOf({ sea, land, border, secondary }: Palette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: secondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: border }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: border }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: sea }] },
  ];
}

function cameraOf(view: MapFrame): Awaited<ReturnType<NativeMap['getCamera']>> {
  return { center: toCoordinate(centreOf(view)), zoom: zoomLevelOf(view), heading: 0, pitch: 0 };
}

export function GoogleMap({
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
  onLoaded,
}: SizedMapProps & { onLoaded: () => void }): ReactNode {
  const palette = useColours();
  const map = useRef<NativeMap>(null);
  const [ready, setReady] = useState(false);
  const leastScale = leastTiledScale(size);
  const [first] = useState(() => frame(focus, size, 'flat', inset, leastScale));
  const [view, setView] = useState(first);
  const shownPins = pins?.(view).slice(0, NATIVE_BUDGET.pins);
  const shown = withinBudget({ ...model, pins: shownPins }, view, selection);

  // The library takes a duration of zero for none given, and uses half a second.
  const glideTo = (next: MapFrame): void =>
    map.current?.animateCamera(cameraOf(next), { duration: motionMs(still ? 0 : GLIDE_MS) || 1 });
  const refocus = useEffectEvent(() => glideTo(frame(focus, size, 'flat', inset, leastScale)));
  useEffect(() => {
    if (ready) refocus();
  }, [ready, focusKey, size.width]);
  useImperativeHandle(ref, () => ({ zoomBy: (ratio) => glideTo({ ...view, scale: view.scale * ratio }) }));

  async function rest(byHand: boolean): Promise<void> {
    // Until it has drawn again on being ready, the library asks for the camera of view −1, and Android crashes.
    if (!ready) return;
    const camera = await map.current?.getCamera().catch(() => undefined);
    if (!camera) return;
    const centre = { lat: camera.center.latitude, lon: camera.center.longitude };
    setView(viewAtZoomLevel(size, centre, camera.zoom ?? 0));
    if (byHand) onMoved?.(centre);
  }

  return (
    <View
      accessible={still}
      role={still ? 'img' : undefined}
      aria-label={label}
      style={[size, still && { pointerEvents: 'none' }]}
    >
      <NativeMap
        ref={map}
        testID="google-map"
        provider={PROVIDER_GOOGLE}
        style={size}
        customMapStyle={styleOf(palette)}
        initialCamera={cameraOf(first)}
        // Equal above and below, so that Google's logo clears the panel and the camera stays in the middle.
        mapPadding={ready ? { top: inset?.bottom ?? 0, bottom: inset?.bottom ?? 0, left: 0, right: 0 } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onMapLoaded={onLoaded}
        onRegionChangeComplete={(_region, { isGesture }) => rest(isGesture === true)}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          // A marker's tap bubbles up to the map as well.
          if (action === 'marker-press') return;
          // Google's own lines must be hit almost exactly, so the nearest arc is found here.
          const at = locator(view)({ lat: coordinate.latitude, lon: coordinate.longitude });
          onSelect?.(at && pick(shown, view, at));
        }}
      >
        <GoogleLines model={shown} view={view} selection={selection} />
        <GoogleDots model={shown} view={view} selection={selection} onSelect={onSelect} />
        {shownPins?.map((pin) => (
          <GooglePin key={pin.key} pin={pin} />
        ))}
      </NativeMap>
    </View>
  );
}

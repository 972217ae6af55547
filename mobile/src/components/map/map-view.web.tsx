import { centreOf, detailLevelOf, frame, locator, pick, sceneOf, type Selection, type View } from '@godwit/core/map';
import { pointer } from 'd3-selection';
import {
  type CSSProperties,
  type MouseEvent,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { useColours } from '@/theme/theme';

import { Touchable } from '../touchable';
import { mapColoursOf } from './map-colours';
import type { MapViewProps, SizedMapProps } from './map-view.types';
import { paintScene } from './paint-scene.web';
import { ScaleBar } from './scale-bar';
import { Sized } from './sized';
import { type Steering, steerMap } from './steer-map.web';
import { useDetail } from './use-detail';

// Finer than this can't be seen, and costs more than twice as much to draw.
const MAX_DENSITY = 2;
// Finding what is under the mouse traces every arc, which is too slow on each move over a long log.
const MOST_ROUTES_TO_HOVER = 200;

const PIN: CSSProperties = { position: 'absolute', top: 0, left: 0, display: 'none' };
const whenReady = (): void => undefined;

function CanvasMap({
  ref,
  label,
  model,
  focus,
  focusKey,
  inset,
  shape = 'flat',
  still,
  playing,
  selection,
  onSelect,
  pins,
  onMoved,
  size,
}: SizedMapProps): ReactNode {
  const palette = useColours();
  const canvas = useRef<HTMLCanvasElement>(null);
  const surface = useRef<HTMLDivElement>(null);
  const pinLayer = useRef<HTMLDivElement>(null);
  const steering = useRef<Steering>(undefined);
  const [atRest, setAtRest] = useState(() => frame(focus, size, shape, inset));
  const detail = useDetail(detailLevelOf(atRest));
  const shownPins = pins?.(atRest);

  const draw = useEffectEvent((view: View, draft: boolean) => {
    if (!canvas.current) return;
    const scene = sceneOf({ ...model, pins: shownPins ?? model.pins }, view, mapColoursOf(palette), {
      selection,
      detail,
      draft,
    });
    paintScene(canvas.current, scene, view, draft ? 1 : Math.min(MAX_DENSITY, window.devicePixelRatio));
    const locate = locator(view);
    shownPins?.forEach((pin, index) => {
      const at = locate(pin);
      const { style } = pinLayer.current?.children[index] as HTMLElement;
      style.setProperty('display', at ? 'flex' : 'none');
      if (at) style.setProperty('transform', `translate(${at[0] - pin.size / 2}px, ${at[1] - pin.size}px)`);
    });
  });
  const onRest = useEffectEvent((view: View, byHand: boolean) => {
    setAtRest(view);
    if (byHand) onMoved?.(centreOf(view));
  });
  const framed = useEffectEvent(() => frame(focus, size, shape, inset));

  useEffect(() => {
    const steered = steerMap(still ? null : surface.current, framed(), {
      draw: (view, draft) => draw(view, draft),
      onRest: (view, byHand) => onRest(view, byHand),
    });
    steering.current = steered;
    // A canvas doesn't redraw its text when the font arrives.
    const redraw = (): void => steered.redraw();
    document.fonts.addEventListener('loadingdone', redraw);
    return () => {
      steered.stop();
      document.fonts.removeEventListener('loadingdone', redraw);
    };
  }, [still]);

  const lastKey = useRef(focusKey);
  useEffect(() => {
    const steered = steering.current;
    if (!steered) return;
    const refocused = lastKey.current !== focusKey;
    lastKey.current = focusKey;
    if (steered.view().shape !== shape || still) steered.jumpTo(framed());
    else if (refocused) steered.glideTo(framed());
    else steered.jumpTo(steered.isSteered() ? { ...steered.view(), ...size } : framed());
  }, [focusKey, shape, size, still]);

  useEffect(() => steering.current?.redraw(playing), [model, selection, palette, detail, shownPins, playing]);
  useImperativeHandle(ref, () => ({ zoomBy: (ratio) => steering.current?.zoomBy(ratio) }), []);

  const pickAt = ({ nativeEvent }: MouseEvent): Selection | undefined =>
    steering.current && pick(model, steering.current.view(), pointer(nativeEvent, canvas.current));

  return (
    // Gestures are taken here and not on the canvas, so that a finger that lands on a pin moves the map too.
    <div ref={surface} style={{ ...size, display: 'flex', flex: 'none', touchAction: still ? undefined : 'none' }}>
      <canvas
        ref={canvas}
        role="img"
        aria-label={label}
        aria-keyshortcuts={still ? undefined : 'ArrowLeft ArrowRight ArrowUp ArrowDown Plus -'}
        tabIndex={still ? undefined : 0}
        onClick={(event) => onSelect?.(pickAt(event))}
        onMouseMove={(event) => {
          if (onSelect && event.buttons === 0 && model.routes.length <= MOST_ROUTES_TO_HOVER)
            event.currentTarget.style.cursor = pickAt(event) ? 'pointer' : 'grab';
        }}
        style={{
          ...size,
          flex: 'none',
          cursor: still ? undefined : 'grab',
          outlineOffset: -2,
        }}
      />
      <div ref={pinLayer}>
        {shownPins?.map((pin) => (
          <div key={pin.key} style={PIN}>
            <Touchable aria-label={pin.label} onPress={pin.onPress} style={{ width: pin.size, height: pin.size }}>
              {pin.draw(whenReady)}
            </Touchable>
          </div>
        ))}
      </div>
      {!still && <ScaleBar view={atRest} inset={inset} cities={detail?.cities} />}
    </div>
  );
}

export function MapView(props: MapViewProps): ReactNode {
  return <Sized>{(size) => <CanvasMap {...props} size={size} />}</Sized>;
}

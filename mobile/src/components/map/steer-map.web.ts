// Holds a browser map's view, moves it by drag, wheel, pinch and keys, and draws at most once a frame. React sees only where it comes to rest.
import { between, moved, type Pixel, scaleLimits, transformed, type View, ZOOM_STEP, zoomed } from '@godwit/core/map';
import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom, zoomIdentity } from 'd3-zoom';
import { Easing } from 'react-native';

import { motionMs } from '@/theme/motion';

const GLIDE_MS = 350;
const REST_MS = 140;
const KEY_STEP = 120;

const SLOW_FRAME_MS = 24;
const SLOW_FRAMES_TO_DRAFT = 3;

/** How far each key slides the map, or how much it zooms. */
const KEYS: Record<string, Pixel | number | undefined> = {
  ArrowLeft: [KEY_STEP, 0],
  ArrowRight: [-KEY_STEP, 0],
  ArrowUp: [0, KEY_STEP],
  ArrowDown: [0, -KEY_STEP],
  '+': ZOOM_STEP,
  '=': ZOOM_STEP,
  '-': 1 / ZOOM_STEP,
};

type Hooks = { draw: (view: View, draft: boolean) => void; onRest: (view: View, byHand: boolean) => void };

export type Steering = {
  view: () => View;
  /** Whether the person has moved the map since it was last sent somewhere. */
  isSteered: () => boolean;
  /** `moving` says that more frames are on their way. */
  redraw: (moving?: boolean) => void;
  jumpTo: (view: View) => void;
  glideTo: (view: View) => void;
  zoomBy: (ratio: number) => void;
  stop: () => void;
};

export function steerMap(surface: HTMLElement | null, start: View, { draw, onRest }: Hooks): Steering {
  let view = start;
  let glide: { from: View; to: View; at: number } | undefined;
  let [steered, moving] = [false, false];
  let [frame, slowFrames, drawnAt] = [0, 0, 0];
  let resting: ReturnType<typeof setTimeout> | undefined;
  let last = zoomIdentity;
  const gestures = zoom<HTMLElement, unknown>().clickDistance(4).duration(motionMs(250));

  function tick(): void {
    frame = 0;
    drawnAt = performance.now();
    if (glide) {
      const share = Math.min(1, (drawnAt - glide.at + 1) / motionMs(GLIDE_MS));
      view = between(glide.from, glide.to, Easing.out(Easing.cubic)(share));
      if (share < 1) redraw(true);
      else glide = undefined;
    }
    // d3 counts its own zoom from 1, so the limits are told to it in those terms.
    const [least, most] = scaleLimits(view);
    gestures.scaleExtent([(last.k * least) / view.scale, (last.k * most) / view.scale]);

    const draft = moving && slowFrames >= SLOW_FRAMES_TO_DRAFT;
    draw(view, draft);
    // A device that can't keep up in full gets a plainer picture while the map moves.
    if (moving && !draft) timeFrame(drawnAt);
  }

  function timeFrame(began: number): void {
    requestAnimationFrame(() => {
      if (slowFrames < SLOW_FRAMES_TO_DRAFT)
        slowFrames = Math.max(0, slowFrames + (performance.now() - began > SLOW_FRAME_MS ? 1 : -0.25));
    });
  }

  function rest(): void {
    if (glide) return redraw(true);
    moving = false;
    redraw();
    onRest(view, steered);
  }

  function redraw(more = false): void {
    frame ||= requestAnimationFrame(tick);
    if (!more) return;
    moving = true;
    clearTimeout(resting);
    resting = setTimeout(rest, REST_MS);
  }

  function glideTo(to: View, byHand = false): void {
    glide = { from: view, to, at: performance.now() };
    steered = byHand;
    redraw(true);
  }

  function nudge(step: Pixel | number): void {
    const from = glide?.to ?? view;
    glideTo(typeof step === 'number' ? zoomed(from, step) : moved(from, ...step), true);
  }

  gestures.on('zoom', ({ transform }: D3ZoomEvent<HTMLElement, unknown>) => {
    const ratio = transform.k / last.k;
    view = transformed(view, [transform.x - last.x * ratio, transform.y - last.y * ratio], ratio);
    [last, glide, steered] = [transform, undefined, true];
    redraw(true);
  });
  const target = surface && select(surface);
  target?.call(gestures).on('keydown.zoom', (event: KeyboardEvent) => {
    const step = KEYS[event.key];
    if (!step || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    nudge(step);
  });

  return {
    view: () => view,
    isSteered: () => steered,
    redraw,
    jumpTo(next) {
      steered &&= next.shape === view.shape;
      [view, glide] = [next, undefined];
      redraw();
      onRest(view, false);
    },
    glideTo,
    zoomBy: nudge,
    stop() {
      cancelAnimationFrame(frame);
      clearTimeout(resting);
      target?.on('.zoom', null);
    },
  };
}

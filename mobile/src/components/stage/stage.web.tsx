import { ZOOM_STEP } from '@godwit/core/map';
import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom, zoomIdentity } from 'd3-zoom';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { MOST_ZOOM, SLIDE_MS, type StageProps, SWIPE_DISTANCE } from './stage.types';

type Zooming = D3ZoomEvent<HTMLDivElement, unknown>;

const STEP_KEYS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 };
const ZOOM_KEYS: Record<string, number | undefined> = { '+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP };

export function Stage({ size, index, pages, onStep }: StageProps): ReactNode {
  const focused = useIsFocused();
  const surface = useRef<HTMLDivElement>(null);
  const [{ x, y, k }, setHeld] = useState(zoomIdentity);
  const step = useEffectEvent(onStep);

  useEffect(() => {
    if (!surface.current || !focused) return undefined;
    const target = select(surface.current);
    const gestures = zoom<HTMLDivElement, unknown>()
      .scaleExtent([1, MOST_ZOOM])
      .translateExtent([
        [0, 0],
        [size.width, size.height],
      ]);
    const keepInFrame = gestures.constrain();
    let swiping = false;
    gestures
      .constrain((next, ...limits) => {
        swiping &&= next.k === 1;
        return swiping ? zoomIdentity.translate(next.x, 0) : keepInFrame(next, ...limits);
      })
      .on('start', ({ transform }: Zooming) => (swiping = transform.k === 1))
      .on('zoom', ({ transform }: Zooming) => setHeld(transform))
      .on('end', ({ transform }: Zooming) => {
        if (transform.k > 1 || transform.x === 0) return;
        target.call(gestures.transform, zoomIdentity);
        if (Math.abs(transform.x) > SWIPE_DISTANCE) step(-Math.sign(transform.x));
      });
    target.call(gestures).call(gestures.transform, zoomIdentity);

    function onKey({ key, target: from, ctrlKey, metaKey, altKey }: KeyboardEvent): void {
      if (ctrlKey || metaKey || altKey || (from as Element).closest('[aria-modal]')) return;
      if (STEP_KEYS[key]) step(STEP_KEYS[key]);
      if (ZOOM_KEYS[key]) target.call(gestures.scaleBy, ZOOM_KEYS[key]);
    }
    document.body.addEventListener('keydown', onKey);
    return () => {
      document.body.removeEventListener('keydown', onKey);
      target.on('.zoom', null);
    };
  }, [focused, index, size]);

  const pulled = k === 1 ? x : 0;
  const zoomed = { transformOrigin: '0 0', transform: `translate(${x - pulled}px, ${y}px) scale(${k})` };
  return (
    <div ref={surface} style={{ ...size, flex: 'none', touchAction: 'none', cursor: 'grab' }}>
      {pages.map((page) => (
        <div
          key={page.key}
          aria-hidden={page.index !== index}
          style={{
            ...size,
            position: 'absolute',
            overflow: 'clip',
            transform: `translateX(${(page.index - index) * size.width + pulled}px)`,
            transition: pulled === 0 ? `transform ${SLIDE_MS}ms ease-out` : undefined,
          }}
        >
          <div style={{ ...size, display: 'flex', ...(page.index === index && zoomed) }}>{page.content}</div>
        </div>
      ))}
    </div>
  );
}

import { type CSSProperties, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/stack';
import { MOST_ZOOM } from '@/components/stage/stage.types';

const STEP = 1.5;
const READING_WIDTH = 860;
const FRAME: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', overflow: 'auto', outlineOffset: -2 };

type Props = { children: ReactNode; /** Told how far down it is, from 0 to 1. */ onScroll?: (share: number) => void };

/** Zooms by making its content wider, so that scrolling, by keyboard too, stays the browser's own. */
export function Zoomable({ children, onScroll }: Props): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const [zoom, setZoom] = useState(1);

  function zoomTo(wanted: number): void {
    const box = frame.current;
    if (!box) return;
    const across = (box.scrollLeft + box.clientWidth / 2) / box.scrollWidth;
    const down = (box.scrollTop + box.clientHeight / 2) / box.scrollHeight;
    flushSync(() => setZoom(Math.min(Math.max(wanted, 1), MOST_ZOOM)));
    box.scrollTo(across * box.scrollWidth - box.clientWidth / 2, down * box.scrollHeight - box.clientHeight / 2);
  }

  // A pinch on a trackpad arrives as the wheel with Ctrl held. React's own listener is passive, and couldn't stop the page zooming.
  const pinch = useEffectEvent((event: WheelEvent) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomTo(zoom * STEP ** Math.min(Math.max(-event.deltaY / 40, -1), 1));
  });
  useEffect(() => {
    const listening = new AbortController();
    frame.current?.addEventListener('wheel', (event) => pinch(event), { passive: false, signal: listening.signal });
    return () => listening.abort();
  }, []);

  return (
    <>
      <div
        ref={frame}
        role="group"
        aria-label="The file"
        tabIndex={0}
        style={FRAME}
        onDoubleClick={() => zoomTo(zoom > 1 ? 1 : STEP ** 2)}
        onScroll={({ currentTarget: box }) =>
          onScroll?.(box.scrollTop / Math.max(1, box.scrollHeight - box.clientHeight))
        }
      >
        <div style={{ flex: 'none', margin: 'auto', width: `calc(min(100%, ${READING_WIDTH}px) * ${zoom})` }}>
          {children}
        </div>
      </div>
      <Row gap={8} style={styles.buttons}>
        <IconButton
          kind="glass"
          icon="minus"
          label="Zoom out"
          disabled={zoom === 1}
          onPress={() => zoomTo(zoom / STEP)}
        />
        <IconButton
          kind="glass"
          icon="plus"
          label="Zoom in"
          disabled={zoom === MOST_ZOOM}
          onPress={() => zoomTo(zoom * STEP)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { position: 'absolute', right: 20, bottom: 16 } });

import type { Leg } from '@godwit/core/flights';
import { type Moment, replayOf } from '@godwit/core/map';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

// A phone's map is made of native objects, and can't be rebuilt on every frame.
const TICK_MS = process.env.EXPO_OS === 'web' ? 30 : 150;

export type Replaying = {
  /** Undefined until the replay is started. */
  moment?: Moment;
  share: number;
  playing: boolean;
  toggle: () => void;
  seek: (share: number) => void;
  stop: () => void;
};

/** It stops when the `subject` changes, since a place in one history means nothing in another. */
export function useReplay(flown: Leg[], subject: string): Replaying {
  const focused = useIsFocused();
  const [position, setPosition] = useState<{ share: number; running: boolean }>();
  const [about, setAbout] = useState(subject);
  if (about !== subject) {
    setAbout(subject);
    setPosition(undefined);
  }
  const started = position !== undefined && flown.length > 0;
  const replay = started ? replayOf(flown) : undefined;
  const share = position?.share ?? 0;
  const playing = started && position.running && share < 1 && focused;
  const durationMs = replay?.durationMs;

  useEffect(() => {
    if (!playing || !durationMs) return undefined;
    // By the clock and not by the tick, so that a slow device takes no longer.
    let last = Date.now();
    const timer = setInterval(() => {
      const elapsed = Date.now() - last;
      last += elapsed;
      setPosition((now) =>
        now?.running ? { running: true, share: Math.min(1, now.share + elapsed / durationMs) } : now,
      );
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [playing, durationMs]);

  return {
    moment: replay?.at(share),
    share,
    playing,
    toggle: () => setPosition({ share: share === 1 ? 0 : share, running: !playing }),
    seek: (to) => setPosition({ share: to, running: false }),
    stop: () => setPosition(undefined),
  };
}

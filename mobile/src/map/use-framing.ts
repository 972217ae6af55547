import { useState } from 'react';

export type Framing = {
  focusKey: string;
  /** Whether the person has moved the map since it was last framed. */
  moved: boolean;
  onMoved: () => void;
  reframe: () => void;
};

/**
 * Decides when the map goes back to its focus. It always does when `subject` changes. It does when `layout` changes
 * only if the person hasn't moved it, so that opening a panel never loses them their place.
 */
export function useFraming(subject: unknown, layout: unknown): Framing {
  const [turn, setTurn] = useState(0);
  const [movedAt, setMovedAt] = useState<{ about: string; key: string }>();
  const about = JSON.stringify([subject, turn]);
  if (movedAt && movedAt.about !== about) setMovedAt(undefined);
  const key = movedAt?.key ?? about + JSON.stringify(layout);
  return {
    focusKey: key,
    moved: movedAt !== undefined,
    onMoved: () => setMovedAt((last) => last ?? { about, key }),
    reframe: () => setTurn((last) => last + 1),
  };
}

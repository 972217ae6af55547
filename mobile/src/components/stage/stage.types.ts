import type { Size } from '@godwit/core/map';
import type { ReactNode } from 'react';

export const MOST_ZOOM = 6;
export const SLIDE_MS = 240;
/** How far a picture is dragged before letting go turns to its neighbour. */
export const SWIPE_DISTANCE = 48;

/** Pictures side by side. The one on show zooms, and while it isn't zoomed a swipe turns to the next. */
export type StageProps = {
  size: Size;
  index: number;
  /** The one on show and its neighbours. */
  pages: { key: string; index: number; content: ReactNode }[];
  onStep: (step: number) => void;
};

// The card to share, as plain things to draw, so that a phone's SVG and a browser's canvas give the same picture.
import type { Leg } from '@godwit/core/flights';
import { formatCount, formatDistance } from '@godwit/core/format';
import {
  type Detail,
  frame,
  type MapColours,
  type MapModel,
  type Pixel,
  type Scene,
  sceneOf,
  type View,
} from '@godwit/core/map';
import type { Units } from '@godwit/core/records';
import { lapsOfTheEarth, totalsOf } from '@godwit/core/stats';
import type { Ref } from 'react';

import { routeMapOf } from '@/flights/routes-map';
import mark from '@/theme/mark.json';
import { type FONTS, PALETTES } from '@/theme/tokens';

import { figuresOf } from '../figures-of';

/** Four by five, which feeds show whole. The file has `CARD_DENSITY` pixels to each of these. */
export const CARD_SIZE = { width: 540, height: 675 };
export const CARD_DENSITY = 2;

const MARGIN = 36;
const HEADING_HEIGHT = 84;
const PANEL_TOP = 459;
const MOST_CODES = 16;

const { light, dark } = PALETTES;
const NIGHT = '#10233B';
const MAP_COLOURS: MapColours = {
  sea: NIGHT,
  land: '#1B3658',
  visited: light.primary,
  border: NIGHT,
  arc: '#F0CD85',
  chosen: dark.amber,
  ring: NIGHT,
  label: light.onPrimary,
  place: dark.primary,
  halo: NIGHT,
};

type Shape = { path: string; fill: string; at: Pixel; scale: number };
type Lettering = { text: string; at: Pixel; size: number; weight: keyof typeof FONTS; colour: string };
/** `label` is what a screen reader says in the picture's place. */
export type Artwork = { label: string; scene: Scene; shapes: Shape[]; letterings: Lettering[] };

export type PictureHandle = { png: () => Promise<Uint8Array<ArrayBuffer>> };
export type PictureProps = { artwork: Artwork; ref: Ref<PictureHandle> };

const box = (at: Pixel, width: number, height: number, fill: string): Shape => ({
  path: `M0 0h${width}v${height}H0Z`,
  fill,
  at,
  scale: 1,
});

export function cardMapOf(legs: Leg[]): { model: MapModel; view: View } {
  const { model, focus } = routeMapOf(legs);
  const inset = { top: HEADING_HEIGHT, bottom: CARD_SIZE.height - PANEL_TOP };
  return { model, view: frame(focus, CARD_SIZE, 'flat', inset) };
}

type Contents = ReturnType<typeof cardMapOf> & {
  legs: Leg[];
  year: number | undefined;
  units: Units;
  detail: Detail | undefined;
};

export function artworkOf({ legs, year, units, model, view, detail }: Contents): Artwork {
  const { width, height } = CARD_SIZE;
  const totals = totalsOf(legs);
  const title = `My ${year ?? 'life'} in the air`;
  const distance = formatDistance(totals.distanceKm, units);
  const counts = figuresOf(totals).map((figure) => formatCount(...figure));
  const step = (width - MARGIN - 8) / counts.length;
  const bird = { at: [width - MARGIN - 100, 30] as Pixel, scale: 0.62 };
  const scene = sceneOf(model, view, MAP_COLOURS, { detail, unnamed: true });

  return {
    label: `${title}: a map of ${[distance, ...counts].join(', ')}`,
    scene: { ...scene, writings: scene.writings.slice(0, MOST_CODES) },
    shapes: [
      box([0, PANEL_TOP], width, height - PANEL_TOP, light.card),
      box([MARGIN, PANEL_TOP + 119], width - 2 * MARGIN, 1, light.divider),
      { ...bird, path: mark.farWing, fill: dark.primary },
      { ...bird, path: mark.bird, fill: light.onPrimary },
    ],
    letterings: [
      { text: title, at: [MARGIN, 60], size: 30, weight: 600, colour: light.onPrimary },
      { text: 'Godwit', at: [width - MARGIN - 54, 57], size: 16, weight: 600, colour: light.onPrimary },
      { text: distance, at: [MARGIN, PANEL_TOP + 68], size: 52, weight: 600, colour: light.primary },
      {
        text: lapsOfTheEarth(totals.distanceKm),
        at: [MARGIN, PANEL_TOP + 98],
        size: 18,
        weight: 400,
        colour: light.secondary,
      },
      ...counts.flatMap((count, index): Lettering[] => {
        const [[value, unit], x] = [count.split(' '), MARGIN + index * step];
        return [
          { text: value, at: [x, PANEL_TOP + 161], size: 26, weight: 600, colour: light.text },
          { text: unit, at: [x, PANEL_TOP + 184], size: 16, weight: 400, colour: light.secondary },
        ];
      }),
    ],
  };
}

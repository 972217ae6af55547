import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import { paintScene } from '@/components/map/paint-scene.web';
import { FONTS } from '@/theme/tokens';

import { type Artwork, CARD_DENSITY, CARD_SIZE, type PictureProps } from './artwork';

// A canvas, because an SVG that is turned into a picture loses the page's fonts.
async function paint(canvas: HTMLCanvasElement | null, { scene, shapes, letterings }: Artwork): Promise<void> {
  await Promise.allSettled(Object.values(FONTS).map((font) => document.fonts.load(`16px ${font}`)));
  const context = canvas?.getContext('2d');
  if (!canvas || !context) return;
  paintScene(canvas, scene, CARD_SIZE, CARD_DENSITY);
  for (const { path, fill, at, scale } of shapes) {
    const placed = new Path2D();
    placed.addPath(new Path2D(path), new DOMMatrix().translate(...at).scale(scale));
    context.fillStyle = fill;
    context.fill(placed);
  }
  context.textAlign = 'left';
  for (const { text, at, size, weight, colour } of letterings) {
    context.font = `${size}px ${FONTS[weight]}, sans-serif`;
    context.fillStyle = colour;
    context.fillText(text, ...at);
  }
}

async function pngOf(canvas: HTMLCanvasElement | null, artwork: Artwork): Promise<Uint8Array<ArrayBuffer>> {
  await paint(canvas, artwork);
  const blob = canvas && (await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve)));
  if (!blob) throw new Error('The picture hasn’t been drawn.');
  return new Uint8Array(await blob.arrayBuffer());
}

export function Picture({ artwork, ref }: PictureProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => void paint(canvas.current, artwork), [artwork]);
  useImperativeHandle(ref, () => ({ png: () => pngOf(canvas.current, artwork) }));
  return <canvas ref={canvas} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}

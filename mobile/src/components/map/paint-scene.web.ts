import { LABEL_SIZE, type Scene, type Size } from '@godwit/core/map';
import { geoPath } from 'd3-geo';

import { FONTS } from '@/theme/tokens';

const DASHES = [5, 4];
const RING_WIDTH = 1.5;

function paintLayers(context: CanvasRenderingContext2D, { projection, layers }: Scene): void {
  const trace = geoPath(projection, context);
  const precision = projection.precision();
  for (const { shapes, fill, stroke, width = 1, opacity = 1, dashed } of layers) {
    // Outlines already have all the points they need. Only arcs are bent by d3.
    projection.precision(fill && shapes.length > 1 ? 0 : precision);
    context.globalAlpha = opacity;
    context.lineWidth = width;
    context.setLineDash(dashed ? DASHES : []);
    if (fill) context.fillStyle = fill;
    if (stroke) context.strokeStyle = stroke;
    // One path for each shape: a single path of many crossing lines is far slower to fill in.
    for (const shape of shapes) {
      context.beginPath();
      trace(shape);
      if (fill) context.fill();
      if (stroke) context.stroke();
    }
  }
  context.globalAlpha = 1;
  context.setLineDash([]);
}

function paintMarks(context: CanvasRenderingContext2D, { discs, writings }: Scene): void {
  const disc = ([x, y]: number[], radius: number, colour: string): void => {
    context.fillStyle = colour;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  };
  for (const { at, radius, fill, ring } of discs) {
    if (ring) disc(at, radius + RING_WIDTH, ring);
    disc(at, radius, fill);
  }

  context.textAlign = 'center';
  context.lineWidth = 3;
  context.lineJoin = 'round';
  let lastFont;
  for (const {
    at: [x, y],
    text,
    font,
    colour,
    halo,
  } of writings) {
    if (font !== lastFont) context.font = `${LABEL_SIZE}px ${FONTS[(lastFont = font)]}, sans-serif`;
    if (halo) {
      context.strokeStyle = halo;
      context.strokeText(text, x, y + LABEL_SIZE * 0.35);
    }
    context.fillStyle = colour;
    context.fillText(text, x, y + LABEL_SIZE * 0.35);
  }
}

/** `density` is the canvas's pixels to one of the page's. */
export function paintScene(canvas: HTMLCanvasElement, scene: Scene, { width, height }: Size, density: number): void {
  const context = canvas.getContext('2d');
  if (!context) return;
  const pixels = { width: Math.round(width * density), height: Math.round(height * density) };
  if (canvas.width !== pixels.width || canvas.height !== pixels.height) Object.assign(canvas, pixels);
  context.setTransform(density, 0, 0, density, 0, 0);
  context.lineJoin = 'bevel';
  if (scene.background) {
    context.fillStyle = scene.background;
    context.fillRect(0, 0, width, height);
  } else {
    context.clearRect(0, 0, width, height);
  }
  paintLayers(context, scene);
  paintMarks(context, scene);
}

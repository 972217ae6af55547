import { LABEL_SIZE, type Scene, type Size } from '@godwit/core/map';
import { geoPath } from 'd3-geo';

import { FONTS } from '@/theme/tokens';

const DASHES = [5, 4];
const RING_WIDTH = 1.5;
// The globe's edge is three quarters of the way along. It deepens towards there, and glows a little beyond.
const RIM_SHADES: [share: number, alpha: string][] = [
  [0, '00'],
  [0.45, '09'],
  [0.68, '1A'],
  [0.75, '30'],
  [0.755, '1E'],
  [0.85, '09'],
  [1, '00'],
];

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

function paintRim(context: CanvasRenderingContext2D, { rim }: Scene, { width, height }: Size): void {
  if (!rim) return;
  const { at, radius, colour } = rim;
  const [inner, outer] = [radius * 0.7, radius * 1.1];
  if (inner > Math.hypot(width, height)) return;
  const shade = context.createRadialGradient(...at, inner, ...at, outer);
  for (const [share, alpha] of RIM_SHADES) shade.addColorStop(share, colour + alpha);
  context.fillStyle = shade;
  context.beginPath();
  context.arc(...at, outer, 0, 2 * Math.PI);
  context.arc(...at, inner, 2 * Math.PI, 0, true);
  context.fill();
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
  paintRim(context, scene, { width, height });
  paintMarks(context, scene);
}

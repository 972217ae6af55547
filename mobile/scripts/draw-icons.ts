// Draws every icon from the one mark. Run it after changing the mark: npx tsx mobile/scripts/draw-icons.ts
import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import mark from '../src/theme/mark.json';

const NAVY = '#2B5A8C';

/** `share` is how much of the picture's width the bird takes. */
function draw(share: number, background = ''): Buffer {
  const inset = (mark.size * (1 - share)) / 2;
  const bird = `<path d="${mark.farWing}" opacity=".6"/><path d="${mark.bird}"/>`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${mark.size} ${mark.size}">${background}` +
      `<g fill="#fff" transform="translate(${inset.toFixed(2)} ${(inset + 3 * share).toFixed(2)}) scale(${share})">${bird}</g></svg>\n`,
  );
}

const tile = (corner: number): string => `<rect width="100%" height="100%" rx="${corner}" fill="${NAVY}"/>`;
const png = (svg: Buffer, size: number): Promise<Buffer> => sharp(svg).resize(size).png().toBuffer();

const files: Record<string, Buffer> = {
  'assets/icon.png': await png(draw(0.76, tile(0)), 1024),
  // Android crops an adaptive icon to its middle two thirds.
  'assets/mark.png': await png(draw(0.52), 1024),
  'public/icon-192.png': await png(draw(0.76, tile(0)), 192),
  'public/icon-512.png': await png(draw(0.68, tile(0)), 512),
  'public/favicon.svg': draw(0.86, tile(14)),
};
for (const [path, bytes] of Object.entries(files)) await writeFile(new URL(`../${path}`, import.meta.url), bytes);

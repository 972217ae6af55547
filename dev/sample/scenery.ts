// The parts that the sample pictures are drawn from, as SVG on a sheet of 1200 by 900.
export const SHEET = { width: 1200, height: 900 };

/** From 0 to 1, and always the same for the same number. */
const chance = (seed: number): number => Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const at = (x: number, y: number, scale: number, drawing: string): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;

const shape = (path: string, fill: string, opacity = 1): string =>
  `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;

const line = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

const box = (x: number, y: number, width: number, height: number, fill: string, opacity = 1): string =>
  shape(`M${x} ${y}h${width}v${height}h${-width}z`, fill, opacity);

const disc = (x: number, y: number, radius: number, fill: string, opacity = 1): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;

const arch = (x: number, y: number, width: number, height: number, fill: string): string =>
  shape(`M${x} ${y}v${-height}a${width / 2} ${width / 1.6} 0 0 1 ${width} 0v${height}z`, fill);

/** Colours that fade into each other, from a height down to the foot of the sheet. */
export function wash(top: number, ...colours: string[]): string {
  const stops = colours.map((colour, index) => `<stop offset="${index / colours.length}" stop-color="${colour}"/>`);
  const fade = `<linearGradient id="wash${top}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  return fade + box(0, top, 1200, 900 - top, `url(#wash${top})`);
}

export const sun = (x: number, y: number, radius: number, fill: string): string =>
  times(3, (ring) => disc(x, y, radius * (1 + ring * 0.55), fill, ring ? 0.16 : 1));

export const stars = (): string =>
  times(110, (n) => disc(chance(n) * 1200, chance(n + 200) * 560, 1 + chance(n + 400) * 1.4, '#fff', chance(n + 9)));

export const glints = (x: number, top: number, fill: string): string =>
  times(16, (n) => {
    const width = 50 + chance(n + x) * 110 + n * 9;
    return box(x - width / 2 + (chance(n + 3) - 0.5) * n * 12, top + 12 + n * 17, width, 4, fill, 0.75 - n * 0.04);
  });

export const peaks = (base: number, height: number, fill: string): string =>
  shape(`M0 900${times(13, (n) => `L${n * 100} ${base - chance(n + base) * height * (n % 2 ? 1 : 0.45)}`)}V900z`, fill);

export function hills(base: number, height: number, fill: string): string {
  const rise = (x: number): number => Math.sin(x / 210 + base) + Math.sin(x / 120 + base * 2) * 0.35;
  return shape(`M0 900${times(121, (n) => `L${n * 10} ${base - rise(n * 10) * height}`)}V900z`, fill);
}

export const foliage = (x: number, y: number, spread: number, fills: string[]): string =>
  times(150, (n) => {
    const [turn, reach] = [chance(n + x) * 6.28, Math.sqrt(chance(n + y + 500)) * spread];
    const radius = spread * (0.05 + chance(n) * 0.08);
    return disc(x + Math.cos(turn) * reach, y + Math.sin(turn) * reach * 0.55, radius, fills[n % fills.length], 0.9);
  });

export const bamboo = (count: number, width: number, fill: string): string =>
  times(count, (n) => {
    const joints = times(8, (joint) => box(0, joint * 150 - 60 - chance(n + width) * 150, width, 145, fill));
    const [x, lean] = [((n + chance(n * width)) * 1200) / count, chance(n + count) * 6 - 3];
    return `<g transform="translate(${x} 0) skewX(${lean})">${joints}</g>`;
  });

export const skyline = (base: number, height: number, fill: string, lit?: string): string =>
  times(19, (n) => {
    const [x, tall] = [n * 64, height * (0.3 + 0.7 * chance(n + height)) * (1 - Math.abs(n - 8) / 17)];
    const windows = times(Math.floor(tall / 20 - 1) * 4, (pane) =>
      lit && chance(pane + n * 97) > 0.55
        ? box(x + 8 + (pane % 4) * 12, base - tall + 14 + Math.floor(pane / 4) * 20, 6, 9, lit, 0.9)
        : '',
    );
    const spire = tall > height * 0.75 ? shape(`M${x + 14} ${base - tall}v-24h12l3-70l3 70h12v25z`, fill) : '';
    return box(x, base - tall, 58, tall, fill) + spire + windows;
  });

export const aurora = (base: number, fill: string): string =>
  `<linearGradient id="glow${base}" x2="0" y2="1"><stop stop-color="${fill}" stop-opacity="0"/>` +
  `<stop offset="0.9" stop-color="${fill}"/><stop offset="1" stop-color="${fill}" stop-opacity="0"/></linearGradient>` +
  times(200, (n) => {
    const height = 220 + chance(n + base) * 90;
    return box(n * 6, base + Math.sin(n / 22 + base) * 90 - n * 0.5 - height, 9, height, `url(#glow${base})`, 0.5);
  });

export const houses = (base: number, walls: string[], roof: string): string =>
  times(12, (n) => {
    const [x, top] = [n * 106 - chance(base) * 60, base + n * 16 - chance(n + base) * 70];
    const windows = times(6, (pane) =>
      arch(x + 15 + (pane % 3) * 30, top + 44 + Math.floor(pane / 3) * 50, 14, 18, '#33475b'),
    );
    const tiles = shape(`M${x - 4} ${top}l18-22h76l18 22z`, roof);
    return box(x, top, 104, 900 - top, walls[(n + base) % walls.length]) + tiles + windows;
  });

// Each of these stands on the point 0, 0.

export const volcano = (rock: string, snow: string): string =>
  shape('M-620 0Q-230-110-56-370H56Q230-110 620 0z', rock) +
  shape('M-56-370H56Q100-305 152-255l-58-22l-22 40l-40-48l-36 56l-38-54l-40 42l-14-38l-56 24Q-100-305-56-370z', snow);

export const torii = (fill: string): string =>
  shape('M-122 0l14-270h24l-6 270zM90 0l-6-270h24l14 270zM-150-222h300v22h-300zM-10-270h20v50h-20z', fill) +
  shape('M-166-290Q0-270 166-290l-8 26Q0-250-158-264z', fill) +
  shape('M-186-312Q0-282 186-312l-12 24Q0-266-174-288z', '#2a1c24');

export const pagoda = (wall: string, roof: string): string =>
  line('M0-400v-130', roof, 7) +
  times(5, (floor) => {
    const eaves = shape('M-150-66Q-80-66-50-100H50Q80-66 150-66Q130-46 100-46H-100Q-130-46-150-66z', roof);
    return at(0, -floor * (92 - floor * 3), 1 - floor * 0.09, box(-66, -56, 132, 66, wall) + eaves);
  });

export const bridge = (fill: string): string =>
  line('M-700-150Q-250-130 0-400Q250-130 900-150', fill, 5) +
  times(25, (n) => line(`M0-395L${(n - 12) * 38}-120`, fill, 1.5)) +
  box(-900, -126, 1800, 16, fill) +
  shape(
    'M-74 0v-400h-8v-22h164v22h-8V0zM-54-140h44v-170q0-34-22-50q-22 16-22 50zM10-140h44v-170q0-34-22-50q-22 16-22 50z',
    fill,
  );

export const minaret = (wall: string, shade: string): string =>
  shape('M-62 0v-400h124V0zM-26-400v-76q26-44 52 0v76z', wall) +
  line('M0-496v-44', wall, 5) +
  times(5, (n) => box(-62 + n * 27, -414, 16, 15, wall)) +
  times(6, (n) => arch(n % 2 ? 8 : -30, -110 - Math.floor(n / 2) * 105, 22, 36, shade));

export const palm = (fill: string): string =>
  line('M0 0Q4-130 30-240', fill, 11) +
  times(9, (n) => {
    const frond = shape('M0 0Q60-44 124 8Q60-14 0 0z', fill);
    return `<g transform="translate(30 -240) scale(${n % 2 ? 1 : -1} 1) rotate(${n * 14 - 66})">${frond}</g>`;
  });

export const chapel = (): string =>
  line('M0-250v-56M-16-288h32', '#fff', 6) +
  shape('M-92-160a92 96 0 0 1 184 0z', '#1d5fb8') +
  shape('M-102-162h204v72h60V300H-162V-90h60z', '#fdfbf6') +
  shape('M56-162h46v72h60V300H96V-90H56z', '#dbe3ee') +
  times(3, (n) => arch(-72 + n * 44, -104, 18, 26, '#16407c')) +
  arch(-60, 60, 56, 76, '#1d5fb8');

export const boat = (hull: string, sail: string): string =>
  shape('M-70-16H76L54 6H-52z', hull) + shape('M-4-22v-160L-66-22zM4-22v-140Q58-90 66-22z', sail);

import { distanceKm } from '@godwit/core/geo';
import {
  EMPTY_MAP,
  frame,
  layOut,
  leastTiledScale,
  loadDetail,
  locator,
  moved,
  pointsAlong,
  scaleBarOf,
  sceneOf,
  ZOOM_STEP,
  zoomed,
} from '@godwit/core/map';
import { frameArc, headingOf } from '@godwit/core/map/flight';
import { airportByCode, allAirports } from '@godwit/core/reference';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const PHONE = { width: 390, height: 780 };
const INSET = { top: 60, bottom: 44 };
const LHR = airportByCode('LHR');

const arcOf = (codes) => {
  const [from, to] = codes.split(' ').map((code) => airportByCode(code));
  return { from, to };
};

describe('one flight’s map', () => {
  const airport = fc.constantFrom(...allAirports());
  const anyArc = fc.record({ from: airport, to: airport });
  const hop = airport.map((from) => ({
    from,
    to: allAirports().find((to) => to !== from && Math.abs(to.lat - from.lat) < 1 && distanceKm(from, to) < 40) ?? LHR,
  }));
  const awkward = ['SYD LHR', 'WRY PPW', 'DXB LAX', 'SIN EWR', 'LYR OSL', 'AKL MAD', 'SCL PER'].map(arcOf);
  const arcs = fc.oneof(anyArc, hop, fc.constantFrom(...awkward)).filter(({ from, to }) => distanceKm(from, to) > 1);
  const sizes = fc.record({ width: fc.integer({ min: 320, max: 2560 }), height: fc.integer({ min: 300, max: 1400 }) });

  test('holds the whole arc between any two airports, large enough to see, at any size', () => {
    fc.assert(
      fc.property(arcs, sizes, fc.boolean(), (arc, size, tiled) => {
        const pixels = pointsAlong(arc, 64).map(locator(frameArc(arc, size, INSET, tiled ? leastTiledScale(size) : 0)));
        const hidden = pixels.filter(
          (at) =>
            !at || at[0] < 20 || at[0] > size.width - 20 || at[1] < INSET.top || at[1] > size.height - INSET.bottom,
        );
        expect(hidden).toEqual([]);
        expect(Math.hypot(...[0, 1].map((axis) => pixels[0][axis] - pixels.at(-1)[axis]))).toBeGreaterThan(60);
      }),
      { seed: 1, numRuns: 1500 },
    );
  });

  test('stays flat for an ordinary flight, and lays a polar one level across the width', () => {
    const size = { width: 390, height: 300 };
    expect(frameArc(arcOf('LHR JFK'), size, INSET).shape).toBe('flat');
    const polar = arcOf('SIN EWR');
    const view = frameArc(polar, size, INSET);
    const [from, to] = [polar.from, polar.to].map(locator(view));
    expect(Math.abs(from[0] - to[0])).toBeGreaterThan(300);
    expect(Math.abs(from[1] - to[1])).toBeLessThan(1);
  });

  test('knows which way the flight points', () => {
    const headings = ['JFK MAD', 'MAD JFK', 'LHR ACC']
      .map(arcOf)
      .map((arc) => headingOf(arc, frameArc(arc, PHONE, {})));
    expect(headings.map((heading) => Math.abs(Math.round(heading / 90)))).toEqual([0, 2, 1]);
  });
});

describe.each(['flat', 'globe'])('the %s map’s zoom buttons', (shape) => {
  const home = frame({ points: ['LHR', 'JFK', 'CPT', 'DXB'].map((code) => airportByCode(code)) }, PHONE, shape);
  const pressed = (view, times, ratio) => Array(times).fill(ratio).reduce(zoomed, view);

  test('keep home in sight all the way in, and come back to where they began', () => {
    for (let times = 1; times <= 15; times += 1)
      expect(locator(pressed(home, times, ZOOM_STEP), -20)(LHR)).toBeDefined();
    const back = pressed(pressed(home, 6, ZOOM_STEP), 6, 1 / ZOOM_STEP);
    for (const part of ['lat', 'lon', 'scale']) expect(back[part]).toBeCloseTo(home[part]);
  });

  test('zoom on the middle once the map has been dragged', () => {
    const dragged = moved(home, 80, 40);
    expect(zoomed(dragged, ZOOM_STEP)).toMatchObject({
      lat: expect.closeTo(dragged.lat),
      lon: expect.closeTo(dragged.lon),
    });
  });
});

test('a close view of open country has a grid, and a scale in parts of a kilometre', () => {
  const over = (spanKm) => frame({ points: [{ lat: 23, lon: 12 }], spanKm }, PHONE, 'flat');
  const lines = (view) =>
    sceneOf(EMPTY_MAP, view, {}).layers.flatMap(({ shapes }) => shapes.filter(({ type }) => type === 'LineString'));
  expect(lines(over(2000))).toEqual([]);
  expect(lines(over(1)).length).toBeGreaterThan(8);
  expect(scaleBarOf(over(1), 'km').label).toBe('0.2 km');
});

test('Manhattan’s streets are not drawn in the sea', async () => {
  const colours = { land: 'land', sea: 'sea' };
  const detail = await loadDetail(2);
  const over = (spanKm) =>
    sceneOf(EMPTY_MAP, frame({ points: [{ lat: 40.748, lon: -74.005 }], spanKm }, PHONE, 'flat'), colours, { detail });
  expect([over(100).background, over(10).background]).toEqual(['sea', 'land']);
  expect(over(10).layers.filter(({ fill }) => fill)).toEqual([]);
});

test('the town under a pin is named beneath it', async () => {
  const kyoto = { lat: 35.021, lon: 135.754 };
  const view = frame({ points: [kyoto], spanKm: 30 }, PHONE, 'flat');
  const { labels } = layOut({ ...EMPTY_MAP, pins: [{ ...kyoto, size: 40 }] }, view, undefined, await loadDetail(2));
  expect(labels.find(({ text }) => text === 'Kyoto').at[1]).toBeGreaterThan(PHONE.height / 2);
});

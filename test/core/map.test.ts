import { logOf } from '@godwit/core/flights';
import {
  centreOf,
  focusOf,
  frame,
  layOut,
  lineOf,
  loadDetail,
  locator,
  mapOf,
  moved,
  NATIVE_BUDGET,
  pick,
  pointsAlong,
  projectionOf,
  replayOf,
  scaleBarOf,
  transformed,
  withinBudget,
} from '@godwit/core/map';
import { airportByCode } from '@godwit/core/reference';
import { geoPath } from 'd3-geo';
import { describe, expect, test } from 'vitest';

import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';

const PHONE = { width: 390, height: 780 };
const TODAY = '2026-12-31';
const LHR = airportByCode('LHR');

const modelOf = (...lines) =>
  mapOf(
    logOf(
      lines.map((line) => flight(line)),
      TODAY,
    ),
  );
const longLog = logOf(madeUpLog(10_000), TODAY);

/** The unbroken pieces that a route is drawn in, each a list of pixels. */
function piecesOf(route, view) {
  const path = geoPath(projectionOf(view).precision(0.3))(lineOf(route, view.shape));
  return path
    .split('M')
    .slice(1)
    .map((piece) => piece.split('L').map((pixel) => pixel.split(',').map(Number)));
}

describe.each(['flat', 'globe'])('the %s map', (shape) => {
  test.each(['SFO HKG', 'AKL SCL', 'DXB LAX'])('draws %s as one smooth arc, wholly in view', (route) => {
    const model = modelOf(`2025-05-01 ${route}`);
    const view = frame(focusOf(model), PHONE, shape);
    const [pixels, ...more] = piecesOf(model.routes[0], view);
    expect(more).toEqual([]);
    expect(pixels.filter(([x, y]) => x < 0 || x > PHONE.width || y < 0 || y > PHONE.height)).toEqual([]);
    expect(model.airports.map(locator(view))).not.toContain(undefined);

    const headings = pixels.slice(1).map(([x, y], index) => Math.atan2(y - pixels[index][1], x - pixels[index][0]));
    const straightness = headings.slice(1).map((heading, index) => Math.cos(heading - headings[index]));
    expect(Math.min(...straightness)).toBeGreaterThan(0.9);
  });

  test.each(['SFO HKG', 'AKL SCL'])('centres %s on the Pacific', (route) => {
    expect(Math.abs(frame(focusOf(modelOf(`2025-05-01 ${route}`)), PHONE, shape).lon)).toBeGreaterThan(120);
  });

  test('opens with a London home in view, though a few flights cross the Pacific', () => {
    const model = mapOf(
      logOf(
        [...madeUpLog(200), ...['SFO HKG', 'AKL SCL', 'LAX SYD'].map((route) => flight(`2020-01-01 ${route}`))],
        TODAY,
      ),
    );
    for (const share of [0.9, 1]) {
      for (const leastScale of [0, 400])
        expect(locator(frame(focusOf(model, share), PHONE, shape, {}, leastScale), -20)(LHR)).toBeDefined();
    }
  });

  test('never lets two names touch, at any zoom', async () => {
    const [model, detail] = [mapOf(longLog), await loadDetail(2)];
    for (const spanKm of [20_000, 4000, 800, 100]) {
      const { labels } = layOut(model, frame({ points: [LHR], spanKm }, PHONE, shape), undefined, detail);
      const touch = (a, b) =>
        a !== b && Math.abs(a.at[0] - b.at[0]) < (a.width + b.width) / 2 && Math.abs(a.at[1] - b.at[1]) < a.height;
      expect(labels.map(({ text }) => text)).toContain('LHR');
      expect(labels.filter((a) => labels.some((b) => touch(a, b)))).toEqual([]);
    }
  });

  test('gives a finger the arc that it nearly hit, and the airport at an arc’s end', () => {
    const model = modelOf('2025-05-01 LHR JFK');
    const view = frame(focusOf(model), PHONE, shape);
    const [x, y] = locator(view)(pointsAlong(model.routes[0], 2)[1]);
    expect(pick(model, view, [x, y + 18])).toEqual({ kind: 'route', id: '2434-3622' });
    expect(pick(model, view, [x, y + 40])).toBeUndefined();
    expect(
      pick(
        model,
        view,
        locator(view)(LHR).map((pixel) => pixel - 7),
      ),
    ).toEqual({ kind: 'airport', id: 2434 });
  });
});

test('46 flights on one route, either way, are one heavy arc', () => {
  const { routes } = modelOf(
    ...Array(23).fill(['2025-05-01 LHR JFK', '2025-05-08 JFK LHR']).flat(),
    '2025-06-01 LHR LIS',
  );
  expect(routes.map(({ flown, width }) => [flown, width])).toEqual([
    [46, 4],
    [1, 2.25],
  ]);
});

test('a booked flight is drawn, but tints no country and is no visit', () => {
  const { routes, countries, airports } = modelOf('2025-05-01 JFK LHR', '2027-01-02 LHR NBO');
  expect([routes.map(({ flown }) => flown), [...countries], airports.at(-1).visits]).toEqual([[1, 0], ['US', 'GB'], 0]);
});

test('the flat world wraps, and a zoom keeps the point under the finger still', () => {
  const view = frame({ points: [LHR] }, PHONE, 'flat');
  expect(moved(view, 2 * Math.PI * view.scale, 0).lon).toBeCloseTo(view.lon);
  expect(centreOf(view).lat).toBeCloseTo(LHR.lat);
  const gatwick = airportByCode('LGW');
  const finger = locator(view)(gatwick);
  const zoomed = transformed(
    view,
    finger.map((pixel) => pixel - 3 * pixel),
    3,
  );
  expect(locator(zoomed)(gatwick)).toEqual(finger.map((pixel) => expect.closeTo(pixel)));
});

test('zoomed in, countries and towns are named and the scale bar is true', async () => {
  const detail = await loadDetail(2);
  const viewOf = (spanKm) => frame({ points: [{ lat: 46.02, lon: 7.75 }], spanKm }, PHONE, 'flat');
  const names = (spanKm) => layOut(modelOf(), viewOf(spanKm), undefined, detail).labels.map(({ text }) => text);
  expect(names(1200)).toEqual(expect.arrayContaining(['FRANCE', 'Milan']));
  expect(names(30)).toContain('Zermatt');
  expect(scaleBarOf(viewOf(326), 'km')).toEqual({ label: '100 km', pixels: expect.closeTo(100) });
});

test('a phone’s map gets a bounded number of objects, the chosen route among them', () => {
  const model = mapOf(longLog);
  const rare = model.routes.at(-1);
  const shown = withinBudget(model, frame(focusOf(model), PHONE, 'flat'), { kind: 'route', id: rare.id });
  expect([shown.routes.length, shown.airports.length, shown.land.length]).toEqual([
    NATIVE_BUDGET.routes,
    NATIVE_BUDGET.airports,
    NATIVE_BUDGET.land,
  ]);
  expect(shown.routes).toContain(rare);
});

test('a replay adds the flights up one by one, within 30 seconds', () => {
  const replay = replayOf(longLog.flown);
  expect(replay.durationMs).toBeLessThanOrEqual(30_000);
  expect([0, 0.25, 1].map((share) => replay.at(share).totals.flights)).toEqual([0, 2500, 10_000]);
  expect(replay.at(1).model).toEqual(mapOf(longLog));
});

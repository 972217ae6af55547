import { addDays, localDate } from '@godwit/core/calendar';
import sharp from 'sharp';

import { button, expect, field, shown, test } from '../support/browser.ts';
import { WIDE } from '../support/chromium.ts';
import { slideAlong } from '../support/dragging.ts';
import { flight } from '../support/flights.ts';

const [NAVY, AMBER] = [
  [43, 90, 140],
  [194, 138, 26],
];
const THERE_AND_BACK = ['2024-03-01 LHR JFK', '2024-03-08 JFK LHR', '2025-05-01 LHR JFK'];

const canvas = (page) => page.getByRole('img', { name: /^Map of/ });
const picture = (page) => canvas(page).evaluate((element) => element.toDataURL());
const total = (page, name) => page.getByRole('group', { name, exact: true });
const scale = (page) => page.getByRole('img', { name: /^Scale/ }).getAttribute('aria-label');
const saveFlights = (traveller, lines) => traveller.save('flights', ...lines.map((line) => flight(line)));

/** Where a colour is painted, in page pixels from left to right. */
const painted = (page, colour) =>
  canvas(page).evaluate((element, wanted) => {
    const copy = new OffscreenCanvas(element.width, element.height).getContext('2d');
    copy.drawImage(element, 0, 0);
    const { data, width } = copy.getImageData(0, 0, element.width, element.height);
    const { left, top } = element.getBoundingClientRect();
    const found = [];
    for (let at = 0; at < data.length / 4; at += 1) {
      // The globe's glow is navy too, but faint.
      if (data[at * 4 + 3] === 255 && wanted.every((value, channel) => Math.abs(data[at * 4 + channel] - value) < 16))
        found.push([left + (at % width), top + Math.floor(at / width)]);
    }
    return found.sort((a, b) => a[0] - b[0]);
  }, colour);

/** The navy pixels, once the map has stopped moving. */
async function atRest(page) {
  let last = [];
  await expect
    .poll(async () => String(last) === String((last = await painted(page, NAVY))) && last.length > 0, {
      intervals: [400],
    })
    .toBe(true);
  return last;
}

async function tapBesideArc(page) {
  const pixels = await atRest(page);
  const [x, y] = pixels[Math.floor(pixels.length / 2)];
  await page.mouse.click(x, y + 14);
}

test('tapping near an arc with one flight opens that flight', async ({ page, start, traveller }) => {
  await saveFlights(traveller, THERE_AND_BACK.slice(0, 1));
  await start();
  await tapBesideArc(page);
  await expect(shown(page, '1 Mar 2024')).toBeVisible();
});

test('an arc with several flights turns amber and lists them, the latest first', async ({ page, start, traveller }) => {
  await saveFlights(traveller, THERE_AND_BACK);
  await start();
  await tapBesideArc(page);
  const panel = page.getByRole('region', { name: 'London ⇄ New York' });
  await expect(button(panel, / to /)).toContainText(['MAY1', 'MAR8', 'MAR1']);
  await expect.poll(async () => (await painted(page, AMBER)).length).toBeGreaterThan(300);
  await button(panel, 'Close').click();
  await expect.poll(() => painted(page, AMBER)).toEqual([]);
});

test('an airport, tapped or found by name, shows its flights with its first and last visit', async ({
  page,
  start,
  traveller,
}) => {
  await saveFlights(traveller, THERE_AND_BACK);
  await start();
  await page.mouse.click(...(await atRest(page))[0]);
  await expect(shown(page, 'New York · 2 visits · 3 flights')).toBeVisible();
  await expect(shown(page, 'First visit 1 Mar 2024 · last 1 May 2025')).toBeVisible();
  await expect.poll(async () => (await painted(page, AMBER)).length).toBeGreaterThan(300);

  await button(page, 'Find an airport').click();
  await field(page, 'Airport').fill('lond');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('region', { name: 'LHR · Heathrow' })).toBeVisible();
});

test('a year’s bar and the year pill filter the map and its totals', async ({ page, start, traveller }) => {
  await saveFlights(traveller, [...THERE_AND_BACK, '2025-05-03 JFK SFO']);
  await start();
  await page.getByRole('radio', { name: '2024, 2 flights' }).click();
  await expect(canvas(page)).toHaveAccessibleName('Map of 1 route between 2 airports');
  await expect(total(page, '11,079 km')).toBeVisible();
  await button(page, '2024').click();
  await page.getByRole('radio', { name: /^All years/ }).click();
  await expect(total(page, '4 flights')).toBeVisible();
});

test('the replay plays to the end, pauses, and can be dragged through', async ({ page, start, traveller }) => {
  await saveFlights(traveller, THERE_AND_BACK);
  await start();
  await button(page, 'Replay your flights').click();
  await button(page, 'Pause the replay').click();
  const slider = page.getByRole('slider', { name: 'Replay position' });
  await slider.fill('0');
  await expect.poll(() => painted(page, NAVY)).toEqual([]);
  await slider.press('ArrowRight');
  await expect(total(page, '1 flight')).toBeVisible();
  await expect(shown(page, '8 Mar 2024')).toBeVisible();
  await button(page, 'Replay your flights').click();
  await expect(total(page, '3 flights')).toBeVisible();
  await button(page, 'End the replay').click();
  await expect(slider).toBeHidden();
});

test('Escape closes what is on top: a sheet, then the panel, or the replay', async ({ page, start, traveller }) => {
  await saveFlights(traveller, THERE_AND_BACK);
  await start();
  await tapBesideArc(page);
  const panel = page.getByRole('region', { name: 'London ⇄ New York' });
  await button(page, 'Find an airport').click();
  await field(page, 'Airport').press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(panel).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(panel).toBeHidden();

  await button(page, 'Replay your flights').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'End the replay')).toBeHidden();
});

test('a map that was moved keeps its place under a panel, and offers the way back', async ({
  page,
  start,
  traveller,
}) => {
  await saveFlights(traveller, THERE_AND_BACK);
  await start();
  const home = await atRest(page);
  await expect(button(page, 'Reset the view')).toBeHidden();
  await canvas(page).press('ArrowDown');
  const moved = await atRest(page);
  await tapBesideArc(page);
  await button(page, 'Close').click();
  expect(await atRest(page)).toEqual(moved);
  await button(page, 'Reset the view').click();
  await expect.poll(() => painted(page, NAVY)).toEqual(home);
});

test('the panel says what is coming when nothing is flown, and gives dates in place of a lone bar', async ({
  page,
  start,
  traveller,
}) => {
  await saveFlights(traveller, ['2024-03-01 LHR JFK', '2024-03-08 JFK LHR', `${addDays(localDate(), 30)} LHR NBO`]);
  await start();
  const totals = page.getByRole('region', { name: 'Totals' });
  await expect(totals).toContainText('1–8 Mar 2024');
  await expect(totals.getByRole('radio')).toHaveCount(0);
  await page.goto('/?search=Nairobi');
  await expect(totals).toHaveText(/^1 upcoming flightLondon to Nairobi · In \d+ days$/);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('the chosen airport’s routes stay above its panel', async ({ page, start, traveller }) => {
    await saveFlights(traveller, [...THERE_AND_BACK, '2025-06-01 LHR CPT']);
    await start();
    await button(page, 'Find an airport').click();
    await page.getByRole('option', { name: /LHR/ }).click();
    const { y: panelTop } = await page.getByRole('region', { name: 'LHR · Heathrow' }).boundingBox();
    await atRest(page);
    expect(Math.max(...(await painted(page, AMBER)).map(([, y]) => y))).toBeLessThan(panelTop);
  });
});

test.describe('with a mouse and keys', () => {
  test.use(WIDE);

  test('a flight’s own map shows both ends of the longest, the shortest and a polar flight', async ({
    page,
    start,
    traveller,
  }) => {
    const flights = ['SYD LHR', 'WRY PPW', 'SIN EWR'].map((route) => flight(`2024-03-01 ${route}`));
    await traveller.save('flights', ...flights);
    await start();
    for (const { id } of flights) {
      await page.goto(`/flights/${id}`);
      const map = page.getByRole('img', { name: /^The route from/ });
      const arcWidth = async () => {
        const { data, info } = await sharp(await map.screenshot())
          .raw()
          .toBuffer({ resolveWithObject: true });
        const columns = new Set();
        for (let at = 0; at < data.length; at += info.channels)
          if (NAVY.every((value, channel) => Math.abs(data[at + channel] - value) < 40))
            columns.add((at / info.channels) % info.width);
        return Math.min(...columns) > 20 && Math.max(...columns) < info.width - 20 ? columns.size : 0;
      };
      await expect.poll(arcWidth).toBeGreaterThan(300);
    }
  });

  test('a drag along the bars that comes back to its start leaves that year chosen', async ({
    page,
    start,
    traveller,
  }) => {
    await saveFlights(traveller, THERE_AND_BACK);
    await start();
    const [first, second] = [2024, 2025].map((year) => page.getByRole('radio', { name: new RegExp(`^${year}`) }));
    const { x, y, width } = await first.boundingBox();
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width + 40, y + 20, { steps: 5 });
    await expect(second).toBeChecked();
    await page.mouse.move(x + 20, y + 20, { steps: 5 });
    await page.mouse.up();
    await atRest(page);
    await expect(first).toBeChecked();
  });

  test('the map drags, zooms by wheel, buttons and keys, and turns into a globe', async ({
    page,
    start,
    traveller,
  }) => {
    await saveFlights(traveller, ['2024-03-01 LHR FCO']);
    await start();
    const [[west]] = await atRest(page);
    await page.mouse.move(1000, 300);
    await page.mouse.down();
    await page.mouse.move(1100, 300, { steps: 4 });
    await page.mouse.up();
    expect(Math.abs((await atRest(page))[0][0] - (west + 100))).toBeLessThan(2);
    await canvas(page).press('ArrowRight');
    expect(Math.abs((await atRest(page))[0][0] - (west - 20))).toBeLessThan(2);

    for (const zoomIn of [
      () => page.mouse.wheel(0, -500),
      () => button(page, 'Zoom in').click(),
      () => canvas(page).press('+'),
    ]) {
      const before = await scale(page);
      await zoomIn();
      await zoomIn();
      await expect.poll(() => scale(page)).not.toBe(before);
    }

    const flat = await picture(page);
    await button(page, 'Show the globe').click();
    await expect.poll(async () => (await picture(page)) === flat).toBe(false);
    await page.reload();
    await expect(button(page, 'Show the flat map')).toBeVisible();
  });
});

test.describe('with fingers', () => {
  test.use({ hasTouch: true });

  test('sliding along the bars shows each year in turn', async ({ page, start, traveller }) => {
    await saveFlights(traveller, ['2005-01-01 LHR CDG', '2014-01-01 LHR FCO', ...THERE_AND_BACK]);
    await start();
    const bar = (year) => page.getByRole('radio', { name: new RegExp(`^${year}`) });
    await slideAlong(bar(2005), bar(2024));
    await expect(bar(2024)).toBeChecked();
    await expect(total(page, '2 flights')).toBeVisible();
  });

  test('a pinch zooms the map', async ({ page, context, start, traveller }) => {
    await saveFlights(traveller, ['2024-03-01 LHR CDG']);
    await start();
    await atRest(page);
    const before = parseInt((await scale(page)).slice(7));
    const cdp = await context.newCDPSession(page);
    for (const [type, spread] of [['touchStart', 20], ['touchMove', 60], ['touchMove', 140], ['touchEnd']]) {
      await cdp.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: spread ? [-1, 1].map((side) => ({ x: 195 + side * spread, y: 350 })) : [],
      });
    }
    await expect.poll(async () => parseInt((await scale(page)).slice(7))).toBeLessThan(before);
  });
});

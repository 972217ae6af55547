import { addDays, clockAt } from '@godwit/core/calendar';
import { inOrder } from '@godwit/core/records';

import { button, expect, field, shown, test } from '../support/browser.ts';
import { drag, dragOnto } from '../support/dragging.ts';
import { attraction, CITIES, stop, trip } from '../support/trips.ts';

const handle = (page, name) => button(page, `Reorder ${name}`);
const namesOf = async (traveller, entity) => inOrder(await traveller.list(entity)).map((row) => row.city ?? row.name);
const handlesOn = (page) =>
  button(page, /^Reorder/).evaluateAll((handles) =>
    handles
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(({ ariaLabel }) => ariaLabel.replace('Reorder ', '')),
  );

async function planJapan(traveller) {
  const japan = trip();
  const stops = ['Tokyo', 'Kyoto', 'Hiroshima'].map((city) => stop(japan, city));
  await traveller.save('trips', japan);
  await traveller.save('stops', ...stops);
  await traveller.save('attractions', ...['Temple', 'Tower', 'Market'].map((name) => attraction(stops[0], name)));
  return `/trips/${japan.id}`;
}

for (const pointer of ['mouse', 'touch']) {
  test.describe(`by ${pointer}`, () => {
    test.use({ hasTouch: pointer === 'touch', viewport: { width: 390, height: 1000 } });

    test('stops and attractions are dragged into order', async ({ page, start, traveller }) => {
      await start(await planJapan(traveller));
      await dragOnto(handle(page, 'Temple'), handle(page, 'Market'), pointer);
      await expect.poll(() => namesOf(traveller, 'attractions')).toEqual(['Tower', 'Market', 'Temple']);
      await dragOnto(handle(page, 'Kyoto'), handle(page, 'Tokyo'), pointer);
      await expect.poll(() => namesOf(traveller, 'stops')).toEqual(['Kyoto', 'Tokyo', 'Hiroshima']);
      await dragOnto(handle(page, 'Tokyo'), handle(page, 'Hiroshima'), pointer);
      await expect.poll(() => namesOf(traveller, 'stops')).toEqual(['Kyoto', 'Hiroshima', 'Tokyo']);
      await dragOnto(handle(page, 'Tokyo'), handle(page, 'Kyoto'), pointer);
      await expect.poll(() => handlesOn(page)).toEqual(['Tokyo', 'Tower', 'Market', 'Temple', 'Kyoto', 'Hiroshima']);
    });
  });
}

test('a row held at the edge scrolls the list, and the arrow keys move it back', async ({ page, start, traveller }) => {
  const japan = trip();
  const tokyo = stop(japan, 'Tokyo');
  await traveller.save('trips', japan);
  await traveller.save('stops', tokyo);
  await traveller.save('attractions', ...Array.from({ length: 20 }, (_, n) => attraction(tokyo, `Sight ${n}`)));
  await start(`/trips/${japan.id}`);
  const place = async () => (await namesOf(traveller, 'attractions')).indexOf('Sight 0');

  const first = handle(page, 'Sight 0');
  const dy = page.viewportSize().height - 30 - (await first.boundingBox()).y;
  // The rows make room a few frames behind the scrolling, and a person lets go only once they have.
  async function untilRoomAtTheEnd() {
    const end = button(page, /^Add attraction/);
    await expect(end).toBeInViewport();
    const rowsToEnd = async () => {
      const [last, below] = [await handle(page, 'Sight 19').boundingBox(), await end.boundingBox()];
      return (below.y - last.y) / last.height;
    };
    await expect.poll(rowsToEnd).toBeGreaterThan(2);
  }
  await drag(first, 'mouse', { dy, held: untilRoomAtTheEnd });
  await expect.poll(place).toBe(19);

  await first.focus();
  for (const expected of [18, 17]) {
    await page.keyboard.press('ArrowUp');
    await expect.poll(place).toBe(expected);
  }
  for (const expected of [18, 19]) {
    await page.keyboard.press('ArrowDown');
    await expect.poll(place).toBe(expected);
  }
});

test('a stop comes from the city list, or from a typed name and a pin', async ({ page, start, traveller }) => {
  const [japan] = await traveller.save('trips', trip());
  await start(`/trips/${japan.id}`);
  await button(page, 'Add stop').click();
  await field(page, 'City or place').fill('kyoto');
  await page.getByRole('option').first().click();
  await field(page, 'Leave').fill('14 Nov 2026');
  await button(page, 'Save stop').click();
  await expect(shown(page, '9–14 Nov 2026 · 5 nights')).toBeVisible();

  await button(page, 'Add stop').click();
  await expect(field(page, 'Arrive')).toHaveValue('Sat 14 Nov 2026');
  await field(page, 'City or place').fill('Aunt Mei’s <b>cabin</b>');
  await button(page, 'Save stop').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a place from the list, or drop a pin.');
  await button(page, 'Drop a pin').click();
  const before = await shown(page, /° N/).textContent();
  await drag(page.getByRole('img', { name: /^Map\. Move it/ }), 'mouse', { dy: 100 });
  await expect(shown(page, /° N/)).not.toHaveText(before);
  await button(page, 'Drop pin').click();
  await button(page, 'Save stop').click();

  await expect.poll(() => namesOf(traveller, 'stops')).toEqual(['Kyoto', 'Aunt Mei’s <b>cabin</b>']);
  const [kyoto, cabin] = inOrder(await traveller.list('stops'));
  expect([kyoto.country, cabin.country]).toEqual(['Japan', 'Japan']);
  expect(cabin.lat).toBeGreaterThan(kyoto.lat + 0.005);
  expect(cabin.lon).toBeCloseTo(kyoto.lon);
});

test('an attraction is added, ticked, moved to another stop, deleted and brought back', async ({
  page,
  start,
  traveller,
}) => {
  await start(await planJapan(traveller));
  const shrine = async () => (await traveller.list('attractions')).find(({ name }) => name === 'Shrine');
  await button(page, 'Add attraction in Kyoto').click();
  await field(page, 'Name').fill('Shrine');
  await field(page, 'Planned day').fill('16 Nov 2026');
  await field(page, 'Note').fill('Go early');
  await field(page, 'Place').fill('68 Fukakusa');
  await button(page, 'Drop a pin').click();
  await button(page, 'Drop pin').click();
  await button(page, 'Save attraction').click();
  await expect(shown(page, 'Mon 16 Nov · 68 Fukakusa')).toBeVisible();
  await expect(page.getByLabel('Map of 3 stops and 1 attraction')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Done: Shrine' }).click();
  await expect.poll(shrine).toMatchObject({ day: '2026-11-16', note: 'Go early', lat: CITIES.Kyoto.lat, done: true });

  await button(page, /^Shrine/).click();
  await button(page, 'Stop: Kyoto').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Tokyo' }).click();
  await button(page, 'Save attraction').click();
  const order = ['Tokyo', 'Temple', 'Tower', 'Market', 'Shrine', 'Kyoto', 'Hiroshima'];
  await expect.poll(() => handlesOn(page)).toEqual(order);

  await button(page, /^Shrine/).click();
  await button(page, 'Delete attraction').click();
  await expect.poll(shrine).toBeUndefined();
  await button(page, 'Undo').click();
  await expect.poll(() => handlesOn(page)).toEqual(order);
});

test('during the trip its itinerary opens at today', async ({ page, start, traveller, timezoneId }) => {
  const day = (offset) => addDays(clockAt(Date.now(), timezoneId).date, offset);
  const japan = trip('Japan', day(-9), day(4));
  const [tokyo, kyoto] = [stop(japan, 'Tokyo', day(-9), day(-2)), stop(japan, 'Kyoto', day(-2), day(4))];
  await traveller.save('trips', japan);
  await traveller.save('stops', tokyo, kyoto);
  await traveller.save(
    'attractions',
    attraction(kyoto, 'Shrine', { day: day(0) }),
    attraction(kyoto, 'Bamboo', { day: day(2) }),
  );
  await start('/trips');
  await button(page, /Under way.*Day 10 of 14/).click();

  await expect(page.getByRole('radio', { name: /^Today/, checked: true })).toBeInViewport();
  await expect(shown(page, 'Shrine')).toBeInViewport();
  await expect(shown(page, /^(Bamboo|Tokyo)$/)).toHaveCount(0);
  await button(page, 'Whole trip').click();
  await expect(shown(page, /^(Bamboo|Tokyo)$/)).toHaveCount(2);
});

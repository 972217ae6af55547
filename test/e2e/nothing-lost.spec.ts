// What someone has typed, or has saved elsewhere, outlasts a slip of the hand and another device.
import { button, expect, field, shown, test } from '../support/browser.ts';
import { WIDE } from '../support/chromium.ts';
import { pressAndHold } from '../support/dragging.ts';
import { flight } from '../support/flights.ts';
import { shareList } from '../support/travellers.ts';

const JAPAN = { name: 'Japan', startDate: '2025-11-09', endDate: '2025-11-23' };
const KYOTO = { order: 1, city: 'Kyoto', lat: 35, lon: 135.8, arrive: '2025-11-10', depart: '2025-11-14' };

const changed = (before, fields) => ({ ...before, ...fields, updatedAt: new Date().toISOString() });

async function syncNow(page) {
  const pulled = page.waitForResponse((response) => response.url().includes('/sync?'));
  await page.context().setOffline(true);
  await shown(page, 'Offline — changes will sync').waitFor();
  await page.context().setOffline(false);
  await pulled;
  await shown(page, 'Offline — changes will sync').waitFor({ state: 'hidden' });
}

async function listOf(traveller, ...texts) {
  const [list] = await traveller.save('checklists', { name: 'Packing' });
  await traveller.save('items', ...texts.map((text, order) => ({ checklistId: list.id, order, text })));
  return list;
}

for (const [entity, fields, elsewhere, label, here, save] of [
  ['flights', flight('2025-10-12 LHR JFK'), { notes: 'Upgraded' }, 'Seat', { seat: '1A' }, 'Save flight'],
  ['trips', JAPAN, { endDate: '2025-11-30' }, 'Name', { name: 'Kansai' }, 'Save trip'],
  ['documents', { type: 'visa', title: 'eTA' }, { notes: 'Print it' }, 'Title', { title: 'Kenya' }, 'Save document'],
]) {
  test(`an open form of ${entity} leaves alone what another device changed`, async ({ page, start, traveller }) => {
    const [stored] = await traveller.save(entity, fields);
    await start(`/${entity}/edit?id=${stored.id}`);
    await field(page, label).fill(Object.values(here)[0]);
    await traveller.save(entity, changed(stored, elsewhere));
    await syncNow(page);
    await button(page, save).click();
    await expect.poll(() => traveller.list(entity)).toMatchObject([{ ...elsewhere, ...here }]);
  });
}

test('an attraction’s form stays when its stop is deleted elsewhere', async ({ page, start, traveller }) => {
  const [trip] = await traveller.save('trips', JAPAN);
  const [stop] = await traveller.save('stops', { ...KYOTO, tripId: trip.id });
  await start(`/attractions/edit?stopId=${stop.id}`);
  await field(page, 'Name').fill('Shrine');
  await field(page, 'Planned day').fill('20 nov');
  await expect(shown(page, 'That’s outside your dates in Kyoto.')).toBeVisible();
  await traveller.save('stops', changed(stop, { deletedAt: new Date().toISOString() }));
  await syncNow(page);
  await button(page, 'Save attraction').click();
  await expect(shown(page, 'This stop has been deleted elsewhere.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Shrine');
});

test('a trip that is put off takes its itinerary along', async ({ page, start, traveller }) => {
  const [trip] = await traveller.save('trips', JAPAN);
  const [stop] = await traveller.save('stops', { ...KYOTO, tripId: trip.id });
  await traveller.save('attractions', { stopId: stop.id, order: 1, name: 'Shrine', day: '2025-11-11' });
  await start(`/trips/edit?id=${trip.id}`);
  await field(page, 'Ends').fill('23 Dec 2025');
  await expect(page.getByRole('switch')).toBeHidden();
  await field(page, 'Starts').fill('9 Dec 2025');
  await expect(page.getByRole('switch', { name: /30 days later/ })).toBeChecked();
  await button(page, 'Save trip').click();
  await expect.poll(() => traveller.list('stops')).toMatchObject([{ arrive: '2025-12-10', depart: '2025-12-14' }]);
  await expect.poll(() => traveller.list('attractions')).toMatchObject([{ day: '2025-12-11' }]);
});

test('a name that is too long stays in its field', async ({ page, start, traveller }) => {
  await start(`/checklists/${(await listOf(traveller, 'Hat')).id}`);
  await button(page, 'Reorder Hat').waitFor();
  await button(page, 'Rename Hat').click();
  await field(page, 'Item').fill('hat '.repeat(60));
  await page.keyboard.press('Enter');
  await expect(shown(page, /^Keep this to 200/)).toBeVisible();
  await expect(field(page, 'Item')).not.toBeFocused();
  await field(page, 'Item').fill('Cap');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Rename Cap')).toBeFocused();
});

test('a sheet that holds typed text stays open after a tap beside it', async ({ page, start }) => {
  await start('/checklists');
  await button(page, 'New template').click();
  await field(page, 'Name').fill('Ski trip');
  await page.mouse.click(200, 20);
  await button(page, 'Create template').click();
  await expect(page.getByRole('heading', { name: 'Ski trip' })).toBeVisible();
  await field(page, 'Add an item').fill('Goggles');
  await button(page, 'Template actions').click();
  await button(page, /^Delete template/).click();
  await expect(page).toHaveURL('/checklists');
});

test('a visitor’s double click removes one item, and a refused name stays', async ({ page, traveller }) => {
  const list = await listOf(traveller, 'Hat', 'Boots', 'Map');
  const { url } = await shareList(traveller, list.id);
  await page.goto(url);
  await button(page, /Hat/).dblclick();
  await field(page, 'Rename Map').fill('m'.repeat(201));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Keep this to 200');
  await expect(field(page, 'Rename Map')).toHaveText('m'.repeat(201));
  expect(await traveller.list('items')).toHaveLength(2);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('lifting the finger from a long press presses nothing in its menu', async ({ page, start, traveller }) => {
    await start(`/checklists/${(await listOf(traveller, 'Hat')).id}`);
    await button(page, 'Reorder Hat').waitFor();
    await pressAndHold(button(page, 'Rename Hat'), button(page, 'Change category'));
    await button(page, 'Change category').tap();
    await expect(button(page, 'New category')).toBeVisible();
  });
});

test.describe('by keyboard', () => {
  test.use(WIDE);

  test('an airport stays until another is typed, and a whole code needs no picking', async ({
    page,
    start,
    traveller,
  }) => {
    await traveller.save('flights', flight('2025-10-12 LHR OSL'), flight('2025-10-18 OSL LHR'));
    await start('/flights/edit');
    const { keyboard } = page;
    await field(page, 'To').pressSequentially('osl');
    await keyboard.press('Enter');
    await expect(button(page, /^To: OSL/)).toBeFocused();
    await keyboard.press('Enter');
    await expect(field(page, 'To')).toBeFocused();
    await keyboard.press('Escape');
    await expect(button(page, /^To: OSL/)).toBeFocused();
    await button(page, /^From: LHR/).click();
    await field(page, 'Date').fill('12 Oct 2025');
    await expect(button(page, /^From: LHR/)).toBeVisible();
    await expect(shown(page, 'Your log already has LHR → OSL on this day.')).toBeVisible();

    await field(page, 'Airline').fill('sing');
    await keyboard.press('Escape');
    await expect(page.getByRole('option')).toHaveCount(0);
    await keyboard.type('a');
    await keyboard.press('Enter');
    await expect(field(page, 'Airline')).toHaveValue('Singapore Airlines');

    await button(page, /^To: OSL/).click();
    await keyboard.type('cdg');
    await button(page, 'Save flight').click();
    await expect(shown(page, 'Paris')).toBeVisible();
  });
});

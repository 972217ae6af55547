import { AxeBuilder } from '@axe-core/playwright';

import { button, expect, field, keptOffline, openTab, shown, signInAs, test } from '../support/browser.ts';
import { flight } from '../support/flights.ts';
import { jpeg, takePhoto } from '../support/jpegs.ts';
import { attraction, CITIES, photo, stop, trip } from '../support/trips.ts';

const tripIds = async (traveller) =>
  (await traveller.list('flights')).sort((a, b) => a.date.localeCompare(b.date)).map(({ tripId }) => tripId);

async function fillTrip(page, name, starts, ends) {
  await button(page, 'New trip').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Starts').fill(starts);
  await field(page, 'Ends').fill(ends);
}

test('acceptance 12: deleting a trip without its photos keeps its flights, unlinked', async ({
  page,
  start,
  traveller,
}) => {
  const [japan] = await traveller.save('trips', trip());
  const [kyoto] = await traveller.save('stops', stop(japan, 'Kyoto'));
  await traveller.save('attractions', attraction(kyoto, 'Shrine'));
  await traveller.save('flights', flight('2026-11-09 LHR HND', { tripId: japan.id }));
  await traveller.save('photos', photo(japan, 'Kyoto'));
  await traveller.save('documents', { tripId: japan.id, type: 'visa', title: 'Visa' });
  await start('/trips');
  await button(page, /Autumn in Japan/).click();
  await button(page, 'Trip actions').click();
  await button(page, 'Delete trip').click();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
  await page.getByRole('switch', { name: /^Keep photos/ }).click();
  await expect(shown(page, '1 photo will be deleted for good')).toBeVisible();
  await button(page, 'Delete trip').click();

  await expect(shown(page, 'No trips yet')).toBeVisible();
  await expect.poll(() => tripIds(traveller)).toEqual([null]);
  for (const entity of ['trips', 'stops', 'attractions', 'photos']) expect(await traveller.list(entity)).toEqual([]);
  expect(await traveller.list('documents')).toMatchObject([{ title: 'Visa', tripId: null }]);
  await openTab(page, 'Timeline');
  await expect(button(page, /^LHR to HND/)).toBeVisible();
});

test('photos kept from a deleted trip can be linked to another', async ({ page, start, traveller }) => {
  const [japan, again] = await traveller.save('trips', trip(), trip('Japan again'));
  await traveller.save('photos', photo(japan, 'Kyoto', { takenAt: '2026-11-16T07:26:00' }));
  await start(`/trips/edit?id=${japan.id}`);
  await button(page, 'Delete trip').click();
  await button(page.getByRole('dialog'), 'Delete trip').click();
  await button(page, /Japan again/).click();
  await openTab(page, 'Photos');
  await button(page, 'Link photos from your map').click();
  await button(page, 'Link 1 photo').click();
  await expect.poll(() => traveller.list('photos')).toMatchObject([{ tripId: again.id }]);

  await button(page, 'Trip actions').click();
  await button(page, 'Show on map').click();
  await expect(button(page, 'Japan again')).toBeVisible();
  await expect(button(page, 'Photo: Mon 16 Nov 2026 · 07:26')).toBeInViewport();
});

test('a new trip refuses an end before its start, offers its flights, and only warns of others', async ({
  page,
  start,
  traveller,
}) => {
  await traveller.save(
    'flights',
    ...['2026-11-09 LHR HND', '2026-11-15 HND CTS', '2026-11-24 HND LHR'].map((line) => flight(line)),
  );
  await start('/trips');
  await fillTrip(page, 'Autumn in Japan', '9 Nov 2026', '8 Nov 2026');
  await button(page, 'Save trip').click();
  await expect(page.getByRole('alert')).toHaveText('A trip can’t end before it starts.');
  await field(page, 'Ends').fill('23 Nov 2026');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/LHR → HND/, /HND → CTS/]);
  await page.getByRole('checkbox', { name: /HND → CTS/ }).click();
  await button(page, 'Save trip').click();

  await openTab(page, 'Flights');
  await button(page, 'Link from your log').click();
  await page.getByRole('checkbox', { name: /HND → CTS/, checked: true }).click();
  await page.getByRole('checkbox', { name: /HND → LHR/ }).click();
  await button(page, 'Link 1 flight').click();
  await expect(shown(page, 'Outside this trip’s dates')).toHaveCount(1);
  await expect.poll(() => tripIds(traveller)).toEqual([expect.any(String), null, expect.any(String)]);

  await button(page, /^HND to LHR/).click({ button: 'right' });
  await button(page, /^Remove from this trip/).click();
  await button(page, 'Back').click();
  await expect(button(page, /Autumn in Japan.*1 flight/)).toBeVisible();
});

test('a linked document that expires before the trip ends gets a warning', async ({ page, start, traveller }) => {
  const [kenya] = await traveller.save('trips', trip('Kenya', '2099-02-06', '2099-02-17'));
  await traveller.save(
    'documents',
    { type: 'visa', title: 'Visa', validTo: '2099-02-16' },
    { type: 'insurance', title: 'Cover', validTo: '2099-02-17', tripId: kenya.id },
  );
  await start(`/trips/${kenya.id}/documents`);
  await button(page, 'Link from your documents').click();
  await expect(shown(page, 'Expires before this trip ends')).toHaveCount(0);
  await page.getByRole('checkbox', { name: /^Visa/ }).click();
  await button(page, 'Link 1 document').click();
  await expect(shown(page, 'Expires before this trip ends')).toHaveCount(1);
  await button(page, 'Add document').click();
  await expect(button(page, 'Trip: Kenya')).toBeVisible();
});

test('a journey in the log becomes a trip in one tap, or is dismissed for good', async ({ page, start, traveller }) => {
  const lines = ['2026-10-12 LHR JFK', '2026-10-18 JFK LHR', '2026-11-09 LHR HND', '2026-11-23 HND LHR'];
  await traveller.save('flights', ...lines.map((line) => flight(line)));
  await start('/trips');
  await button(page, 'Dismiss New York, Oct 2026').click();
  await button(page, 'Make trip: Tokyo, Nov 2026').click();
  await expect.poll(() => traveller.list('trips')).toMatchObject([{ name: 'Tokyo, Nov 2026', endDate: '2026-11-23' }]);
  const [{ id }] = await traveller.list('trips');
  expect(await tripIds(traveller)).toEqual([null, null, id, id]);

  await page.reload();
  await expect(button(page, /Tokyo, Nov 2026.*2 flights/)).toBeVisible();
  await expect(shown(page, 'From your log')).toBeHidden();
});

test('the keyboard gets from a trip to a photo’s pin, past nothing that axe finds serious', async ({
  page,
  start,
  traveller,
}) => {
  const [japan] = await traveller.save('trips', trip());
  const [kyoto] = await traveller.save('stops', stop(japan, 'Kyoto'), stop(japan, 'Tokyo'));
  await traveller.save('attractions', attraction(kyoto, 'Shrine'));
  await traveller.save('photos', photo(japan, 'Kyoto'));
  await start(`/trips/${japan.id}`);
  await button(page, 'Reorder Kyoto').waitFor();

  const map = page.getByRole('img', { name: /^Map\. Move it/ });
  for (const next of [
    page.getByRole('tab', { name: 'Photos' }),
    button(page, /^Photo: /),
    button(page, /^A pin at/),
    map,
  ]) {
    await next.hover({ trial: true });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
    while (!(await next.evaluate((element) => element === document.activeElement))) await page.keyboard.press('Tab');
    await page.keyboard.press(next === map ? 'ArrowUp' : 'Enter');
  }
  await expect(shown(page, /^35\.2\d+° N, 135\.7538° E$/)).toBeVisible();
});

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a trip built wholly offline, photo included, arrives complete on a second device', async ({
    page,
    context,
    start,
    server,
    traveller,
    anotherDevice,
  }) => {
    await start();
    await keptOffline(page);
    await context.setOffline(true);
    await openTab(page, 'Trips');
    await fillTrip(page, 'Autumn in Japan', '9 Nov 2026', '23 Nov 2026');
    await button(page, 'Save trip').click();
    await button(page, 'Add stop').click();
    await field(page, 'City or place').fill('kyoto');
    await page.getByRole('option').first().click();
    await button(page, 'Save stop').click();
    await button(page, 'Add attraction in Kyoto').click();
    await field(page, 'Name').fill('Shrine');
    await button(page, 'Save attraction').click();
    await openTab(page, 'Photos');
    await button(page, 'Add photos').click();
    await takePhoto(page, jpeg({ at: CITIES.Kyoto }));
    await button(page, 'Add a caption to photo 1').click();
    await field(page, 'Caption').fill('Gates');
    await button(page, 'Save caption').click();
    await button(page, 'Save 1 photo').click();
    await expect(shown(page, '1 upload waiting for a connection')).toBeVisible();
    await page.waitForURL(/\/photos$/);
    await page.reload();
    await expect(button(page, 'Photo: Gates, waiting to upload')).toBeVisible();

    await context.setOffline(false);
    await expect(button(page, 'Photo: Gates')).toBeVisible();
    const second = await anotherDevice({ serviceWorkers: 'block' });
    await signInAs(second, server, traveller.email);
    await openTab(second, 'Timeline');
    await button(second, /Autumn in Japan.*1 city · 1 photo/).click();
    await expect(button(second, 'Shrine')).toBeVisible();
    await openTab(second, 'Photos');
    await button(second, 'Photo: Gates').click();
    await expect(second.getByRole('img', { name: 'Photo: Gates' }).locator('img').last()).toHaveJSProperty(
      'naturalWidth',
      400,
    );
  });
});

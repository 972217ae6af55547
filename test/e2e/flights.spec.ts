import { button, expect, field, keptOffline, openTab, shown, signInAs, test } from '../support/browser.ts';
import { logFlight } from '../support/flight-form.ts';
import { flight } from '../support/flights.ts';

test('acceptance 1: a new account has an empty map and empty statistics', async ({ page, start }) => {
  await start();
  await expect(shown(page, 'No flights yet')).toBeVisible();
  await expect(button(page, 'Add flight')).toBeVisible();
  await openTab(page, 'Stats');
  await expect(shown(page, 'Log a flight to see statistics')).toBeVisible();
});

test('acceptance 2: LHR to JFK shows 5,540 km, one arc, and its totals', async ({ page, start }) => {
  await start();
  await logFlight(page, '12 Oct 2026', 'LHR', 'JFK');
  await expect(button(page, 'Add return flight')).toBeVisible();
  await expect(shown(page, '5,540 km')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Map of 1 route between 2 airports' })).toBeVisible();
  await openTab(page, 'Stats');
  for (const name of ['1 flight', '2 airports', '2 countries'])
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
});

test('acceptance 3: the same airport at both ends is refused, and nothing typed is lost', async ({
  page,
  start,
  traveller,
}) => {
  await start();
  await logFlight(page, '12 Oct 2026', 'LHR', 'LHR');
  await expect(page.getByRole('alert')).toHaveText('Departure and arrival must be different airports.');
  await expect(field(page, 'Date')).toHaveValue('Mon 12 Oct 2026');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No flights yet')).toBeVisible();
  expect(await traveller.list('flights')).toEqual([]);
});

test('acceptance 4: in miles the same flight shows 3,442 mi', async ({ page, start, traveller }) => {
  await traveller.save('flights', flight('2026-10-12 LHR JFK'));
  await start('/more');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await openTab(page, 'Timeline');
  await button(page, /^LHR to JFK/).click();
  await expect(button(page, 'Add return flight')).toBeVisible();
  await expect(shown(page, '3,442 mi')).toBeVisible();
  await expect.poll(async () => (await traveller.list('users'))[0].units).toBe('mi');
});

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 10: a flight added offline survives closing the app, and reaches a second device', async ({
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
    await logFlight(page, '12 Oct 2026', 'LHR', 'JFK');
    await expect(button(page, 'Add return flight')).toBeVisible();
    await expect(shown(page, 'Offline — changes will sync')).toBeVisible();
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto('/timeline');
    await expect(button(reopened, /^LHR to JFK/)).toBeVisible();
    await expect(shown(reopened, 'Offline — changes will sync')).toBeVisible();
    expect(await traveller.list('flights')).toEqual([]);

    await context.setOffline(false);
    await expect.poll(() => traveller.list('flights')).toHaveLength(1);
    await expect(shown(reopened, 'Offline — changes will sync')).toBeHidden();
    const second = await anotherDevice();
    await signInAs(second, server, traveller.email);
    await openTab(second, 'Timeline');
    await expect(button(second, /^LHR to JFK/)).toBeVisible();
  });
});

import sharp from 'sharp';

import { button, expect, shown, test } from '../support/browser.ts';
import { slideAlong } from '../support/dragging.ts';
import { flight } from '../support/flights.ts';

test.beforeEach(async ({ start, traveller }) => {
  const onBoard = { airlineName: 'Wright & Sons 100%', cabin: 'business', seatPosition: 'aisle', reason: 'work' };
  await traveller.save(
    'flights',
    ...['2022-05-01 LHR EDI', '2022-06-01 CDG FCO', '2022-06-09 FCO ATH'].map((line) =>
      flight(line, { aircraft: 'Airbus A320' }),
    ),
    flight('2024-03-31 LHR JFK 08:25 11:20', onBoard),
    flight('2024-04-06 JFK LHR 19:00 06:50', onBoard),
  );
  await start('/stats');
});

test('every bar, row, ring and record opens the flights behind it', async ({ page }) => {
  await expect(shown(page, 'Hours are estimated for 3 flights with no times.')).toBeVisible();
  for (const [name, title, flights] of [
    ['2022, 3 flights', '2022', 3],
    ['LHR – JFK, London ⇄ New York, 2 flights', 'London ⇄ New York', 2],
    ['LHR, London, 3 visits', 'London Heathrow Airport', 3],
    ['Italy, First visit Jun 2022, 2 flights', 'Italy', 2],
    ['Wright & Sons 100%, 11,079 km, 2 flights', 'Wright & Sons 100%', 2],
    ['Business, 2 flights, 100%', 'Business', 2],
    ['Domestic, 1 flight, 20%', 'Domestic', 1],
  ]) {
    await button(page, name).press('Enter');
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(button(page, /^[A-Z]{3} to [A-Z]{3}/)).toHaveCount(flights);
    await button(page, 'Back').click();
  }
  await button(page, 'See all 6 airports').click();
  await expect(button(page, /visits?$/)).toHaveCount(6);
  await button(page, 'Back').click();
  await button(page, 'Shortest flight, London to Edinburgh, 534 km').click();
  await expect(page.getByRole('img', { name: 'The route from London to Edinburgh' })).toBeVisible();
});

test('a year has its months, leaves out cards with no data, and makes a picture', async ({ page }) => {
  await expect(shown(page, 'Top aircraft')).toBeVisible();
  await page.getByRole('radio', { name: '2024' }).click();
  await expect(button(page, 'March 2024, 1 flight')).toBeEnabled();
  await expect(shown(page, 'Top aircraft')).toBeHidden();
  await button(page, /^United Kingdom/).click();
  await expect(shown(page, '2024 · 2 flights · 11,079 km')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Share a picture').click();
  await expect(
    page.getByRole('img', { name: 'My 2024 in the air: a map of 11,079 km, 2 flights, 15 hours' }),
  ).toBeVisible();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Download picture').click()]);
  const picture = sharp(await file.path());
  expect(file.suggestedFilename()).toBe('godwit-2024.png');
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  expect((await picture.stats()).entropy).toBeGreaterThan(1.5);

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByRole('group', { name: '5 flights' })).toBeVisible();
});

test.describe('with fingers', () => {
  test.use({ hasTouch: true });

  test('sliding along narrow bars picks a month, and the row beneath opens it', async ({ page }) => {
    await page.getByRole('radio', { name: '2022' }).click();
    await expect(button(page, /^June 2022 · 2 flights/)).toBeVisible();
    await slideAlong(button(page, 'November 2022, 0 flights'), button(page, 'May 2022, 1 flight'));
    await button(page, /^May 2022 · 1 flight/).click();
    await expect(page.getByRole('heading', { name: 'May 2022' })).toBeVisible();
  });
});

import { addDays, clockAt } from '@godwit/core/calendar';

import { button, expect, shown, test } from '../support/browser.ts';
import { WIDE } from '../support/chromium.ts';
import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';

const rows = (page) => button(page, /^[A-Z]{3} to [A-Z]{3},/);
const SHORT_LOG = [
  flight('2025-05-01 LHR FRA 08:00 10:30', { airlineId: 3320, cabin: 'economy' }),
  flight('2025-05-01 FRA SIN 12:15 06:30', { airlineId: 4435, cabin: 'business', notes: 'Satay at last' }),
  flight('2024-03-01 JFK LHR', { airlineId: 1355, cabin: 'business' }),
];

test('it shows what is upcoming, each year’s totals, layovers and firsts', async ({
  page,
  start,
  traveller,
  timezoneId,
}) => {
  await traveller.save('flights', ...SHORT_LOG, flight(`${addDays(clockAt(Date.now(), timezoneId).date, 30)} LHR NBO`));
  await start('/timeline');
  for (const text of [
    'Upcoming',
    'In 30 days',
    '1 flight · 5,540 km',
    'May',
    /^1 h 45 min layover in Frankfurt/,
    'New country: Singapore',
  ])
    await expect(shown(page, text)).toBeVisible();
});

test('search and filters narrow it, and the result carries over to the map', async ({ page, start, traveller }) => {
  await traveller.save('flights', ...SHORT_LOG);
  await start('/timeline');
  await button(page, 'Filter flights').click();
  for (const [facet, choice, count] of [
    ['Class', 'Business', 2],
    ['Airline', 'British Airways', 1],
    ['British Airways', 'All airlines', 2],
    ['Year', '2025', 1],
  ]) {
    await button(page, facet).click();
    await page.getByRole('radio', { name: choice }).click();
    await expect(rows(page)).toHaveCount(count);
  }
  await button(page, 'Filter flights').click();
  await expect(rows(page)).toHaveCount(3);

  await button(page, 'Search flights').click();
  await page.keyboard.type('satay');
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'Show on map').click();
  await expect(page.getByRole('img', { name: 'Map of 1 route between 2 airports' })).toBeVisible();
  await button(page, 'Clear “satay”').click();
  await expect(page.getByRole('img', { name: 'Map of 3 routes between 4 airports' })).toBeVisible();
});

test('a long log mounts few rows, jumps to a year, sticks its month and keeps its place', async ({
  page,
  start,
  traveller,
}) => {
  await traveller.save('flights', ...madeUpLog(2000));
  await start('/timeline');
  await button(page, /^2026/).click();
  await button(page.getByRole('dialog'), /^2010/).click();
  await expect(button(page, /^2010/)).toBeInViewport();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(button(page, /^\w+ 2010\. Jump/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  expect(await rows(page).count()).toBeLessThan(50);

  const middle = button(
    page,
    await rows(page).evaluateAll(
      (all) => all.find((row) => Math.abs(row.getBoundingClientRect().top - 500) < 120).ariaLabel,
    ),
  );
  await middle.hover();
  // A row under the mouse is narrower, to make room for its menu.
  await page.mouse.move(0, 0);
  const before = await middle.boundingBox();
  await middle.click();
  await button(page, 'Back').click();
  await expect.poll(() => middle.boundingBox()).toEqual(before);
});

test('a long press offers edit, return, fly again and delete', async ({ page, start, traveller }) => {
  await traveller.save('flights', ...SHORT_LOG);
  await start('/timeline');
  await button(page, /^JFK to LHR/).click({ delay: 700 });
  await expect(page.getByRole('dialog').getByRole('button')).toContainText([
    'Edit flight',
    'Add return flight',
    'Add next leg',
    'Fly again',
    'Delete flight',
  ]);
  await button(page, 'Add return flight').click();
  await expect(button(page, /^To: JFK/)).toBeVisible();
});

test.describe('on a wide screen', () => {
  test.use(WIDE);

  test('the chosen flight shows beside the list', async ({ page, start, traveller }) => {
    await traveller.save('flights', ...SHORT_LOG);
    await start('/timeline');
    await expect(shown(page, 'Satay at last')).toBeVisible();
    await button(page, /^JFK to LHR/).click();
    await expect(page.getByRole('heading', { name: 'British Airways' })).toBeVisible();
    await button(page, 'Actions for JFK → LHR').click();
    for (let press = 0; press < 2; press += 1) await button(page.getByRole('dialog'), 'Delete flight').click();
    await expect(rows(page)).toHaveCount(2);
  });
});

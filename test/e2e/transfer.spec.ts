import { readFile } from 'node:fs/promises';

import { button, expect, field, keptOffline, openTab, shown, test } from '../support/browser.ts';
import { asMyFlightradar24, chooseLog, logText, outline } from '../support/flight-logs.ts';
import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';

const outlines = async (traveller) => (await traveller.list('flights')).map(outline).sort();

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

test('acceptance 11: a range with two flights reaches the share sheet with both routes and the totals', async ({
  page,
  start,
  traveller,
}) => {
  const ba = (flightNumber) => ({ airlineName: 'British Airways', flightNumber });
  await traveller.save(
    'flights',
    flight('2025-10-12 LHR JFK', ba('BA117')),
    flight('2025-10-18 JFK LHR', ba('BA178')),
    flight('2025-11-09 LHR HND'),
  );
  // Chromium on Linux has no share sheet.
  await page.addInitScript(() =>
    Object.assign(navigator, { canShare: () => true, share: async ({ text }) => (window.sharedText = text) }),
  );
  await start('/export');
  await page.getByRole('radio', { name: 'Dates' }).click();
  await field(page, 'First day').fill('12 Oct 2025');
  await field(page, 'Last day').fill('1 Oct 2025');
  await expect(page.getByRole('alert')).toHaveText('The last day can’t be before the first.');
  await field(page, 'Last day').fill('18 Oct 2025');
  await button(page, 'Share 2 flights as text').click();

  const text = await (await page.waitForFunction(() => window.sharedText)).jsonValue();
  expect(text).toContain('12 Oct 2025 · LHR → JFK\nLondon to New York · 5,540 km\nBritish Airways BA117');
  expect(text).toContain('18 Oct 2025 · JFK → LHR');
  expect(text).toContain('TOTALS\n2 flights · 11,079 km');
  expect(text).not.toContain('HND');
  await expect(shown(page, text)).toBeVisible();
});

test('with no share sheet a trip is copied or downloaded, and its CSV restores it', async ({
  page,
  context,
  start,
  traveller,
}) => {
  const [trip] = await traveller.save('trips', {
    name: 'Autumn in Japan',
    startDate: '2025-11-09',
    endDate: '2025-11-23',
  });
  const [toTokyo] = await traveller.save(
    'flights',
    flight('2025-11-09 LHR HND', { tripId: trip.id, notes: '=Fuji, "left"' }),
    flight('2024-10-12 LHR JFK'),
  );
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await start('/export');
  await page.getByRole('radio', { name: 'Trip' }).click();
  await button(page, 'Copy 1 flight as text').click();
  await expect(shown(page, /^Copied/)).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain('My flights · Autumn in Japan');
  expect(await download(page, /^Text file/)).toEqual({
    name: 'godwit-flights-autumn-in-japan.txt',
    text: `${copied}\n`,
  });
  const csv = await download(page, /^Spreadsheet/);

  const deletedAt = new Date().toISOString();
  await traveller.save('flights', { id: toTokyo.id, deletedAt });
  await traveller.save('trips', { id: trip.id, deletedAt });
  await page.goto('/import');
  await chooseLog(page, csv.text);
  await button(page, 'Import 1 flight').click();
  await expect.poll(() => outlines(traveller)).toHaveLength(2);
  const [restored] = await traveller.list('trips');
  expect(restored).toMatchObject({ name: trip.name, endDate: trip.endDate });
  expect(await traveller.list('flights')).toContainEqual(
    expect.objectContaining({ notes: toTokyo.notes, tripId: restored.id }),
  );
});

test('the preview accounts for every row, nothing is doubled, and Undo takes only the import', async ({
  page,
  start,
  traveller,
}) => {
  await traveller.save('flights', flight('2023-09-14 LHR JFK'), flight('2022-03-19 LHR EDI'));
  const before = await outlines(traveller);
  await start('/import');
  await chooseLog(page, logText('myflightradar24.csv'));
  await expect(shown(page, 'From myFlightradar24')).toBeVisible();
  for (const name of ['4 new', '1 already logged', '3 need a look'])
    await expect(page.getByRole('group', { name })).toBeVisible();

  await button(page, /^Uncle Pat/).click();
  await field(page, 'Airport').fill('BGO');
  await page.keyboard.press('Enter');
  await page.getByRole('switch', { name: /Your log has 19 Mar 2022/ }).click();
  await expect(shown(page, 'Line 10: It starts and ends at the same airport, OSL.')).toBeVisible();
  await page.mouse.wheel(0, 2000);
  await expect(shown(page, '30 Jul 2021 · BGO → OSL')).toBeVisible();
  expect(await outlines(traveller)).toEqual(before);

  await button(page, 'Import 6 flights').click();
  await expect.poll(() => outlines(traveller)).toHaveLength(8);
  expect(await outlines(traveller)).toContain('2021-07-30 BGO OSL - - 40');
  await button(page, 'Undo').click();
  await expect.poll(() => outlines(traveller)).toEqual(before);
});

test('a spreadsheet is told to be UTF-8, then has its columns and its dates settled by hand', async ({
  page,
  start,
  traveller,
}) => {
  const text = 'Päivä;Lähtö;Kohde\n03/04/2023;HEL;ARN\n';
  await start('/import');
  await chooseLog(page, Buffer.from(text, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await chooseLog(page, text);
  for (const [heading, name] of [
    [/^Päivä/, 'Date'],
    [/^Lähtö/, 'From'],
    [/^Kohde/, 'To'],
  ]) {
    await button(page, heading).click();
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await page.getByRole('radio', { name: '4 Mar 2023' }).click();
  await button(page, 'Import 1 flight').click();
  await expect.poll(() => outlines(traveller)).toEqual(['2023-03-04 HEL ARN - - -']);
});

test('a long import shows how far its checking has got', async ({ page, start, traveller }) => {
  await start('/import');
  await chooseLog(page, asMyFlightradar24(madeUpLog(200)));
  await button(page, 'Import 200 flights').waitFor();
  // With a clock that races, every flight takes long enough to be followed by a pause.
  await page.evaluate(() => {
    const [now, wait] = [Date.now, window.setTimeout];
    let ahead = 0;
    Date.now = () => now() + (ahead += 50);
    window.setTimeout = (work, ms, ...rest) => wait(work, ms || 15, ...rest);
  });
  await button(page, 'Import 200 flights').click();
  await expect(page.getByRole('progressbar', { name: 'Checking your flights' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await expect.poll(() => traveller.list('flights')).toHaveLength(200);
});

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a first import works offline, and is sent on reconnecting', async ({ page, context, start, traveller }) => {
    await start();
    await keptOffline(page);
    await context.setOffline(true);
    await button(page, 'Import from another app').click();
    await chooseLog(page, logText('tripit.ics'));
    await button(page, 'Import 2 flights').click();
    await expect(page.getByRole('img', { name: 'Map of 2 routes between 4 airports' })).toBeVisible();
    await openTab(page, 'Timeline');
    await expect(shown(page, 'Lisbon, Portugal')).toBeVisible();
    await context.setOffline(false);
    await expect.poll(() => outlines(traveller)).toHaveLength(2);
  });
});

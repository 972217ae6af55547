import { addDays, utcDate } from '@godwit/core/calendar';

import { passPicture, passText } from '../support/boarding-passes.ts';
import { button, expect, field, keptOffline, shown, test } from '../support/browser.ts';

const LAST_WEEK = addDays(utcDate(Date.now()), -7);
const LEGS = [`${LAST_WEEK} LHR JFK BA 0117 022K J`, `${LAST_WEEK} JFK SFO AA 0015 031A Y`];

async function choosePicture(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a picture').click()]);
  await chooser.setFiles({ name: 'pass.jpg', mimeType: 'image/jpeg', buffer });
}

for (const format of ['Aztec', 'QRCode']) {
  test(`a screenshot with a ${format} barcode fills the form`, async ({ page, start }) => {
    await start('/flights/edit');
    await button(page, 'Scan a boarding pass').click();
    await choosePicture(page, await passPicture(passText(LEGS.slice(0, 1)), format));
    await expect(button(page, /^To: JFK/)).toBeVisible();
    await expect(field(page, 'Date')).toHaveValue(new RegExp(LAST_WEEK.slice(0, 4)));
    await expect(field(page, 'Airline')).toHaveValue('British Airways');
  });
}

test('a picture that can’t be used says why', async ({ page, start }) => {
  await start('/flights/edit');
  await button(page, 'Scan a boarding pass').click();
  for (const [picture, message] of [
    [await passPicture('https://example.com/menu', 'QRCode'), 'isn’t a boarding pass'],
    [await passPicture('12', 'Code128'), 'No barcode could be read'],
    [Buffer.from('not a picture'), 'can’t read that picture'],
  ]) {
    await choosePicture(page, picture);
    await expect(page.getByRole('alert')).toContainText(message);
  }
});

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, each leg of a PDF417 pass is confirmed in turn', async ({ page, context, start, traveller }) => {
    await start('/flights/edit');
    await keptOffline(page);
    await context.setOffline(true);
    await button(page, 'Scan a boarding pass').click();
    await choosePicture(page, await passPicture(passText(LEGS), 'PDF417'));
    await button(page, 'Save and see next leg').click();
    await expect(shown(page, /^Leg 2 of 2/)).toBeVisible();
    await button(page, 'Save flight').click();
    await expect(shown(page, 'American Airlines · AA15')).toBeVisible();
    await context.setOffline(false);
    await expect
      .poll(() => traveller.list('flights'))
      .toMatchObject([
        { date: LAST_WEEK, flightNumber: 'BA117', seat: '22K', cabin: 'business' },
        { date: LAST_WEEK, flightNumber: 'AA15', seat: '31A', cabin: 'economy' },
      ]);
  });
});

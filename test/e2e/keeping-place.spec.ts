import { button, expect, openTab, shown, test } from '../support/browser.ts';
import { PHONE, WIDE } from '../support/chromium.ts';
import { drag } from '../support/dragging.ts';
import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';

const LOG = ['2023-03-01 LHR HND', '2023-03-09 HND LHR', '2024-05-01 LHR JFK', '2024-05-09 JFK LHR'];
const saveLog = (traveller) => traveller.save('flights', ...LOG.map((line) => flight(line)));

for (const [name, size] of Object.entries({ phone: PHONE, wide: WIDE })) {
  test.describe(name, () => {
    test.use(size);

    test('a tab keeps its year while another is open', async ({ page, start, traveller }) => {
      await saveLog(traveller);
      await start('/stats');
      await page.getByRole('radio', { name: '2023', exact: true }).click();
      await openTab(page, 'Trips');
      await openTab(page, 'Stats');
      await expect(page).toHaveURL('/stats?year=2023');
    });
  });
}

test('Show on map ends a replay, and Back returns to the search', async ({ page, start, traveller }) => {
  await saveLog(traveller);
  await start();
  await button(page, 'Replay your flights').click();
  await button(page, 'Pause the replay').click();
  await openTab(page, 'Timeline');
  await button(page, 'Search flights').click();
  await page.getByRole('searchbox').fill('london to tokyo');
  await button(page, 'Show on map').click();
  await expect(page.getByRole('group', { name: '2 flights' })).toBeVisible();
  await expect(page.getByRole('slider')).toBeHidden();
  await page.evaluate(() => history.back());
  await expect(page.getByRole('searchbox')).toHaveValue('london to tokyo');
});

test('Stats shows the year that it opens on, and a fast search keeps up', async ({ page, start, traveller }) => {
  await traveller.save('flights', ...madeUpLog(300));
  await start('/stats?year=2003');
  await expect(page.getByRole('radio', { name: '2003', exact: true })).toBeInViewport({ ratio: 1 });
  await openTab(page, 'Timeline');
  await button(page, 'Search flights').click();
  await page.getByRole('searchbox').pressSequentially('london zzz');
  await expect(shown(page, /^No flights match/)).toBeVisible();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a finger that lands on a photo’s pin moves the map', async ({ page, start, traveller }) => {
    await saveLog(traveller);
    await traveller.save('photos', { lat: 51.5, lon: -0.1 });
    await start();
    await drag(button(page, /^Photo/), 'touch', { dy: 80 });
    await expect(button(page, 'Reset the view')).toBeVisible();
    await button(page, /^Photo/).tap();
    await expect(button(page, 'Photo actions')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page).toHaveURL('/');
  });
});

test.describe('a phone on its side', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('keeps its tab bar', async ({ page, start }) => {
    await start();
    await openTab(page, 'More');
    await expect(button(page, /^Documents/)).toBeVisible();
  });
});

import sharp from 'sharp';

import { button, expect, field, openTab, shown, test } from '../support/browser.ts';
import { drag } from '../support/dragging.ts';
import { choosePhotos, jpeg } from '../support/jpegs.ts';
import { CITIES, photo, stop, trip } from '../support/trips.ts';

const near = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) });
const byTime = async (traveller) => (await traveller.list('photos')).sort((a, b) => a.takenAt.localeCompare(b.takenAt));

test.use({ hasTouch: true });

async function startAdding({ page, start, traveller }) {
  const [japan] = await traveller.save('trips', trip());
  await traveller.save('stops', stop(japan, 'Tokyo'), stop(japan, 'Kyoto'));
  await start(`/trips/${japan.id}/photos`);
  await button(page, 'Add photos').click();
}

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('acceptance 5: geotagged photos are pinned where they were taken, and a pin opens the viewer', async ({
    page,
    start,
    traveller,
  }) => {
    const cities = ['Tokyo', 'Sydney', 'New York', 'Buenos Aires'];
    await startAdding({ page, start, traveller });
    await choosePhotos(page, ...cities.map((city, n) => jpeg({ at: CITIES[city], taken: `2026:11:1${n} 23:50:00` })));
    await expect(shown(page, 'Buenos Aires, Argentina')).toBeVisible();
    await button(page, 'Save 4 photos').click();
    await expect
      .poll(() => byTime(traveller))
      .toMatchObject(
        cities.map((city, n) => ({ ...near(CITIES[city]), takenAt: `2026-11-1${n}T23:50:00`, uploadState: 'done' })),
      );

    await openTab(page, 'Map');
    const pins = cities.map((_, n) => button(page, new RegExp(`^Photo: .* 1${n} Nov`)));
    await expect(button(page, /^Photo: /)).toHaveCount(4);
    const [tokyo, sydney, newYork, buenosAires] = await Promise.all(pins.map((pin) => pin.boundingBox()));
    // The flat map spaces longitudes evenly, and these four are framed across the Pacific.
    const degreesEast = ({ x }) => ((x - tokyo.x) / (newYork.x - tokyo.x)) * 146.3;
    expect([degreesEast(sydney), degreesEast(buenosAires)]).toEqual([
      expect.closeTo(11.5, 0),
      expect.closeTo(161.9, 0),
    ]);
    expect(Math.min(sydney.y, buenosAires.y)).toBeGreaterThan(Math.max(tokyo.y, newYork.y) + 200);

    await pins[3].click();
    await expect(shown(page, 'Fri 13 Nov 2026 · 23:50 · Buenos Aires, Argentina')).toBeVisible();
    await expect(page.getByLabel('A pin at 34.6037° S, 58.3816° W')).toBeVisible();
    await expect(
      page
        .getByRole('img', { name: /^Photo: Fri 13/ })
        .locator('img')
        .last(),
    ).toHaveJSProperty('naturalWidth', 400);
  });
});

test('acceptance 6: a photo with no location can’t be saved until a pin is placed', async ({
  page,
  start,
  traveller,
}) => {
  await startAdding({ page, start, traveller });
  await choosePhotos(page, jpeg());
  await expect(shown(page, /^One photo has no location/)).toBeVisible();
  await expect(button(page, 'Save 1 photo')).toBeDisabled();

  await button(page, 'Drop a pin').click();
  await field(page, 'Find a place').fill('sydney');
  await page.getByRole('option').first().click();
  await button(page, 'Drop pin').click();
  await button(page, 'Save 1 photo').click();
  await expect.poll(() => traveller.list('photos')).toMatchObject([{ ...near(CITIES.Sydney), takenAt: null }]);
});

test('photos with their locations stripped are placed several at a time, at the trip’s stops', async ({
  page,
  start,
  traveller,
}) => {
  await startAdding({ page, start, traveller });
  await choosePhotos(page, ...[0, 1, 2].map((n) => jpeg({ at: { lat: 0, lon: 0 }, taken: `2026:11:1${n} 09:00:00` })));
  await expect(shown(page, /^3 photos have no location/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Choose photo 2' }).click();
  await button(page, 'Kyoto').click();
  await expect(button(page, 'Save 3 photos')).toBeDisabled();
  await button(page, 'Tokyo').click();
  await button(page, 'Save 3 photos').click();
  await expect.poll(() => byTime(traveller)).toMatchObject([CITIES.Tokyo, CITIES.Kyoto, CITIES.Tokyo]);
});

test('photos go up at 2048 and 300 pixels, upright and never enlarged, behind a progress bar', async ({
  page,
  start,
  traveller,
}) => {
  let letThrough;
  const heldUp = new Promise((resolve) => (letThrough = resolve));
  await page.route('**/media', (route) => heldUp.then(() => route.continue()));
  await startAdding({ page, start, traveller });
  await choosePhotos(
    page,
    jpeg({ at: CITIES.Kyoto, taken: '2026:11:10 09:00:00', width: 3000, height: 1500, orientation: 6 }),
    jpeg({ at: CITIES.Kyoto, taken: '2026:11:11 09:00:00', width: 200, height: 100 }),
  );
  await button(page, 'Save 2 photos').click();
  await expect(page.getByRole('progressbar', { name: '2 uploads to go' })).toBeVisible();
  letThrough();
  await expect(page.getByRole('progressbar')).toBeHidden();

  const sizes = [];
  for (const path of (await byTime(traveller)).flatMap(({ storagePath, thumbPath }) => [storagePath, thumbPath])) {
    const { width, height, exif } = await sharp(
      await (await traveller.call('GET', `/media/${path}`)).arrayBuffer(),
    ).metadata();
    expect(exif).toBeUndefined();
    sizes.push(`${width}×${height}`);
  }
  expect(sizes).toEqual(['1024×2048', '150×300', '200×100', '200×100']);
});

test('an unreadable picture and the 501st are each explained, and the others are kept', async ({
  page,
  start,
  traveller,
}) => {
  const [japan] = await traveller.save('trips', trip());
  await traveller.save('photos', ...Array.from({ length: 498 }, () => photo(japan, 'Kyoto')));
  await start(`/trips/${japan.id}/photos`);
  await expect(shown(page, '498 photos')).toBeVisible();
  expect(await button(page, /^Photo: /).count()).toBeLessThan(50);

  await button(page, 'Add photos').click();
  const good = await jpeg({ at: CITIES.Tokyo });
  await choosePhotos(page, good, { ...good, name: 'broken.jpg', buffer: Buffer.from('not a picture') }, good, good);
  await expect(page.getByRole('alert')).toHaveText([
    /A trip holds up to 500 photos\. That leaves out the last one\./,
    /can’t read broken\.jpg/,
  ]);
  await button(page, 'Save 2 photos').click();
  await expect(shown(page, '500 photos')).toBeVisible();
});

test('photos that share a spot open from one pin, and the viewer swipes, zooms and edits them', async ({
  page,
  start,
  traveller,
}) => {
  const [japan] = await traveller.save('trips', trip());
  const photos = ['Gates', 'Grove', 'Pagoda'].map((caption, n) =>
    photo(japan, 'Kyoto', { caption, takenAt: `2026-11-1${n}T09:00:00` }),
  );
  await traveller.save('photos', ...photos);
  await start();
  await page.getByRole('switch', { name: 'Show 3 photos' }).click();
  await expect(button(page, '3 photos here')).toBeHidden();
  await page.getByRole('switch', { name: 'Show 3 photos' }).click();
  await button(page, '3 photos here').click();
  await button(page, /^Photo: Gates/).click();

  const stage = page.getByTestId('map-area').filter({ hasText: 'hasn’t arrived yet' });
  await drag(stage, 'touch', { dx: -120 });
  await expect(button(page, 'Caption: Grove')).toBeVisible();
  await page.keyboard.press('+');
  await expect(stage.locator('[style*="scale(1.8)"]')).toBeVisible();
  await drag(stage, 'mouse', { dx: -120 });
  await expect(shown(page, '2 of 3')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(shown(page, '1 of 3')).toBeVisible();
  await button(page, 'Next photo').click();

  await button(page, 'Caption: Grove').click();
  await field(page, 'Caption').fill('<i>Bamboo</i> 🎋');
  await button(page, 'Save caption').click();
  await button(page, 'Photo actions').click();
  await button(page, 'Set as cover').click();
  await button(page, /^A pin at/).click();
  await field(page, 'Find a place').fill('sydney');
  await page.getByRole('option').first().click();
  await button(page, 'Drop pin').click();
  await expect
    .poll(async () => (await byTime(traveller))[1])
    .toMatchObject({ caption: '<i>Bamboo</i> 🎋', ...near(CITIES.Sydney) });
  expect(await traveller.list('trips')).toMatchObject([{ coverPhotoId: photos[1].id }]);

  await button(page, 'Photo actions').click();
  await button(page, 'Delete photo').click();
  await button(page.getByRole('dialog', { name: 'Delete this photo?' }), 'Delete photo').click();
  await expect(button(page, 'Caption: Pagoda')).toBeVisible();
  await expect(shown(page, '2 of 2')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('switch', { name: 'Show 2 photos' })).toBeVisible();
});

import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';

import { addDays, localDate } from '@godwit/core/calendar';
import { LIMITS } from '@godwit/core/records';
import sharp from 'sharp';

import { drawPhoto } from '../../dev/sample/papers.ts';
import { button, expect, field, keptOffline, shown, signInAs, test } from '../support/browser.ts';
import {
  attach,
  downloadedBy,
  openDocuments,
  PAPER,
  pdfPage,
  pdfWithPassword,
  SECRETS,
  storedInBrowser,
  visaPdf,
} from '../support/documents.ts';
import { download, filesIn, pdfBytes, saveDocumentWithFile } from '../support/stored-files.ts';
import { signIn } from '../support/travellers.ts';

test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

async function addVisa(page, name, bytes, source) {
  await button(page, 'Add document').click();
  await page.getByRole('radio', { name: 'Visa', exact: true }).click();
  await field(page, 'Title').fill('Kenya eTA');
  await field(page, 'Visa number').fill(SECRETS.reference);
  await field(page, 'Notes').fill(SECRETS.notes);
  await attach(page, name, bytes, source);
  await button(page, 'Save document').click();
}

const row = (page, state = '') => button(page, new RegExp(`^Kenya eTA.*${state}`));
const serversFile = async (traveller) => download(traveller, (await traveller.list('documents'))[0].filePath);

test('the list groups, warns, filters and searches, and a number is copied with a tap', async ({
  page,
  context,
  start,
  traveller,
}) => {
  await traveller.save(
    'documents',
    { type: 'visa', title: 'US ESTA', validTo: addDays(localDate(), 19) },
    { type: 'insurance', title: 'Annual multi-trip', validTo: addDays(localDate(), 31) },
    { type: 'frequentFlyer', title: 'Flying Blue', reference: '4021 8876' },
  );
  await start('/more');
  await button(page, /^Documents.*1 expiring/).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Insurance', 'Frequent flyer', 'Visas']);
  await page.getByRole('radio', { name: 'Visas' }).click();
  await expect(button(page, /^US ESTA.*19 days left/)).toBeVisible();
  await expect(button(page, /^Annual/)).toBeHidden();

  await page.getByRole('radio', { name: 'All 3' }).click();
  await button(page, 'Search documents').click();
  await page.getByRole('searchbox').fill('40218876');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Frequent flyer']);
  await button(page, /^Flying Blue/).press('Enter');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, /^Copy membership number/).click();
  await expect(shown(page, 'Membership number copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('4021 8876');
});

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a document added offline survives closing the app, and opens on a second device with no network', async ({
    page,
    context,
    start,
    server,
    traveller,
    anotherDevice,
  }) => {
    const pdf = await visaPdf();
    async function expectNothingReadable(on) {
      const stored = await storedInBrowser(on);
      const sought = ['Kenya eTA', 'extractable: false', ...Object.values(SECRETS), '%PDF', 'endstream'];
      expect(sought.filter((text) => stored.includes(text))).toEqual(['Kenya eTA', 'extractable: false']);
    }
    await start('/documents');
    await keptOffline(page);
    await context.setOffline(true);
    await addVisa(page, SECRETS.fileName, pdf);
    await expect(row(page, 'Waiting to upload')).toBeVisible();
    await expectNothingReadable(page);
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto('/documents');
    await expect(row(reopened, 'Waiting to upload')).toBeVisible();
    await context.setOffline(false);
    await expect(row(reopened, 'Ready offline')).toBeVisible();

    const second = await anotherDevice();
    await signInAs(second, server, traveller.email);
    await openDocuments(second);
    await expect(row(second, 'Ready offline')).toBeVisible();
    await keptOffline(second);
    await second.context().setOffline(true);
    await second.reload();
    await row(second).click();
    await expect(shown(second, SECRETS.reference)).toBeVisible();
    await expect(pdfPage(second)).toBeVisible();
    expect(await downloadedBy(second, () => button(second, 'Download file').click())).toEqual({
      name: SECRETS.fileName,
      bytes: pdf,
    });
    await expectNothingReadable(second);
  });
});

test('a bad file is refused with its reason and the form keeps its text, and exactly 20 MB passes', async ({
  page,
  start,
  traveller,
}) => {
  await start('/documents/edit');
  await field(page, 'Title').fill('Kenya eTA');
  for (const [name, bytes, reason] of [
    ['big.pdf', pdfBytes(LIMITS.fileBytes + 1), 'over 20 MB'],
    ['empty.pdf', Buffer.alloc(0), 'is empty'],
    ['photo.pdf', await drawPhoto(PAPER), 'named as a PDF, but isn’t one'],
    ['logo.svg', Buffer.from('<svg/>'), 'isn’t a PDF or a picture'],
    ['broken.heic', Buffer.from('not a picture'), 'can’t read that picture'],
  ]) {
    await attach(page, name, bytes);
    await expect(page.getByRole('alert')).toContainText(reason);
  }
  const largest = pdfBytes(LIMITS.fileBytes);
  await attach(page, 'largest.pdf', largest);
  await button(page, 'Save document').click();
  await expect(row(page, 'Ready offline')).toBeVisible();
  expect((await serversFile(traveller)).equals(largest)).toBe(true);
});

test('HEIC becomes JPEG, and the file can be replaced, removed and deleted', async ({
  page,
  start,
  server,
  traveller,
}) => {
  const stored = () => filesIn(server.settings.MEDIA_DIR).filter((path) => path.includes(traveller.user.id));
  const picture = async () =>
    sharp(await serversFile(traveller))
      .metadata()
      .catch(() => ({}));
  await start('/documents');
  await addVisa(page, 'IMG_1.HEIC', readFileSync(new URL('../support/navy.heic', import.meta.url)), 'Pick a photo');
  await row(page, 'Photo · Ready offline').click();
  await expect(shown(page, 'IMG_1.jpg')).toBeVisible();
  expect(await picture()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });

  await button(page, 'Edit document').click();
  await button(page, 'Replace file').click();
  await attach(page, 'card.jpg', await drawPhoto(PAPER), 'Take a photo');
  await button(page, 'Save document').click();
  await expect(page.getByRole('img', { name: 'The document’s picture' })).toHaveJSProperty('naturalWidth', 1600);
  await expect.poll(picture).toMatchObject({ width: 1600, height: 1200 });
  expect(stored()).toHaveLength(1);

  await button(page, 'Edit document').click();
  await button(page, 'Remove file').click();
  await button(page, 'Save document').click();
  await expect.poll(stored).toEqual([]);

  await button(page, 'Attach a file').click();
  await button(page, 'Delete document').click();
  await button(page.getByRole('dialog'), 'Delete document').click();
  await expect(shown(page, 'No documents yet')).toBeVisible();
  await expect.poll(() => traveller.list('documents')).toEqual([]);
});

test('a long PDF draws only the pages near the one in view, and zooms', async ({ page, start, traveller }) => {
  const { document } = await saveDocumentWithFile(traveller, await visaPdf(40));
  await start(`/documents/${document.id}`);
  await expect(shown(page, '40 pages')).toBeVisible();
  await button(page, 'Open full screen').click();
  await page.getByRole('group', { name: 'The file' }).press('End');
  await expect(shown(page, 'Page 40 of 40')).toBeVisible();
  const last = pdfPage(page, 'Annex 39');
  await expect(last).toHaveJSProperty('width', 732);
  await expect(pdfPage(page, /^Page/)).toHaveCount(3);
  await button(page, 'Zoom in').click();
  await expect(last).toHaveJSProperty('width', 1122);
});

test('a PDF that needs a password opens with the right one, which is not kept', async ({ page, start, traveller }) => {
  const { document } = await saveDocumentWithFile(traveller, await pdfWithPassword('ADA1815'));
  await start(`/documents/${document.id}`);
  await expect(page.getByRole('alert')).toContainText('This PDF needs a password');
  await button(page, 'Enter password').click();
  const password = page.getByLabel('The PDF’s password');
  await password.fill('wrong');
  await password.press('Enter');
  await expect(shown(page, 'That didn’t open it. Try again.')).toBeVisible();
  await password.fill('ADA1815');
  await button(page, 'Open PDF').click();
  await expect(pdfPage(page)).toBeVisible();
  expect(await storedInBrowser(page)).not.toContain('ADA1815');
});

test('a PDF that is damaged says so, and can still be saved', async ({ page, start, traveller }) => {
  const { document, bytes } = await saveDocumentWithFile(traveller, await pdfBytes());
  await start(`/documents/${document.id}`);
  await expect(page.getByRole('alert')).toContainText('seems to be damaged');
  expect(await downloadedBy(page, () => button(page, 'Download file').click())).toEqual({
    name: 'Kenya eTA.pdf',
    bytes,
  });
});

test('an upload outlasts a stall, a Wi-Fi page and a 401, holds up no record, and says why it was refused', async ({
  page,
  start,
  traveller,
}) => {
  const refusal = (status, code, message) => ({ status, json: { error: { code, message } } });
  const answers = [
    'silence',
    { contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' },
    refusal(401, 'signed_out', ''),
    refusal(413, 'limit', 'No room.'),
  ];
  await page.route('**/media', (route) => {
    const answer = answers.shift();
    if (answer !== 'silence') return answer ? route.fulfill(answer) : route.continue();
  });
  await page.clock.install();
  await start('/documents');
  const pdf = await visaPdf();
  await addVisa(page, 'visa.pdf', pdf);
  await row(page, 'Uploading').click();
  await button(page, 'Edit document').click();
  await field(page, 'Issued by').fill('Kenya');
  await button(page, 'Save document').click();
  await expect.poll(() => traveller.list('documents')).toMatchObject([{ provider: 'Kenya', filePath: null }]);

  await page.clock.fastForward('00:45');
  await expect(page.getByRole('alert')).toHaveText(/on this device only. No room./);
  await button(page, 'Try again').click();
  await expect(shown(page, 'PDF · Ready offline')).toBeVisible();
  expect((await serversFile(traveller)).equals(pdf)).toBe(true);
});

test('a browser that has lost its key fetches its documents again', async ({ page, start, traveller }) => {
  const { document } = await saveDocumentWithFile(traveller, await visaPdf(), SECRETS);
  await start('/documents');
  await expect(row(page, 'Ready offline')).toBeVisible();
  await page.evaluate(
    (name) => new Promise((done) => (indexedDB.deleteDatabase(name).onsuccess = () => done())),
    `godwit-key-${traveller.user.id}`,
  );
  await page.goto(`/documents/${document.id}`);
  await expect(shown(page, SECRETS.reference)).toBeVisible();
  await expect(pdfPage(page)).toBeVisible();
});

test('a file that a restored server lacks comes back from a device that holds it', async ({
  page,
  start,
  server,
  traveller,
}) => {
  const { path, bytes } = await saveDocumentWithFile(traveller);
  await saveDocumentWithFile(await signIn(server));
  await start('/documents');
  await expect(row(page, 'Ready offline')).toBeVisible();
  rmSync(`${server.settings.MEDIA_DIR}/${path}`);
  execFileSync('npm', ['run', 'admin', '--', 'finish-restore'], { env: { ...process.env, ...server.settings } });

  await page.reload();
  await signInAs(page, server, traveller.email);
  const again = await signIn(server, traveller.email);
  await expect.poll(async () => (await serversFile(again)).equals(bytes)).toBe(true);
});

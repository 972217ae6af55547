import AxeBuilder from '@axe-core/playwright';
import { localDate } from '@godwit/core/calendar';
import { strFromU8, unzipSync } from 'fflate';

import { seedDocuments } from '../../dev/sample/documents.ts';
import { openDatabase } from '../../server/src/db/pool.ts';
import { button, expect, field, openTab, shown, signInAs, test } from '../support/browser.ts';
import { PHONE, WIDE } from '../support/chromium.ts';
import { attach, downloadedBy, lockSwitch, storedInBrowser, visaPdf } from '../support/documents.ts';
import { flight } from '../support/flights.ts';
import { everyRow, saveDocumentWithFile } from '../support/stored-files.ts';
import { codeFor } from '../support/travellers.ts';

const inSheet = (page, name) => button(page.getByRole('dialog'), name);

test('the account shows its storage, takes a name, and downloads everything', async ({ page, start, traveller }) => {
  await traveller.save('flights', flight('2026-10-12 LHR JFK'));
  const { bytes } = await saveDocumentWithFile(traveller);
  await start('/account');
  await expect(shown(page, '2 kB of 5 GB used')).toBeVisible();
  await expect(shown(page, /^Last synced today at \d\d:\d\d$/)).toBeVisible();
  await button(page, /^Name/).click();
  await field(page, 'Name').fill('Ada Lovelace');
  await button(page, 'Save name').click();

  const download = await downloadedBy(page, () => button(page, /^Download everything/).click());
  const zip = unzipSync(download.bytes);
  expect(download.name).toMatch(/^godwit-[\d-]{10}\.zip$/);
  expect(strFromU8(zip['records/users.json'])).toContain('Ada Lovelace');
  expect(strFromU8(zip['flights.csv'])).toContain('LHR');
  expect(bytes.equals(zip['documents/Kenya eTA.pdf'])).toBe(true);
});

test('a device that is signed out by another keeps its unsent change for the next sign-in', async ({
  page,
  start,
  server,
  traveller,
  anotherDevice,
}) => {
  const other = await anotherDevice();
  await signInAs(other, server, traveller.email);
  await openTab(other, 'More');
  await other.context().setOffline(true);
  await other.getByRole('radio', { name: 'Miles' }).click();

  await start('/account');
  await button(page, /^Sign out other devices.*2 others signed in/).click();
  await inSheet(page, 'Sign them out').click();
  await expect(shown(page, 'No others signed in')).toBeVisible();

  await other.context().setOffline(false);
  await expect(shown(other, /^Sign in again to carry on/)).toBeVisible();
  await Promise.all([
    other.waitForResponse((reply) => reply.url().endsWith('/sync') && reply.ok()),
    signInAs(other, server, traveller.email),
  ]);
  await page.goto('/more');
  await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

test('a file that hasn’t gone up is warned of, and signing out empties the browser', async ({
  page,
  start,
  traveller,
}) => {
  await page.route('**/media', (route) => route.abort());
  await start('/documents/edit');
  await field(page, 'Title').fill('Kenya eTA');
  await attach(page, 'visa.pdf', await visaPdf());
  await button(page, 'Save document').click();
  await expect.poll(() => traveller.list('documents')).toHaveLength(1);

  await page.goto('/account');
  await expect(shown(page, '1 file waiting')).toBeVisible();
  await button(page, /^Download everything/).click();
  await expect(page.getByRole('dialog')).toContainText('won’t be in the zip');
  await inSheet(page, 'Cancel').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('You’ll lose 1 change');
  await inSheet(page, 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();
  await expect(button(page, /^Continue with/)).toHaveCount(0);
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);
});

test('deleting the account says what goes, takes a fresh code, and leaves nothing here or there', async ({
  page,
  start,
  server,
  traveller,
}) => {
  const db = openDatabase(server.database.url);
  await traveller.save('flights', flight('2026-10-12 LHR JFK'), flight('2026-10-18 JFK LHR'));
  await saveDocumentWithFile(traveller);
  await start('/more');
  await db.query("update sessions set signed_in_at = now() - interval '1 day' where user_id = $1", [traveller.user.id]);

  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('2 flights, 1 document');
  await inSheet(page, 'Delete everything').click();
  await inSheet(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  expect(await traveller.list('flights')).toHaveLength(2);
  await field(page, 'Code').fill(codeFor(server, traveller.email));

  await expect(field(page, 'Email')).toBeVisible();
  const left = (await everyRow(db)) + (await storedInBrowser(page));
  await db.end();
  expect([traveller.user.id, traveller.email].filter((trace) => left.includes(trace))).toEqual([]);
});

for (const [name, options] of [
  ['a light phone', PHONE],
  ['a dark wide screen', { ...WIDE, colorScheme: 'dark' }],
]) {
  test.describe(name, () => {
    test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });

    test('documents and settings have nothing serious for axe', async ({ page, start, traveller }) => {
      async function audit(text) {
        await shown(page, text).first().waitFor();
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
        expect(serious.map(({ id, nodes }) => `${page.url()} ${id} ${nodes[0].html}`)).toEqual([]);
      }
      await seedDocuments(traveller, localDate());
      const documents = await traveller.list('documents');
      const idOf = (title) => documents.find((document) => document.title === title).id;
      const policy = idOf('Annual multi-trip');
      await start();
      for (const [path, text] of [
        ['/documents', 'Expired'],
        [`/documents/${policy}`, /3 pages|Page 1 of 3/],
        [`/documents/file?id=${policy}`, 'Page 1 of 3'],
        [`/documents/edit?id=${policy}`, 'Policy schedule.pdf'],
        [`/documents/${idOf('British Airways Club')}`, '4021 8876'],
        ['/account', /of 5 GB used/],
        ['/about', 'OpenFlights'],
        ['/more', 'Document lock'],
      ]) {
        await page.goto(path);
        await audit(text);
      }
      await lockSwitch(page).press('Space');
      await audit('Choose a passcode');
    });
  });
}

import { button, expect, field, shown, test } from '../support/browser.ts';
import { shareList } from '../support/travellers.ts';

const MARKUP = '<img src=x onerror=alert(1)> & "quotes"';

const box = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function listOf(traveller, name, ...texts) {
  const [{ id }] = await traveller.save('checklists', { name });
  return {
    id,
    items: await traveller.save('items', ...texts.map((text, order) => ({ checklistId: id, text, order }))),
  };
}

const linkTo = async (traveller, id) => (await shareList(traveller, id)).url;

test('acceptance 8: the owner and two visitors edit one list at once, until sharing stops', async ({
  page,
  context,
  start,
  traveller,
  anotherDevice,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await start(`/checklists/${(await listOf(traveller, 'Packing', 'Passport', 'Hat', 'Socks', 'Anvil')).id}`);
  await button(page, 'Share').click();
  await button(page, 'Copy link').click();
  await button(page, 'Done').click();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toMatch(/\/s\/[\w-]{32}$/);

  const [ben, cleo] = [await anotherDevice(), await anotherDevice()];
  await Promise.all([ben.goto(link), cleo.goto(link)]);
  await Promise.all([
    box(ben, 'Passport').click(),
    field(cleo, 'Add an item').pressSequentially('Sun cream\n'),
    box(page, 'Socks').click(),
  ]);
  await expect(box(page, 'Passport')).toBeChecked({ timeout: 10_000 });
  await expect(button(page, 'Rename Passport')).toContainText('Changed on the web');

  await field(ben, 'Rename Hat').fill('Sun hat');
  await Promise.all([ben.keyboard.press('Enter'), button(cleo, 'Remove Anvil').click()]);
  for (const each of [page, ben, cleo]) {
    await expect(box(each, 'Sun hat')).toBeVisible();
    await expect(box(each, 'Sun cream')).toBeVisible();
    await expect(shown(each, '2 of 4 ticked')).toBeVisible();
  }

  await button(page, 'Checklist actions').click();
  await button(page, 'Stop sharing').click();
  await expect(shown(ben, 'This list is no longer shared')).toBeVisible();
  expect((await cleo.reload()).status()).toBe(404);
  await expect(shown(cleo, 'This list is no longer shared')).toBeVisible();
});

test('markup in a title or an item stays text, on a page with under 30 kB of script', async ({ page, traveller }) => {
  const scripts = [];
  page.on('response', (response) => response.request().resourceType() === 'script' && scripts.push(response.body()));
  await page.goto(await linkTo(traveller, (await listOf(traveller, MARKUP, MARKUP)).id));
  await expect(shown(page, MARKUP)).toHaveCount(2);
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
  expect((await Promise.all(scripts)).map(({ length }) => length < 30_000)).toEqual([true]);
});

test('a poll never disturbs what someone is typing', async ({ page, traveller }) => {
  const { id, items } = await listOf(traveller, 'Packing', 'Passport', 'Hat');
  await page.goto(await linkTo(traveller, id));
  await field(page, 'Add an item').fill('Half a tho');
  await field(page, 'Rename Hat').fill('Sun');
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  await traveller.save('items', { ...items[1], text: 'Cap', category: 'Clothes', updatedAt });
  await expect(shown(page, 'Clothes')).toBeVisible();
  await page.keyboard.type(' hat\n');
  await expect
    .poll(async () => (await traveller.list('items')).map(({ text }) => text))
    .toEqual(['Passport', 'Sun hat']);
  await expect(field(page, 'Add an item')).toHaveValue('Half a tho');
});

test('a change shows at once and is retried when offline, and one that is refused is put back', async ({
  page,
  context,
  traveller,
}) => {
  await page.goto(await linkTo(traveller, (await listOf(traveller, 'Packing', 'Passport')).id));
  await field(page, 'Rename Passport').fill('x'.repeat(201));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('That change was put back. Keep this to 200 characters or fewer.');

  await context.setOffline(true);
  await box(page, 'Passport').click();
  await expect(shown(page, 'All ticked')).toBeVisible();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => traveller.list('items')).toMatchObject([{ checked: true }]);
});

test('a removed item can be put back where it was', async ({ page, traveller }) => {
  const { id, items } = await listOf(traveller, 'Packing', 'Passport', 'Hat');
  await page.goto(await linkTo(traveller, id));
  await box(page, 'Passport').click();
  await button(page, 'Remove Passport').click();
  await expect.poll(() => traveller.list('items')).toHaveLength(1);
  await button(page, 'Undo').click();
  await expect.poll(() => traveller.list('items')).toMatchObject([{}, { id: items[0].id, order: 0, checked: true }]);
  await expect(page.locator('.words')).toHaveText(['Passport', 'Hat']);
  await expect(button(page, 'Undo')).toBeHidden();
});

test('a visitor who is asked to slow down is told so, and loses nothing', async ({ page, traveller }) => {
  await page.goto(await linkTo(traveller, (await listOf(traveller, 'Packing', 'Passport')).id));
  const error = { code: 'rate_limited', message: 'Wait a minute and try again.' };
  await page.route('**/items/*', (route) => route.fulfill({ status: 429, json: { error } }));
  await box(page, 'Passport').click();
  await expect(shown(page, error.message)).toBeVisible();
  await page.unrouteAll();
  await expect.poll(() => traveller.list('items')).toMatchObject([{ checked: true }]);
  await expect(shown(page, error.message)).toBeHidden();
});

test('the page polls every three seconds, and rests while it is hidden', async ({ page, traveller }) => {
  await page.clock.install();
  await page.goto(await linkTo(traveller, (await listOf(traveller, 'Packing', 'Passport')).id));
  await box(page, 'Passport').waitFor();
  await Promise.all([page.waitForResponse((response) => response.status() === 304), page.clock.runFor(3000)]);
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    window.polls = 0;
    window.fetch = () => (window.polls += 1);
  });
  await page.clock.runFor(30_000);
  expect(await page.evaluate(() => window.polls)).toBe(0);
});

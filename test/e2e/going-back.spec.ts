// The browser's own buttons and addresses, which the router follows without asking.
import { button, expect, field, openTab, shown, signInAs, test } from '../support/browser.ts';
import { PHONE, WIDE } from '../support/chromium.ts';
import { flight } from '../support/flights.ts';
import { codeFor } from '../support/travellers.ts';

const back = (page) => page.evaluate(() => history.back());

for (const [name, size] of Object.entries({ phone: PHONE, wide: WIDE })) {
  test.describe(name, () => {
    test.use(size);

    test('Back closes a sheet, then asks before it leaves a form', async ({ page, start }) => {
      await start();
      await openTab(page, 'Timeline');
      await button(page, 'Add flight').filter({ visible: true }).last().click();
      await field(page, 'Seat').fill('22K');
      await button(page, 'Open the calendar').click();
      await expect(button(page, 'Earlier')).toBeVisible();
      await back(page);
      await expect(button(page, 'Earlier')).toBeHidden();
      await expect(shown(page, 'Discard your changes?')).toBeHidden();

      await back(page);
      await button(page, 'Keep editing').click();
      await expect(field(page, 'Seat')).toHaveValue('22K');
      await expect(page).toHaveURL('/flights/edit');

      await back(page);
      await button(page, 'Discard').click();
      await expect(page).toHaveURL('/timeline');
      await expect(field(page, 'Seat')).toBeHidden();
      await expect(page).toHaveTitle('Timeline · Godwit');
      await back(page);
      await expect(page).toHaveTitle('Map · Godwit');
    });
  });
}

test('a form that was kept still saves and closes to where it was opened', async ({ page, start, traveller }) => {
  await traveller.save('flights', flight('2025-10-12 LHR JFK'));
  await start('/timeline');
  await button(page, /^LHR to JFK/).click();
  await button(page, 'Edit flight').click();
  await field(page, 'Seat').fill('22K');
  await back(page);
  await button(page, 'Keep editing').click();
  await button(page, 'Save flight').click();
  await expect(shown(page, '22K')).toBeVisible();
  await expect(page).toHaveURL(/\/flights\/[\da-f-]{36}$/);
  await back(page);
  await expect(page).toHaveURL('/timeline');
  await expect(button(page, 'Search flights')).toBeVisible();
});

test('Back keeps an item’s new name, and asks about one that isn’t added yet', async ({ page, start, traveller }) => {
  const [list] = await traveller.save('checklists', { name: 'Packing' });
  await traveller.save('items', { checklistId: list.id, order: 1, text: 'Hat' });
  await start('/checklists');
  await button(page, /^Packing/).click();
  await button(page, 'Reorder Hat').waitFor();
  await button(page, 'Rename Hat').click();
  await page.keyboard.type(' and gloves');
  await expect(button(page, 'Delete Hat')).toBeHidden();
  await back(page);
  await expect.poll(() => traveller.list('items')).toMatchObject([{ text: 'Hat and gloves' }]);

  await button(page, /^Packing/).click();
  await field(page, 'Add an item').fill('Boots');
  await back(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Add an item')).toHaveValue('Boots');
});

test('a double click presses nothing in what its first half opened', async ({ page, start, traveller }) => {
  await traveller.save('flights', flight('2025-10-12 LHR JFK'));
  await start('/timeline');
  await button(page, /^LHR to JFK/).click();
  const { x, y } = await button(page, 'Delete flight').boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await expect(shown(page, 'Delete this flight?')).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await button(page, 'Keep it').click();
  await expect(shown(page, '5,540 km')).toBeVisible();
});

test('a link opens its page after signing in', async ({ page, server, traveller }) => {
  const stored = flight('2025-10-12 LHR JFK', { seat: '22K' });
  await traveller.save('flights', stored);
  await page.goto(`/flights/edit?id=${stored.id}`);
  await field(page, 'Email').fill(traveller.email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(codeFor(server, traveller.email));
  await expect(field(page, 'Seat')).toHaveValue('22K');
});

test('the code can be typed after a reload, for as long as it works', async ({ page, server, traveller }) => {
  await page.goto('/');
  await field(page, 'Email').fill('someone-else@example.com');
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await page.reload();
  await expect(shown(page, 'someone-else@example.com')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await page.reload();
  await signInAs(page, server, traveller.email);
  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Email')).toHaveValue('');
});

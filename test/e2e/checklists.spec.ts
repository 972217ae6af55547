import { button, expect, field, shown, test } from '../support/browser.ts';
import { dragOnto } from '../support/dragging.ts';

const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const lines = (page) => button(page, /^Rename /);
const storedOrder = async (traveller) =>
  (await traveller.list('items')).sort((a, b) => a.order - b.order).map(({ text }) => text);

async function choose(page, menu, action) {
  await button(page, menu).click();
  await button(page.getByRole('dialog'), action).click();
}

async function answer(page, name) {
  await field(page, 'Name').fill(name);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function packingList(traveller, ...texts) {
  const [{ id }] = await traveller.save('checklists', { name: 'Packing' });
  await traveller.save('items', ...texts.map((text, order) => ({ checklistId: id, text, order })));
  return `/checklists/${id}`;
}

test('acceptance 7: a trip’s checklist copies a template, and stays the same when the template changes', async ({
  page,
  start,
  traveller,
}) => {
  const [trip] = await traveller.save('trips', { name: 'Alps', startDate: '2026-02-01', endDate: '2026-02-08' });
  await start('/checklists');
  await button(page, 'New template').click();
  await answer(page, 'Ski Trip');
  await field(page, 'Add an item').pressSequentially('Skis\nGoggles\nLift pass\n');
  await expect(lines(page)).toHaveText(['Skis', 'Goggles', 'Lift pass']);
  const template = page.url();

  await page.goto(`/trips/${trip.id}/checklists`);
  await choose(page, 'Add checklist', /^Ski Trip/);
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  const checklist = page.url();

  await page.goto(template);
  await choose(page, 'Actions for Skis', 'Delete item');
  await field(page, 'Add an item').pressSequentially('Snowboard\n');
  await expect(lines(page)).toHaveText(['Goggles', 'Lift pass', 'Snowboard']);
  await page.goto(checklist);
  await expect(lines(page)).toHaveText(['Skis', 'Goggles', 'Lift pass']);
});

test('offline, items are pasted, renamed, filed, ticked, hidden, unticked and deleted', async ({
  page,
  context,
  start,
  traveller,
}) => {
  await start(await packingList(traveller, 'Passport'));
  await button(page, 'Reorder Passport').waitFor();
  await context.setOffline(true);
  await field(page, 'Add an item').fill('- Hat\n\n- Sokcs');
  await button(page, 'Rename Sokcs').click();
  await field(page, 'Item').fill('Socks');
  await page.keyboard.press('Enter');
  await choose(page, 'Actions for Socks', 'Change category');
  await button(page, 'New category').click();
  await answer(page, 'Clothes');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Clothes', 'Everything else']);

  await box(page, 'Hat').click();
  await expect(shown(page, '1 of 3 ticked')).toBeVisible();
  await button(page, 'Hide ticked').click();
  await expect(lines(page)).toHaveText(['Socks', 'Passport']);
  await choose(page, 'Checklist actions', 'Untick all');
  await choose(page, 'Actions for Passport', 'Delete item');
  await expect(lines(page)).toHaveText(['Socks', 'Hat']);
  await button(page, 'Undo').click();

  await button(page, 'Share').click();
  await expect(page.getByRole('alert')).toContainText('Sharing needs a connection.');
  await context.setOffline(false);
  await expect.poll(() => storedOrder(traveller)).toEqual(['Passport', 'Hat', 'Socks']);
  expect(await traveller.list('checklists')).toMatchObject([{ shareEnabled: false }]);
});

test('items are reordered by dragging and by keys', async ({ page, start, traveller }) => {
  await start(await packingList(traveller, 'Passport', 'Hat', 'Socks'));
  await dragOnto(button(page, 'Reorder Passport'), button(page, 'Reorder Socks'), 'mouse');
  await expect.poll(() => storedOrder(traveller)).toEqual(['Hat', 'Socks', 'Passport']);
  await button(page, 'Reorder Socks').press('ArrowUp');
  await expect.poll(() => storedOrder(traveller)).toEqual(['Socks', 'Hat', 'Passport']);
});

test('too many pasted lines are refused by name, and stay in the field', async ({ page, start, traveller }) => {
  await start(await packingList(traveller));
  const pasted = 'Socks\n'.repeat(501);
  await field(page, 'Add an item').fill(pasted);
  await expect(page.getByRole('alert')).toHaveText('A checklist holds up to 500 items.');
  await expect(field(page, 'Add an item')).toHaveValue(pasted);
  await expect(lines(page)).toHaveCount(0);
});

test('a checklist is renamed, saved as a template and deleted', async ({ page, start, traveller }) => {
  await start(await packingList(traveller, 'Passport'));
  await choose(page, 'Checklist actions', 'Rename checklist');
  await answer(page, 'Essentials');
  await choose(page, 'Checklist actions', 'Save as template');
  await answer(page, 'Every trip');
  await expect(shown(page, 'Template · 1 item')).toBeVisible();
  await button(page, 'Back').click();
  await choose(page, 'Checklist actions', 'Delete checklist');
  await button(page, 'Delete checklist').click();
  await expect.poll(() => traveller.list('items')).toEqual([]);
  expect(await traveller.list('templates')).toMatchObject([
    { name: 'Every trip', items: [{ text: 'Passport', category: null }] },
  ]);
});

test('a starter is copied, reordered, duplicated, renamed and deleted', async ({ page, start, traveller }) => {
  await start('/checklists');
  await button(page, /^Carry-on weekend/).click();
  await button(page, 'Reorder Passport').press('ArrowDown');
  await expect.poll(async () => (await traveller.list('templates'))[0]?.items[1].text).toBe('Passport');
  await choose(page, 'Template actions', 'Duplicate template');
  await answer(page, 'City');
  await choose(page, 'Template actions', 'Rename template');
  await answer(page, 'City break');
  await button(page, 'Back').click();
  await choose(page, 'Template actions', /^Delete template/);
  await expect(button(page, /\d+ items/)).toHaveText([
    /City break11 items/,
    /Carry-on weekend.*Copy/,
    /Long haul.*Copy/,
    /Work trip.*Copy/,
  ]);
});

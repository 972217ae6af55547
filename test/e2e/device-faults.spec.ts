import { openDatabase } from '@godwit/server/db/pool';

import { button, expect, field, openTab, shown, signInAs, test } from '../support/browser.ts';
import { logFlight } from '../support/flight-form.ts';
import { flight } from '../support/flights.ts';
import { signIn } from '../support/travellers.ts';

const OFFLINE = 'Offline — changes will sync';
const SYNC = /\/sync/;

async function query(server, text, values) {
  const db = openDatabase(server.database.url);
  return (await db.query(text, values).finally(() => db.end())).rows;
}

const wake = (page) =>
  page.evaluate(() =>
    ['offline', 'online'].forEach((type) => {
      Object.defineProperty(navigator, 'onLine', { value: type === 'online', configurable: true });
      window.dispatchEvent(new Event(type));
    }),
  );

for (const status of [200, 401, 403]) {
  test(`a captive portal’s ${status} page loses nothing and signs nobody out`, async ({ page, start, traveller }) => {
    await start();
    await page.route(/\/(sync|auth)/, (route) =>
      route.fulfill({ status, contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
    );
    await logFlight(page, '12 Oct 2025', 'LHR', 'JFK');
    await expect(shown(page, OFFLINE)).toBeVisible();
    await page.unrouteAll();
    await expect.poll(() => traveller.list('flights')).toHaveLength(1);
    await expect(shown(page, OFFLINE)).toBeHidden();
  });
}

test('a refused record shows its reason, and can be edited or discarded', async ({ page, start, traveller }) => {
  await start();
  await page.route(SYNC, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ json: { results: [{ error: { code: 'invalid', message: 'Not on a Sunday.' } }] } })
      : route.fallback(),
  );
  for (const [to, banner] of [
    ['JFK', '1 change couldn’t sync'],
    ['SFO', '2 changes couldn’t sync'],
  ]) {
    await logFlight(page, '12 Oct 2025', 'LHR', to);
    await expect(page.getByRole('alert')).toContainText('Not on a Sunday.');
    await expect(shown(page, banner)).toBeVisible();
    await button(page, 'Back').click();
  }
  await page.unrouteAll();
  await button(page, 'Review').click();
  await button(page, 'Discard').last().click();
  await button(page, 'Discard change').click();
  await expect(shown(page, 'LHR → SFO')).toBeHidden();
  await button(page, 'Edit flight').click();
  await field(page, 'Date').fill('13 Oct 2025');
  await button(page, 'Save flight').click();
  await expect(shown(page, 'Nothing needs a look')).toBeVisible();
  await expect.poll(() => traveller.list('flights')).toMatchObject([{ date: '2025-10-13', toAirportId: 3622 }]);
});

test('an expired access token is refreshed unseen', async ({ page, start, server, traveller }) => {
  await start();
  await query(server, 'delete from access_tokens using sessions s where s.id = session_id and s.user_id = $1', [
    traveller.user.id,
  ]);
  await logFlight(page, '12 Oct 2025', 'LHR', 'JFK');
  await expect.poll(() => query(server, 'select from flights where user_id = $1', [traveller.user.id])).toHaveLength(1);
  await expect(button(page, 'Add return flight')).toBeVisible();
});

test('a refused refresh returns to Sign-in and keeps the queue, which someone else neither sees nor sends', async ({
  page,
  start,
  server,
  traveller,
}) => {
  const other = await signIn(server);
  await start();
  await query(server, 'delete from sessions where user_id = $1', [traveller.user.id]);
  await logFlight(page, '12 Oct 2025', 'LHR', 'JFK');
  await expect(shown(page, /Your unsent changes are safe/)).toBeVisible();

  await signInAs(page, server, other.email);
  await expect(shown(page, 'No flights yet')).toBeVisible();
  await openTab(page, 'More');
  await button(page, /^Sign out/).click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await signInAs(page, server, traveller.email);
  await expect.poll(() => query(server, 'select from flights where user_id = $1', [traveller.user.id])).toHaveLength(1);
  expect(await other.list('flights')).toEqual([]);
});

test('signing out offline warns of unsent changes, wipes the device, and reaches the server later', async ({
  page,
  context,
  start,
  server,
  traveller,
}) => {
  const sessions = () => query(server, 'select from sessions where user_id = $1', [traveller.user.id]);
  await start('/more');
  await page.getByRole('radio', { name: 'Miles' }).waitFor();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
  await button(page, /^Sign out/).click();
  await expect(page.getByRole('dialog')).toContainText('1 change');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();
  expect([await page.evaluate(() => indexedDB.databases()), (await sessions()).length]).toEqual([[], 2]);
  await context.setOffline(false);
  await expect.poll(sessions).toHaveLength(1);
});

test('with the device’s storage full, a save says so and keeps the form', async ({ page, start, traveller }) => {
  await start();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = function (...values) {
      const request = put.apply(this, values);
      request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
  });
  await logFlight(page, '12 Oct 2025', 'LHR', 'JFK');
  await expect(page.getByRole('alert')).toContainText('Free up some space');
  await page.evaluate(() => void window.freeSpace());
  await button(page, 'Save flight').click();
  await expect.poll(() => traveller.list('flights')).toMatchObject([{ date: '2025-10-12' }]);
});

test('two tabs see each other’s flights at once, and none is lost or doubled', async ({
  page,
  context,
  start,
  traveller,
}) => {
  await start();
  const second = await context.newPage();
  await second.goto('/');
  await context.route(SYNC, (route) => route.abort());
  await logFlight(page, '12 Oct 2025', 'LHR', 'JFK');
  await expect(second.getByRole('group', { name: '1 flight' })).toBeVisible();
  await logFlight(second, '18 Oct 2025', 'JFK', 'LHR');
  await expect(shown(page, 'In all: 2 flights')).toBeVisible();

  await context.unrouteAll();
  await Promise.all([page, second].map(wake));
  for (const tab of [page, second]) await expect(shown(tab, OFFLINE)).toBeHidden();
  expect(await traveller.list('flights')).toMatchObject([{ date: '2025-10-12' }, { date: '2025-10-18' }]);
});

test('a crash in one screen shows a way back', async ({ page, start, traveller, problems }) => {
  await traveller.save('flights', flight('2025-10-12 LHR JFK', { notes: 'Breakable' }));
  await page.route(SYNC, async (route) =>
    route.fulfill({ body: (await (await route.fetch()).text()).replace('"Breakable"', '{"not":"text"}') }),
  );
  await start('/timeline');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await button(page, /^LHR to JFK/).click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await button(page, 'Open the map').click();
  await expect(page.getByRole('img', { name: 'Map of 1 route between 2 airports' })).toBeVisible();
  expect(problems.splice(0).join()).toContain('React error');
});

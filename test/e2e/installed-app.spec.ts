import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WEB_APP_DIR } from '@godwit/server/folders';

import { startAppServer } from '../support/app-server.ts';
import { button, expect, field, keptOffline, shown, test as base } from '../support/browser.ts';
import { flight } from '../support/flights.ts';

// A copy of the build, so that a new version can be released under a running page.
const test = base.extend({
  server: [
    async ({ browserName: _browserName }, provide) => {
      const webAppDir = await mkdtemp(join(tmpdir(), 'godwit-app-'));
      await cp(WEB_APP_DIR, webAppDir, {
        recursive: true,
        filter: (path) => !/\.map$|service-worker\.js\./.test(path),
      });
      const server = await startAppServer({ webAppDir });
      await provide({
        ...server,
        release: () => appendFile(join(webAppDir, 'service-worker.js'), '\n// The next version.'),
      });
      await server.stop();
      await rm(webAppDir, { recursive: true });
    },
    { scope: 'worker' },
  ],
});
test.use({ serviceWorkers: 'allow' });

test('the app has a sound manifest, and its lazily loaded parts open with no network', async ({
  page,
  context,
  start,
  traveller,
}) => {
  await traveller.save('flights', flight('2025-10-12 LHR JFK'));
  const [{ id }] = await traveller.save('templates', { name: 'Ski', items: [{ text: 'Skis' }] });
  await start();
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);

  await keptOffline(page);
  await context.setOffline(true);
  await page.goto(`/templates/${id}`);
  await expect(button(page, 'Reorder Skis')).toBeVisible();
  await page.goto('/');
  const cities = page.waitForResponse(/city-data/);
  for (let step = 0; step < 8; step += 1) await page.getByRole('img', { name: /^Map of/ }).press('+');
  expect((await cities).fromServiceWorker()).toBe(true);
  expect(await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'error').length)).toBe(0);
});

test('a new version waits for the person, and doesn’t disturb a form', async ({ page, start, server }) => {
  await start('/flights/edit');
  await keptOffline(page);
  await field(page, 'Seat').fill('22K');
  await server.release();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(page, 'A new version is ready')).toBeVisible();
  await expect(field(page, 'Seat')).toHaveValue('22K');

  await field(page, 'Seat').fill('');
  await Promise.all([page.waitForEvent('load'), button(page, 'Update').click()]);
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
});

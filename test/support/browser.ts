// The browser tests' fixtures. Every page fails its test on a console error, a crash or a request to another host.
import { test as base, expect } from '@playwright/test';

import { startProductionServer } from './production-server.ts';
import { codeFor, signIn } from './travellers.ts';

// Chromium logs every refused or offline request, which many tests cause on purpose.
const EXPECTED_NOISE = /Failed to load resource|Service Worker registration blocked|fetching the script/;

function watch(context, server, problems) {
  context.on('weberror', (error) => problems.push(String(error.error().stack)));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !EXPECTED_NOISE.test(message.text()))
      problems.push(message.text());
  });
  context.on('request', (request) => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(server.url))
      problems.push(`A request left for ${request.url()}`);
  });
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true }).or(scope.getByRole('combobox', { name, exact: true }));
/** Text on the screen that is showing. Screens behind it stay in the page, hidden. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
export const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

/** Signs in through the screens, with the code that the mail server received. */
export async function signInAs(page, server, email) {
  if (!page.url().startsWith(server.url)) await page.goto(server.url);
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(codeFor(server, email));
  await page.getByRole('tab', { name: 'Map' }).waitFor();
  await shown(page, 'Fetching your flights').waitFor({ state: 'hidden' });
}

/** Resolves once the app could be opened with no network. Needs `test.use({ serviceWorkers: 'allow' })`. */
export const keptOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });

export const test = base.extend({
  server: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startProductionServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  problems: [
    async ({ context, server }, provide) => {
      const problems = [];
      watch(context, server, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  /** A new account, with a client for the API. */
  traveller: async ({ server }, provide) => provide(await signIn(server)),
  /** `await start('/timeline')` signs the page in as the traveller, and then opens that address. */
  start: ({ page, server, traveller }, provide) =>
    provide(async (path) => {
      await signInAs(page, server, traveller.email);
      if (path) await page.goto(path);
    }),
  /** Opens a page in a browser of its own. */
  async anotherDevice({ browser, server, problems }, provide) {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      watch(context, server, problems);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

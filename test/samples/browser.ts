// Uses the app in a browser, loses the network, and copies out all that the browser then holds.
import { randomBytes } from 'node:crypto';

import { chromium } from '@playwright/test';

import { button, expect, field, openTab, signInAs } from '../support/browser.ts';
import { launchOptions, PHONE } from '../support/chromium.ts';
import { attach, choosePasscode, lockSwitch, openDocuments } from '../support/documents.ts';
import { logFlight } from '../support/flight-form.ts';

const SETTLING_MS = 2000;

/** Runs in the page. A real key can't be copied out, so the app is handed a known one. */
function fixKey(bytes) {
  const { subtle } = crypto;
  subtle.generateKey = (algorithm, ...rest) => subtle.importKey('raw', new Uint8Array(bytes), algorithm, ...rest);
}

/** Runs in the page. */
async function readDatabases(key) {
  const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const base64 = async (blob) => btoa(String.fromCharCode(...new Uint8Array(await blob.arrayBuffer())));
  const tagged = async (value) =>
    value instanceof Blob ? { blob: await base64(value) } : value instanceof CryptoKey ? { key } : { value };
  const databases = await indexedDB.databases();
  for (const database of databases) {
    const db = await resultOf(indexedDB.open(database.name));
    database.stores = {};
    for (const name of db.objectStoreNames) {
      const store = db.transaction(name).objectStore(name);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf));
      const entries = await Promise.all(values.map(async (value, at) => [keys[at], await tagged(value)]));
      database.stores[name] = Object.fromEntries(entries);
    }
  }
  return databases;
}

export async function sampleBrowser(server, { email, list }, { document, pdf }) {
  const key = randomBytes(32);
  const browser = await chromium.launch(launchOptions());
  const context = await browser.newContext({ ...PHONE, serviceWorkers: 'block' });
  const page = await context.newPage();
  // tsx wraps each named function in this call, which the page lacks.
  await page.addInitScript('window.__name = (named) => named');
  await page.addInitScript(fixKey, [...key]);
  await signInAs(page, server, email);
  await openTab(page, 'More');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await lockSwitch(page).click();
  await choosePasscode(page);
  await openDocuments(page);
  await button(page, /Ready offline/).waitFor();
  await expect.poll(() => list('users')).toMatchObject([{ docLock: true }]);
  await page.waitForTimeout(SETTLING_MS);

  await context.route(/\/(sync|media)/, (route) => route.abort());
  await button(page, 'Add document').click();
  await field(page, 'Title').fill(document.title);
  await field(page, 'Policy number').fill(document.reference);
  await attach(page, document.fileName, pdf);
  await button(page, 'Save document').click();
  await button(page, new RegExp(`^${document.title}`)).waitFor();
  await page.goto(`${server.url}/timeline`);
  await logFlight(page, '17 Feb 2026', 'NBO', 'LHR');
  await button(page, 'Add return flight').waitFor();

  const sample = {
    cookies: (await context.cookies()).map(({ expires: _expires, ...cookie }) => cookie),
    localStorage: await page.evaluate(() => ({ ...localStorage })),
    databases: await page.evaluate(readDatabases, key.toString('base64')),
  };
  await browser.close();
  return sample;
}

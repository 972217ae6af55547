// A browser that last ran an earlier release opens today's app, against a server upgraded from the same release.
import { button, expect, shown, test as base } from '../support/browser.ts';
import { downloadedBy, enterPasscode, pdfPage } from '../support/documents.ts';
import { download } from '../support/stored-files.ts';
import { storedSamples } from '../support/stored-samples.ts';
import { startOnSample } from '../support/stored-server.ts';

/** Runs in the page. */
async function fillStorage({ localStorage: settings, databases }) {
  const bytesOf = (base64) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const importKey = (key) => crypto.subtle.importKey('raw', bytesOf(key), 'AES-GCM', false, ['encrypt', 'decrypt']);
  Object.assign(localStorage, settings);
  for (const { name, version, stores } of databases) {
    const opening = indexedDB.open(name, version);
    opening.onupgradeneeded = () => Object.keys(stores).forEach((store) => opening.result.createObjectStore(store));
    await new Promise((resolve) => (opening.onsuccess = resolve));
    for (const [store, entries] of Object.entries(stores)) {
      for (const [place, { value, blob, key }] of Object.entries(entries)) {
        const stored = blob ? new Blob([bytesOf(blob)]) : key ? await importKey(key) : value;
        const tx = opening.result.transaction(store, 'readwrite');
        tx.objectStore(store).put(stored, place);
        await new Promise((resolve) => (tx.oncomplete = resolve));
      }
    }
    opening.result.close();
  }
}

for (const sample of storedSamples()) {
  const test = base.extend({
    server: [
      async ({ browserName: _browserName }, provide) => {
        const server = await startOnSample(sample);
        await provide(server);
        await server.stop();
      },
      { scope: 'worker' },
    ],
  });

  test(`a store from ${sample.release} opens whole with no network, then sends its queue`, async ({
    page,
    context,
    server: { owner },
  }) => {
    const { unsent, plainFiles, passcode } = sample;
    const [visa] = sample.records('documents');
    const stored = sample.json('browser.json');
    await context.addCookies(stored.cookies);
    await page.goto('/health');
    await page.evaluate(fillStorage, stored);
    await context.route(/\/(auth|sync|media)/, (route) => route.abort());

    await page.goto('/timeline');
    await expect(button(page, /^[A-Z]{3} to [A-Z]{3}/)).toHaveCount(sample.records('flights').length + 1);
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    await page.goto('/documents');
    await button(page, new RegExp(`^${visa.title}`)).click();
    await enterPasscode(page, passcode);
    for (const secret of [visa.reference, visa.notes]) await expect(shown(page, secret)).toBeVisible();
    await expect(pdfPage(page)).toBeVisible();
    const copy = await downloadedBy(page, () => button(page, /^(Share|Download) file/).click());
    expect(copy.bytes.toString('base64')).toBe(plainFiles[visa.filePath]);

    await context.unrouteAll();
    await page.reload();
    const sent = async () => (await owner.list('documents')).find(({ id }) => id !== visa.id);
    await expect.poll(sent).toMatchObject({ ...unsent.document, filePath: expect.any(String) });
    expect((await download(owner, (await sent()).filePath)).toString('base64')).toBe(unsent.file);
    expect(await owner.list('flights')).toMatchObject([...sample.records('flights'), unsent.flight]);
  });
}

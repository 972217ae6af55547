import { createHash } from 'node:crypto';

import { PDFDocument, PDFHexString } from 'pdf-lib';

import { drawPdf } from '../../dev/sample/papers.ts';
import { button, expect, openTab } from './browser.ts';

export const SECRETS = { reference: 'KE-5520-1187', notes: 'Sponsor is Grace Hopper', fileName: 'ada-visa.pdf' };
export const PASSCODE = '204817';

export const PAPER = {
  issuer: 'Kenya',
  heading: 'Travel authorisation',
  colour: [0.2, 0.4, 0.2],
  facts: { Name: 'Ada' },
};

export const visaPdf = async (pages = 1) =>
  Buffer.from(await drawPdf({ ...PAPER, more: Array.from({ length: pages - 1 }, (_, index) => `Annex ${index + 1}`) }));

/** It opens only with this password. The Identity filter leaves its pages as they were, so nothing has to be encrypted. */
export async function pdfWithPassword(password) {
  const pdf = await PDFDocument.load(await visaPdf());
  const filler = (bytes) => 'ab'.repeat(bytes);
  const hash = createHash('sha256').update(password).update(filler(8), 'hex').digest('hex');
  const [U, O, UE, OE, Perms] = [hash + filler(16), ...[48, 32, 32, 16].map(filler)].map(PDFHexString.of);
  const filters = { CF: {}, StmF: 'Identity', StrF: 'Identity' };
  pdf.context.trailerInfo.Encrypt = pdf.context.register(
    pdf.context.obj({ Filter: 'Standard', V: 5, R: 5, Length: 256, P: -4, U, O, UE, OE, Perms, ...filters }),
  );
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

export async function attach(page, name, buffer, source = 'Choose a file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles({ name, buffer, mimeType: name.endsWith('.jpg') ? 'image/jpeg' : 'application/octet-stream' });
}

export async function downloadedBy(page, act) {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return {
    name: download.suggestedFilename(),
    bytes: Buffer.concat(await (await download.createReadStream()).toArray()),
  };
}

/** A page of a PDF once it has been drawn, found by its text. */
export const pdfPage = (page, text = PAPER.heading) => page.getByRole('img', { name: text }).locator('canvas');

export const lockSwitch = (page) => page.getByRole('switch', { name: /^Document lock/ });

export async function openDocuments(page) {
  await openTab(page, 'More');
  await button(page, /^Documents/).click();
}

export async function choosePasscode(page, passcode = PASSCODE) {
  await page.getByLabel('Passcode again').fill(passcode);
  await page.getByLabel('Passcode', { exact: true }).fill(passcode);
  await button(page, 'Set passcode').click();
  await expect(page.getByLabel('Passcode again')).toBeHidden();
}

export async function enterPasscode(page, passcode = PASSCODE) {
  await page.getByLabel('Passcode', { exact: true }).fill(passcode);
  await button(page, 'Unlock').click();
}

/** Everything that the page keeps in IndexedDB and Web Storage, as text. */
export const storedInBrowser = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = [JSON.stringify([localStorage, sessionStorage])];
    for (const { name } of await indexedDB.databases()) {
      const db = await resultOf(indexedDB.open(name));
      for (const store of db.objectStoreNames) {
        for (const value of await resultOf(db.transaction(store).objectStore(store).getAll())) {
          found.push(
            value instanceof Blob
              ? await value.text()
              : value instanceof CryptoKey
                ? `extractable: ${value.extractable}`
                : JSON.stringify(value),
          );
        }
      }
      db.close();
    }
    return found.join('\n');
  });

import { randomBytes, randomUUID } from 'node:crypto';
import { copyFileSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LIMITS } from '@godwit/core/records';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { apiClient } from '../../dev/api-client.ts';
import { uploadFile, uploadForm } from '../../dev/upload.ts';
import {
  beginUpload,
  bytesIn,
  download,
  everyRow,
  filesIn,
  PATIENTLY,
  pdfBytes,
  saveDocument,
  saveDocumentWithFile,
} from '../support/stored-files.ts';
import { serverForFile } from '../support/test-file-server.ts';
import { signIn } from '../support/travellers.ts';

const server = await serverForFile();

let ada;
beforeEach(async () => {
  ada = await signIn(server);
});

const picture = (format) =>
  sharp(randomBytes(30_000), { raw: { width: 100, height: 100, channels: 3 } })
    .withIccProfile('p3')
    .toFormat(format)
    .toBuffer();
const later = () => new Date(Date.now() + 1000).toISOString();
const adasFiles = () =>
  filesIn(server.mediaDir).filter((path) => path.includes(ada.user.id) || path.includes('staging'));

async function refusalOf(form, api = ada) {
  const response = await api.call('POST', '/media', form);
  return [response.status, (await response.json()).error?.code];
}

describe('an upload', () => {
  test('comes back byte for byte, as an attachment that nothing may cache or guess the type of', async () => {
    const { bytes, path } = await saveDocumentWithFile(ada, pdfBytes(300_000));
    const response = await ada.call('GET', `/media/${path}`);
    expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="file.pdf"',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  test('reaches other devices as a path and a type, without counting as an edit', async () => {
    const { document, path } = await saveDocumentWithFile(ada);
    expect(await ada.list('documents')).toMatchObject([
      { filePath: path, fileMime: 'application/pdf', updatedAt: document.updatedAt },
    ]);
  });

  test.each(['jpeg', 'png', 'webp'])('may be a %s', async (format) => {
    await saveDocumentWithFile(ada, await picture(format));
    expect(await ada.list('documents')).toMatchObject([{ fileMime: `image/${format}` }]);
  });

  test('of exactly 20 MiB passes whole', async () => {
    const { bytes, path } = await saveDocumentWithFile(ada, pdfBytes(LIMITS.fileBytes));
    expect((await download(ada, path)).equals(bytes)).toBe(true);
  });

  test.each([
    ['one byte over 20 MiB', () => pdfBytes(LIMITS.fileBytes + 1), 413, 'too_large'],
    ['far over 20 MiB', () => pdfBytes(LIMITS.fileBytes * 1.5), 413, 'too_large'],
    ['empty', () => Buffer.alloc(0), 400, 'empty_file'],
    ['HTML', () => Buffer.from('<!doctype html><script>alert(1)</script>'), 415, 'file_type'],
    ['SVG', () => Buffer.from('<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'), 415, 'file_type'],
    ['a GIF', () => picture('gif'), 415, 'file_type'],
  ])('that is %s is refused and leaves nothing', async (_what, make, status, code) => {
    expect(await refusalOf(uploadForm('documents', await saveDocument(ada), await make()))).toEqual([status, code]);
    expect(await ada.list('documents')).toMatchObject([{ filePath: null }]);
    expect(adasFiles()).toEqual([]);
  });

  test('that is a picture under a PDF’s name is refused', async () => {
    const form = uploadForm('documents', await saveDocument(ada), await picture('png'));
    form.set('file', form.get('file'), 'visa.pdf');
    expect(await refusalOf(form)).toEqual([415, 'file_type']);
  });

  test('that never says how long it is still stops at the limit', async () => {
    const upload = await beginUpload(server.url, ada, await saveDocument(ada), pdfBytes(LIMITS.fileBytes + 100_000));
    upload.finish();
    expect(await upload.status).toBe(413);
  });

  test('that is abandoned half way leaves nothing', async () => {
    const upload = await beginUpload(server.url, ada, await saveDocument(ada), pdfBytes(500_000));
    await expect.poll(adasFiles, PATIENTLY).toHaveLength(1);
    upload.abandon();
    await expect.poll(adasFiles, PATIENTLY).toEqual([]);
    expect(await ada.list('documents')).toMatchObject([{ filePath: null }]);
  });

  test('sent twice at once is stored once', async () => {
    const [document, bytes] = [await saveDocument(ada), pdfBytes()];
    const paths = await Promise.all([1, 2].map(() => uploadFile(ada, 'documents', document, bytes)));
    expect(adasFiles()).toEqual([join(server.mediaDir, paths[0])]);
    expect((await download(ada, paths[1])).equals(bytes)).toBe(true);
  });

  test('is refused once the record is deleted, or names another file', async () => {
    const [deleted, replaced] = [await saveDocument(ada), await saveDocument(ada)];
    await ada.save('documents', { id: deleted.id, deletedAt: later() });
    await ada.save('documents', { ...replaced, fileId: randomUUID(), updatedAt: later() });
    expect(await refusalOf(uploadForm('documents', deleted, pdfBytes()))).toEqual([404, 'not_found']);
    expect(await refusalOf(uploadForm('documents', replaced, pdfBytes()))).toEqual([409, 'replaced']);
    expect(adasFiles()).toEqual([]);
  });

  test('gives a record with no file its file, unless it asks not to', async () => {
    const document = { ...(await saveDocument(ada, { fileId: undefined })), fileId: randomUUID() };
    const careful = new FormData();
    for (const entry of [['onlyIfNamed', 'true'], ...uploadForm('documents', document, pdfBytes())])
      careful.append(...entry);
    expect(await refusalOf(careful)).toEqual([409, 'replaced']);
    const filePath = await uploadFile(ada, 'documents', document, pdfBytes());
    expect(await ada.list('documents')).toMatchObject([{ fileId: document.fileId, filePath }]);
  });

  test('past the account’s allowance is refused by name, and fits once another is deleted', async ({
    onTestFinished,
  }) => {
    const { limits } = server.services;
    const usual = limits.STORAGE_MB_PER_ACCOUNT;
    onTestFinished(() => void (limits.STORAGE_MB_PER_ACCOUNT = usual));
    limits.STORAGE_MB_PER_ACCOUNT = 1;
    const { document } = await saveDocumentWithFile(ada, pdfBytes(1024 * 1024));
    await expect(saveDocumentWithFile(ada)).rejects.toThrow('An account holds up to 1 MB of files.');
    await ada.save('documents', { id: document.id, deletedAt: later() });
    await saveDocumentWithFile(ada);
    expect(adasFiles()).toHaveLength(1);
  });
});

test('a photo is done once it has both its files, and neither may be a PDF', async () => {
  const [photo] = await ada.save('photos', { lat: 1, lon: 2, fileId: randomUUID() });
  expect(await refusalOf(uploadForm('photos', photo, pdfBytes()))).toEqual([415, 'file_type']);
  const thumbPath = await uploadFile(ada, 'photos', photo, await picture('jpeg'), 'thumb');
  expect(await ada.list('photos')).toMatchObject([{ thumbPath, storagePath: null, uploadState: 'pending' }]);
  const storagePath = await uploadFile(ada, 'photos', photo, await picture('jpeg'));
  expect(await ada.list('photos')).toMatchObject([{ thumbPath, storagePath, uploadState: 'done' }]);
});

describe('a document’s secrets', () => {
  test('appear nowhere in the database, the media folder or the logs', async () => {
    const fields = { reference: 'REF-77120934', notes: 'Blood group AB negative', fileName: 'ada-passport.pdf' };
    const { path } = await saveDocumentWithFile(ada, pdfBytes(5000, 'A RUN OF PLAIN BYTES'), fields);
    expect((await download(ada, path)).includes('A RUN OF PLAIN BYTES')).toBe(true);
    expect(await ada.list('documents')).toMatchObject([fields]);

    const atRest = [await everyRow(server.db), bytesIn(server.mediaDir).toString('latin1'), ...server.logs].join();
    expect(atRest.includes('Kenya eTA')).toBe(true);
    const spellings = [...Object.values(fields), 'A RUN OF PLAIN BYTES'].flatMap((secret) =>
      ['utf8', 'hex', 'base64'].map((encoding) => Buffer.from(secret).toString(encoding)),
    );
    expect(spellings.filter((spelling) => atRest.includes(spelling))).toEqual([]);
  });

  test('are in a folder that only the server’s user can read', async () => {
    const { path } = await saveDocumentWithFile(ada);
    const modes = [path, ada.user.id].map((name) => statSync(join(server.mediaDir, name)).mode & 0o777);
    expect(modes).toEqual([0o600, 0o700]);
  });

  test('reach neither another account nor someone with no account', async () => {
    const { document, bytes, path } = await saveDocumentWithFile(ada);
    const eve = await signIn(server);
    expect((await eve.call('GET', `/media/${path}`)).status).toBe(404);
    expect((await eve.call('GET', `/media/${eve.user.id}/..%2F${path.replace('/', '%2F')}`)).status).toBe(404);
    expect((await apiClient(server.url).call('GET', `/media/${path}`)).status).toBe(401);
    expect(await refusalOf(uploadForm('documents', document, pdfBytes()), eve)).toEqual([404, 'not_found']);
    expect(await saveDocument(eve, { ...document, filePath: path })).toMatchObject({ filePath: null });
    await eve.save('documents', { id: document.id, deletedAt: later() });
    expect((await download(ada, path)).equals(bytes)).toBe(true);
  });

  const flipAByte = (file) =>
    writeFileSync(
      file,
      readFileSync(file).map((byte, at) => (at === 150_000 ? ~byte : byte)),
    );
  test.each([
    ['has a byte changed', flipAByte],
    ['is cut short', (file) => truncateSync(file, 100_000)],
    ['is emptied', (file) => truncateSync(file, 0)],
    ['is swapped for another', (file, other) => copyFileSync(other, file)],
  ])('are refused whole when the stored file %s', async (_how, tamper) => {
    const [{ path }, other] = [await saveDocumentWithFile(ada, pdfBytes(200_000)), await saveDocumentWithFile(ada)];
    tamper(join(server.mediaDir, path), join(server.mediaDir, other.path));
    expect(JSON.parse(await download(ada, path))).toMatchObject({ error: { code: 'file_damaged' } });
  });
});

describe('a stored file', () => {
  test.each([
    ['is deleted', { deletedAt: later() }],
    ['is given another', { fileId: randomUUID() }],
    ['has it removed', { fileId: null }],
  ])('goes when its document %s', async (_how, change) => {
    const { document, path } = await saveDocumentWithFile(ada);
    await ada.save('documents', { ...document, ...change, updatedAt: later() });
    expect(adasFiles()).toEqual([]);
    expect((await ada.call('GET', `/media/${path}`)).status).toBe(404);
  });

  test('stays through an edit, whether or not the edit mentions it', async () => {
    const { document, path } = await saveDocumentWithFile(ada);
    await ada.save('documents', { ...document, title: 'Renamed', updatedAt: later() });
    await ada.save('documents', { id: document.id, type: 'visa', title: 'Again', updatedAt: '2999-01-01T00:00:00Z' });
    expect(await ada.list('documents')).toMatchObject([{ title: 'Again', fileId: document.fileId, filePath: path }]);
    expect(adasFiles()).toHaveLength(1);
  });

  test.each(['before', 'after'])(
    'survives a later edit from a device that hadn’t heard of it, arriving %s it',
    async (when) => {
      const bare = await saveDocument(ada, { fileId: null });
      const attached = { ...bare, fileId: randomUUID(), fileName: 'Visa.pdf', fileVersion: 1, updatedAt: later() };
      const rename = () => ada.save('documents', { ...bare, title: 'Renamed', updatedAt: '2999-01-01T00:00:00Z' });
      if (when === 'before') await rename();
      await ada.save('documents', attached);
      const filePath = await uploadFile(ada, 'documents', attached, pdfBytes());
      if (when === 'after') await rename();
      expect(await ada.list('documents')).toMatchObject([{ title: 'Renamed', fileName: 'Visa.pdf', filePath }]);
      expect(adasFiles()).toHaveLength(1);
    },
  );

  test('goes with its trip only if it was given up', async () => {
    const [{ id: tripId }] = await ada.save('trips', { name: 'Kenya', startDate: '2027-02-06', endDate: '2027-02-17' });
    const givenUp = await saveDocumentWithFile(ada, pdfBytes(), { tripId });
    const kept = await saveDocumentWithFile(ada, pdfBytes(), { tripId });
    await ada.save('trips', { id: tripId, deletedAt: later(), alsoDelete: [givenUp.document.id] });
    expect(adasFiles()).toEqual([join(server.mediaDir, kept.path)]);
  });
});

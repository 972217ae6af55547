import { randomUUID } from 'node:crypto';
import { existsSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { ENTITIES } from '@godwit/core/records';
import { sweep } from '@godwit/server/upkeep/sweep';
import { strFromU8 } from 'fflate';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { uploadFile } from '../../dev/upload.ts';
import { flight } from '../support/flights.ts';
import {
  archiveOf,
  beginUpload,
  everyRow,
  filesIn,
  PATIENTLY,
  pdfBytes,
  saveDocument,
  saveDocumentWithFile,
} from '../support/stored-files.ts';
import { serverForFile } from '../support/test-file-server.ts';
import { shareList, signIn } from '../support/travellers.ts';

const server = await serverForFile();
afterEach(vi.restoreAllMocks);

const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();
const inMedia = (...parts) => join(server.mediaDir, ...parts);

/** Someone with a record of every kind, three files and a shared list. */
async function wellTravelled() {
  const ada = await signIn(server);
  const [{ id: tripId }] = await ada.save('trips', { name: 'Kenya', startDate: '2027-02-06', endDate: '2027-02-17' });
  await ada.save('flights', flight('2026-10-12 LHR JFK', { tripId }));
  const [{ id: stopId }] = await ada.save('stops', { tripId, order: 1, city: 'Nairobi', lat: -1, lon: 37 });
  await ada.save('attractions', { stopId, order: 1, name: 'Giraffes' });
  await ada.save('templates', { name: 'Safari', items: [{ text: 'Hat' }] });
  const [{ id: checklistId }] = await ada.save('checklists', { tripId, name: 'Packing' });
  await ada.save('items', { checklistId, order: 1, text: 'Hat' });
  const { token } = await shareList(ada, checklistId);
  const [photo] = await ada.save('photos', {
    tripId,
    lat: -1,
    lon: 37,
    fileId: randomUUID(),
    takenAt: '2027-02-07T09:30:00',
  });
  for (const kind of ['thumb', 'file']) await uploadFile(ada, 'photos', photo, JPEG, kind);
  return { ...ada, token, ...(await saveDocumentWithFile(ada, pdfBytes(), { reference: 'KE-5520' })) };
}

test('the summary counts storage and other devices, which can be signed out', async () => {
  const [ada, bob] = [await wellTravelled(), await signIn(server)];
  const laptop = await signIn(server, ada.email);
  expect(await (await ada.call('GET', '/account/summary')).json()).toEqual({
    storageBytes: ada.bytes.length + 2 * JPEG.length,
    storageLimitBytes: 5 * 1024 ** 3,
    otherDevices: 1,
    providers: [],
  });
  await ada.call('DELETE', '/account/other-sessions');
  const answers = await Promise.all([ada, bob, laptop].map(({ call }) => call('GET', '/sync')));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 401]);
});

describe('downloading everything', () => {
  test('gives every record, the flights’ CSV and each file, and nothing of anyone else’s', async () => {
    const [ada] = [await wellTravelled(), await wellTravelled()];
    await ada.save('flights', flight('2026-10-18 JFK SFO', { deletedAt: new Date().toISOString() }));
    const zip = await archiveOf(ada);
    const records = Object.fromEntries(
      ENTITIES.map((entity) => [entity, JSON.parse(strFromU8(zip[`records/${entity}.json`]))]),
    );

    expect(Object.values(records).map(({ length }) => length)).toEqual(ENTITIES.map(() => 1));
    expect(records.documents).toMatchObject([{ reference: 'KE-5520', file: 'documents/Kenya eTA.pdf' }]);
    expect(ada.bytes.equals(zip['documents/Kenya eTA.pdf'])).toBe(true);
    expect(JPEG.equals(zip['photos/Kenya/2027-02-07T09 30 00.jpg'])).toBe(true);
    expect(strFromU8(zip['flights.csv'])).toMatch(/2026-10-12.*LHR.*JFK/);
    expect(Object.keys(zip)).toHaveLength(ENTITIES.length + 3);
    expect(JSON.stringify(records)).not.toContain(ada.token);
  });

  test('keeps titles from making paths, and files of one title apart', async () => {
    const ada = await signIn(server);
    for (const title of ['../../etc/passwd', 'C:\\visa', '..', 'Visa', 'visa', '🛂'.repeat(100)]) {
      await saveDocumentWithFile(ada, pdfBytes(), { title });
    }
    const names = Object.keys(await archiveOf(ada)).filter((name) => name.endsWith('.pdf'));
    expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(6);
    for (const name of names) expect(name).toMatch(/^documents\/[^./\\:][^/\\:]{0,120}$/);
  });

  test('names a damaged file and carries on', async () => {
    const ada = await wellTravelled();
    truncateSync(inMedia(ada.path), 100);
    const zip = await archiveOf(ada);
    expect(strFromU8(zip['missing.txt'])).toContain('documents/Kenya eTA.pdf');
    expect(Object.keys(zip).filter((name) => /\.(pdf|jpg)$/.test(name))).toHaveLength(1);
  });
});

describe('deleting an account', () => {
  const tracesOf = async ({ user, email }) =>
    [...(await everyRow(server.db)).split('\n'), ...filesIn(server.mediaDir)].filter(
      (line) => line.includes(user.id) || line.includes(email),
    );

  test('leaves nothing in any table or in the media folder, and touches nobody else', async () => {
    const [ada, bob] = [await wellTravelled(), await wellTravelled()];
    await ada.call('POST', '/auth/code', { email: ada.email });
    await server.db.query("insert into identities values ('apple', 'ada', $1)", [ada.user.id]);
    const bobsTraces = await tracesOf(bob);

    expect((await ada.call('DELETE', '/account')).status).toBe(204);
    expect(await tracesOf(ada)).toEqual([]);
    expect(existsSync(inMedia(ada.user.id))).toBe(false);
    expect(await tracesOf(bob)).toEqual(bobsTraces);
  });

  test('ends its tokens and links at once, and signing up again starts afresh', async () => {
    const ada = await wellTravelled();
    await ada.call('DELETE', '/account');
    expect((await ada.call('GET', '/sync')).status).toBe(401);
    expect((await ada.call('POST', '/auth/refresh', { refreshToken: ada.refreshToken })).status).toBe(401);
    expect((await ada.call('GET', `/s/${ada.token}/items`)).status).toBe(404);
    const again = await signIn(server, ada.email);
    expect([again.user.id === ada.user.id, await again.list('flights')]).toEqual([false, []]);
  });

  test('needs a sign-in from the last ten minutes, which a refresh is not', async () => {
    const ada = await signIn(server);
    await server.db.query("update sessions set signed_in_at = now() - interval '11 minutes'");
    await ada.call('POST', '/auth/refresh', { refreshToken: ada.refreshToken });
    expect(await (await ada.call('DELETE', '/account')).json()).toMatchObject({ error: { code: 'sign_in_again' } });
    expect((await (await signIn(server, ada.email)).call('DELETE', '/account')).status).toBe(204);
  });

  test('drops an upload that was under way', async () => {
    const ada = await signIn(server);
    const upload = await beginUpload(server.url, ada, await saveDocument(ada), pdfBytes(200_000));
    await expect.poll(() => filesIn(inMedia('staging')), PATIENTLY).toHaveLength(1);
    await ada.call('DELETE', '/account');
    upload.finish();
    expect([await upload.status, await tracesOf(ada), filesIn(inMedia('staging'))]).toEqual([401, [], []]);
  });

  test('is finished by the sweep if its files won’t go at the time', async () => {
    const ada = await wellTravelled();
    vi.spyOn(server.services.media, 'removeAllOf').mockRejectedValueOnce(new Error('EROFS'));
    expect((await ada.call('DELETE', '/account')).status).toBe(204);
    expect(existsSync(inMedia(ada.path))).toBe(true);
    await sweep(server.services);
    expect(await tracesOf(ada)).toEqual([]);
  });
});

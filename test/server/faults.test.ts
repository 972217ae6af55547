// Real processes, killed and cut off. Nothing that was acknowledged may be lost, and nothing may be doubled.
import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabase } from '@godwit/server/db/pool';
import { afterAll, describe, expect, test } from 'vitest';

import { apiClient } from '../../dev/api-client.ts';
import { freePort } from '../../dev/ports.ts';
import { uploadFile } from '../../dev/upload.ts';
import { startAppServer } from '../support/app-server.ts';
import { openDevice } from '../support/device.ts';
import { flight } from '../support/flights.ts';
import { fromSource, startMailServer, startProcess, startProductionServer } from '../support/production-server.ts';
import {
  beginUpload,
  download,
  filesIn,
  PATIENTLY,
  pdfBytes,
  saveDocument,
  saveDocumentWithFile,
} from '../support/stored-files.ts';
import { codeFor, newEmail, shareList, signIn } from '../support/travellers.ts';

const server = await startProductionServer({ SHARED_WRITES_PER_IP_MINUTE: '3' }, fromSource());
const db = openDatabase(server.database.url);
afterAll(() => db.end().then(server.stop));

const MEDIA = server.settings.MEDIA_DIR;
const staged = () => filesIn(join(MEDIA, 'staging')).length;
const someFlights = (count) =>
  Array.from({ length: count }, () => ({ entity: 'flights', record: flight('2026-10-12 LHR JFK') }));

async function halfUploaded(traveller) {
  const [document, bytes, before] = [await saveDocument(traveller), pdfBytes(1_000_000), staged()];
  const upload = await beginUpload(server.url, traveller, document, bytes);
  await expect.poll(staged, PATIENTLY).toBe(before + 1);
  return { ...upload, document, bytes };
}

test.each([
  ['the server is killed', () => server.restart()],
  [
    'the database’s connections are cut',
    (sql) =>
      sql.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      ),
  ],
])(
  'when %s in the middle of a push, none of it is kept, and it goes through once afterwards',
  async (_fault, strike) => {
    const ada = await signIn(server);
    const phone = await openDevice(ada);
    await phone.save(someFlights(20));
    await phone.sync();
    await phone.save([
      ...someFlights(30),
      { entity: 'templates', record: { id: crypto.randomUUID(), name: 'Ski', items: [] } },
    ]);

    // Holds the push after its flights are written and before its template is.
    const holder = await db.connect();
    await holder.query('begin; lock table templates');
    const outcome = phone.sync().then(
      () => 'sent',
      () => 'failed',
    );
    const waiting = "select from pg_locks where relation = 'templates'::regclass and not granted";
    await expect.poll(async () => (await holder.query(waiting)).rowCount, PATIENTLY).toBe(1);
    await strike(holder);
    holder.release(true);

    expect([await outcome, (await ada.list('flights')).length]).toEqual(['failed', 20]);
    await phone.sync();
    expect([(await ada.list('flights')).length, (await ada.list('templates')).length, phone.queue()]).toEqual([
      50,
      1,
      [],
    ]);
  },
);

test('when the server is killed in the middle of an upload, earlier files are whole and this one can be sent again', async () => {
  const ada = await signIn(server);
  const earlier = await saveDocumentWithFile(ada);
  const { document, bytes, status } = await halfUploaded(ada);
  await server.restart();

  expect(await status).toBe(0);
  expect((await ada.list('documents')).map(({ filePath }) => filePath)).toEqual([earlier.path, null]);
  expect((await download(ada, earlier.path)).equals(earlier.bytes)).toBe(true);
  expect((await download(ada, await uploadFile(ada, 'documents', document, bytes))).equals(bytes)).toBe(true);
  expect(filesIn(join(MEDIA, ada.user.id))).toHaveLength(2);
});

test('on SIGTERM it takes nothing new, finishes the upload under way, and exits cleanly', async ({
  onTestFinished,
}) => {
  onTestFinished(() => server.restart());
  const upload = await halfUploaded(await signIn(server));
  const exitCode = server.process.stop('SIGTERM');
  const isServing = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isServing, PATIENTLY).toBe(false);
  upload.finish();
  expect([await upload.status, await exitCode]).toEqual([200, 0]);
});

describe('a media folder that', () => {
  async function expectOnlyUploadsToWait(ada, spoil, mend) {
    const [document, bytes] = [await saveDocument(ada), pdfBytes(3_000_000)];
    spoil();
    await expect(uploadFile(ada, 'documents', document, bytes)).rejects.toThrow('storage_failed');
    expect(await ada.save('flights', flight('2026-10-12 LHR JFK'))).toHaveLength(1);
    expect(await ada.list('documents')).toMatchObject([{ filePath: null }]);
    mend();
    expect((await download(ada, await uploadFile(ada, 'documents', document, bytes))).equals(bytes)).toBe(true);
  }

  test('can’t be written to holds up uploads and nothing else', async () => {
    // Permissions don't stop root, and a file in the folder's place stops anyone.
    const spoil = () => [renameSync(MEDIA, `${MEDIA}.away`), writeFileSync(MEDIA, '')];
    await expectOnlyUploadsToWait(await signIn(server), spoil, () => [
      rmSync(MEDIA),
      renameSync(`${MEDIA}.away`, MEDIA),
    ]);
  });

  test('fills up part of the way through a file keeps none of it', async ({ onTestFinished }) => {
    const app = await startAppServer();
    onTestFinished(app.stop);
    const { media } = app.services;
    const { stage } = media;
    async function* untilFull(chunks) {
      let room = 100_000;
      for await (const chunk of chunks) {
        if ((room -= chunk.length) < 0) throw new Error('ENOSPC: no space left on device');
        yield chunk;
      }
    }
    const spoil = () => (media.stage = (chunks) => stage(untilFull(chunks)));
    await expectOnlyUploadsToWait(await signIn(app), spoil, () => (media.stage = stage));
    expect(filesIn(app.mediaDir)).toHaveLength(1);
    expect(app.logs.join()).toContain('ENOSPC');
  });
});

test('two processes on one database and folder serve the same people, and share their limits', async ({
  onTestFinished,
}) => {
  const second = await startProcess(
    { ...server.settings, PORT: String(await freePort()) },
    server.logFile,
    fromSource(),
  );
  onTestFinished(() => second.stop());
  const here = await signIn(server);
  const there = apiClient(second.url, here.accessToken);
  const either = (turn) => (turn % 2 ? here : there);

  const watcher = await openDevice(there, { pageRows: 7 });
  await Promise.all(someFlights(40).map(({ record }, turn) => either(turn).save('flights', record).then(watcher.sync)));
  expect(watcher.list('flights')).toHaveLength(40);

  const { path, bytes } = await saveDocumentWithFile(here);
  expect((await download(there, path)).equals(bytes)).toBe(true);

  const email = newEmail();
  const { challengeId } = await (await here.call('POST', '/auth/code', { email })).json();
  expect((await there.call('POST', '/auth/code', { email })).status).toBe(429);
  for (let turn = 0; turn < 5; turn += 1)
    await either(turn).call('POST', '/auth/login', { challengeId, code: '00000000' });
  expect((await here.call('POST', '/auth/login', { challengeId, code: codeFor(server, email) })).status).toBe(400);

  const [list] = await here.save('checklists', { name: 'Packing' });
  const { token } = await shareList(here, list.id);
  const adds = [0, 1, 2, 3, 4, 5].map((turn) =>
    either(turn).call('POST', `/s/${token}/items`, { id: crypto.randomUUID(), text: 'Socks' }),
  );
  expect((await Promise.all(adds)).map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429, 429]);
  expect((await (await there.call('GET', `/s/${token}/items`)).json()).items).toHaveLength(3);

  await there.call('POST', '/auth/logout');
  expect((await here.call('GET', '/sync')).status).toBe(401);
});

test('with the mail server down, signing in says so, sync carries on, and nobody is locked out afterwards', async () => {
  const [ada, email] = [await signIn(server), newEmail()];
  await server.mail.stop();
  for (let turn = 0; turn < 12; turn += 1) {
    expect(await (await ada.call('POST', '/auth/code', { email })).json()).toMatchObject({
      error: { code: 'mail_failed' },
    });
  }
  expect(await ada.save('flights', flight('2026-10-12 LHR JFK'))).toHaveLength(1);

  Object.assign(server.mail, await startMailServer(Number(new URL(server.mail.url).port)));
  server.mails = server.mail.mails;
  expect((await signIn(server, email)).user.email).toBe(email);
});

test('the log is lines of JSON, with no key, token, link or address in them', async () => {
  const ada = await signIn(server);
  const [{ id }] = await ada.save('checklists', { name: 'Packing' });
  const { token } = await shareList(ada, id);
  for (const rest of ['', '/items', '/items/%E0%A4%A', '/nothing.here']) await ada.call('GET', `/s/${token}${rest}`);
  await ada.call('POST', `/s/${token}/nowhere`);

  const log = readFileSync(server.logFile, 'utf8');
  expect(
    log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).req?.url),
  ).toContain('/checklists/:id/share');
  const secrets = [server.settings.MASTER_KEY, ada.accessToken, ada.refreshToken, token, '@example.com'];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

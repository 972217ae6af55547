// What docs/server.md tells an operator to do.
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { readSettings } from '@godwit/server/settings';
import { afterAll, describe, expect, test } from 'vitest';

import { createDatabase } from '../../dev/postgres.ts';
import { openDevice } from '../support/device.ts';
import { flight } from '../support/flights.ts';
import { fromSource, startProductionServer } from '../support/production-server.ts';
import { download, pdfBytes, saveDocumentWithFile } from '../support/stored-files.ts';
import { shareList, signIn } from '../support/travellers.ts';

const server = await startProductionServer({}, fromSource());
afterAll(server.stop);

const MANUAL = readFileSync(join(import.meta.dirname, '../../docs/server.md'), 'utf8');
const newKey = () => randomBytes(32).toString('base64');

const run = (program, args, env, cwd) =>
  promisify(execFile)(program, args, { cwd, env: { ...process.env, ...server.settings, ...env } });
const admin = (command, env) => run(process.execPath, [...fromSource('admin'), command], env);

/** Runs the manual's own commands from under a heading. */
async function follow(heading, folder) {
  const [, script] = /```sh\n(.+?)\n```/s.exec(MANUAL.slice(MANUAL.indexOf(`# ${heading}\n`)));
  for (const line of script.split('\n')) {
    await (line.startsWith('npm run admin') ? admin(line.split(' ').at(-1)) : run('sh', ['-c', line], {}, folder));
  }
}

describe('settings', () => {
  test('that are missing are all named at once, and the process ends', async () => {
    const blank = Object.fromEntries(Object.keys(server.settings).map((name) => [name, '']));
    const { code, stderr } = await run(process.execPath, fromSource(), blank).catch((failure) => failure);
    expect(code).toBe(1);
    expect(stderr.match(/[A-Z_]+(?=:)/g)).toEqual([
      'DATABASE_URL',
      'PUBLIC_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'MEDIA_DIR',
      'MASTER_KEY',
    ]);
  });

  test.each([
    ['MASTER_KEY', randomBytes(16).toString('base64')],
    ['MASTER_KEY', 'correct horse battery staple'],
    ['DATABASE_URL', 'mysql://root:hunter2@localhost'],
    ['PUBLIC_URL', 'my.example'],
    ['SMTP_URL', 'https://user:hunter2@mail.example'],
    ['MAIL_FROM', 'nobody'],
    ['PORT', '70000'],
    ['STORAGE_MB_PER_ACCOUNT', '-1'],
    ['TRUSTED_PROXIES', 'true'],
  ])('refuse a wrong %s without repeating it', (name, value) => {
    const read = () => readSettings({ ...server.settings, [name]: value });
    expect(read).toThrow(name);
    expect(read).not.toThrow(value);
  });

  test('listen on loopback and trust no proxy unless told to, and are all in the manual', () => {
    const settings = readSettings({ ...server.settings, HOST: '' });
    expect(settings).toMatchObject({ HOST: 'localhost', TRUSTED_PROXIES: [] });
    expect(Object.keys(settings).filter((name) => !MANUAL.includes(`| \`${name}\``))).toEqual([]);
  });
});

test('the master key can be rotated, and the server starts only with the right one', async () => {
  const ada = await signIn(server);
  const { path, bytes } = await saveDocumentWithFile(ada, pdfBytes(), { reference: 'KE-5520' });
  const NEW_MASTER_KEY = newKey();
  await server.process.stop();

  await expect(admin('rotate-key', { MASTER_KEY: newKey(), NEW_MASTER_KEY })).rejects.toThrow(
    'MASTER_KEY is not the key',
  );
  expect((await admin('rotate-key', { NEW_MASTER_KEY })).stdout).toContain('Moved 1 account');
  await expect(server.restart()).rejects.toThrow('Godwit can’t start. MASTER_KEY is not the key');

  await server.restart({ MASTER_KEY: NEW_MASTER_KEY });
  expect(await ada.list('documents')).toMatchObject([{ reference: 'KE-5520' }]);
  expect((await download(ada, path)).equals(bytes)).toBe(true);
  expect((await ada.call('POST', '/auth/refresh', { refreshToken: ada.refreshToken })).status).toBe(200);
});

test('after a restore, a device brings back what was written since the backup', async () => {
  const backups = join(dirname(server.logFile), 'backups');
  mkdirSync(backups);
  const ada = await signIn(server);
  const phone = await openDevice(ada);
  const [kept, edited, deleted, added] = ['JFK', 'SFO', 'NBO', 'HND'].map((to) => flight(`2026-10-12 LHR ${to}`));
  await ada.save('flights', kept, edited, deleted);
  const [whole, lost] = [await saveDocumentWithFile(ada), await saveDocumentWithFile(ada)];
  const [list] = await ada.save('checklists', { name: 'Packing' });
  const { token } = await shareList(ada, list.id);
  rmSync(join(server.settings.MEDIA_DIR, lost.path));

  await follow('Backing up', backups);
  await phone.sync();
  await phone.edit('flights', { id: edited.id, seat: '22K' });
  await phone.edit('flights', { id: deleted.id, deletedAt: new Date().toISOString() });
  await phone.edit('flights', added);
  await ada.call('DELETE', `/checklists/${list.id}/share`);
  await phone.sync();

  await server.process.stop();
  await server.database.drop();
  rmSync(server.settings.MEDIA_DIR, { recursive: true });
  await createDatabase(server.database.name);
  await follow('Restoring', backups);
  await server.restart();

  expect((await ada.call('GET', '/sync')).status).toBe(401);
  expect((await ada.call('GET', `/s/${token}/items`)).status).toBe(404);
  Object.assign(ada, await signIn(server, ada.email));
  await phone.sync();
  const seats = (flights) => Object.fromEntries(flights.map(({ id, seat }) => [id, seat]));
  expect(seats(await ada.list('flights'))).toEqual({ [kept.id]: null, [edited.id]: '22K', [added.id]: null });
  expect(seats(phone.list('flights'))).toEqual(seats(await ada.list('flights')));
  expect((await download(ada, whole.path)).equals(whole.bytes)).toBe(true);
  expect(phone.find('documents', lost.document.id)).toMatchObject({ fileId: lost.document.fileId, filePath: null });
});

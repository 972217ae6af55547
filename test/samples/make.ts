// Freezes what this build stores, as test/fixtures/stored/<name>. Run `npm run build` first.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { flightsCsv } from '@godwit/core/export';
import { filesOf } from '@godwit/core/files';

import { PASSCODE, visaPdf } from '../support/documents.ts';
import { flight } from '../support/flights.ts';
import { startProductionServer } from '../support/production-server.ts';
import { download } from '../support/stored-files.ts';
import { SAMPLES } from '../support/stored-samples.ts';
import { signIn } from '../support/travellers.ts';
import { fillAccount } from './account.ts';
import { sampleBrowser } from './browser.ts';

const folder = join(SAMPLES, process.argv[2]);
// Throws if it exists: a sample is never made again.
mkdirSync(folder);
const write = (name, contents) => writeFileSync(join(folder, name), contents);

/** Plain SQL, without the comments and psql's own commands. */
function dump(url) {
  const sql = execFileSync('pg_dump', ['--no-owner', '--no-privileges', '--inserts', url], { encoding: 'utf8' });
  return sql.replace(/^(--.*|\\.*|SET .*|)\n/gm, '');
}

const server = await startProductionServer();
try {
  const ada = await signIn(server, 'ada@example.com');
  await fillAccount(ada);
  const { date, fromAirportId, toAirportId } = flight('2026-02-17 NBO LHR');
  const document = { type: 'insurance', title: 'Safari cover', reference: 'TRV-2048', fileName: 'policy.pdf' };
  const pdf = await visaPdf(2);
  write('browser.json', JSON.stringify(await sampleBrowser(server, ada, { document, pdf })));

  const pull = await (await ada.call('GET', '/sync')).json();
  const plainFiles = {};
  for (const { path } of pull.changes.flatMap(({ entity, record }) => filesOf(entity, record, record)))
    plainFiles[path] = (await download(ada, path)).toString('base64');
  const unsent = { flight: { date, fromAirportId, toAirportId }, document, file: pdf.toString('base64') };
  const keys = { masterKey: server.settings.MASTER_KEY, refreshToken: ada.refreshToken, passcode: PASSCODE };
  write('contents.json', JSON.stringify({ ...keys, pull, plainFiles, unsent }));

  write('flights.csv', flightsCsv(await ada.list('flights'), await ada.list('trips')));
  write('archive.zip', Buffer.from(await (await ada.call('GET', '/account/archive')).arrayBuffer()));
  write('database.sql', dump(server.database.url));
  cpSync(server.settings.MEDIA_DIR, join(folder, 'media'), { recursive: true });
} finally {
  await server.stop();
}

const npx = (...words) =>
  execFileSync('npx', words, { stdio: 'inherit', env: { ...process.env, SAMPLE_FOLDER: folder } });
npx('jest', '-c', join(import.meta.dirname, 'jest.config.js'));
npx('prettier', '--write', folder);

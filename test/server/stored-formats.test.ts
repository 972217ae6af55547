// What people stored under an earlier release opens whole today.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readFlightLog } from '@godwit/core/import';
import { checkRecord, ENTITIES } from '@godwit/core/records';
import { MIGRATIONS_DIR } from '@godwit/server/folders';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { fromSource } from '../support/production-server.ts';
import { archiveOf, download } from '../support/stored-files.ts';
import { byId, storedSamples } from '../support/stored-samples.ts';
import { startOnSample } from '../support/stored-server.ts';

// A database that has run a migration never runs it again. Add a line for a new one, and never change a line.
const MIGRATIONS = {
  '001_accounts.sql': 'dad49cb169ef01211992d0e31749bdf86f35a4dd45e39dcb9f8f9a73b21d9902',
  '002_records.sql': '7ed728c4b88d2cf9e4748a43694703f0c2b634f23738d745d14b1e81e85928dd',
};

test('no migration has been edited, renamed or removed', () => {
  const hashOf = (name) =>
    createHash('sha256')
      .update(readFileSync(join(MIGRATIONS_DIR, name)))
      .digest('hex');
  expect(Object.fromEntries(readdirSync(MIGRATIONS_DIR).map((name) => [name, hashOf(name)]))).toEqual(MIGRATIONS);
});

describe.each(storedSamples())('from $release', (sample) => {
  const archive = unzipSync(sample.read('archive.zip'));
  let server;
  beforeAll(async () => void (server = await startOnSample(sample, fromSource())));
  afterAll(() => server.stop());

  test('a sign-in still pulls every record, sealed fields and deletes included, in the same history', async () => {
    const { changes, cursor, epoch } = sample.pull;
    expect(await (await server.owner.call('GET', '/sync')).json()).toMatchObject({ changes, cursor, epoch });
  });

  test('every record still passes the rules unchanged, so it can be edited', () => {
    for (const { entity, record } of sample.pull.changes) {
      const checked = Object.entries(checkRecord(entity, record)).filter(([field]) => field in record);
      expect(record).toMatchObject(Object.fromEntries(checked));
    }
  });

  test.each(Object.entries(sample.plainFiles))('file %# comes back byte for byte', async (path, base64) => {
    expect((await download(server.owner, path)).toString('base64')).toBe(base64);
  });

  test('a shared link still opens its list', async () => {
    const [{ shareToken, name }] = sample.records('checklists');
    const items = sample.records('items').map(({ id, text, checked }) => ({ id, text, checked }));
    expect(await (await fetch(`${server.url}/s/${shareToken}/items`)).json()).toMatchObject({ name, items });
  });

  test.each([
    ['the CSV export', sample.read('flights.csv')],
    ['the archive’s CSV', archive['flights.csv']],
  ])('%s imports with every field and trip', async (_, bytes) => {
    const { format, rows, problems } = await readFlightLog(bytes);
    const trips = byId(sample.records('trips'));
    const logged = sample.records('flights').sort((a, b) => a.date.localeCompare(b.date));
    expect([format, problems]).toEqual(['godwit', []]);
    expect(rows).toMatchObject(
      logged.map(({ id, userId, updatedAt, deletedAt, syncedAt, tripId, ...flight }) => {
        const { name, startDate, endDate } = trips[tripId] ?? {};
        return { flight, remarks: [], trip: name && { name, startDate, endDate } };
      }),
    );
  });

  test('today’s archive holds all that the old one does, under the same names', async () => {
    const today = await archiveOf(server.owner);
    const recordsIn = (zip, entity) => byId(JSON.parse(strFromU8(zip[`records/${entity}.json`])));
    for (const entity of ENTITIES.filter((name) => `records/${name}.json` in archive))
      expect(recordsIn(today, entity)).toMatchObject(recordsIn(archive, entity));
    const files = Object.entries(archive).filter(([name]) => /^(documents|photos)\//.test(name));
    expect(files).toHaveLength(2);
    expect(today).toMatchObject(Object.fromEntries(files));
  });
});

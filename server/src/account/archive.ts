import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { safeName } from '@godwit/core/documents';
import { flightsCsv } from '@godwit/core/export';
import { FILE_ENTITIES, FILE_TYPES, PATH_FIELDS } from '@godwit/core/files';
import { type AnyRecord, ENTITIES, type Entity, type Flight, type Trip } from '@godwit/core/records';
import { ZipFile } from 'yazl';

import type { Session } from '../auth/sessions.ts';
import { transaction } from '../db/pool.ts';
import { listFiles, type StoredFile } from '../media/ledger.ts';
import { openFile } from '../media/open-file.ts';
import type { Services } from '../services.ts';
import { unsealFields } from '../sync/sealed-fields.ts';
import { selectRecords } from '../sync/tables.ts';

type Everything = { records: Record<Entity, AnyRecord[]>; files: StoredFile[] };
type Entry = { path: string; name: string };

// A live link, and bookkeeping that means nothing outside this server.
const LEFT_OUT = [
  'shareToken',
  'userId',
  'syncedAt',
  'deletedAt',
  'alsoDelete',
  'fileId',
  'fileVersion',
  'filePath',
  'storagePath',
  'thumbPath',
];

function readEverything({ db }: Services, userId: string, key: Buffer): Promise<Everything> {
  return transaction(db, async (sql) => {
    await sql.query('set transaction isolation level repeatable read');
    const records = {} as Everything['records'];
    for (const entity of ENTITIES) {
      const found = await selectRecords(sql, entity, userId, 'userId', [userId]);
      records[entity] = found.filter(({ deletedAt }) => !deletedAt).map((record) => unsealFields(key, entity, record));
    }
    return { records, files: await listFiles(sql, userId) };
  });
}

/** Gives each file a name of its own that a person can read, and notes it in its record as `file`. */
function nameFiles({ records, files }: Everything): Entry[] {
  const stored = new Map(files.map((file) => [file.path, file]));
  const tripNames = new Map(records.trips.map(({ id, name }) => [id, String(name)]));
  const taken = new Set<string>();
  return FILE_ENTITIES.flatMap((entity) =>
    records[entity].flatMap((record) => {
      const file = stored.get(record[PATH_FIELDS[entity].file as string] as string);
      if (!file) return [];
      const folder = entity === 'photos' ? [tripNames.get(record.tripId as string) ?? 'No trip'] : [];
      const stem = [entity, ...folder, String(record.title ?? record.takenAt ?? 'Photo')].map(safeName).join('/');
      const unique = taken.has(stem.toLowerCase()) ? `${stem} ${record.id}` : stem;
      taken.add(stem.toLowerCase());
      const name = (record.file = `${unique}.${FILE_TYPES[file.mime].extension}`);
      return { path: file.path, name };
    }),
  );
}

/** One zip of all that a person has. Files are read one at a time, and only as fast as the zip is taken. */
export async function archiveOf(services: Services, { userId, wrappedKey }: Session): Promise<Readable> {
  const key = services.keyring.unwrap(userId, wrappedKey);
  const everything = await readEverything(services, userId, key);
  const entries = nameFiles(everything);
  const { records } = everything;

  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const addText = (name: string, text: string): void => zip.addBuffer(Buffer.from(text), name);
  for (const entity of ENTITIES) {
    const json = JSON.stringify(records[entity], (field, value) => (LEFT_OUT.includes(field) ? undefined : value), 2);
    addText(`records/${entity}.json`, json);
  }
  addText('flights.csv', flightsCsv(records.flights as Flight[], records.trips as Trip[]));

  let contents: Readable | undefined;
  async function addFiles(): Promise<void> {
    const unreadable: string[] = [];
    for (const { path, name } of entries) {
      contents = await openFile(services.media, key, path).catch(() => void unreadable.push(name));
      if (output.destroyed) return;
      if (!contents) continue;
      zip.addReadStream(contents, name, { compress: false });
      await finished(contents);
    }
    if (unreadable.length > 0) addText('missing.txt', ['The server couldn’t read these:', ...unreadable].join('\n'));
    zip.end();
  }

  output.on('close', () => contents?.destroy());
  zip.on('error', (error: Error) => output.destroy(error));
  addFiles().catch((error: Error) => output.destroy(error));
  return output;
}

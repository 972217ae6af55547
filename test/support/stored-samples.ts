// What earlier releases stored, frozen. See "Stored formats" in docs/architecture.md.
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

// From the project's root, since jest has no import.meta.
export const SAMPLES = resolve('test/fixtures/stored');

function openSample(release) {
  const folder = join(SAMPLES, release);
  const read = (name) => readFileSync(join(folder, name));
  const json = (name) => JSON.parse(read(name));
  const { pull, ...contents } = json('contents.json');
  const living = pull.changes.filter(({ record }) => !record.deletedAt);
  return {
    ...{ release, folder, read, json, pull, ...contents },
    /** The account's living records of an entity, as that release's server gave them. */
    records: (entity) => living.filter((change) => change.entity === entity).map(({ record }) => record),
  };
}

export const storedSamples = () => readdirSync(SAMPLES).map(openSample);

export const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

import { type FileEntity, PATH_FIELDS } from '@godwit/core/files';
import { type AnyRecord, RULES } from '@godwit/core/records';

import type { Stores } from '../services.ts';
import { writeAs } from '../sync/writer.ts';

type Entry = { path: string; user_id: string; entity: FileEntity; record_id: string };

/** With its path gone, a file is uploaded again by any device that holds it. */
async function forgetMissingFiles(stores: Stores): Promise<number> {
  const present = new Set<string>();
  for await (const { paths } of stores.media.list()) for (const path of paths) present.add(path);
  const { rows } = await stores.db.query<Entry>('select path, user_id, entity, record_id from files');
  const missing = rows.filter(({ path }) => !present.has(path));
  if (missing.length > 0 && present.size === 0) throw new Error('MEDIA_DIR holds no files. Restore it first.');

  for (const { path, user_id: userId, entity, record_id: id } of missing) {
    await writeAs(stores, userId, async ({ find, store }) => {
      const [record]: AnyRecord[] = await find(entity, [id]);
      const others = Object.values(PATH_FIELDS[entity]).filter((field) => record[field] !== path);
      const kept = Object.fromEntries(others.map((field) => [field, record[field]]));
      await store(entity, [{ ...record, ...RULES[entity].serverFields, ...kept }]);
    });
  }
  return missing.length;
}

/**
 * Readies a database that has been restored from a backup, and gives the number of files that it lacks.
 * The new epoch makes devices send their rows again. Sign-ins and shared links end, since any may have been revoked since.
 */
export async function finishRestore(stores: Stores): Promise<number> {
  await stores.db.query(
    `update epoch set id = gen_random_uuid();
     delete from sessions;
     update checklists set share_token = null, share_enabled = false where share_enabled`,
  );
  return forgetMissingFiles(stores);
}

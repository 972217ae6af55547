// Seals a document's secret fields on their way to disk, in the server's rows and in the queue alike.
import { fromBase64, toBase64 } from '@godwit/core/files';
import { type Change, type Fields, type Refusal, RULES } from '@godwit/core/records';
import { type Batch, oneAtATime } from '@godwit/core/sync';

import type { DeviceKey } from '@/device/device-key.types';
import type { RecordStore } from '@/device/record-store.types';

const KEY_LOST: Refusal = {
  code: 'key_lost',
  message: 'This device was restored before it sent this, and can’t read its reference, notes or file any more.',
};

const hasSecrets = ({ entity }: Change): boolean => RULES[entity]?.sealedFields !== undefined;
const isStillSealed = ({ record }: Change): boolean => record.sealed !== undefined;

async function seal<T extends Change>(key: DeviceKey, change: T): Promise<T> {
  const [record, secrets]: [Fields, Fields] = [{ ...change.record }, {}];
  for (const field of RULES[change.entity].sealedFields ?? []) [secrets[field], record[field]] = [record[field], null];
  const sealed = await key.seal(change.record.id, new TextEncoder().encode(JSON.stringify(secrets)));
  record.sealed = toBase64(sealed);
  return { ...change, record };
}

/** A change that this key can't open comes back as it was. */
async function unseal<T extends Change>(key: DeviceKey, change: T): Promise<T> {
  const { sealed = '', ...record } = change.record;
  const secrets = await key.unseal(record.id, fromBase64(sealed as string)).catch(() => undefined);
  return secrets ? { ...change, record: { ...record, ...JSON.parse(new TextDecoder().decode(secrets)) } } : change;
}

async function convert(batch: Batch, key: DeviceKey, how: typeof seal): Promise<Batch> {
  async function each<T extends Change>(changes: T[] | undefined): Promise<T[] | undefined> {
    if (!changes?.some(hasSecrets)) return changes;
    const converted = await Promise.all(changes.filter(hasSecrets).map((change) => how(key, change)));
    return [...changes.filter((change) => !hasSecrets(change)), ...converted];
  }
  return { ...batch, rows: await each(batch.rows), queued: await each(batch.queued) };
}

/** A phone restored from a backup has its store but not its key. It pulls everything again, and says what it never sent. */
function withoutUnreadable({ rows = [], queued = [], progress }: Batch): Batch {
  const readable = rows.filter((row) => !isStillSealed(row));
  return {
    rows: readable,
    queued: queued.map((entry) =>
      isStillSealed(entry) ? { ...entry, record: { ...entry.record, sealed: undefined }, refusal: KEY_LOST } : entry,
    ),
    progress: readable.length < rows.length ? { ...progress, cursor: undefined } : progress,
  };
}

export function withSealedFields(store: RecordStore, key: DeviceKey): RecordStore {
  const inOrder = oneAtATime();
  return {
    ...store,
    load: async () => withoutUnreadable(await convert(await store.load(), key, unseal)),
    commit: async (batch) => store.commit(await convert(batch, key, seal)),
    watch: (onWrite) => store.watch?.((batch) => void inOrder(() => convert(batch, key, unseal).then(onWrite))),
  };
}

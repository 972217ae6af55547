import { type AnyRecord, type Entity, RULES } from '@godwit/core/records';

import { seal, unseal } from '../crypto/seal.ts';

function convert(entity: Entity, record: AnyRecord, change: (value: string, place: string) => string): AnyRecord {
  const fields = RULES[entity].sealedFields?.filter((field) => typeof record[field] === 'string');
  if (!fields) return record;
  const changed = fields.map((field) => [
    field,
    change(record[field] as string, `${record.userId}/${record.id}/${field}`),
  ]);
  return { ...record, ...Object.fromEntries(changed) };
}

export function sealFields(key: Buffer, entity: Entity, record: AnyRecord): AnyRecord {
  return convert(entity, record, (value, place) => seal(key, place, Buffer.from(value)).toString('base64'));
}

export function unsealFields(key: Buffer, entity: Entity, record: AnyRecord): AnyRecord {
  return convert(entity, record, (value, place) => unseal(key, place, Buffer.from(value, 'base64')).toString());
}

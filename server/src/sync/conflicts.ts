import { type AnyRecord, type Change, RULES } from '@godwit/core/records';

const fileVersionOf = (record: AnyRecord): number => Number(record.fileVersion ?? 0);

/**
 * The record to write when a change meets the stored row, or nothing if the stored row stands.
 * The later edit wins. A document's file is settled apart, or a device that hadn't heard of a new one would destroy it.
 */
export function settleConflict({ entity, record }: Change, stored: AnyRecord | undefined): AnyRecord | undefined {
  if (!stored) return record;
  if (RULES[entity].deleteIsFinal && (stored.deletedAt || record.deletedAt))
    return stored.deletedAt ? undefined : record;

  const [later, earlier] = record.updatedAt > stored.updatedAt ? [record, stored] : [stored, record];
  if (fileVersionOf(earlier) > fileVersionOf(later)) {
    const { fileId, fileName, fileVersion } = { ...stored, ...earlier };
    return { ...later, fileId, fileName, fileVersion };
  }
  return later === record ? record : undefined;
}

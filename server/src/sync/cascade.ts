import { type AnyRecord, childrenOf, type Entity, goesWithParent, type Parent } from '@godwit/core/records';

import { TABLES } from './tables.ts';
import type { Writer } from './writer.ts';

/** A deleted record with none of its content. */
export function blanked(entity: Entity, { id, updatedAt, deletedAt, alsoDelete }: AnyRecord): AnyRecord {
  const nothing = Object.fromEntries(TABLES[entity].content.map((field) => [field, null]));
  return { ...nothing, id, updatedAt, deletedAt, ...(alsoDelete && { alsoDelete }) };
}

/** What becomes of a child whose parent is deleted. Its `updatedAt` stays, because no person changed it. */
export function orphaned(entity: Entity, child: AnyRecord, link: Parent, parent: AnyRecord): AnyRecord {
  if (!goesWithParent(link, child.id, parent)) return { ...child, [link.field]: null };
  return blanked(entity, { ...child, deletedAt: child.deletedAt ?? parent.deletedAt });
}

/** Deletes or unlinks the children of records that were just deleted, and their children in turn. */
export async function cascade(writer: Writer, entity: Entity, written: AnyRecord[]): Promise<void> {
  const deleted = new Map(written.filter((record) => record.deletedAt).map((record) => [record.id, record]));
  for (const { entity: childEntity, parent: link } of childrenOf(entity)) {
    const children: AnyRecord[] = await writer.find(childEntity, [...deleted.keys()], link.field);
    const changed = children.map((child) =>
      orphaned(childEntity, child, link, deleted.get(child[link.field] as string) as AnyRecord),
    );
    await cascade(writer, childEntity, await writer.store(childEntity, changed));
  }
}

// What screens see: the queue laid over the server's rows, with a delete's effects shown before the server has made them.
// A list is the same array until one of its records changes, so whatever is worked out from it can be kept.
import { type AnyRecord, type Entity, goesWithParent, type Records, RULES } from '../records/index.ts';
import type { Queue, Rows } from './state.ts';

type Table = ReadonlyMap<string, AnyRecord>;
type Layered = {
  inputs: unknown[];
  /** Each record's newest version, deleted or not. */
  latest: Table;
  /** Each deleted record, by id. One that went with its parent holds the parent's delete. */
  deleted: Table;
  list: AnyRecord[];
  unlinked: Table;
};

export type View = {
  list: <E extends Entity>(entity: E) => readonly Records[E][];
  find: <E extends Entity>(entity: E, id: string) => Records[E] | undefined;
  /** The version that an edit is made on top of, which may be a deleted one. */
  latest: (entity: Entity, id: string) => AnyRecord | undefined;
};

function isSameList(a: readonly unknown[], b: readonly unknown[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

function overlay(entity: Entity, rows: Table, queued: AnyRecord[]): Table {
  if (queued.length === 0) return rows;
  const latest = new Map(rows);
  for (const record of queued) {
    if (!(RULES[entity].deleteIsFinal && latest.get(record.id)?.deletedAt)) latest.set(record.id, record);
  }
  return latest;
}

function cascade(entity: Entity, latest: Table, parents: Layered | undefined): Omit<Layered, 'inputs'> {
  const { parent } = RULES[entity];
  const [deleted, unlinked] = [new Map<string, AnyRecord>(), new Map<string, AnyRecord>()];
  const list: AnyRecord[] = [];
  for (const record of latest.values()) {
    const parentsDelete = parent && parents?.deleted.get(record[parent.field] as string);
    if (record.deletedAt) deleted.set(record.id, record);
    else if (!parentsDelete) list.push(record);
    else if (goesWithParent(parent, record.id, parentsDelete)) deleted.set(record.id, parentsDelete);
    else {
      const alone = { ...record, [parent.field]: null };
      unlinked.set(record.id, alone);
      list.push(alone);
    }
  }
  return { latest, deleted, list, unlinked };
}

export function createView(getRows: () => Rows, getQueue: () => Queue): View {
  const kept = new Map<Entity, { rows: Rows; queue: Queue; layered: Layered }>();

  function layer(entity: Entity): Layered {
    const [rows, queue, last] = [getRows(), getQueue(), kept.get(entity)];
    if (last?.rows === rows && last.queue === queue) return last.layered;

    const parentEntity = RULES[entity].parent?.entity;
    const parents = parentEntity && layer(parentEntity);
    const queued = queue.filter((entry) => entry.entity === entity).map((entry) => entry.record);
    const inputs = [rows[entity], parents, ...queued];
    let layered = last?.layered;
    if (!layered || !isSameList(layered.inputs, inputs)) {
      const next = { inputs, ...cascade(entity, overlay(entity, rows[entity], queued), parents) };
      layered = layered && isSameList(layered.list, next.list) ? { ...next, list: layered.list } : next;
    }
    kept.set(entity, { rows, queue, layered });
    return layered;
  }

  return {
    list: <E extends Entity>(entity: E) => layer(entity).list as Records[E][],
    find<E extends Entity>(entity: E, id: string) {
      const { latest, deleted, unlinked } = layer(entity);
      return (deleted.has(id) ? undefined : (unlinked.get(id) ?? latest.get(id))) as Records[E] | undefined;
    },
    latest: (entity, id) => layer(entity).unlinked.get(id) ?? layer(entity).latest.get(id),
  };
}

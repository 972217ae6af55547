import {
  type AnyRecord,
  type Change,
  checkRecord,
  countAgainstLimit,
  type Entity,
  limitGroupOf,
  type Records,
  RefusedError,
  RULES,
} from '../records/index.ts';
import { stampAfter } from './protocol.ts';
import { nameOf } from './state.ts';
import type { View } from './view.ts';

/** A new record, or the fields to change in one. Setting `deletedAt` deletes it, and any later edit brings it back. */
export type Patch<E extends Entity> = Partial<Records[E]> & { id: string; alsoDelete?: string[] };
export type Edit = { [E in Entity]: { entity: E; record: Patch<E> } }[Entity];

/** The fields that differ from the record as its form opened, so that saving leaves alone what was changed elsewhere since. */
export function changedFrom<T extends object>(opened: object | undefined, fields: T): Partial<T> {
  const was = new Map(Object.entries(opened ?? {}));
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => was.get(name) !== value)) as Partial<T>;
}

function tally(view: View, entity: Entity): Map<string, number> {
  const tallies = new Map<string, number>();
  for (const record of RULES[entity].limit ? view.list(entity) : []) {
    const group = limitGroupOf(entity, record);
    if (group) tallies.set(group, (tallies.get(group) ?? 0) + 1);
  }
  return tallies;
}

/** Turns one save's edits, in order, into whole, checked and stamped records. Throws a RefusedError for one that can't be saved. */
export function changeMaker(view: View, now: number): (edit: Edit | Change) => Change {
  const made = new Map<string, AnyRecord>();
  const tallies: Partial<Record<Entity, Map<string, number>>> = {};
  return (edit) => {
    const { entity } = edit;
    const { noun, deleteIsFinal, serverFields } = RULES[entity];
    const before = made.get(nameOf(edit)) ?? view.latest(entity, edit.record.id);
    if (deleteIsFinal && before?.deletedAt && !edit.record.deletedAt) {
      throw new RefusedError({ code: 'deleted', message: `This ${noun} has been deleted.` });
    }
    const updatedAt = stampAfter(before?.updatedAt, now);
    const checked = checkRecord(entity, { ...before, deletedAt: null, ...edit.record, updatedAt });
    const record = deleteIsFinal && checked.deletedAt ? checked : { ...serverFields, ...before, ...checked };
    countAgainstLimit(entity, (tallies[entity] ??= tally(view, entity)), before, record);
    made.set(nameOf(edit), record);
    return { entity, record };
  };
}

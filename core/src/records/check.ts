import { z } from 'zod';

import { type AnyRecord, type Entity, limitGroupOf, RULES } from './entities.ts';
import { envelopeSchema, id } from './fields.ts';
import { checked, RefusedError } from './refusal.ts';

const MAX_ALSO_DELETED = 10_000;

const tripDeleteSchema = z.object({ alsoDelete: z.array(id).max(MAX_ALSO_DELETED).nullish() });

/**
 * The one check that a record passes on the device and again on the server.
 * Gives the record tidied and without the server's fields, or throws a RefusedError.
 */
export function checkRecord(entity: Entity, value: unknown): AnyRecord {
  const { schema, complete, deleteIsFinal } = RULES[entity];
  const envelope = checked(envelopeSchema, value);
  if (envelope.deletedAt) {
    if (entity === 'trips') return { ...envelope, ...checked(tripDeleteSchema, value) };
    // A record can always be deleted, whatever is wrong with the rest of it.
    if (deleteIsFinal || !schema.safeParse(value).success) return envelope;
  }
  const fields = checked(schema, value);
  return Object.assign(complete?.(fields) ?? fields, envelope);
}

/** Moves a record between the tallies of its entity's limit, and refuses it when its group is full. */
export function countAgainstLimit(
  entity: Entity,
  tallies: Map<string, number>,
  before: AnyRecord | undefined,
  after: AnyRecord,
): void {
  const { limit } = RULES[entity];
  const [left, joined] = [limitGroupOf(entity, before), limitGroupOf(entity, after)];
  if (!limit || left === joined) return;
  if (joined) {
    const count = tallies.get(joined) ?? 0;
    if (count >= limit.max) throw new RefusedError({ code: 'limit', message: limit.message });
    tallies.set(joined, count + 1);
  }
  if (left) tallies.set(left, (tallies.get(left) ?? 1) - 1);
}

// Decides what each change does to the stored row. `PUT /<entity>/:id` and `POST /sync` both come through here.
import {
  type AnyRecord,
  type Change,
  checkRecord,
  countAgainstLimit,
  ENTITIES,
  type Entity,
  limitGroupOf,
  parentIdOf,
  RefusedError,
  RULES,
} from '@godwit/core/records';

import { notFound } from '../http/errors.ts';
import { blanked, cascade, orphaned } from './cascade.ts';
import { settleConflict } from './conflicts.ts';
import { countGroups } from './tables.ts';
import type { Writer } from './writer.ts';

export type Unchecked = { entity?: unknown; record?: unknown };
/** The stored row, whether or not the change was newer, or the reason that the change was refused. */
export type Outcome = AnyRecord | RefusedError;

type Table = Map<string, AnyRecord>;

const keepsFile = (edited: AnyRecord, stored: AnyRecord | undefined): boolean =>
  edited.fileId === undefined || edited.fileId === stored?.fileId;

/** The server's own fields that follow from a person's edit. */
const FOLLOW_EDIT: Partial<Record<Entity, (edited: AnyRecord, stored: AnyRecord | undefined) => object | undefined>> = {
  items: () => ({ updatedBy: 'owner' }),
  photos: (edited, stored) => (keepsFile(edited, stored) ? undefined : RULES.photos.serverFields),
  documents: (edited, stored) => (keepsFile(edited, stored) ? undefined : RULES.documents.serverFields),
};

const byId = (records: AnyRecord[]): Table => new Map(records.map((record) => [record.id, record]));

function orRefusal<T>(work: () => T): T | RefusedError {
  try {
    return work();
  } catch (error) {
    if (error instanceof RefusedError) return error;
    throw error;
  }
}

function check(userId: string, unchecked: Unchecked): Change {
  const entity = ENTITIES.find((name) => name === unchecked.entity);
  if (!entity)
    throw new RefusedError({
      code: 'invalid',
      message: 'This server doesn’t know that kind of record.',
      field: 'entity',
    });
  const record = checkRecord(entity, unchecked.record);
  if (entity === 'users' && record.id !== userId) throw notFound();
  if (entity === 'users' && record.deletedAt) {
    throw new RefusedError({
      code: 'invalid',
      message: 'Use Delete account to remove your profile.',
      field: 'deletedAt',
    });
  }
  // Removing a file can't be undone, so it takes an explicit null.
  if ((unchecked.record as AnyRecord).fileId === undefined) delete record.fileId;
  return { entity, record };
}

function rowAfter({ entity, record }: Change, stored: AnyRecord | undefined, parents: Table): AnyRecord {
  const { deleteIsFinal, serverFields, parent: link } = RULES[entity];
  if (record.deletedAt && deleteIsFinal) return blanked(entity, record);

  const start = stored ?? { ...blanked(entity, record), ...serverFields };
  const row = { ...start, ...record, ...FOLLOW_EDIT[entity]?.(record, stored) };
  const parentId = parentIdOf({ entity, record });
  if (!link || !parentId) return row;

  const parent = parents.get(parentId);
  if (!parent && record.deletedAt) return { ...row, [link.field]: null };
  if (!parent)
    throw new RefusedError({
      code: 'invalid',
      message: `Its ${RULES[link.entity].noun} doesn’t exist.`,
      field: link.field,
    });
  // `alsoDelete` took only what was linked at the time, so a photo or document that arrives later is kept.
  return parent.deletedAt ? orphaned(entity, row, link, { ...parent, alsoDelete: null }) : row;
}

/** Applies changes to one entity with a fixed number of queries, however many there are. */
async function applyRun(writer: Writer, entity: Entity, changes: Change[], serverFields: object): Promise<Outcome[]> {
  const link = RULES[entity].parent;
  const rows = byId(
    await writer.find(
      entity,
      changes.map(({ record }) => record.id),
    ),
  );
  const parents = byId(
    link
      ? await writer.find(
          link.entity,
          changes.flatMap((change) => parentIdOf(change) ?? []),
        )
      : [],
  );
  const groups = changes.flatMap(({ record }) => limitGroupOf(entity, record) ?? []);
  const grows = changes.some(
    ({ record }) => limitGroupOf(entity, record) !== limitGroupOf(entity, rows.get(record.id)),
  );
  const tallies = await countGroups(writer.sql, entity, writer.userId, grows ? groups : []);

  const changed: Table = new Map();
  const refusals = changes.map((change) =>
    orRefusal(() => {
      const stored = rows.get(change.record.id);
      const record = settleConflict(change, stored);
      if (!record) return undefined;
      const row = { ...rowAfter({ entity, record }, stored, parents), ...serverFields };
      countAgainstLimit(entity, tallies, stored, row);
      rows.set(row.id, row);
      changed.set(row.id, row);
      return undefined;
    }),
  );

  const written = await writer.store(entity, [...changed.values()]);
  for (const row of written) rows.set(row.id, row);
  await cascade(writer, entity, written);
  return changes.map(({ record }, index) => refusals[index] ?? (rows.get(record.id) as AnyRecord));
}

/**
 * Applies changes in order, and gives each one's outcome. A refused change doesn't stop the others.
 * `serverFields` are set on every row that is written.
 */
export async function applyChanges(
  writer: Writer,
  unchecked: Unchecked[],
  serverFields: object = {},
): Promise<Outcome[]> {
  const checked = unchecked.map((change) => orRefusal(() => check(writer.userId, change)));
  const runs: Change[][] = [];
  for (const change of checked) {
    if (change instanceof RefusedError) continue;
    const run = runs.at(-1);
    if (run?.[0].entity === change.entity) run.push(change);
    else runs.push([change]);
  }

  const outcomes: Outcome[] = [];
  for (const run of runs) outcomes.push(...(await applyRun(writer, run[0].entity, run, serverFields)));
  return checked.map((change) => (change instanceof RefusedError ? change : (outcomes.shift() as Outcome)));
}

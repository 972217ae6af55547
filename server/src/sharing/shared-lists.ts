// A token opens one list's name and items, and nothing about its owner.
import { type Checklist, type Item, orderAtEnd, RefusedError, type SharedList } from '@godwit/core/records';
import { stampAfter } from '@godwit/core/sync';

import { randomToken } from '../crypto/tokens.ts';
import { firstRow } from '../db/pool.ts';
import { notFound } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { applyChanges } from '../sync/apply.ts';
import { writeAs, type Writer } from '../sync/writer.ts';

const TOKEN_BYTES = 24;
const TOKEN = /^[\w-]{32}$/;

type Found = { id: string; user_id: string; name: string; version: string };

const notShared = (): RefusedError =>
  new RefusedError({ code: 'not_shared', message: 'This list is no longer shared' }, 404);

/** Gives the list's token. Sharing twice gives the same one, and sharing after a revoke a new one. */
export function setSharing(
  services: Services,
  userId: string,
  id: string,
  shareEnabled: boolean,
): Promise<string | null> {
  return writeAs(services, userId, async ({ find, store }) => {
    const [checklist] = await find('checklists', [id]);
    if (!checklist || checklist.deletedAt) throw notFound('That checklist doesn’t exist.');
    if (checklist.shareEnabled === shareEnabled) return checklist.shareToken;
    const [stored] = await store('checklists', [
      { ...checklist, shareEnabled, shareToken: shareEnabled ? randomToken(TOKEN_BYTES) : null },
    ]);
    return stored.shareToken;
  });
}

export async function findByToken({ db }: Services, token: string): Promise<Found | undefined> {
  if (!TOKEN.test(token)) return undefined;
  return firstRow<Found>(db, {
    name: 'find-shared-list',
    text: `select c.id, c.user_id, c.name,
               (select md5(concat(c.synced_at, max(i.synced_at), count(*))) from items i where i.user_id = c.user_id and i.checklist_id = c.id) as version
             from checklists c where c.share_token = $1 and c.share_enabled`,
    values: [token],
  });
}

async function openByToken(services: Services, token: string): Promise<Found> {
  const found = await findByToken(services, token);
  if (!found) throw notShared();
  return found;
}

/** The list's version as an ETag, and the list itself unless the reader `has` that version. */
export async function readSharedList(
  services: Services,
  token: string,
  has?: string,
): Promise<{ version: string; list?: SharedList }> {
  const { id, user_id: userId, name, version: hash } = await openByToken(services, token);
  const version = `W/"${hash}"`;
  if (version === has) return { version };
  const { rows: items } = await services.db.query<SharedList['items'][number]>(
    'select id, text, category, checked from items where user_id = $1 and checklist_id = $2 and deleted_at is null order by "order", id',
    [userId, id],
  );
  return { version, list: { name, items } };
}

async function asVisitor(
  services: Services,
  token: string,
  work: (writer: Writer, checklist: Checklist) => Promise<Item>,
): Promise<Item> {
  const { id, user_id: userId } = await openByToken(services, token);
  return writeAs(services, userId, async (writer) => {
    // The link may have been revoked while this waited for the lock.
    const [checklist] = await writer.find('checklists', [id]);
    if (checklist.shareToken !== token) throw notShared();
    return work(writer, checklist);
  });
}

async function write(writer: Writer, item: Partial<Item>): Promise<Item> {
  const record = { ...item, updatedAt: stampAfter(item.updatedAt, Date.now()) };
  const [outcome] = await applyChanges(writer, [{ entity: 'items', record }], { updatedBy: 'web' });
  if (outcome instanceof RefusedError) throw outcome;
  return outcome as Item;
}

/** The page makes the id, so that an add whose reply was lost can be sent again. Adding a removed item puts it back. */
export function addItem(services: Services, token: string, added: Pick<Item, 'id' | 'text'>): Promise<Item> {
  return asVisitor(services, token, async (writer, { id: checklistId }) => {
    const [existing] = await writer.find('items', [added.id]);
    if (existing?.checklistId === checklistId)
      return existing.deletedAt ? write(writer, { ...existing, ...added, deletedAt: null }) : existing;
    if (existing) throw notFound('That item isn’t on this list.');
    return write(writer, {
      ...added,
      checklistId,
      order: orderAtEnd(await writer.find('items', [checklistId], 'checklistId')),
    });
  });
}

export function editItem(services: Services, token: string, id: string, change: Partial<Item>): Promise<Item> {
  return asVisitor(services, token, async (writer, checklist) => {
    const [item] = await writer.find('items', [id]);
    if (item?.checklistId !== checklist.id || (item.deletedAt && !change.deletedAt))
      throw notFound('That item isn’t on this list any more.');
    return write(writer, { ...item, ...change });
  });
}

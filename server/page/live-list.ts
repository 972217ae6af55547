// The list as this visitor sees it: the server's copy, with their own unsent changes laid over it.
import type { Refusal, SharedItem, SharedList } from '@godwit/core/records';

const POLL_MS = 3000;
const TIMEOUT_MS = 10_000;
const OFFLINE = 'Offline — changes will sync';

export type Change = { id: string } & (
  | ({ method: 'POST'; text: string } & Partial<SharedItem>)
  | { method: 'PATCH'; text?: string; checked?: boolean }
  | { method: 'DELETE' }
);

export type Watcher = {
  show: (list: SharedList) => void;
  /** Says why changes are waiting, or nothing once they flow again. */
  delayed: (reason: string) => void;
  refused: (change: Change, message: string) => void;
  revoked: () => void;
};

export type LiveList = { make: (change: Change) => void; hasUnsent: () => boolean };

type Reply = { body?: unknown; etag?: string | null; refusal?: Refusal };

/** The server's own request to slow down. */
class TooFast extends Error {}

function applied(items: SharedItem[], { method, ...fields }: Change): SharedItem[] {
  if (method === 'DELETE') return items.filter(({ id }) => id !== fields.id);
  if (method === 'PATCH') return items.map((item) => (item.id === fields.id ? { ...item, ...fields } : item));
  return items.some(({ id }) => id === fields.id)
    ? items
    : [...items, { text: '', category: null, checked: false, ...fields }];
}

/** Throws for anything that is worth trying again, which includes hotel Wi-Fi answering in the server's place. */
async function request(url: string, init: RequestInit): Promise<Reply> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.status === 204 || response.status === 304) return {};
  const body = (await response.json()) as { error?: Refusal };
  if (response.ok) return { body, etag: response.headers.get('etag') };
  if (!body.error || response.status >= 500) throw new Error(response.statusText);
  if (response.status === 429) throw new TooFast(body.error.message);
  return { refusal: body.error };
}

export function openLiveList(itemsUrl: string, watcher: Watcher): LiveList {
  const unsent: Change[] = [];
  let stored: SharedList | undefined;
  let etag = '';
  let [busy, revoked] = [false, false];

  const show = (): void => stored && watcher.show({ name: stored.name, items: unsent.reduce(applied, stored.items) });

  async function send(change: Change): Promise<Refusal | undefined> {
    const { method, ...fields } = change;
    const url = method === 'POST' ? itemsUrl : `${itemsUrl}/${change.id}`;
    const { refusal } = await request(url, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(fields),
    });
    unsent.shift();
    if (refusal) watcher.refused(change, refusal.message);
    else if (stored) stored.items = applied(stored.items, change);
    etag = '';
    return refusal;
  }

  async function poll(): Promise<Refusal | undefined> {
    const reply = await request(itemsUrl, { headers: etag ? { 'if-none-match': etag } : {} });
    if (reply.body) [stored, etag] = [reply.body as SharedList, reply.etag ?? ''];
    return reply.refusal;
  }

  // One request at a time, so that a slow poll can never undo a change that was sent after it.
  async function catchUp(): Promise<void> {
    if (busy || revoked) return;
    busy = true;
    try {
      do {
        revoked = (await (unsent.length > 0 ? send(unsent[0]) : poll()))?.code === 'not_shared';
        if (revoked) return watcher.revoked();
        watcher.delayed('');
        show();
      } while (unsent.length > 0);
    } catch (error) {
      watcher.delayed(error instanceof TooFast ? error.message : OFFLINE);
    } finally {
      busy = false;
    }
  }

  const wake = (): unknown => (!document.hidden || unsent.length > 0) && catchUp();
  setInterval(wake, POLL_MS);
  document.addEventListener('visibilitychange', wake);
  window.addEventListener('online', wake);
  void catchUp();

  return {
    hasUnsent: () => unsent.length > 0 && !revoked,
    make(change) {
      unsent.push(change);
      show();
      void catchUp();
    },
  };
}

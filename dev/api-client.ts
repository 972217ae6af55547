import { randomUUID } from 'node:crypto';

import { type AnyRecord, type Entity, LIMITS } from '@godwit/core/records';
import { pageSchema, resultsSchema } from '@godwit/core/sync';

/** One signed-in person's calls over HTTP, for seeding and for tests. */
export type ApiClient = {
  /** Any call. A body is sent as JSON unless it is FormData. */
  call: (method: string, path: string, body?: unknown) => Promise<Response>;
  /** Saves records, filling in their ids and stamps, and gives them back as stored. Throws if one is refused. */
  save: (entity: Entity, ...records: object[]) => Promise<AnyRecord[]>;
  /** The living records of an entity. */
  list: (entity: Entity) => Promise<AnyRecord[]>;
};

export function apiClient(url: string, accessToken?: string): ApiClient {
  const call: ApiClient['call'] = (method, path, body) => {
    const asJson = body !== undefined && !(body instanceof FormData);
    const headers = {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(asJson && { 'content-type': 'application/json' }),
    };
    return fetch(url + path, { method, headers, body: asJson ? JSON.stringify(body) : (body as FormData | undefined) });
  };
  return {
    call,
    async save(entity, ...records) {
      const stored: AnyRecord[] = [];
      for (let start = 0; start < records.length; start += LIMITS.changesPerPush) {
        const batch = records.slice(start, start + LIMITS.changesPerPush);
        const changes = batch.map((fields) => ({
          entity,
          record: { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields },
        }));
        for (const result of resultsSchema.parse(await (await call('POST', '/sync', { changes })).json()).results) {
          if ('error' in result) throw new Error(`${result.error.message} ${JSON.stringify(records[stored.length])}`);
          stored.push(result.record);
        }
      }
      return stored;
    },
    async list(entity) {
      const records = new Map<string, AnyRecord>();
      for (let [since, more] = ['', true]; more;) {
        const page = pageSchema.parse(await (await call('GET', `/sync?since=${since}`)).json());
        for (const change of page.changes) if (change.entity === entity) records.set(change.record.id, change.record);
        [since, more] = [page.cursor, page.hasMore];
      }
      return [...records.values()].filter(({ deletedAt }) => !deletedAt);
    },
  };
}

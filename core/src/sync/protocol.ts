// What travels between a device and the server. A device checks every reply, since hotel Wi-Fi answers in the server's place.
import { z } from 'zod';

import { type AnyRecord, type Change, refusalSchema } from '../records/index.ts';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

// Only the envelope is checked, so that fields from a newer server are kept as they came.
const storedRecord = z.custom<AnyRecord>((value) => {
  const record = value as Partial<AnyRecord> | null | undefined;
  return [record?.id, record?.updatedAt, record?.syncedAt].every((field) => typeof field === 'string');
});

export const pageSchema = z.object({
  changes: z.array(z.object({ entity: z.string(), record: storedRecord })),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.iso.datetime(),
  /** Changes when the server is restored from a backup. */
  epoch: z.string(),
});

export const resultsSchema = z.object({
  results: z.array(z.union([z.object({ record: storedRecord }), z.object({ error: refusalSchema })])),
});

export type Page = z.output<typeof pageSchema>;
export type Result = z.output<typeof resultsSchema>['results'][number];

/** Each resolves to the reply's body. A RefusedError is final; any other error is tried again later. */
export type Transport = {
  push: (changes: Change[]) => Promise<unknown>;
  pull: (since: string | undefined) => Promise<unknown>;
};

/** An edit's `updatedAt`: now, but always later than the version it was made on. */
export function stampAfter(previous: string | undefined, now: number): string {
  return new Date(Math.max(now, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

/** From 1 s, doubling to 60 s, less up to a quarter so that devices don't all come back at once. */
export function retryDelay(earlierFailures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, LONGEST_RETRY_MS) * (1 - Math.random() / 4);
}

import { ENTITIES, envelopeSchema, idSchema, LIMITS, RefusedError, refusalSchema, RULES } from '@godwit/core/records';
import { pageSchema } from '@godwit/core/sync';
import { z } from 'zod';

import { sessionOf } from '../auth/guard.ts';
import type { Routes } from '../http/routes.ts';
import { applyChanges } from './apply.ts';
import { PAGE_ROWS, pullPage } from './pull.ts';
import { writeAs } from './writer.ts';

const PUSH_BYTES = 12 * 1024 * 1024;
const THE_BEGINNING = new Date(0).toISOString();

const pullQuery = z.object({
  since: z
    .union([z.literal(''), envelopeSchema.shape.updatedAt], 'Send the cursor of the last pull, or nothing.')
    .optional(),
  limit: z.coerce.number().int().min(1).max(PAGE_ROWS).default(PAGE_ROWS),
});

// Each record is checked on its own, so that one bad record doesn't hold up the rest.
const pushBody = z.object({
  changes: z
    .array(z.looseObject({}))
    .max(LIMITS.changesPerPush, `Send up to ${LIMITS.changesPerPush} changes at once.`),
});

const anyRecord = envelopeSchema.extend({ updatedAt: z.iso.datetime(), deletedAt: z.iso.datetime().nullish() }).loose();
const changes = z.array(z.object({ entity: z.enum(ENTITIES), record: anyRecord }));
const results = z.array(z.union([z.object({ record: anyRecord }), z.object({ error: refusalSchema })]));

const pull = {
  summary: 'Pull the changes since a cursor',
  querystring: pullQuery,
  described: { response: { 200: pageSchema.extend({ changes }) } },
};

const push = {
  summary: 'Write many records, in order',
  body: pushBody,
  described: { body: z.object({ changes }), response: { 200: z.object({ results }) } },
};

export const syncRoutes: Routes = async (app, services) => {
  // Every open device asks twice a minute, so only a failure is worth a line in the log.
  app.get('/sync', { schema: pull, logLevel: 'warn' }, async (request, reply) => {
    const { since, limit } = request.query;
    return reply
      .type('application/json')
      .send(await pullPage(services, sessionOf(request), since || THE_BEGINNING, limit));
  });

  app.post('/sync', { bodyLimit: PUSH_BYTES, schema: push }, async (request) => {
    const outcomes = await writeAs(services, sessionOf(request).userId, (writer) =>
      applyChanges(writer, request.body.changes),
    );
    return {
      results: outcomes.map((outcome) =>
        outcome instanceof RefusedError ? { error: outcome.refusal } : { record: outcome },
      ),
    };
  });

  for (const entity of ENTITIES) {
    const schema = {
      summary: `Write one of your ${entity}`,
      params: z.object({ id: idSchema }),
      body: z.looseObject({ id: idSchema.optional() }),
      described: {
        body: z.object({ ...envelopeSchema.omit({ id: true }).shape, ...RULES[entity].schema.shape }),
        response: { 200: anyRecord },
      },
    };
    app.put(`/${entity}/:id`, { schema }, async (request) => {
      const { id } = request.params;
      if ((request.body.id ?? id) !== id) {
        throw new RefusedError({
          code: 'invalid',
          message: 'The record’s id differs from the one in the address.',
          field: 'id',
        });
      }
      const change = { entity, record: { ...request.body, id } };
      const [outcome] = await writeAs(services, sessionOf(request).userId, (writer) => applyChanges(writer, [change]));
      if (outcome instanceof RefusedError) throw outcome;
      return outcome;
    });
  }
};

// What anyone with a link may do. They have no account, so they are limited by their network.
import rateLimit from '@fastify/rate-limit';
import { idSchema, sharedItemSchema, sharedListSchema, webAddSchema, webEditSchema } from '@godwit/core/records';
import { z } from 'zod';

import { networkOf, spend } from '../auth/counters.ts';
import { rateLimited } from '../http/errors.ts';
import type { Routes } from '../http/routes.ts';
import { LIST_PAGE, PAGE_HEADERS, REVOKED_PAGE } from './page.ts';
import { addItem, editItem, findByToken, readSharedList } from './shared-lists.ts';

const TOO_FAST = 'That’s too many requests from your network. Wait a minute and try again.';

const list = z.object({ token: z.string() });
const item = list.extend({ id: idSchema });

export const visitorReads: Routes = async (app, services) => {
  // Counted in each process. This limit only sheds load, and a write to PostgreSQL for every poll would add to it.
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    max: services.limits.SHARED_READS_PER_IP_MINUTE,
    keyGenerator: networkOf,
    errorResponseBuilder: () => rateLimited(TOO_FAST),
  });

  app.get(
    '/s/:token',
    { schema: { summary: 'The page of a shared list', params: list } },
    async ({ params }, reply) => {
      const shared = await findByToken(services, params.token);
      return reply
        .headers(PAGE_HEADERS)
        .status(shared ? 200 : 404)
        .send(shared ? LIST_PAGE : REVOKED_PAGE);
    },
  );

  app.get(
    '/s/:token/items',
    {
      logLevel: 'warn',
      schema: { summary: 'Read a shared list', params: list, response: { 200: sharedListSchema, 304: z.undefined() } },
    },
    async (request, reply) => {
      const { version, list: changed } = await readSharedList(
        services,
        request.params.token,
        request.headers['if-none-match'],
      );
      return reply
        .header('etag', version)
        .status(changed ? 200 : 304)
        .send(changed);
    },
  );
};

export const visitorWrites: Routes = async (app, services) => {
  const max = services.limits.SHARED_WRITES_PER_IP_MINUTE;
  app.addHook('onRequest', (request) =>
    spend(services, [{ of: ['shared write', networkOf(request)], max, per: 'minute' }], TOO_FAST),
  );

  app.post(
    '/s/:token/items',
    {
      schema: {
        summary: 'Add to a shared list',
        params: list,
        body: webAddSchema,
        response: { 200: sharedItemSchema },
      },
    },
    ({ params, body }) => addItem(services, params.token, body),
  );

  app.patch(
    '/s/:token/items/:id',
    {
      schema: {
        summary: 'Tick or rename a shared item',
        params: item,
        body: webEditSchema,
        response: { 200: sharedItemSchema },
      },
    },
    ({ params, body }) => editItem(services, params.token, params.id, body),
  );

  app.delete(
    '/s/:token/items/:id',
    { schema: { summary: 'Remove a shared item', params: item } },
    async ({ params }, reply) => {
      await editItem(services, params.token, params.id, { deletedAt: new Date().toISOString() });
      return reply.status(204).send();
    },
  );
};

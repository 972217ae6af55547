import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import {
  idSchema,
  RefusedError,
  sharedItemSchema,
  sharedListSchema,
  shareLinkSchema,
  webAddSchema,
  webEditSchema,
} from '@godwit/core/records';
import { z } from 'zod';

import { sessionOf, signedInOnly } from '../auth/guard.ts';
import { SHARED_PAGE_DIR } from '../folders.ts';
import type { Routes } from '../http/routes.ts';
import { ASSETS_PATH, LIST_PAGE, PAGE_HEADERS, REVOKED_PAGE } from './page.ts';
import { addItem, editItem, findByToken, readSharedList, setSharing } from './shared-lists.ts';

const TOO_FAST = {
  code: 'rate_limited',
  message: 'That’s too many requests from your network. Wait a minute and try again.',
};

const list = z.object({ token: z.string() });
const item = list.extend({ id: idSchema });

const ownerRoutes: Routes = async (app, services) => {
  signedInOnly(app, services);
  const params = z.object({ id: idSchema });

  app.post(
    '/checklists/:id/share',
    { schema: { summary: 'Share a checklist', params, response: { 200: shareLinkSchema } } },
    async (request) => {
      const token = (await setSharing(services, sessionOf(request).userId, request.params.id, true)) as string;
      return { token, url: new URL(`/s/${token}`, services.publicUrl).href };
    },
  );

  app.delete(
    '/checklists/:id/share',
    { schema: { summary: 'Stop sharing a checklist', params } },
    async (request, reply) => {
      await setSharing(services, sessionOf(request).userId, request.params.id, false);
      return reply.status(204).send();
    },
  );
};

const visitorRoutes: Routes = async (app, services) => {
  const { SHARED_READS_PER_IP_MINUTE: reads, SHARED_WRITES_PER_IP_MINUTE: writes } = services.limits;
  const isRead = ({ method }: { method: string }): boolean => method === 'GET' || method === 'HEAD';
  // Counted in each process. These limits only shed load, and a write to PostgreSQL for every poll would add to it.
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    max: (request) => (isRead(request) ? reads : writes),
    keyGenerator: (request) => `${isRead(request)} ${request.ip}`,
    errorResponseBuilder: () => new RefusedError(TOO_FAST, 429),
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

export const sharingRoutes: Routes = async (app, services) => {
  await app.register(ownerRoutes, services);
  await app.register(visitorRoutes, services);
  await app.register(fastifyStatic, {
    root: SHARED_PAGE_DIR,
    prefix: ASSETS_PATH,
    decorateReply: false,
    suppressWarning: true,
  });
};

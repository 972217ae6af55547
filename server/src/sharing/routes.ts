import fastifyStatic from '@fastify/static';
import { idSchema, shareLinkSchema } from '@godwit/core/records';
import { z } from 'zod';

import { sessionOf, signedInOnly } from '../auth/guard.ts';
import { SHARED_PAGE_DIR } from '../folders.ts';
import type { Routes } from '../http/routes.ts';
import { ASSETS_PATH } from './page.ts';
import { setSharing } from './shared-lists.ts';
import { visitorReads, visitorWrites } from './visitor-routes.ts';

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

export const sharingRoutes: Routes = async (app, services) => {
  await app.register(ownerRoutes, services);
  await app.register(visitorReads, services);
  await app.register(visitorWrites, services);
  await app.register(fastifyStatic, {
    root: SHARED_PAGE_DIR,
    prefix: ASSETS_PATH,
    decorateReply: false,
    suppressWarning: true,
  });
};

import { MB } from '@godwit/core/files';
import { accountSummarySchema, FRESH_SIGN_IN_MS, RefusedError, SIGN_IN_AGAIN } from '@godwit/core/records';

import { sessionOf } from '../auth/guard.ts';
import { countOtherSessions, endOtherSessions } from '../auth/sessions.ts';
import { providersOf } from '../auth/social.ts';
import type { Routes } from '../http/routes.ts';
import { bytesUsed } from '../media/ledger.ts';
import { archiveOf } from './archive.ts';
import { deleteAccount } from './delete.ts';

export const accountRoutes: Routes = async (app, services) => {
  app.get(
    '/account/summary',
    { schema: { summary: 'See the storage used and the other devices', response: { 200: accountSummarySchema } } },
    async (request) => {
      const session = sessionOf(request);
      return {
        storageBytes: await bytesUsed(services.db, session.userId),
        storageLimitBytes: services.limits.STORAGE_MB_PER_ACCOUNT * MB,
        otherDevices: await countOtherSessions(services, session),
        providers: await providersOf(services, session.userId),
      };
    },
  );

  app.get('/account/archive', { schema: { summary: 'Download everything as a zip' } }, async (request, reply) => {
    const zip = await archiveOf(services, sessionOf(request));
    return reply.type('application/zip').header('content-disposition', 'attachment; filename="godwit.zip"').send(zip);
  });

  app.delete('/account/other-sessions', { schema: { summary: 'Sign out other devices' } }, async (request, reply) => {
    await endOtherSessions(services, sessionOf(request));
    return reply.status(204).send();
  });

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and all that it holds' } },
    async (request, reply) => {
      const { userId, signedInAt } = sessionOf(request);
      if (Date.now() - signedInAt.getTime() > FRESH_SIGN_IN_MS) {
        throw new RefusedError({ code: SIGN_IN_AGAIN, message: 'Sign in again to delete your account.' }, 403);
      }
      await deleteAccount(services, userId);
      return reply.status(204).send();
    },
  );
};

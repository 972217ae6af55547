import { z } from 'zod';

import type { Routes } from './routes.ts';

export const healthRoutes: Routes = async (app, { db }) => {
  const schema = { summary: 'Check that the database answers', response: { 200: z.object({ ok: z.literal(true) }) } };
  app.get('/health', { schema }, async () => {
    await db.query('select 1');
    return { ok: true as const };
  });
};

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Services } from '../services.ts';

/** A feature's routes, with their requests typed from zod schemas. */
export type Routes = FastifyPluginAsyncZod<Services>;

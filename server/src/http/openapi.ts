import swagger from '@fastify/swagger';
import { refusalSchema } from '@godwit/core/records';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Services } from '../services.ts';

/** For a route that checks or writes its body itself: the schemas to describe it by. Fastify doesn't apply them. */
type Described = FastifySchema & { described?: FastifySchema };

const REFUSED = { '4xx': z.object({ error: refusalSchema }).describe('A refusal') };
const SUCCEEDED = { '2xx': z.unknown().describe('Success') };

/** Serves a description of every route that is added after this, made from the routes' own schemas. */
export async function describeRoutes(app: FastifyInstance, { publicUrl }: Services): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Godwit', version: '1.1.0' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { described, ...applied } = (route.schema ?? {}) as Described;
      const schema = { ...applied, ...described };
      return jsonSchemaTransform({
        ...route,
        schema: { ...schema, response: { ...(schema.response ?? SUCCEEDED), ...REFUSED } },
      });
    },
  });
  app.get('/openapi.json', { schema: { summary: 'Get this description' } }, async () => app.swagger());
}

import type { FastifyServerOptions } from 'fastify';

import type { Services } from '../services.ts';

export function loggerOptions({ log }: Services): FastifyServerOptions['logger'] {
  if (!log) return false;
  return {
    ...log,
    serializers: {
      // The route's pattern and not its address, which can hold a share token.
      req: (request) => ({ method: request.method, url: request.routeOptions.url, remoteAddress: request.ip }),
      // PostgreSQL's errors carry the failing row in `detail`, so only these parts are kept.
      err: ({ name, message, code, stack }) => ({ type: name, message, code, stack: stack ?? '' }),
    },
  };
}

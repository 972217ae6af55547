// Every refusal leaves as { error: { code, message, field? } }, with a message that can be shown to a person.
import { RefusedError, refusalFrom } from '@godwit/core/records';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

export function notFound(message = 'There’s nothing here.'): RefusedError {
  return new RefusedError({ code: 'not_found', message }, 404);
}

export function signedOut(): RefusedError {
  return new RefusedError({ code: 'signed_out', message: 'Sign in again to carry on.' }, 401);
}

export function malformed(message: string): RefusedError {
  return new RefusedError({ code: 'bad_request', message });
}

export function rateLimited(message: string): RefusedError {
  return new RefusedError({ code: 'rate_limited', message }, 429);
}

/** Something that the server relies on has failed. `cause` is logged, and never sent. */
export function unavailable(code: string, message: string, cause: unknown): RefusedError {
  return Object.assign(new RefusedError({ code, message }, 503), { cause });
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const result = schema.safeParse(data);
    return result.success ? { value: result.data } : { error: new RefusedError(refusalFrom(result.error)) };
  };

function asRefusal(error: FastifyError | Error): RefusedError {
  if (error instanceof RefusedError) return error;
  const status = ('statusCode' in error && error.statusCode) || 500;
  if (status === 413)
    return new RefusedError({ code: 'too_large', message: 'That’s too much to send at once.' }, status);
  if (status < 500) return new RefusedError({ code: 'bad_request', message: error.message }, status);
  return new RefusedError(
    { code: 'server_error', message: 'Something went wrong on our side. Try again in a moment.' },
    500,
  );
}

export function answerError(error: FastifyError | Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, refusal } = asRefusal(error);
  if (status >= 500) request.log.error({ err: error.cause ?? error }, 'request failed');
  void reply
    .status(status)
    .type('application/json')
    .send(JSON.stringify({ error: refusal }));
}

/** Many HTTP clients name a JSON body on every call, including those that have none. */
export function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

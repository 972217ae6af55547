import multipart, { type MultipartFile } from '@fastify/multipart';
import { checkFileSize, FILE_TYPES } from '@godwit/core/files';
import { LIMITS, RefusedError, refusalFrom } from '@godwit/core/records';
import { z } from 'zod';

import { sessionOf } from '../auth/guard.ts';
import { malformed, notFound } from '../http/errors.ts';
import type { Routes } from '../http/routes.ts';
import { findFile } from './ledger.ts';
import { openFile } from './open-file.ts';
import { receiveFile, uploadSchema } from './receive.ts';

const FORM_BYTES = 64 * 1024;
const PATH = /^[\w-]+\/[\w-]+$/;

function fieldsBefore({ fields }: MultipartFile): z.output<typeof uploadSchema> {
  const values = Object.entries(fields).map(([name, part]) => [name, part && 'value' in part ? part.value : undefined]);
  const result = uploadSchema.safeParse(Object.fromEntries(values));
  if (!result.success) throw new RefusedError(refusalFrom(result.error));
  return result.data;
}

export const mediaRoutes: Routes = async (app, services) => {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 100 },
    throwFileSizeLimit: false,
  });

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a photo’s or a document’s file',
        consumes: ['multipart/form-data'],
        described: { body: z.object({ ...uploadSchema.shape, file: z.file() }) },
        response: { 200: z.object({ path: z.string() }) },
      },
    },
    async (request) => {
      const declared = Number(request.headers['content-length']);
      if (declared > LIMITS.fileBytes + FORM_BYTES) checkFileSize(declared);
      const part = await request.file().catch(() => undefined);
      if (!part) throw malformed('Send a multipart form that ends with the file.');
      try {
        return { path: await receiveFile(services, sessionOf(request), fieldsBefore(part), part) };
      } finally {
        // Many clients read no answer until all that they are sending has been taken.
        request.raw.unpipe().resume();
      }
    },
  );

  app.get(
    '/media/:owner/:name',
    { schema: { summary: 'Fetch one of your files', params: z.object({ owner: z.string(), name: z.string() }) } },
    async (request, reply) => {
      const { userId, wrappedKey } = sessionOf(request);
      const path = `${request.params.owner}/${request.params.name}`;
      const file = PATH.test(path) && (await findFile(services.db, userId, path));
      if (!file) throw notFound();
      const contents = await openFile(services.media, services.keyring.unwrap(userId, wrappedKey), path);
      return reply
        .type(file.mime)
        .header('content-length', file.bytes)
        .header('content-disposition', `attachment; filename="file.${FILE_TYPES[file.mime].extension}"`)
        .send(contents);
    },
  );
};

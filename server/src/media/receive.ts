// An upload is sealed as it arrives, so no plain byte reaches the disk and no file is ever whole in memory.
import type { MultipartFile } from '@fastify/multipart';
import {
  checkFileSize,
  checkFileType,
  FILE_ENTITIES,
  FILE_KINDS,
  formatBytes,
  MB,
  PATH_FIELDS,
} from '@godwit/core/files';
import { type AnyRecord, idSchema, RefusedError, RULES } from '@godwit/core/records';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';

import type { Session } from '../auth/sessions.ts';
import { sealStream } from '../crypto/seal.ts';
import { malformed, notFound, unavailable } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { writeAs } from '../sync/writer.ts';
import { bytesUsed, enterFile, type StoredFile } from './ledger.ts';
import type { StagedFile } from './store.ts';

// A PNG is told from an animated one only after its colour profile, which can be long.
const SNIFFED_BYTES = MB;

export const uploadSchema = z
  .object({
    entity: z.enum(FILE_ENTITIES, 'Send entity, as photos or documents, before the file.'),
    recordId: idSchema,
    fileId: idSchema,
    kind: z.enum(FILE_KINDS, 'A file’s kind is file or thumb.'),
    /** Refuses the file if the record names none, so that a late upload can't bring back one that was removed. */
    onlyIfNamed: z.stringbool().default(false),
  })
  .refine(({ entity, kind }) => kind in PATH_FIELDS[entity], { path: ['kind'], error: 'Only photos have thumbnails.' });

type Upload = z.output<typeof uploadSchema>;

const cannotStore = (cause: unknown): Promise<never> =>
  Promise.reject(
    cause instanceof RefusedError
      ? cause
      : unavailable('storage_failed', 'The server can’t store files just now. Godwit will keep trying.', cause),
  );

/** Passes a file on, and fills in `found`. It throws at the end if the file can't be kept. */
async function* inspected({ file, filename }: MultipartFile, found: Partial<StoredFile>): AsyncGenerator<Buffer> {
  const start: Buffer[] = [];
  let bytes = 0;
  try {
    for await (const chunk of file as AsyncIterable<Buffer>) {
      if (bytes < SNIFFED_BYTES) start.push(chunk);
      bytes += chunk.length;
      yield chunk;
    }
  } catch {
    throw malformed('The upload was cut short.');
  }
  // The parser stops at the limit without an error.
  checkFileSize(file.truncated ? Infinity : bytes);
  const type = await fileTypeFromBuffer(Buffer.concat(start)).catch(() => undefined);
  Object.assign(found, { bytes, mime: checkFileType(type?.mime, filename) });
}

function withFile(record: AnyRecord | undefined, upload: Upload, { path, mime }: StoredFile): AnyRecord {
  const { entity, fileId, kind, onlyIfNamed } = upload;
  const { noun } = RULES[entity];
  if (!record || record.deletedAt) throw notFound(`That ${noun} doesn’t exist.`);
  if (record.fileId !== fileId && (record.fileId || onlyIfNamed)) {
    throw new RefusedError(
      { code: 'replaced', message: `That isn’t this ${noun}’s file any more.`, field: 'fileId' },
      409,
    );
  }
  const changed: AnyRecord = { ...record, fileId, [PATH_FIELDS[entity][kind] as string]: path };
  if (entity === 'documents') return { ...changed, fileMime: mime };
  if (!mime.startsWith('image/')) {
    throw new RefusedError({ code: 'file_type', message: 'A photo must be a JPEG, PNG or WebP.', field: 'file' }, 415);
  }
  return { ...changed, uploadState: changed.storagePath && changed.thumbPath ? 'done' : 'pending' };
}

function attach(
  services: Services,
  userId: string,
  upload: Upload,
  file: StoredFile,
  staged: StagedFile,
): Promise<void> {
  return writeAs(services, userId, async ({ sql, find, store }) => {
    const [stored] = await find(upload.entity, [upload.recordId]);
    const record = withFile(stored, upload, file);
    await enterFile(sql, upload.entity, record, file);
    const allowed = services.limits.STORAGE_MB_PER_ACCOUNT * MB;
    if ((await bytesUsed(sql, userId)) > allowed) {
      const message = `An account holds up to ${formatBytes(allowed)} of files. Delete some photos or documents to make room.`;
      throw new RefusedError({ code: 'limit', message }, 413);
    }
    await staged.keepAs(file.path).catch(cannotStore);
    await store(upload.entity, [record]);
  });
}

/** Stores a record's file and gives its path. Sending the same file again replaces it. */
export async function receiveFile(
  services: Services,
  { userId, wrappedKey }: Session,
  upload: Upload,
  contents: MultipartFile,
): Promise<string> {
  const path = `${userId}/${[upload.entity, upload.recordId, upload.fileId, upload.kind].join('_')}`;
  const file: Partial<StoredFile> = { path };
  const sealed = sealStream(services.keyring.unwrap(userId, wrappedKey), path, inspected(contents, file));
  const staged = await services.media.stage(sealed).catch(cannotStore);
  await attach(services, userId, upload, file as StoredFile, staged).finally(staged.discard);
  return path;
}

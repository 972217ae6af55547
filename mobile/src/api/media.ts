import { type Bytes, checkFileType, type FileRef, mimeOf, type Watch } from '@godwit/core/files';
import type { AxiosInstance } from 'axios';

import { plainCopies } from '@/device/plain-copies';

import { notOurServer, refusalIn } from './errors';
import { WORTH_RETRYING } from './transport';

// On Android a timeout covers the whole call, and would end a slow transfer that is still moving.
const NO_TIMEOUT = 0;
const UNWATCHED_TIMEOUT_MS = 120_000;

function throwReason(error: unknown): never {
  const refused = refusalIn(error);
  throw refused && !WORTH_RETRYING.includes(refused.status) ? refused : error;
}

export async function sendFile(api: AxiosInstance, file: FileRef, bytes: Bytes, watch: Watch): Promise<void> {
  const copy = plainCopies.make(bytes, checkFileType(mimeOf(bytes)));
  const form = new FormData();
  for (const field of ['entity', 'recordId', 'fileId', 'kind'] as const) form.append(field, file[field]);
  form.append('onlyIfNamed', 'true');
  form.append('file', copy.formPart);
  const { data } = await api
    .post<{ path?: unknown } | null>('/media', form, {
      timeout: NO_TIMEOUT,
      signal: watch.signal,
      onUploadProgress: ({ loaded }) => watch.onProgress(Math.min(1, loaded / bytes.length)),
    })
    .catch(throwReason)
    .finally(copy.discard);
  if (typeof data?.path !== 'string') throw notOurServer();
}

export async function fetchFile(api: AxiosInstance, path: string, watch?: Partial<Watch>): Promise<Bytes> {
  const { data } = await api
    .get<ArrayBuffer>(`/media/${path}`, {
      timeout: watch?.onProgress ? NO_TIMEOUT : UNWATCHED_TIMEOUT_MS,
      signal: watch?.signal,
      responseType: 'arraybuffer',
      transformResponse: (body: ArrayBuffer, headers) =>
        String(headers['content-type']).includes('json') ? JSON.parse(new TextDecoder().decode(body)) : body,
      onDownloadProgress: ({ progress = 0 }) => watch?.onProgress?.(progress),
    })
    .catch(throwReason);
  const bytes = new Uint8Array(data);
  if (!mimeOf(bytes)) throw notOurServer();
  return bytes;
}

import type { FileEntity, FileKind } from '@godwit/core/files';
import type { AnyRecord } from '@godwit/core/records';

import type { ApiClient } from './api-client.ts';

export function uploadForm(
  entity: FileEntity,
  record: AnyRecord,
  bytes: Uint8Array,
  kind: FileKind = 'file',
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({ entity, recordId: record.id, fileId: record.fileId, kind })) {
    form.append(name, String(value));
  }
  form.append('file', new Blob([bytes as Uint8Array<ArrayBuffer>]));
  return form;
}

/** Uploads the file of a record that was saved with a `fileId`, and gives its path. Throws if it is refused. */
export async function uploadFile(api: ApiClient, ...file: Parameters<typeof uploadForm>): Promise<string> {
  const response = await api.call('POST', '/media', uploadForm(...file));
  if (!response.ok) throw new Error(`The upload was refused: ${await response.text()}`);
  return ((await response.json()) as { path: string }).path;
}

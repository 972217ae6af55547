import type { Fields } from '../records/index.ts';

export const FILE_ENTITIES = ['documents', 'photos'] as const;
export type FileEntity = (typeof FILE_ENTITIES)[number];

export const FILE_KINDS = ['thumb', 'file'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** The field in which the server records each file's path, once it has the file. */
export const PATH_FIELDS: Record<FileEntity, Partial<Record<FileKind, string>>> = {
  documents: { file: 'filePath' },
  photos: { thumb: 'thumbPath', file: 'storagePath' },
};

/** A photo or a document. */
export type FileOwner = { id: string; fileId: string | null };

export type FileRef = {
  entity: FileEntity;
  recordId: string;
  fileId: string;
  kind: FileKind;
  /** What a device keeps it under. */
  name: string;
  /** Where the server has it, if it does. */
  path: string | null;
};

/** The files that a record names. `stored` is the server's version of it, whose paths count only for the same file. */
export function filesOf(entity: FileEntity, { id, fileId }: FileOwner, stored?: Fields): FileRef[] {
  if (!fileId) return [];
  return Object.entries(PATH_FIELDS[entity]).map(([kind, field]) => ({
    entity,
    recordId: id,
    fileId,
    kind: kind as FileKind,
    name: `${entity}-${fileId}-${kind}`,
    path: stored?.fileId === fileId ? (stored[field] as string | null) : null,
  }));
}

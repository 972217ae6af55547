/** A file that has been written in full, and can't be read until it is given its path. */
export type StagedFile = { keepAs: (path: string) => Promise<void>; discard: () => Promise<void> };

/** Where files are kept. It sees only sealed bytes. A path is `<user id>/<name>`. */
export type MediaStore = {
  /** If `chunks` throws, nothing is left behind. */
  stage: (chunks: AsyncIterable<Buffer>) => Promise<StagedFile>;
  read: (path: string) => AsyncIterable<Buffer>;
  /** Removing what isn't there succeeds. */
  remove: (path: string) => Promise<void>;
  removeAllOf: (userId: string) => Promise<void>;
  /** Everyone who has files, with their paths. */
  list: () => AsyncIterable<{ userId: string; paths: string[] }>;
  /** Removes staged files that have not been written to since then. */
  dropStaged: (before: Date) => Promise<void>;
};

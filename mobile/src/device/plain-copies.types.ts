import type { Bytes, FileMime } from '@godwit/core/files';

type PlainCopy = {
  uri: string;
  /** The copy as FormData takes it on this platform. */
  formPart: Blob;
  discard: () => void;
};

/** Unsealed copies of files, for viewers and uploads that can't take bytes. */
export type PlainCopies = {
  make: (bytes: Bytes, mime: FileMime) => PlainCopy;
  /** Removes the copy that a picker made. */
  discard: (uri: string) => void;
  /** Removes whatever an earlier launch left behind. */
  clear: () => void;
};

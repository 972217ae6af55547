import type { Bytes } from '@godwit/core/files';

/** Check `size` before calling `read`, which brings the whole file into memory. */
type PickedFile = { name: string; size: number; uri: string; read: () => Promise<Bytes> };

/** Takes MIME types, and in a browser also endings such as `.csv`. Resolves to nothing when the person cancels. */
export type PickFile = (types: string[]) => Promise<PickedFile | undefined>;

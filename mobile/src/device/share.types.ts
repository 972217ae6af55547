/** What happened, since a browser with no share sheet copies or downloads instead. A cancelled sheet counts as shared. */
export type Shared = 'shared' | 'copied' | 'downloaded';

export type SharedFile = { name: string; mime: string; contents: Uint8Array<ArrayBuffer> | string };

export type Sharing = {
  hasSheet: boolean;
  text: (text: string) => Promise<Shared>;
  file: (file: SharedFile) => Promise<Shared>;
  /** Removes the copies made for other apps. They may read one late, so this waits for the next launch. */
  clearCopies: () => void;
};

import type { OpenedFile } from './use-opened-file';

export type Trouble = 'password' | 'damaged' | 'unknown';

export type ViewerProps = {
  file: OpenedFile;
  /** For a PDF that asks for one. */
  password?: string;
  /** Shows only the start of the file, and takes no gestures. */
  preview: boolean;
  onTrouble: (trouble: Trouble) => void;
};

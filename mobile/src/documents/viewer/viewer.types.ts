import type { OpenedFile } from './use-opened-file';

export type Trouble = 'password' | 'protected' | 'damaged' | 'unknown';

export type ViewerProps = {
  file: OpenedFile;
  /** Shows only the start of the file, and takes no gestures. */
  preview: boolean;
  onTrouble: (trouble: Trouble) => void;
};

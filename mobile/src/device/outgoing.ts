// Files that a phone hands to other apps. One may be read long after the sheet has closed, so they stay until the next launch.
import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { emptyCachedFile, removeCacheFolder } from './cache-folders';

const FOLDER = 'outgoing';

/** Opens the share sheet with a file of this name, once `fill` has written it. iOS takes its type from the name's ending. */
export async function handOver(name: string, mimeType: string, fill: (file: File) => unknown): Promise<void> {
  const file = emptyCachedFile(FOLDER, name);
  await fill(file);
  await shareAsync(file.uri, { mimeType });
}

export function clearOutgoing(): void {
  removeCacheFolder(FOLDER);
}

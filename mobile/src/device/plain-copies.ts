import { FILE_TYPES } from '@godwit/core/files';
import { File, Paths } from 'expo-file-system';

import { emptyCachedFile, removeCacheFolder } from './cache-folders';
import { newId } from './ids';
import type { PlainCopies } from './plain-copies.types';

const OURS = 'plain';
// The pickers leave a copy of whatever was chosen.
const FOLDERS = [OURS, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

function discard(uri: string): void {
  // Anything outside the cache is the person's own file, and not a copy.
  if (uri.startsWith(Paths.cache.uri) && new File(uri).exists) new File(uri).delete();
}

export const plainCopies: PlainCopies = {
  discard,
  make(bytes, mime) {
    const file = emptyCachedFile(OURS, `${newId()}.${FILE_TYPES[mime].extension}`);
    file.write(bytes);
    return {
      uri: file.uri,
      formPart: { uri: file.uri, name: file.name, type: mime } as unknown as Blob,
      discard: () => discard(file.uri),
    };
  },
  clear: () => FOLDERS.forEach(removeCacheFolder),
};

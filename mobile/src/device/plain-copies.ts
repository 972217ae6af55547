import { FILE_TYPES } from '@godwit/core/files';
import { Directory, File, Paths } from 'expo-file-system';

import { newId } from './ids';
import type { PlainCopies } from './plain-copies.types';

const OURS = 'plain';
// The pickers leave a copy of whatever was chosen.
const FOLDERS = [OURS, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** An empty file that is gone by the next launch. */
export function temporaryFile(name: string): File {
  const file = new File(Paths.cache, OURS, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function discard(uri: string): void {
  // Anything outside the cache is the person's own file, and not a copy.
  if (uri.startsWith(Paths.cache.uri) && new File(uri).exists) new File(uri).delete();
}

export const plainCopies: PlainCopies = {
  discard,
  make(bytes, mime) {
    const file = temporaryFile(`${newId()}.${FILE_TYPES[mime].extension}`);
    file.write(bytes);
    return {
      uri: file.uri,
      formPart: { uri: file.uri, name: file.name, type: mime } as unknown as Blob,
      discard: () => discard(file.uri),
    };
  },
  clear() {
    for (const folder of FOLDERS.map((name) => new Directory(Paths.cache, name))) if (folder.exists) folder.delete();
  },
};

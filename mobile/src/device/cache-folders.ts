// A phone's cache, where every copy of a file that isn't sealed is put.
import { Directory, File, Paths } from 'expo-file-system';

// Android reads a file's address as a `java.net.URI`, which refuses some of these even where a file system doesn't.
const UNFIT_FOR_AN_ADDRESS = /[\\/:*?"<>|#%[\]{}^`]/g;

export function emptyCachedFile(folder: string, name: string): File {
  const file = new File(Paths.cache, folder, name.replace(UNFIT_FOR_AN_ADDRESS, '-'));
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export function removeCacheFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

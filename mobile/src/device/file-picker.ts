import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickFile } from './file-picker.types';

export const pickFile: PickFile = async (types) => {
  const asset = (await getDocumentAsync({ type: types.filter((type) => type.includes('/')) })).assets?.[0];
  if (!asset) return undefined;
  // Not every provider says how large a file is, so the picker's copy is measured.
  const copy = new File(asset.uri);
  return { name: asset.name, size: copy.size, uri: asset.uri, read: () => copy.bytes() };
};

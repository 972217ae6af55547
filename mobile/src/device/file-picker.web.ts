import { getDocumentAsync } from 'expo-document-picker';

import type { PickFile } from './file-picker.types';

export const pickFile: PickFile = async (types) => {
  const { file, uri = '' } = (await getDocumentAsync({ type: types, base64: false })).assets?.[0] ?? {};
  return file && { name: file.name, size: file.size, uri, read: async () => new Uint8Array(await file.arrayBuffer()) };
};

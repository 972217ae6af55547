import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { temporaryFile } from './plain-copies';
import type { SaveZip } from './save-zip.types';

export const saveZip: SaveZip = async ({ url, headers, name }) => {
  const { uri } = await File.downloadFileAsync(url, temporaryFile(name), { headers, idempotent: true });
  await shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
};

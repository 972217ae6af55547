import { File } from 'expo-file-system';

import { handOver } from './outgoing';
import type { SaveZip } from './save-zip.types';

export const saveZip: SaveZip = ({ url, headers, name }) =>
  handOver(name, 'application/zip', (file) => File.downloadFileAsync(url, file, { headers, idempotent: true }));

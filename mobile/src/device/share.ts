import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './share.types';

const APPLE_TYPES: Record<string, string | undefined> = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

const copies = (): Directory => new Directory(Paths.cache, 'outgoing');

export const share: Sharing = {
  hasSheet: true,
  // expo-sharing takes only files. This opens the same sheet with plain text.
  async text(message) {
    await Share.share({ message });
    return 'shared';
  },
  async file({ name, mime, contents }) {
    const file = new File(copies(), name.replace(/[\\/:*?"<>|#%]/g, '-'));
    file.create({ intermediates: true, overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType: mime, UTI: APPLE_TYPES[mime] });
    return 'shared';
  },
  clearCopies() {
    if (copies().exists) copies().delete();
  },
};

import { Share } from 'react-native';

import { clearOutgoing, handOver } from './outgoing';
import type { Sharing } from './share.types';

export const share: Sharing = {
  hasSheet: true,
  // expo-sharing takes only files. This opens the same sheet with plain text.
  async text(message) {
    await Share.share({ message });
    return 'shared';
  },
  async file({ name, mime, contents }) {
    await handOver(name, mime, (file) => file.write(contents));
    return 'shared';
  },
  clearCopies: clearOutgoing,
};

import { share } from '@/device/share';
import type { SharedFile } from '@/device/share.types';

import { showToast } from './toast';

/** Sends a file to the share sheet, and says so where it was downloaded instead. */
export async function shareFile(file: SharedFile): Promise<void> {
  if ((await share.file(file)) === 'downloaded') showToast(`Downloaded ${file.name}`);
}

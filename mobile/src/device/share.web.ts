import { copyText } from './clipboard';
import type { Sharing } from './share.types';

const DOWNLOAD_MS = 60_000;

/** False where there is no sheet, or the browser won't open it so long after the tap. */
async function opensSheet(data: ShareData): Promise<boolean> {
  if (!('canShare' in navigator && navigator.canShare(data))) return false;
  return navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

export const share: Sharing = {
  hasSheet: 'canShare' in navigator,
  async text(text) {
    if (await opensSheet({ text })) return 'shared';
    await copyText(text);
    return 'copied';
  },
  async file({ name, mime, contents }) {
    const file = new File([contents], name, { type: mime });
    if (await opensSheet({ files: [file] })) return 'shared';
    const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: name });
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
    return 'downloaded';
  },
  // A browser is handed the bytes, so no copy is made.
  clearCopies() {},
};

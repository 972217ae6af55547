import { notOurServer } from '@/api/errors';

import type { SaveZip } from './save-zip.types';
import { share } from './share.web';
import type { SharedFile } from './share.types';

export const saveZip: SaveZip = async ({ url, headers, name }) => {
  // A browser spools a large blob to disk, and makes a file of one without copying it.
  const zip = await (await fetch(url, { headers })).blob();
  if (zip.type !== 'application/zip') throw notOurServer();
  await share.file({ name, mime: zip.type, contents: zip as unknown as SharedFile['contents'] });
};

import { isEncryptedPdf } from '@godwit/core/documents';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { MOST_ZOOM } from '@/components/stage/stage.types';
import { NativePdf } from '@/device/pdf-renderer';
import { useColours } from '@/theme/theme';

import { PageCount } from './page-count';
import type { ViewerProps } from './viewer.types';

export function PdfView({ file: { bytes, uri }, preview, onTrouble }: ViewerProps): ReactNode {
  const colours = useColours();
  const [{ page, pages }, setPlace] = useState({ page: 1, pages: 0 });
  const [encrypted] = useState(() => isEncryptedPdf(bytes));
  // Android throws a SecurityException for a PDF that needs a password. The library doesn't catch it, so the app would close.
  const unsafe = encrypted && Platform.OS === 'android';

  useEffect(() => {
    if (unsafe) onTrouble('protected');
  }, [unsafe, onTrouble]);

  if (unsafe) return null;
  return (
    <>
      <NativePdf
        testID="pdf"
        source={uri}
        singlePage={preview}
        maxZoom={preview ? 1 : MOST_ZOOM}
        distanceBetweenPages={12}
        style={{ backgroundColor: colours.divider }}
        onPageChange={(index, total) => setPlace({ page: index + 1, pages: total })}
        onError={() => onTrouble(encrypted ? 'password' : 'damaged')}
      />
      <PageCount page={preview ? undefined : page} pages={pages} />
    </>
  );
}

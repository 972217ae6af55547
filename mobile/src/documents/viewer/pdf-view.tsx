import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MOST_ZOOM } from '@/components/stage/stage.types';
import { NativePdf } from '@/device/pdf-renderer';
import { themedStyles } from '@/theme/theme';

import { PageCount } from './page-count';
import type { ViewerProps } from './viewer.types';

const FIT_WIDTH = 0;

export function PdfView({ file: { uri }, password, preview, onTrouble }: ViewerProps): ReactNode {
  const styles = useStyles();
  const [page, setPage] = useState(1);
  const [pages, setPages] = useState(0);
  return (
    <>
      {/* Changing any prop but a callback makes either phone load the file again, and go back to its first page. */}
      <NativePdf
        source={{ uri }}
        password={password}
        singlePage={preview}
        fitPolicy={FIT_WIDTH}
        maxScale={MOST_ZOOM}
        spacing={12}
        style={styles.pdf}
        renderActivityIndicator={() => <View />}
        onLoadComplete={(count) => setPages(count)}
        onPageChanged={(number) => setPage(number)}
        onError={({ message }) => onTrouble(message.startsWith('Password required') ? 'password' : 'damaged')}
      />
      <PageCount page={preview ? undefined : page} pages={pages} />
    </>
  );
}

const useStyles = themedStyles((colours) => ({ pdf: { flex: 1, backgroundColor: colours.divider } }));

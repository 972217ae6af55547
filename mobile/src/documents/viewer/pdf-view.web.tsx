import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPdf, type Pdf } from '@/device/pdf-reader.web';
import { PALETTES } from '@/theme/tokens';

import { PageCount } from './page-count';
import type { Trouble, ViewerProps } from './viewer.types';
import { Zoomable } from './zoomable.web';

// Pages further than this from the one in view give their pixels back.
const PAGES_AROUND = 2;
// Sharp enough to stand some of the browser's own pinch zoom.
const LEAST_DENSITY = 2;
const SETTLE_MS = 120;
const TROUBLES: Record<string, Trouble | undefined> = { PasswordException: 'password', InvalidPDFException: 'damaged' };

type PageProps = Pick<ViewerProps, 'onTrouble'> & {
  pdf: Pdf;
  number: number;
  /** Nothing is drawn at 0. */
  width: number;
};

function Page({ pdf, number, width, onTrouble }: PageProps): ReactNode {
  const sheet = useRef<HTMLDivElement>(null);
  const [{ shape, text }, setDrawn] = useState({ shape: pdf.shape, text: '' });

  useEffect(() => {
    if (width === 0) return sheet.current?.replaceChildren();
    let wanted = true;
    const draw = async (): Promise<void> => {
      const { canvas, text: words } = await pdf.draw(number, width * Math.max(devicePixelRatio, LEAST_DENSITY));
      if (!wanted) return;
      canvas.style.cssText = 'display: block; width: 100%';
      sheet.current?.replaceChildren(canvas);
      setDrawn({ shape: canvas.width / canvas.height, text: words });
    };
    // While zooming, the picture that is there stretches until the size settles.
    const delay = sheet.current?.hasChildNodes() ? SETTLE_MS : 0;
    const timer = setTimeout(() => draw().catch(() => wanted && onTrouble('damaged')), delay);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [pdf, number, width, onTrouble]);

  const { card, cardShadow } = PALETTES.light;
  return (
    <div
      ref={sheet}
      role="img"
      aria-label={`Page ${number}. ${text}`}
      style={{ aspectRatio: shape, background: card, boxShadow: cardShadow }}
    />
  );
}

export function PdfView({ file: { bytes }, password, preview, onTrouble }: ViewerProps): ReactNode {
  const [pdf, setPdf] = useState<Pdf>();
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(1);

  useEffect(() => {
    const leaving = new AbortController();
    openPdf(bytes, password, leaving.signal).then(setPdf, ({ name }: Error) => {
      if (!leaving.signal.aborted) onTrouble(TROUBLES[name] ?? 'unknown');
    });
    return () => leaving.abort();
  }, [bytes, password, onTrouble]);

  if (!pdf) return null;
  // Short pages, such as boarding passes, fit more to a screen.
  const reach = Math.max(PAGES_AROUND, Math.ceil((innerHeight * pdf.shape) / width));
  const pages = (
    <View style={styles.pages} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {Array.from({ length: preview ? 1 : pdf.pages }, (_, index) => (
        <Page
          key={index}
          pdf={pdf}
          number={index + 1}
          width={Math.abs(index + 1 - page) <= reach ? width : 0}
          onTrouble={onTrouble}
        />
      ))}
    </View>
  );
  return (
    <>
      {preview ? (
        pages
      ) : (
        <Zoomable onScroll={(share) => setPage(1 + Math.round(share * (pdf.pages - 1)))}>{pages}</Zoomable>
      )}
      <PageCount page={preview ? undefined : page} pages={pdf.pages} />
    </>
  );
}

const styles = StyleSheet.create({ pages: { margin: 12, gap: 12 } });

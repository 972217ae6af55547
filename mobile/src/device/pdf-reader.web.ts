import type { PDFDocumentProxy } from 'pdfjs-dist';

const ASSETS = '/vendor/pdf/';
// Safari draws nothing on a larger canvas.
const MOST_PIXELS = 16_000_000;

export type Pdf = {
  pages: number;
  /** The first page's width over its height. */
  shape: number;
  /** Draws a page this many pixels wide, and gives the picture with the page's text. */
  draw: (page: number, width: number) => Promise<{ canvas: HTMLCanvasElement; text: string }>;
};

async function drawPage(pdf: PDFDocumentProxy, number: number, width: number): ReturnType<Pdf['draw']> {
  const page = await pdf.getPage(number);
  const natural = page.getViewport({ scale: 1 });
  const scale = Math.min(width / natural.width, Math.sqrt(MOST_PIXELS / (natural.width * natural.height)));
  const viewport = page.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  const [{ items }] = await Promise.all([page.getTextContent(), page.render({ canvas, viewport }).promise]);
  page.cleanup();
  return { canvas, text: items.map((item) => ('str' in item ? item.str : '')).join(' ') };
}

/** Keeps the PDF open until `signal` aborts. It rejects with a PasswordException if the password is missing or wrong. */
export async function openPdf(bytes: Uint8Array, password: string | undefined, signal: AbortSignal): Promise<Pdf> {
  const { getDocument, GlobalWorkerOptions, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  signal.throwIfAborted();
  GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.mjs';
  const loading = getDocument({
    // The reader takes the buffer that it is given away to its worker.
    data: bytes.slice(),
    password,
    verbosity: VerbosityLevel.ERRORS,
    wasmUrl: ASSETS,
    standardFontDataUrl: ASSETS,
    cMapUrl: `${ASSETS}cmaps/`,
  });
  signal.addEventListener('abort', () => void loading.destroy());
  const pdf = await loading.promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pages: pdf.numPages, shape: width / height, draw: (page, pixels) => drawPage(pdf, page, pixels) };
}

import { cp } from 'node:fs/promises';

/** Workers and WebAssembly that the browser app loads by address, each under its name in /vendor. */
const FILES: Record<string, string> = {
  'zxing_reader.wasm': 'zxing-wasm/dist/reader/zxing_reader.wasm',
  'pdf.worker.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  // For scanned pages, colour profiles, ticks and symbols, and Chinese, Japanese and Korean text.
  'pdf/jbig2.wasm': 'pdfjs-dist/wasm/jbig2.wasm',
  'pdf/openjpeg.wasm': 'pdfjs-dist/wasm/openjpeg.wasm',
  'pdf/qcms_bg.wasm': 'pdfjs-dist/wasm/qcms_bg.wasm',
  'pdf/FoxitDingbats.pfb': 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb',
  'pdf/FoxitSymbol.pfb': 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb',
  'pdf/cmaps': 'pdfjs-dist/cmaps',
};

/** Our own server serves these, so that no library falls back to a public CDN. */
export async function copyVendorFiles(): Promise<void> {
  for (const [name, source] of Object.entries(FILES)) {
    await cp(
      new URL(`../../node_modules/${source}`, import.meta.url),
      new URL(`../public/vendor/${name}`, import.meta.url),
      { recursive: true },
    );
  }
}

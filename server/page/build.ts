import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { SHARED_PAGE_DIR } from '../src/folders.ts';

/** Builds the shared checklist page's script, styles and fonts. */
export async function buildSharedPage(): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    entryPoints: { script: 'main.ts', styles: 'styles.css' },
    outdir: SHARED_PAGE_DIR,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['chrome100', 'safari16', 'firefox115'],
    loader: { '.ttf': 'file' },
  });
}

// Builds the browser app into dist/: the bundle, a service worker that keeps all of it, and compressed copies.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { EXPO_CLI, EXPO_ENV } from './expo.ts';
import { copyVendorFiles } from './vendor-files.ts';

const LARGEST_FILE_BYTES = 10 * 1024 * 1024;

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  // The best quality is ten times slower, so it is kept for the script that every first visit waits for.
  const params = { [constants.BROTLI_PARAM_QUALITY]: /\/index-\w+\.js$/.test(path) ? 11 : 9 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
}

await copyVendorFiles();
execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--source-maps', 'external'], {
  env: EXPO_ENV,
  stdio: 'inherit',
});

const page = await readFile('dist/index.html', 'utf8');
await writeFile(
  'dist/index.html',
  page.replace('</head>', '<meta name="service-worker" content="/service-worker.js" /></head>'),
);

const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // Replaces the default, which would skip the fonts: Metro files them under assets/…/node_modules.
  globIgnores: ['**/*.map', 'metadata.json'],
  maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
  dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
  navigateFallback: '/index.html',
  // The server's own addresses.
  navigateFallbackDenylist: [/^\/(s|auth|media|sync|health)(\/|\?|$)/, /^[^?]*\.\w+(\?|$)/],
  swDest: 'dist/service-worker.js',
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

const built = await readdir('dist', { recursive: true });
await Promise.all(
  built.filter((name) => /\.(m?js|css|html|svg|ttf|wasm)$/.test(name)).map((name) => compress(`dist/${name}`)),
);

import { build } from 'esbuild';

import manifest from './package.json';
import { buildSharedPage } from './page/build.ts';

await buildSharedPage();

// Core is TypeScript source, so it is bundled in. Everything else is loaded from node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@godwit/')),
});

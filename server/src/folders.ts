import { fileURLToPath } from 'node:url';

// The source in src/ and the build in dist/ are equally deep, so these hold for both.
const beside = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = beside('migrations');
export const SHARED_PAGE_DIR = beside('dist/page');
export const WEB_APP_DIR = beside('../mobile/dist');

import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');
export const BACKEND = join(ROOT, 'apps/backend');
export const MOBILE = join(ROOT, 'apps/mobile');
export const SHARED = join(ROOT, 'packages/shared');

export const SERVER_BUNDLE = join(BACKEND, 'dist/main.js');
export const WEB_BUILD = join(MOBILE, 'dist');
/** Kept between runs, and safe to delete. */
export const CACHE = join(ROOT, 'node_modules/.cache/loyalty');

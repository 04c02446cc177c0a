import { fileURLToPath } from 'node:url';

/** This file and the bundle both sit one folder below the package, so the answer is the same from either. */
export const BACKEND_DIR = fileURLToPath(new URL('..', import.meta.url));

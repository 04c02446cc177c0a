import { execFileSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { CITY_INDEX_FILE } from '../src/cities/city-index-file';
import { BACKEND_DIR } from '../src/paths';

const CITY_INDEX_SOURCES = [
  'scripts/build-city-index.ts',
  'scripts/place-aliases.ts',
  'src/cities/place-words.ts',
];

const prisma = createRequire(import.meta.url).resolve('prisma/build/index.js');
execFileSync(process.execPath, [prisma, 'generate', '--schema', 'prisma/schema'], {
  cwd: BACKEND_DIR,
  // Naming any executable stops Prisma from downloading a schema engine, which generating never runs.
  env: { ...process.env, CHECKPOINT_DISABLE: '1', PRISMA_SCHEMA_ENGINE_BINARY: process.execPath },
});

const builtAt = existsSync(CITY_INDEX_FILE) ? statSync(CITY_INDEX_FILE).mtimeMs : 0;
if (CITY_INDEX_SOURCES.some((source) => statSync(join(BACKEND_DIR, source)).mtimeMs > builtAt)) {
  await import('./build-city-index');
}

import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp } from './expo';
import { fingerprint } from './fingerprint';
import { BACKEND, CACHE, MOBILE, ROOT, SERVER_BUNDLE, SHARED, WEB_BUILD } from './paths';
import { runQuietly, typescriptProgram } from './processes';
import { withProgress } from './progress';

export interface Build {
  name: string;
  sources: string[];
  notSources: string[];
  /** Part of the stamp, so that a product that was deleted, or overwritten by hand, is stale. */
  products: string[];
  make(): Promise<void>;
}

const COMMON_SOURCES = [join(SHARED, 'src'), join(ROOT, 'pnpm-lock.yaml'), join(ROOT, 'tsconfig.base.json')];

export const serverBuild: Build = {
  name: 'server',
  sources: [BACKEND, ...COMMON_SOURCES],
  notSources: [join(BACKEND, 'test')],
  products: [SERVER_BUNDLE, join(BACKEND, 'src/generated')],
  make: () => runQuietly({ args: typescriptProgram('scripts/build.ts'), cwd: BACKEND }),
};

export function prepareWeb(): Promise<void> {
  return runQuietly({ args: typescriptProgram('scripts/prepare-web.ts'), cwd: MOBILE });
}

export const webBuild: Build = {
  name: 'web app',
  sources: [MOBILE, ...COMMON_SOURCES],
  notSources: ['test', 'ios', 'android', 'expo-env.d.ts'].map((name) => join(MOBILE, name)),
  products: [join(WEB_BUILD, 'index.html')],
  async make() {
    await prepareWeb();
    const exported = await exportApp(['web']);
    await runQuietly({ args: typescriptProgram('scripts/finish-web.ts', exported), cwd: MOBILE });
    // Two renames, so that an interrupted build leaves the old app or none, and never part of one.
    const previous = `${exported}-previous`;
    if (existsSync(WEB_BUILD)) renameSync(WEB_BUILD, previous);
    renameSync(exported, WEB_BUILD);
    rmSync(previous, { recursive: true, force: true });
  },
};

const stampFile = (build: Build): string => join(CACHE, `${build.name}.stamp`);
const sourcesOf = (build: Build): string => fingerprint(build.sources, build.notSources);
const stampOf = (build: Build, sources: string): string => `${sources} ${fingerprint(build.products)}`;

export function isStale(build: Build): boolean {
  const file = stampFile(build);
  return !existsSync(file) || readFileSync(file, 'utf8') !== stampOf(build, sourcesOf(build));
}

export async function rebuild(build: Build): Promise<void> {
  // Read first: a file edited during the build must leave it stale.
  const sources = sourcesOf(build);
  await build.make();
  mkdirSync(CACHE, { recursive: true });
  writeFileSync(stampFile(build), stampOf(build, sources));
}

export async function buildStale(builds: Build[] = [serverBuild, webBuild]): Promise<void> {
  const stale = builds.filter(isStale);
  if (stale.length === 0) return;
  const names = stale.map((build) => `the ${build.name}`).join(' and ');
  await withProgress(`Building ${names}`, () => Promise.all(stale.map(rebuild)));
}

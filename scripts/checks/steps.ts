import { join } from 'node:path';
import { isStale, rebuild, serverBuild, webBuild, type Build } from '../lib/builds';
import { findChromium } from '../lib/chromium';
import { BACKEND, MOBILE, ROOT, SHARED } from '../lib/paths';
import { findPostgres } from '../lib/postgres';
import { binary, capture } from '../lib/processes';
import { checkPhoneBundles } from './phone-bundles';
import { jest, vitest } from './runners';
import type { Outcome, Step } from './schedule';

const SERVER = 'build:server';
const WEB = 'build:web';

async function build(target: Build): Promise<Outcome> {
  if (!isStale(target)) return { ok: true, note: 'up to date' };
  await rebuild(target);
  return { ok: true };
}

const inspect = (...args: string[]): Promise<Outcome> => capture({ args, cwd: ROOT, background: true });
const types = (project: string): Promise<Outcome> =>
  inspect(binary('typescript', { name: 'tsc' }), '-p', project);

/** Longest chain first, so that the short steps fill the gaps at the end. */
export const STEPS: Step[] = [
  { name: WEB, run: () => build(webBuild) },
  { name: SERVER, run: () => build(serverBuild) },
  {
    name: 'browser',
    after: [SERVER, WEB],
    needs: { name: 'Chromium', find: findChromium },
    run: () => vitest(join(ROOT, 'e2e')),
  },
  { name: 'bundles', run: checkPhoneBundles },
  { name: 'api:embedded', after: [SERVER], run: () => vitest(BACKEND, '--project=embedded') },
  {
    name: 'api:postgres',
    after: [SERVER],
    needs: { name: 'PostgreSQL', find: findPostgres },
    run: () => vitest(BACKEND, '--project=postgres'),
  },
  { name: 'app', run: () => jest(MOBILE) },
  { name: 'lint', after: [SERVER], run: () => inspect(binary('eslint'), '--max-warnings=0', '.') },
  { name: 'types:app', run: () => types(MOBILE) },
  { name: 'types:server', after: [SERVER], run: () => types(BACKEND) },
  { name: 'types:tooling', after: [SERVER], run: () => types(ROOT) },
  { name: 'types:shared', run: () => types(SHARED) },
  { name: 'format', run: () => inspect(binary('prettier'), '--check', '--cache', '.') },
  { name: 'shared', run: () => vitest(SHARED) },
  { name: 'tooling', run: () => vitest(ROOT, '--dir=.', 'scripts/', 'bench/') },
];

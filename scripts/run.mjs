// The entry of every npm script. It runs on a fresh clone, so it uses nothing but Node until it has installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const atRoot = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const { engines, packageManager } = JSON.parse(readFileSync(atRoot('package.json'), 'utf8'));
const INSTALL_STAMP = atRoot('node_modules/.installed');
const LEFT_BY_NPM = atRoot('node_modules/.package-lock.json');

function quit(message) {
  console.error(message);
  process.exit(1);
}

function requireNode() {
  const oldest = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    quit(`This needs Node ${oldest} or later, and this is Node ${process.versions.node}.`);
  }
}

/** In a global install from git, npm unpacks into this folder while it is being built, over pnpm's linked files. */
function refuseGlobalGitInstall() {
  const global = process.env.npm_config_global === 'true' || process.env.npm_config_location === 'global';
  if (global && process.env._PACOTE_NO_PREPARE_) {
    quit(
      'npm cannot build a git URL during a global install. Run: npm install -g "./$(npm pack --silent URL)"',
    );
  }
}

function install() {
  const wanted = createHash('sha256')
    .update(readFileSync(atRoot('pnpm-lock.yaml')))
    .update(`${process.platform} ${process.arch}`)
    .digest('hex');

  // `npm install` lays out node_modules its own way, without the workspace's packages.
  if (existsSync(LEFT_BY_NPM)) {
    for (const folder of ['node_modules', 'packages/shared/node_modules']) {
      rmSync(atRoot(folder), { recursive: true, force: true });
    }
  }
  if (existsSync(INSTALL_STAMP) && readFileSync(INSTALL_STAMP, 'utf8') === wanted) return;

  console.error(`Installing dependencies with ${packageManager}…`);
  // npm hands its own flags to scripts, and these would send pnpm somewhere else.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_config_(global|location|prefix|dry_run|force)$/i.test(name),
    ),
  );
  const { status } = spawnSync(
    `npx --yes ${packageManager} install --frozen-lockfile --prod=false --config.confirm-modules-purge=false`,
    { cwd: atRoot(''), env, shell: true, stdio: ['ignore', process.stderr, process.stderr] },
  );
  if (status !== 0) quit('The dependencies could not be installed; the reason is above.');
  writeFileSync(INSTALL_STAMP, wanted);
}

requireNode();
refuseGlobalGitInstall();
install();

const [command] = process.argv.splice(2, 1);
const { register } = await import('tsx/esm/api');
register();
const { Failure } = await import('./lib/failure.ts');
try {
  await import(`./${command}.ts`);
} catch (error) {
  if (error instanceof Failure) quit(error.message);
  throw error;
}

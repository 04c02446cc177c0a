import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { fingerprint } from './fingerprint';
import { MOBILE } from './paths';
import { binary, runQuietly, type Command } from './processes';

export function expo(args: string[], env: NodeJS.ProcessEnv = {}): Command {
  return {
    args: [binary('expo', { installedIn: MOBILE }), ...args],
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  };
}

/**
 * Metro inlines EXPO_PUBLIC_* values and the app's config, yet leaves them out of its cache key. So these
 * exports see no such value, and keep their cache (Metro's is in the temp folder) apart for each config.
 */
function exportEnvironment(): NodeJS.ProcessEnv {
  const configs = readdirSync(MOBILE).filter((name) => /^(app|babel|metro)\.(json|config\.\w+)$/.test(name));
  const key = fingerprint(configs.map((name) => join(MOBILE, name)));
  const cache = join(tmpdir(), `loyalty-metro-${userInfo().uid}-${key}`);
  mkdirSync(cache, { recursive: true, mode: 0o700 });
  const publicNames = Object.keys(process.env).filter((name) => name.startsWith('EXPO_PUBLIC_'));
  return {
    ...Object.fromEntries(publicNames.map((name) => [name, undefined])),
    EXPO_NO_DOTENV: '1',
    NODE_ENV: 'production',
    TMPDIR: cache,
    TEMP: cache,
  };
}

/** Exports the app into a new folder, which is deleted on exit unless the caller has moved it. */
export async function exportApp(platforms: string[], { background = false } = {}): Promise<string> {
  // Expo exports only to a folder inside the project.
  const parent = join(MOBILE, '.expo');
  mkdirSync(parent, { recursive: true });
  const scratch = mkdtempSync(join(parent, 'export-'));
  process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

  const output = join(scratch, 'app');
  const args = ['export', '--output-dir', output, ...platforms.flatMap((name) => ['--platform', name])];
  await runQuietly({ ...expo(args, exportEnvironment()), background });
  return output;
}

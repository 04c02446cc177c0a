import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../lib/paths';
import { binary, capture, type Command } from '../lib/processes';
import type { Outcome } from './schedule';

/** Several runners share the machine. */
const WORKERS = `--maxWorkers=${Math.max(2, Math.floor(availableParallelism() / 2))}`;

/** Jest and Vitest write the same report. */
interface Report {
  numPassedTests: number;
  numFailedTests: number;
  numPendingTests: number;
}

async function countTests(command: Command): Promise<Outcome> {
  const folder = mkdtempSync(join(tmpdir(), 'loyalty-report-'));
  const file = join(folder, 'report.json');
  try {
    const outcome = await capture({ ...command, args: [...command.args, WORKERS, `--outputFile=${file}`] });
    if (!existsSync(file)) return { ...outcome, ok: false };
    const report = JSON.parse(readFileSync(file, 'utf8')) as Report;
    return {
      ...outcome,
      tests: {
        passed: report.numPassedTests,
        failed: report.numFailedTests,
        skipped: report.numPendingTests,
      },
    };
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

export function vitest(cwd: string, ...args: string[]): Promise<Outcome> {
  const reporters = ['--reporter=default', '--reporter=json', '--silent=passed-only'];
  return countTests({ args: [binary('vitest'), 'run', ...args, ...reporters], cwd });
}

export function jest(cwd: string): Promise<Outcome> {
  // As pnpm's own launcher does. Babel adds imports of helpers that the app does not declare.
  const env = { NODE_PATH: join(ROOT, 'node_modules/.pnpm/node_modules') };
  return countTests({ args: [binary('jest', { installedIn: cwd }), '--json'], cwd, env });
}

import { join } from 'node:path';
import { buildStale } from './lib/builds';
import { ROOT } from './lib/paths';
import { binary, exitOnSignals, handOver } from './lib/processes';

exitOnSignals();
await buildStale();
process.exitCode = await handOver({
  args: [binary('vitest'), 'run', '--reporter=verbose', ...process.argv.slice(2)],
  cwd: join(ROOT, 'e2e'),
});

import { buildStale, isStale, serverBuild, webBuild } from './lib/builds';
import { ROOT, SERVER_BUNDLE } from './lib/paths';
import { exitOnSignals, handOver } from './lib/processes';
import { tryServer } from './lib/server';

const args = process.argv.slice(2);
const serving = args.length === 0 || args[0] === 'serve';

exitOnSignals();
await buildStale([serverBuild]);
// Nobody should sit through the long build to hear of a bad setting. The trial also migrates and seeds meanwhile.
if (serving && isStale(webBuild)) await Promise.all([buildStale([webBuild]), tryServer()]);
process.exitCode = await handOver({ args: [SERVER_BUNDLE, ...args], cwd: ROOT });

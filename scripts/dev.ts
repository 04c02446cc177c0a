import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { buildStale, prepareWeb, serverBuild } from './lib/builds';
import { expo } from './lib/expo';
import { BACKEND, ROOT, SERVER_BUNDLE } from './lib/paths';
import { tryServer } from './lib/server';
import { exitOnSignals, handOver, supervise, typescriptProgram } from './lib/processes';

/** This machine as a phone on the same network sees it. */
function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

function keepRunning(args: string[], cwd: string): void {
  supervise(spawn(process.execPath, args, { cwd, stdio: ['ignore', 'inherit', 'inherit'] }));
}

exitOnSignals();
if (existsSync('.env')) process.loadEnvFile();
const host = (process.env.HOST ??= '0.0.0.0');
await Promise.all([buildStale([serverBuild]), prepareWeb()]);
const { port } = new URL(await tryServer());
// PORT=0 must not move the API at every reload.
process.env.PORT = port;

keepRunning(typescriptProgram('scripts/build.ts', '--watch'), BACKEND);
keepRunning(['--watch', '--watch-preserve-output', SERVER_BUNDLE], ROOT);

// Metro keeps the terminal, for its QR code and its keys.
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${host === '0.0.0.0' ? networkAddress() : host}:${port}`;
process.exit(await handOver(expo(['start', ...process.argv.slice(2)], { EXPO_PUBLIC_API_URL: apiUrl })));

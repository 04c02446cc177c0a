import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { Failure } from './failure';
import { ROOT } from './paths';

/** A Node program and how to call it. */
export interface Command {
  args: string[];
  cwd: string;
  env?: NodeJS.ProcessEnv;
  /** Yields the processor to other work. Only for programs that have no time limits of their own. */
  background?: boolean;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** The script behind a package's executable. Running it with Node needs no shell or shim on any platform. */
export function binary(packageName: string, { name = packageName, installedIn = ROOT } = {}): string {
  const folder = join(installedIn, 'node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>;
  };
  return join(folder, typeof bin === 'string' ? bin : String(bin[name]));
}

export function typescriptProgram(file: string, ...args: string[]): string[] {
  return ['--import', 'tsx', file, ...args];
}

/** Turns stop signals into an ordinary exit, so that `exit` handlers remove temporary files and children. */
export function exitOnSignals(): void {
  for (const signal of STOP_SIGNALS) process.on(signal, () => process.exit(128 + constants.signals[signal]));
}

/** Ends `child` when this process exits. */
export function supervise<Child extends ChildProcess>(child: Child): Child {
  const end = (): boolean => child.kill();
  process.setMaxListeners(process.getMaxListeners() + 1).once('exit', end);
  child.once('exit', () => process.off('exit', end));
  return child;
}

export async function capture(command: Command): Promise<{ ok: boolean; output: string }> {
  const { args, cwd, env, background } = command;
  const child = supervise(
    spawn(process.execPath, args, {
      cwd,
      env: { ...process.env, ...(process.stdout.isTTY ? {} : { NO_COLOR: '1' }), ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    }),
  );
  if (background && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const [code] = await once(child, 'close');
  return { ok: code === 0, output };
}

/** Shows the program's output only if it fails. */
export async function runQuietly(command: Command): Promise<void> {
  const { ok, output } = await capture(command);
  if (!ok) throw new Failure(output.trim() || `${command.args.join(' ')} failed.`);
}

/** Gives the program this terminal and its stop signals, and returns its exit code. */
export async function handOver({ args, cwd, env }: Command): Promise<number> {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  for (const signal of STOP_SIGNALS) process.removeAllListeners(signal).on(signal, () => child.kill(signal));
  const [code, signal] = (await once(child, 'exit')) as [number | null, NodeJS.Signals];
  return code ?? 128 + constants.signals[signal];
}

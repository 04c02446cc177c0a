import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { SERVER_BUNDLE } from '../../scripts/lib/paths';
import { supervise } from '../../scripts/lib/processes';
import { untilReady } from '../../scripts/lib/server';

export type Settings = Record<string, string | undefined>;

export interface Server {
  /** `http://127.0.0.1:PORT`; the same after a restart. */
  origin: string;
  pid(): number;
  /** Everything that the server has printed, over all its starts. */
  output(): string;
  /** SIGTERM is a graceful stop, and SIGKILL a crash. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  /** Starts again on the same port, stopping first if still running. `changes` stay for later restarts. */
  restart(changes?: Settings): Promise<void>;
}

const DEFAULTS: Settings = {
  HOST: '127.0.0.1',
  PORT: '0',
  DATA_DIR: 'memory',
  DEMO: 'off',
  RATE_LIMITS: 'off',
};

/** Runs the built server. It inherits no settings, so a DATABASE_URL in the shell or in .env is never touched. */
export async function startServer(overrides: Settings = {}): Promise<Server> {
  const settings = { ...DEFAULTS, ...overrides };
  let output = '';
  let child: ChildProcess;

  function launch(): Promise<string> {
    child = supervise(
      spawn(process.execPath, [SERVER_BUNDLE], {
        cwd: tmpdir(),
        env: settings,
        stdio: ['ignore', 'pipe', 'pipe'],
      }),
    );
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
    }
    return untilReady(child);
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (child.kill(signal)) await once(child, 'close');
  }

  const origin = await launch();
  return {
    origin,
    pid: () => Number(child.pid),
    output: () => output,
    stop,
    async restart(changes = {}) {
      await stop();
      Object.assign(settings, changes, { PORT: new URL(origin).port });
      await launch();
    },
  };
}

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { Failure } from './failure';
import { ROOT, SERVER_BUNDLE } from './paths';
import { supervise } from './processes';

const READY = /Ready at (http:\/\/\S+:\d+)\s/;

/** The address that the server announces. If it stops first, the failure holds what it printed. */
export function untilReady(server: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    const streams = [server.stdout, server.stderr];
    let printed = '';
    const read = (chunk: Buffer | string): void => {
      printed += chunk.toString();
      const origin = READY.exec(printed)?.[1];
      if (!origin) return;
      for (const stream of streams) stream?.off('data', read).resume();
      resolve(origin);
    };
    for (const stream of streams) stream?.on('data', read);
    server.once('close', () =>
      reject(new Failure(printed.trim() || 'The server stopped before it was ready.')),
    );
  });
}

/** Starts the server with the user's settings and stops it again, so that it can name a bad setting or a busy port. */
export async function tryServer(): Promise<string> {
  const server = supervise(
    spawn(process.execPath, [SERVER_BUNDLE], { cwd: ROOT, stdio: ['ignore', 'pipe', 'pipe'] }),
  );
  const origin = await untilReady(server);
  if (server.kill()) await once(server, 'close');
  return origin;
}

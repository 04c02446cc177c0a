import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './ports';
import { findOnPath, isExecutable } from './programs';

export interface ThrowawayPostgres {
  /** The cluster's `postgres` database. */
  url: string;
  /** Makes an empty database, or a copy of `template` (a name or a URL), and returns its URL. */
  createDatabase(template?: string): Promise<string>;
  /** Stops with no checkpoint, so that the next start has to recover from the log. */
  crash(): Promise<void>;
  /** Starts again on the same port and files, stopping first if still running. */
  restart(): Promise<void>;
  /** Stops the cluster and deletes its files. */
  stop(): Promise<void>;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const FAST_SHUTDOWN = 'SIGINT';
const IMMEDIATE_SHUTDOWN = 'SIGQUIT';

/** The folder that holds PostgreSQL's server programs, or null when they are not installed. */
export function findPostgres(): string | null {
  const initdb = findOnPath('initdb');
  const pgConfig = findOnPath('pg_config');
  const debianVersions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = [
    ...(initdb ? [dirname(realpathSync(initdb))] : []),
    ...debianVersions.sort((a, b) => Number(b) - Number(a)).map((v) => join(DEBIAN_VERSIONS, v, 'bin')),
    ...(pgConfig ? [execFileSync(pgConfig, ['--bindir'], { encoding: 'utf8' }).trim()] : []),
  ];
  return folders.find((folder) => isExecutable(join(folder, 'initdb'))) ?? null;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

function untilAcceptingConnections(server: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let log = '';
    const read = (chunk: Buffer): void => {
      log += chunk.toString();
      if (!log.includes('ready to accept connections')) return;
      server.stderr?.off('data', read).resume();
      resolve();
    };
    server.stderr?.on('data', read);
    server.once('error', reject);
    server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });
}

/** A private cluster on a free loopback port. Commits reach the disk only when `durable`. */
export async function startPostgres({ durable = false } = {}): Promise<ThrowawayPostgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: initdb was not found.');

  const folder = mkdtempSync(join(tmpdir(), 'loyalty-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  // The C locale keeps the log in English, which is how readiness is recognised.
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  let server: ChildProcess | undefined;

  const discard = (): void => {
    server?.kill(IMMEDIATE_SHUTDOWN);
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  };
  process.once('exit', discard);

  const locale = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
  await promisify(execFile)(
    join(programs, 'initdb'),
    [
      '-D',
      folder,
      '-U',
      'postgres',
      '-A',
      'trust',
      '-E',
      'UTF8',
      `--locale=${locale}`,
      '--lc-messages=C',
      '-N',
    ],
    options,
  );

  const port = await freePort();
  const urlOf = (database: string): string => `postgresql://postgres@127.0.0.1:${port}/${database}`;
  const settings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=400',
    ...(durable ? [] : ['fsync=off', 'full_page_writes=off']),
  ];

  const halt = async (signal: NodeJS.Signals): Promise<void> => {
    if (server?.kill(signal)) await once(server, 'exit');
  };
  const restart = async (): Promise<void> => {
    await halt(FAST_SHUTDOWN);
    server = spawn(join(programs, 'postgres'), ['-D', folder, ...settings.flatMap((s) => ['-c', s])], {
      ...options,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    await untilAcceptingConnections(server);
  };
  await restart();

  return {
    url: urlOf('postgres'),
    async createDatabase(template = 'template0') {
      const name = `db_${randomUUID().replaceAll('-', '')}`;
      const source = template.slice(template.lastIndexOf('/') + 1);
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      try {
        await client.query(`CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(source)}`);
      } finally {
        await client.end();
      }
      return urlOf(name);
    },
    crash: () => halt(IMMEDIATE_SHUTDOWN),
    restart,
    async stop() {
      await halt(IMMEDIATE_SHUTDOWN);
      process.off('exit', discard);
      discard();
    },
  };
}

import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, inject } from 'vitest';
import { AppModule } from '../../src/app.module';
import { Sessions } from '../../src/auth/sessions';
import { Users } from '../../src/auth/users';
import { Clock } from '../../src/common/clock';
import { openFoundation } from '../../src/common/foundation';
import { createHttpServer } from '../../src/common/http/http-server';
import { Settings } from '../../src/common/settings/settings';
import { Client } from './client';
import { asPerson } from './fixtures';

const postgresUrl: string | undefined = inject('postgresUrl');
export const onPostgres = postgresUrl !== undefined;

async function newDatabaseUrl() {
  if (!postgresUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(postgresUrl);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name}`);
  await admin.end();
  return new URL(`/${name}`, postgresUrl).href;
}

/**
 * The real server in this process, on a new database of the running project's kind. Call it at the top of a
 * test file. Its clock stands still until moved, and timed jobs run only when a test calls them.
 */
export async function startServer(env: Record<string, string> = {}) {
  let now = Date.now();
  const settings = new Settings({
    DATA_DIR: 'memory',
    DEMO: 'off',
    WEB_DIR: 'none',
    DATABASE_URL: await newDatabaseUrl(),
    ...env,
  });
  const foundation = await openFoundation(settings, new Clock(() => now));
  const app = await createHttpServer(AppModule.on(foundation), settings);
  await app.listen(0, '127.0.0.1');
  const origin = await app.getUrl();
  afterAll(async () => {
    await app.close();
    await foundation.database.close();
  });
  return {
    ...foundation,
    app,
    origin,
    anonymous: new Client(origin),
    /** The server's time as ISO text, optionally shifted. */
    time: (shiftMs = 0) => new Date(now + shiftMs).toISOString(),
    advance: (ms: number) => void (now += ms),
    setTime: (time: string | number) => void (now = new Date(time).getTime()),
    /** A signed-in person with no password, for tests that need crowds. */
    async quickPerson(displayName = 'Jonas Weber') {
      const email = `${randomUUID()}@example.com`;
      const userId = await app.get(Users).create({ email, displayName, passwordHash: null, language: 'en' });
      return asPerson(origin, await app.get(Sessions).start(userId));
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

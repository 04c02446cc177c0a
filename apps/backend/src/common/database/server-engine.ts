import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import { StartupError } from '../startup-error';
import { BIGINT_TYPE, type Engine } from './engine';
import { statementName, type Sql } from './sql';

const CONNECTION_WAIT_MS = 5000;
const MIGRATION_LOCK = 7_420_001;

const types = new pg.TypeOverrides();
types.setTypeParser(BIGINT_TYPE, Number);

function sqlOn(client: pg.ClientBase): Sql {
  return {
    query: async ({ name, text }, ...values) =>
      (await client.query<never>({ name, text, values: values as unknown[], types })).rows,
  };
}

export async function openServerEngine(connectionString: string, poolSize: number): Promise<Engine> {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    idleTimeoutMillis: 0,
    keepAlive: true,
    // Prisma writes times without an offset, and compiling short statements costs more than running them.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // A lost connection also fails the query that was using it, which is where it gets reported.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  // Not pool.query, which throws its connection and prepared statements away on any SQL error.
  async function withClient<Result>(work: (client: pg.PoolClient) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  try {
    await withClient(() => Promise.resolve());
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot connect to DATABASE_URL: ${message || code}.`);
  }

  return {
    pool,
    prismaAdapter: new PrismaPg(pool, { statementNameGenerator: ({ sql }) => statementName(sql) }),
    query: (statement, ...params) => withClient((client) => sqlOn(client).query(statement, ...params)),
    atomically: (work) =>
      withClient(async (client) => {
        await client.query('BEGIN');
        try {
          const result = await work(sqlOn(client));
          await client.query('COMMIT');
          return result;
        } catch (error) {
          // If the connection is gone the server has rolled back already, and the first error says more.
          await client.query('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    withScripts: (work) =>
      withClient(async (client) => {
        // Servers that start together take turns; the migration library's own lock would fail the second.
        await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
        try {
          await work(client);
        } finally {
          await client.query('SELECT pg_advisory_unlock($1)', [MIGRATION_LOCK]);
        }
      }),
    close: () => pool.end(),
  };
}

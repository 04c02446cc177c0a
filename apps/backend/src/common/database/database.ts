import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import { Prisma, PrismaClient } from '../../generated/prisma/client';
import { BACKEND_DIR } from '../../paths';
import type { Settings } from '../settings/settings';
import type { Engine } from './engine';
import { openServerEngine } from './server-engine';
import type { Sql, Statement } from './sql';

const TRANSACTION_LIMITS = { maxWait: 10_000, timeout: 60_000 };

/** Prisma and hand-written SQL, both on the database itself or both inside one transaction. */
export interface Store extends Sql {
  prisma: Prisma.TransactionClient;
}

function bigintsToNumbers(row: Record<string, unknown>): unknown {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [column, typeof value === 'bigint' ? Number(value) : value]),
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof Prisma.PrismaClientKnownRequestError && error.code === 'P2002';
}

/**
 * Inside a transaction, use only the store or sql that it hands you. The embedded database has one
 * connection, so a query made around the transaction would wait for it for ever.
 */
export class Database implements Store {
  readonly prisma: PrismaClient;
  /** Set only for a PostgreSQL server. */
  readonly pool?: pg.Pool;

  private constructor(private readonly engine: Engine) {
    this.prisma = new PrismaClient({ adapter: engine.prismaAdapter, transactionOptions: TRANSACTION_LIMITS });
    this.pool = engine.pool;
  }

  /** Connects and migrates. */
  static async open({ env }: Settings): Promise<Database> {
    const engine = env.DATABASE_URL
      ? await openServerEngine(env.DATABASE_URL, env.DATABASE_POOL_SIZE)
      : await (await import('./embedded-engine')).openEmbeddedEngine(env.DATA_DIR);
    await engine.withScripts(async (dbClient) => {
      await runner({
        dbClient,
        dir: join(BACKEND_DIR, 'prisma/migrations'),
        migrationsTable: 'migrations',
        direction: 'up',
        singleTransaction: true,
        noLock: true,
        logger: { info: () => undefined, warn: () => undefined, error: () => undefined },
      });
    });
    return new Database(engine);
  }

  query<Params extends unknown[], Row>(
    statement: Statement<Params, Row>,
    ...params: NoInfer<Params>
  ): Promise<Row[]> {
    return this.engine.query(statement, ...params);
  }

  /** A transaction for Prisma and hand-written SQL together. */
  transaction<Result>(work: (store: Store) => Promise<Result>): Promise<Result> {
    return this.prisma.$transaction((prisma) =>
      work({
        prisma,
        query: async ({ text }, ...params) =>
          (await prisma.$queryRawUnsafe<Record<string, unknown>[]>(text, ...params)).map(
            bigintsToNumbers,
          ) as never[],
      }),
    );
  }

  /** A transaction for hand-written SQL alone, several times cheaper than one through Prisma. */
  atomically<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.engine.atomically(work);
  }

  async close(): Promise<void> {
    await this.prisma.$disconnect();
    await this.engine.close();
  }
}

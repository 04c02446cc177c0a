import type pg from 'pg';
import type { Prisma } from '../../generated/prisma/client';
import type { Sql } from './sql';

export const BIGINT_TYPE = 20;

/** What a PostgreSQL server and the embedded database have in common. */
export interface Engine extends Sql {
  prismaAdapter: NonNullable<Prisma.PrismaClientOptions['adapter']>;
  /** Only a server has a pool, and only a server can be shared with other processes. */
  pool?: pg.Pool;
  atomically<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Lends one connection that takes scripts of several statements. */
  withScripts(work: (client: pg.ClientBase) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

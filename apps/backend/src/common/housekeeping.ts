import { MINUTE_MS } from '@loyalty/shared/rules/time';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from './clock';
import { Database } from './database/database';
import { statement } from './database/sql';
import { Log } from './log';

const vacuum = statement<[]>('VACUUM ANALYZE');

@Injectable()
export class Housekeeping {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  @Interval(10 * MINUTE_MS)
  async sweep(): Promise<void> {
    try {
      await this.database.prisma.rateLimit.deleteMany({ where: { resetsAt: { lte: this.clock.now() } } });
      // The embedded database has no autovacuum.
      if (!this.database.pool) await this.database.query(vacuum);
    } catch (error) {
      this.log.failure('housekeeping failed', error);
    }
  }
}

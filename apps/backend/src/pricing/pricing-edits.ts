import { counterSetupChanged } from '@loyalty/shared/contracts/counter';
import { rooms } from '@loyalty/shared/contracts/live';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database, type Store } from '../common/database/database';
import { statement } from '../common/database/sql';
import { Live } from '../common/live/live';

const lockBusiness = statement<[businessId: string]>(
  'SELECT id FROM businesses WHERE id = $1::uuid FOR NO KEY UPDATE',
);

@Injectable()
export class PricingEdits {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly live: Live,
  ) {}

  /**
   * Runs one edit at a time for a business, so that checks hold and versions follow each other, then tells
   * its counters. Every write must store `updatedAt`: the version triggers date themselves from it.
   */
  async apply<Result>(
    businessId: string,
    edit: (prisma: Store['prisma'], updatedAt: Date) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.database.transaction(async (store) => {
      await store.query(lockBusiness, businessId);
      return edit(store.prisma, this.clock.now());
    });
    this.live.send(rooms.counters(businessId), counterSetupChanged, { businessId });
    return result;
  }
}

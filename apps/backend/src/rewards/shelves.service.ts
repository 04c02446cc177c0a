import { id, type Page, type PageQuery } from '@loyalty/shared/contracts/fields';
import type { RewardShelf } from '@loyalty/shared/contracts/rewards';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { readCursor, toPage } from '../common/paging';
import { found } from '../common/refused';
import { findShelves } from './rewards.queries';

/** The businesses on a customer's Rewards tab: those with a balance, and their favourites. */
@Injectable()
export class ShelvesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async list(userId: string, { limit, cursor }: PageQuery): Promise<Page<RewardShelf>> {
    const after = readCursor(id, cursor) ?? null;
    const shelves = await this.database.query(findShelves, userId, this.clock.now(), after, limit + 1);
    return toPage(
      shelves,
      limit,
      (shelf) => shelf.businessId,
      (shelf) => shelf,
    );
  }

  async addFavourite(userId: string, businessId: string): Promise<void> {
    const { business, favourite } = this.database.prisma;
    found(await business.findFirst({ where: { id: businessId, deletedAt: null }, select: { id: true } }));
    await favourite.createMany({
      data: { userId, businessId, createdAt: this.clock.now() },
      skipDuplicates: true,
    });
  }

  async removeFavourite(userId: string, businessId: string): Promise<void> {
    await this.database.prisma.favourite.deleteMany({ where: { userId, businessId } });
  }
}

import type { BusinessPage } from '@loyalty/shared/contracts/business-page';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { Outgoing } from '../common/http/handles';
import { found } from '../common/refused';
import { EventsService } from '../events/events.service';
import { Ledger } from '../ledger/ledger';
import { RewardsService } from '../rewards/rewards.service';

@Injectable()
export class BusinessPageService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly ledger: Ledger,
    private readonly rewards: RewardsService,
    private readonly events: EventsService,
  ) {}

  /** A lapsed business keeps its page, because customers can still redeem what they earned. */
  async read(businessId: string, userId: string): Promise<Outgoing<BusinessPage>> {
    const now = this.clock.now();
    const business = found(
      await this.database.prisma.business.findFirst({
        where: { id: businessId, deletedAt: null },
        include: {
          branches: {
            where: { removedAt: null },
            orderBy: { seq: 'asc' },
            select: { id: true, name: true, address: true, lat: true, lng: true, timeZone: true },
          },
          favourites: { where: { userId } },
          campaigns: {
            where: { deletedAt: null, startsAt: { lte: now }, endsAt: { gt: now } },
            orderBy: [{ boostPercent: 'desc' }, { endsAt: 'desc' }],
            take: 1,
          },
        },
      }),
    );
    const [balance, rewards, events] = await Promise.all([
      this.ledger.balanceOf(userId, businessId),
      this.rewards.listOffered(businessId),
      this.events.listCurrent(businessId, userId),
    ]);
    const { id, name, category, description, branches, ratingSum, ratingCount } = business;
    const [campaign] = business.campaigns;
    return {
      id,
      name,
      category,
      description,
      branches,
      balance,
      rewards,
      events,
      favourite: business.favourites.length > 0,
      boost: campaign
        ? { multiplier: campaign.boostPercent / 100, endsAt: campaign.endsAt, branchIds: campaign.branchIds }
        : null,
      rating: ratingCount > 0 ? { average: ratingSum / ratingCount, count: ratingCount } : null,
    };
  }
}

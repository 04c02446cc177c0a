import { rooms } from '@loyalty/shared/contracts/live';
import { notFound } from '@loyalty/shared/contracts/refusal';
import {
  rewardsChanged,
  type OwnedReward,
  type Reward,
  type RewardChanges,
  type RewardDraft,
} from '@loyalty/shared/contracts/rewards';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Limits } from '../common/limits';
import { Live } from '../common/live/live';
import { found, Refused } from '../common/refused';
import { findOffered, findOwned } from './rewards.queries';

const REWARDS_PER_BUSINESS = 100;

@Injectable()
export class RewardsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
    private readonly live: Live,
  ) {}

  async create(businessId: string, draft: RewardDraft): Promise<OwnedReward> {
    const { reward } = this.database.prisma;
    this.limits.checkQuota(await reward.count({ where: { businessId } }), REWARDS_PER_BUSINESS);
    const { id } = await reward.create({ data: { ...draft, businessId, createdAt: this.clock.now() } });
    this.announce(businessId);
    return this.read(businessId, id);
  }

  async update(businessId: string, id: string, changes: RewardChanges): Promise<OwnedReward> {
    const { count } = await this.database.prisma.reward.updateMany({
      where: { id, businessId },
      data: changes,
    });
    if (count > 0) this.announce(businessId);
    return this.read(businessId, id);
  }

  async remove(businessId: string, id: string): Promise<void> {
    const { count } = await this.database.prisma.reward.deleteMany({ where: { id, businessId } });
    if (count === 0) throw new Refused(notFound);
    this.announce(businessId);
  }

  listOwned(businessId: string): Promise<OwnedReward[]> {
    return this.database.query(findOwned, businessId, null);
  }

  /** What customers see: cheapest first, without the paused ones. */
  listOffered(businessId: string): Promise<Reward[]> {
    return this.database.query(findOffered, businessId);
  }

  private async read(businessId: string, id: string): Promise<OwnedReward> {
    const [reward] = await this.database.query(findOwned, businessId, id);
    return found(reward);
  }

  private announce(businessId: string): void {
    this.live.send([rooms.business(businessId), rooms.owner(businessId)], rewardsChanged, { businessId });
  }
}

import {
  campaignEndsTooSoon,
  foreignBranch,
  type Campaign,
  type NewCampaign,
} from '@loyalty/shared/contracts/campaigns';
import type { Page, PageQuery } from '@loyalty/shared/contracts/fields';
import { notFound } from '@loyalty/shared/contracts/refusal';
import { multiplierToPercent, NO_BOOST_PERCENT } from '@loyalty/shared/rules/points';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database, type Store } from '../common/database/database';
import { Limits } from '../common/limits';
import { readCursor, timeAndId, toPage } from '../common/paging';
import { found, Refused } from '../common/refused';
import type { Campaign as CampaignRow } from '../generated/prisma/client';
import { PricingEdits } from './pricing-edits';

const MAX_UNFINISHED_CAMPAIGNS = 100;

type Columns = Pick<CampaignRow, 'boostPercent' | 'startsAt' | 'endsAt' | 'branchIds'>;

function toCampaign(row: CampaignRow): Campaign {
  return {
    id: row.id,
    businessId: row.businessId,
    multiplier: row.boostPercent / NO_BOOST_PERCENT,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    branchIds: row.branchIds,
  };
}

async function checkedColumns(
  prisma: Store['prisma'],
  businessId: string,
  terms: NewCampaign,
): Promise<Columns> {
  const startsAt = new Date(terms.startsAt);
  const endsAt = new Date(terms.endsAt);
  if (endsAt <= startsAt) throw new Refused(campaignEndsTooSoon, undefined, ['endsAt']);
  const branchIds = [...new Set(terms.branchIds)];
  const own = await prisma.branch.count({ where: { businessId, id: { in: branchIds } } });
  if (own < branchIds.length) throw new Refused(foreignBranch, undefined, ['branchIds']);
  return { boostPercent: multiplierToPercent(terms.multiplier), startsAt, endsAt, branchIds };
}

@Injectable()
export class CampaignsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly edits: PricingEdits,
    private readonly limits: Limits,
  ) {}

  async list(businessId: string, { limit, cursor }: PageQuery): Promise<Page<Campaign>> {
    const after = readCursor(timeAndId, cursor);
    const rows = await this.database.prisma.campaign.findMany({
      where: {
        businessId,
        deletedAt: null,
        ...(after && { OR: [{ endsAt: { lt: after[0] } }, { endsAt: after[0], id: { lt: after[1] } }] }),
      },
      orderBy: [{ endsAt: 'desc' }, { id: 'desc' }],
      take: limit + 1,
    });
    return toPage(rows, limit, (row) => [row.endsAt, row.id], toCampaign);
  }

  /** Running and upcoming. */
  async unfinished(businessId: string): Promise<Campaign[]> {
    const rows = await this.database.prisma.campaign.findMany({
      where: { businessId, deletedAt: null, endsAt: { gt: this.clock.now() } },
      orderBy: { startsAt: 'asc' },
    });
    return rows.map(toCampaign);
  }

  create(businessId: string, body: NewCampaign): Promise<Campaign> {
    return this.edits.apply(businessId, async (prisma, updatedAt) => {
      const held = await prisma.campaign.count({
        where: { businessId, deletedAt: null, endsAt: { gt: updatedAt } },
      });
      this.limits.checkQuota(held, MAX_UNFINISHED_CAMPAIGNS);
      const columns = await checkedColumns(prisma, businessId, body);
      return toCampaign(await prisma.campaign.create({ data: { ...columns, businessId, updatedAt } }));
    });
  }

  update(businessId: string, id: string, changes: Partial<NewCampaign>): Promise<Campaign> {
    return this.edits.apply(businessId, async (prisma, updatedAt) => {
      const current = found(await prisma.campaign.findFirst({ where: { id, businessId, deletedAt: null } }));
      const columns = await checkedColumns(prisma, businessId, { ...toCampaign(current), ...changes });
      return toCampaign(await prisma.campaign.update({ where: { id }, data: { ...columns, updatedAt } }));
    });
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.edits.apply(businessId, async (prisma, updatedAt) => {
      const { count } = await prisma.campaign.updateMany({
        where: { id, businessId, deletedAt: null },
        data: { updatedAt, deletedAt: updatedAt },
      });
      if (count === 0) throw new Refused(notFound);
    });
  }
}

import type { BalanceCard, Customer } from '@loyalty/shared/contracts/balances';
import { id, type Page, type PageQuery } from '@loyalty/shared/contracts/fields';
import { rewardOutlook } from '@loyalty/shared/rules/rewards';
import { tierForVisits } from '@loyalty/shared/rules/tiers';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { readCursor, toPage } from '../common/paging';
import { Vault } from '../common/privacy/vault';
import { found } from '../common/refused';
import { toBalance } from '../ledger/entries';
import { findCards, findCustomer, type CardRow } from './balances.queries';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

function toCard(row: CardRow): BalanceCard {
  const { points, available, visits, lastVisitAt } = toBalance(row);
  const { rewardsReady, nextReward } = rewardOutlook(
    row.rewards ?? [],
    { points, available },
    tierForVisits(row.totalVisits),
  );
  return {
    businessId: row.businessId,
    name: row.name,
    category: row.category,
    closed: row.closed,
    points,
    available,
    visits,
    lastVisitAt,
    earned: row.earned,
    spent: row.spent,
    updatedAt: row.updatedAt.toISOString(),
    rewardsReady,
    nextReward: nextReward && { title: nextReward.title, costPoints: nextReward.costPoints },
    places: row.places ?? [],
  };
}

@Injectable()
export class BalancesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly vault: Vault,
  ) {}

  async list(userId: string, { limit, cursor }: PageQuery): Promise<Page<BalanceCard>> {
    const from = readCursor(id, cursor) ?? LOWEST_ID;
    const rows = await this.database.query(findCards, userId, from, this.clock.now(), limit + 1);
    return toPage(rows, limit, () => rows[limit]?.businessId, toCard);
  }

  async card(userId: string, businessId: string): Promise<BalanceCard> {
    const rows = await this.database.query(findCards, userId, businessId, this.clock.now(), 1);
    return toCard(found(rows.find((row) => row.businessId === businessId)));
  }

  async customer(userId: string): Promise<Customer> {
    const { nameCipher, totalVisits } = found((await this.database.query(findCustomer, userId))[0]);
    return {
      id: userId,
      displayName: this.vault.decrypt(found(nameCipher)),
      tier: tierForVisits(totalVisits),
    };
  }
}

import { listBranchAwards } from '@loyalty/shared/contracts/awards';
import {
  getBalance,
  getCustomer,
  listBalances,
  listCustomerHistory,
  listHistory,
} from '@loyalty/shared/contracts/balances';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { BalancesService } from './balances.service';
import { HistoryService } from './history.service';

@Controller()
export class BalancesController {
  constructor(
    private readonly balances: BalancesService,
    private readonly history: HistoryService,
  ) {}

  @Handles(listBalances)
  list({ userId, query }: Call<typeof listBalances>): Answer<typeof listBalances> {
    return this.balances.list(userId, query);
  }

  @Handles(getBalance)
  card({ userId, params }: Call<typeof getBalance>): Answer<typeof getBalance> {
    return this.balances.card(userId, params.businessId);
  }

  @Handles(listHistory)
  ownHistory({ userId, params, query }: Call<typeof listHistory>): Answer<typeof listHistory> {
    return this.history.forCustomer(userId, params.businessId, query);
  }

  @Handles(getCustomer)
  async customer({ params }: Call<typeof getCustomer>): Answer<typeof getCustomer> {
    // The balance comes first: someone who never visited is unknown to this business.
    const { points, available, visits, lastVisitAt, earned, spent } = await this.balances.card(
      params.customerId,
      params.businessId,
    );
    const customer = await this.balances.customer(params.customerId);
    return { customer, balance: { points, available, visits, lastVisitAt, earned, spent } };
  }

  @Handles(listCustomerHistory)
  customerHistory({ params, query }: Call<typeof listCustomerHistory>): Answer<typeof listCustomerHistory> {
    return this.history.forOwner(params.customerId, params.businessId, query);
  }

  @Handles(listBranchAwards)
  branchAwards({ counter, query }: Call<typeof listBranchAwards>): Answer<typeof listBranchAwards> {
    return this.history.atBranch(counter, query);
  }
}

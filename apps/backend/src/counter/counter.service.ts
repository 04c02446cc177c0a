import { ownCard, unknownCustomer } from '@loyalty/shared/contracts/awards';
import type { Customer } from '@loyalty/shared/contracts/balances';
import type { CustomerAtCounter, OpenCode } from '@loyalty/shared/contracts/counter';
import {
  unknownCode,
  type CardRedemptionRequest,
  type CodeAtCounter,
} from '@loyalty/shared/contracts/redemptions';
import { rewardStanding } from '@loyalty/shared/rules/rewards';
import { tierForVisits } from '@loyalty/shared/rules/tiers';
import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import type { Outgoing } from '../common/http/handles';
import { Limits, WRONG_CODES } from '../common/limits';
import { cardHashes } from '../common/privacy/cards';
import { Vault } from '../common/privacy/vault';
import { Refused } from '../common/refused';
import { ClaimsService } from '../events/claims.service';
import { Ledger } from '../ledger/ledger';
import { toOpenCode, whyClosed } from '../redemptions/redemption-views';
import { RedemptionsService, type Cashier, type Outcome } from '../redemptions/redemptions.service';
import { RewardsService } from '../rewards/rewards.service';
import { findCardHolder, findCustomer, type CustomerRow } from './counter.queries';

interface Card {
  qrToken?: string;
  shortCode?: string;
}

/** What staff learn from a card or a code. */
@Injectable()
export class CounterService {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly limits: Limits,
    private readonly ledger: Ledger,
    private readonly rewards: RewardsService,
    private readonly redemptions: RedemptionsService,
    private readonly claims: ClaimsService,
  ) {}

  async lookUpCustomer(cashier: Cashier, card: Card): Promise<Outgoing<CustomerAtCounter>> {
    const { businessId } = cashier;
    const holder = await this.identify(cashier, card);
    const customer = this.toCustomer(holder);
    const [balance, redemptions, claims, rewards] = await Promise.all([
      this.ledger.balanceOf(holder.id, businessId),
      this.redemptions.listOpen(holder.id, businessId),
      this.claims.openClaims(holder.id, businessId),
      this.rewards.listOffered(businessId),
    ]);
    return {
      customer,
      balance,
      openCodes: [...redemptions.map(toOpenCode), ...claims],
      affordableRewards: rewards
        .filter((reward) => rewardStanding(reward, balance, customer.tier).kind === 'ready')
        .map(({ id, title, costPoints }) => ({ id, title, costPoints })),
      canSpendWithCard: holder.cardSpending && card.qrToken !== undefined,
    };
  }

  async lookUpCode({ operatorId, businessId }: Cashier, code: string): Promise<Outgoing<CodeAtCounter>> {
    const { userId, ...openCode } = await this.limits.countingWrong(
      WRONG_CODES,
      operatorId,
      unknownCode,
      () => this.findOpenCode(businessId, code),
    );
    if (userId === operatorId) throw new Refused(ownCard);
    const [holder] = await this.database.query(findCustomer, userId);
    if (!holder) throw new Refused(unknownCode);
    return { ...openCode, customer: this.toCustomer(holder) };
  }

  async redeemWithCard(cashier: Cashier, request: CardRedemptionRequest): Promise<Outcome> {
    const holder = await this.identify(cashier, { qrToken: request.qrToken });
    return this.redemptions.redeemWithCard(cashier, holder.id, request);
  }

  private async findOpenCode(
    businessId: string,
    code: string,
  ): Promise<Outgoing<OpenCode> & { userId: string }> {
    const redemption = await this.redemptions.findByCode(businessId, code);
    if (redemption) {
      if (redemption.status !== 'pending') throw whyClosed(redemption);
      return { ...toOpenCode(redemption), userId: redemption.userId };
    }
    const claim = await this.claims.findByCode(businessId, code);
    if (!claim) throw new Refused(unknownCode);
    return claim;
  }

  /** Only typed codes are rate-limited, since a QR token is too long to guess. */
  private identify({ operatorId }: Cashier, card: Card): Promise<CustomerRow> {
    const find = async (): Promise<CustomerRow> => {
      const { qrTokenHash, shortCodeHash } = cardHashes(this.vault, card);
      const [holder] = await this.database.query(findCardHolder, qrTokenHash, shortCodeHash);
      if (!holder) throw new Refused(unknownCustomer);
      if (holder.id === operatorId) throw new Refused(ownCard);
      return holder;
    };
    return card.shortCode === undefined
      ? find()
      : this.limits.countingWrong(WRONG_CODES, operatorId, unknownCustomer, find);
  }

  private toCustomer({ id, nameCipher, totalVisits }: CustomerRow): Customer {
    return { id, displayName: this.vault.decrypt(nameCipher), tier: tierForVisits(totalVisits) };
  }
}

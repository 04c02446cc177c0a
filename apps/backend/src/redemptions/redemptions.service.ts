import { idReused, ownCard } from '@loyalty/shared/contracts/awards';
import type { Page, PageQuery } from '@loyalty/shared/contracts/fields';
import { rooms } from '@loyalty/shared/contracts/live';
import {
  cardSpendingOff,
  redemptionChanged,
  unknownCode,
  type CardRedemptionRequest,
  type Redemption,
  type RedemptionReceipt,
} from '@loyalty/shared/contracts/redemptions';
import { rewardsChanged } from '@loyalty/shared/contracts/rewards';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Live } from '../common/live/live';
import { readCursor, timeAndId, toPage } from '../common/paging';
import { found, Refused } from '../common/refused';
import type { Account } from '../ledger/account';
import { Ledger } from '../ledger/ledger';
import { Notifications } from '../notifications/notifications';
import { findOfferedReward } from '../rewards/rewards.queries';
import { ConfirmationBatches } from './confirmation-batches';
import { cancelCode, confirmCode, issueCode, type Step } from './redemption-steps';
import { toReceipt, toRedemption } from './redemption-views';
import {
  findByCode,
  findByConfirmation,
  findById,
  findOpen,
  findPage,
  type RedemptionRow,
} from './redemptions.queries';

/** Whoever is serving, and where. */
export interface Cashier {
  operatorId: string;
  businessId: string;
  branchId: string;
}

export interface Outcome {
  receipt: RedemptionReceipt;
  /** False when an earlier request had already done the work. */
  changed: boolean;
}

@Injectable()
export class RedemptionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly ledger: Ledger,
    private readonly live: Live,
    private readonly batches: ConfirmationBatches,
    private readonly notifications: Notifications,
  ) {}

  async issue(userId: string, rewardId: string): Promise<Outcome> {
    const [offered] = await this.database.query(findOfferedReward, rewardId);
    const reward = found(offered);
    return this.run({ userId, businessId: reward.businessId }, (account) =>
      issueCode(account, userId, reward),
    );
  }

  async confirm(
    cashier: Cashier,
    id: string,
    { code, confirmationId }: { code: string; confirmationId?: string },
  ): Promise<RedemptionReceipt> {
    const batched = await this.batches.confirm({ ...cashier, id, code, confirmationId });
    if (batched) {
      this.announce(batched.userId, batched.receipt);
      return batched.receipt;
    }
    const row = await this.findByCode(cashier.businessId, code);
    if (row?.id !== id) throw new Refused(unknownCode);
    if (row.userId === cashier.operatorId) throw new Refused(ownCard);
    const { receipt } = await this.run(row, (account) =>
      confirmCode(account, id, { ...cashier, confirmationId }),
    );
    return receipt;
  }

  async cancel(userId: string, id: string): Promise<RedemptionReceipt> {
    const { receipt } = await this.run(await this.findOwn(userId, id), (account) => cancelCode(account, id));
    return receipt;
  }

  /** Issues and confirms at once. If the customer has an open code for the reward, that code is used. */
  async redeemWithCard(
    cashier: Cashier,
    userId: string,
    { id, rewardId }: CardRedemptionRequest,
  ): Promise<Outcome> {
    const { businessId } = cashier;
    const notice = { businessId, type: 'card_spent' } as const;
    const outcome = await this.run({ userId, businessId }, async (account) => {
      const [earlier] = await account.sql.query(findByConfirmation, account.now, userId, id);
      if (earlier) {
        if (earlier.rewardId !== rewardId || earlier.businessId !== businessId) throw new Refused(idReused);
        return { row: earlier, changed: false };
      }
      if (!account.cardSpending) throw new Refused(cardSpendingOff);
      const offered = await account.sql.query(findOfferedReward, rewardId);
      const reward = found(offered.find((candidate) => candidate.businessId === businessId));
      const { row } = await issueCode(account, userId, reward);
      await this.notifications.add(account.sql, { ...notice, userId, sourceId: row.id, subject: row.title });
      return confirmCode(account, row.id, { ...cashier, confirmationId: id });
    });
    if (outcome.changed) this.notifications.push([userId], { ...notice, subject: outcome.receipt.title });
    return outcome;
  }

  async read(userId: string, id: string): Promise<RedemptionReceipt> {
    const row = await this.findOwn(userId, id);
    return toReceipt(row, await this.ledger.balanceOf(userId, row.businessId));
  }

  async list(
    userId: string,
    { state, limit, cursor }: PageQuery & { state?: 'open' | 'past' },
  ): Promise<Page<Redemption>> {
    const [time = null, id = null] = readCursor(timeAndId, cursor) ?? [];
    const open = state ? state === 'open' : null;
    const before = time === null ? null : new Date(time);
    const rows = await this.database.query(findPage, this.clock.now(), userId, open, before, id, limit + 1);
    return toPage(rows, limit, (row) => [row.createdAt, row.id], toRedemption);
  }

  listOpen(userId: string, businessId: string): Promise<RedemptionRow[]> {
    return this.database.query(findOpen, this.clock.now(), userId, businessId);
  }

  async findByCode(businessId: string, code: string): Promise<RedemptionRow | undefined> {
    const [row] = await this.database.query(findByCode, this.clock.now(), businessId, code);
    return row;
  }

  private async findOwn(userId: string, id: string): Promise<RedemptionRow> {
    const rows = await this.database.query(findById, this.clock.now(), id);
    return found(rows.find((row) => row.userId === userId));
  }

  private async run(
    { userId, businessId }: { userId: string; businessId: string },
    step: (account: Account) => Promise<Step>,
  ): Promise<Outcome> {
    const outcome = await this.ledger.withAccount(userId, businessId, async (account) => {
      const { row, changed } = await step(account);
      return { receipt: toReceipt(row, account.balance), changed };
    });
    if (outcome.changed) this.announce(userId, outcome.receipt);
    return outcome;
  }

  private announce(userId: string, { id, businessId, status }: Redemption): void {
    this.live.send(rooms.user(userId), redemptionChanged, { id, businessId, status });
    if (status === 'confirmed') this.live.sendMerged(rooms.owner(businessId), rewardsChanged, { businessId });
  }
}

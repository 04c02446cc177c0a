import { belowZero } from '@loyalty/shared/contracts/awards';
import type { Balance } from '@loyalty/shared/contracts/balances';
import type { Tier } from '@loyalty/shared/rules/tiers';
import type { Sql } from '../common/database/sql';
import { Refused } from '../common/refused';
import { append, type NewEntry, type PostedEntry } from './entries';
import { cancelUnfundedCodes } from './ledger.queries';

interface Holder {
  userId: string;
  businessId: string;
  tier: Tier;
  cardSpending: boolean;
  /** The customer has had points here before. */
  known: boolean;
}

/** One customer's points at one business, inside a transaction that holds the customer's lock. */
export class Account {
  readonly tier: Tier;
  readonly cardSpending: boolean;
  posted?: PostedEntry;

  constructor(
    readonly sql: Sql,
    /** Read after the lock was won, so that nobody who waited for it judges expiry by an older time. */
    readonly now: Date,
    readonly holder: Holder,
    public balance: Balance,
  ) {
    this.tier = holder.tier;
    this.cardSpending = holder.cardSpending;
  }

  /** Notes a code opened (positive) or closed (negative). The pending redemption itself is the record. */
  setAside(points: number): void {
    this.balance = { ...this.balance, available: this.balance.available - points };
  }

  /** Appends an entry, and cancels any open code that it leaves unfunded. */
  async post(entry: NewEntry): Promise<PostedEntry> {
    const { userId, businessId } = this.holder;
    const points = this.balance.points + entry.points;
    if (points < 0) throw new Refused(belowZero, { points: this.balance.points });
    this.balance = { ...this.balance, points, available: this.balance.available + entry.points };
    if (this.balance.available < 0) {
      const canceled = await this.sql.query(cancelUnfundedCodes, userId, businessId, this.now, points);
      for (const { cost } of canceled) this.setAside(-cost);
    }
    this.posted = { ...entry, userId, businessId, after: this.balance };
    await append(this.sql, [this.posted], this.now);
    return this.posted;
  }
}

import {
  balanceChanged,
  ledgerMoved,
  type Balance,
  type BalanceChange,
} from '@loyalty/shared/contracts/balances';
import { rooms } from '@loyalty/shared/contracts/live';
import { tierForVisits } from '@loyalty/shared/rules/tiers';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { Sql } from '../common/database/sql';
import { Live } from '../common/live/live';
import { found } from '../common/refused';
import { Account } from './account';
import { toBalance, type PostedEntry } from './entries';
import { findBalance, lockCustomer } from './ledger.queries';

const MAX_ATTEMPTS = 4;

export interface Movement {
  userId: string;
  businessId: string;
  businessName: string;
  totalVisits: number;
  balance: Balance;
  entry?: PostedEntry;
}

/** Two requests used one id for different customers, so no lock ordered them. A second try sees the winner. */
function lostRaceForId(error: unknown): boolean {
  const { code, constraint } = Object(error) as { code?: string; constraint?: string };
  return constraint === 'transactions_pkey' || code === '40P01';
}

@Injectable()
export class Ledger {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly live: Live,
  ) {}

  async balanceOf(userId: string, businessId: string): Promise<Balance> {
    const [stored] = await this.database.query(findBalance, userId, businessId, this.clock.now());
    return toBalance(found(stored));
  }

  /** Runs `work` with the customer locked, and tells them after the commit if their balance changed. */
  withAccount<Result>(
    userId: string,
    businessId: string,
    work: (account: Account) => Promise<Result>,
  ): Promise<Result> {
    return this.write(async (sql, movements) => {
      const { totalVisits, cardSpending } = found((await sql.query(lockCustomer, userId))[0]);
      const now = this.clock.now();
      const stored = found((await sql.query(findBalance, userId, businessId, now))[0]);
      const before = toBalance(stored);
      const holder = {
        userId,
        businessId,
        tier: tierForVisits(totalVisits),
        cardSpending,
        known: stored.held,
      };
      const account = new Account(sql, now, holder, before);
      const result = await work(account);
      const { balance, posted: entry } = account;
      if (balance !== before)
        movements.push({
          userId,
          businessId,
          businessName: stored.businessName,
          totalVisits,
          balance,
          entry,
        });
      return result;
    });
  }

  /** A ledger transaction. The movements that `work` lists are announced once it has committed. */
  async write<Result>(work: (sql: Sql, movements: Movement[]) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      const movements: Movement[] = [];
      try {
        const result = await this.database.atomically((sql) => work(sql, movements));
        for (const movement of movements) this.announce(movement);
        return result;
      } catch (error) {
        if (attempt === MAX_ATTEMPTS || !lostRaceForId(error)) throw error;
      }
    }
  }

  private announce({ userId, businessId, businessName, totalVisits, balance, entry }: Movement): void {
    const change: BalanceChange = {
      businessId,
      businessName,
      entry: entry ? { id: entry.id, kind: entry.kind, points: entry.points } : null,
      balance,
      tier: tierForVisits(totalVisits),
      totalVisits,
    };
    this.live.send(rooms.user(userId), balanceChanged, change);
    if (entry) this.live.sendMerged(rooms.owner(businessId), ledgerMoved, { businessId });
  }
}

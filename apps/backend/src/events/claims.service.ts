import { randomUUID } from 'node:crypto';
import { ownCard } from '@loyalty/shared/contracts/awards';
import type { OpenCode } from '@loyalty/shared/contracts/counter';
import { eventFull, eventNotLive, type Claim } from '@loyalty/shared/contracts/events';
import { codeCanceled, codeExpired, tierTooLow, unknownCode } from '@loyalty/shared/contracts/redemptions';
import { eventStatus } from '@loyalty/shared/rules/events';
import { CODE_LIFETIME_MS } from '@loyalty/shared/rules/rewards';
import { meetsTier, tierForVisits } from '@loyalty/shared/rules/tiers';
import { Injectable } from '@nestjs/common';
import type { Counter } from '../common/access/access';
import { Clock } from '../common/clock';
import { issueCounterCode, usedBefore } from '../common/counter-codes';
import { Database } from '../common/database/database';
import type { Sql } from '../common/database/sql';
import { found, Refused } from '../common/refused';
import { EventNews } from './event-news';
import { toClaim } from './event-views';
import {
  findClaim,
  findClaimByCode,
  findEventToClaim,
  findRecentClaims,
  lockEvent,
  markFulfilled,
  takeSlot,
  type ClaimRow,
} from './events.queries';

interface Fulfilment {
  claimId: string;
  code: string;
  confirmationId?: string;
}

function toOpenCode({ id, code, title, expiresAt }: Claim): OpenCode {
  return { kind: 'claim', id, code, title, costPoints: 0, expiresAt };
}

@Injectable()
export class ClaimsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly news: EventNews,
  ) {}

  async claim(userId: string, eventId: string): Promise<{ claim: Claim; isNew: boolean }> {
    // Checked once without the lock, so that the crowd behind the last slot does not queue for it.
    const { claimId: held } = await this.admit(this.database, userId, eventId);
    const freshId = randomUUID();
    const id =
      held ??
      (await this.database.atomically(async (sql) => {
        await sql.query(lockEvent, eventId);
        const { claimId, businessId } = await this.admit(sql, userId, eventId);
        if (claimId) return claimId;
        const code = await issueCounterCode(sql, businessId);
        await sql.query(takeSlot, freshId, eventId, userId, code, this.clock.now());
        return freshId;
      }));
    const claim = toClaim(await this.read(this.database, id), this.clock.now());
    const isNew = id === freshId;
    if (isNew) {
      this.news.eventsChanged(claim.businessId);
      this.news.claimsChanged([userId], claim.businessId);
    }
    return { claim, isNew };
  }

  async fulfil(
    operatorId: string,
    counter: Counter,
    { claimId, code, confirmationId }: Fulfilment,
  ): Promise<Claim> {
    const [named] = await this.database.query(findClaimByCode, counter.businessId, code);
    if (named?.id !== claimId) throw new Refused(unknownCode);
    if (named.userId === operatorId) throw new Refused(ownCard);
    const fulfilled = await this.database.atomically(async (sql) => {
      await sql.query(lockEvent, named.eventId);
      const row = await this.read(sql, claimId);
      if (row.confirmationId === confirmationId) return row;
      this.requireOpen(row);
      await sql.query(markFulfilled, claimId, counter.branchId, confirmationId ?? null, this.clock.now());
      return this.read(sql, claimId);
    });
    this.news.claimsChanged([named.userId], named.businessId);
    return toClaim(fulfilled, this.clock.now());
  }

  async readOwn(userId: string, claimId: string): Promise<Claim> {
    const rows = await this.database.query(findClaim, claimId);
    return toClaim(found(rows.find((row) => row.userId === userId)), this.clock.now());
  }

  /** The customer's claims, at one business or all, for events whose codes could still be open. */
  async recent(userId: string, businessId: string | null): Promise<Claim[]> {
    const now = this.clock.now();
    const endedAfter = new Date(now.getTime() - CODE_LIFETIME_MS);
    const rows = await this.database.query(findRecentClaims, userId, businessId, endedAfter);
    return rows.map((row) => toClaim(row, now));
  }

  async waiting(userId: string, businessId: string | null): Promise<Claim[]> {
    return (await this.recent(userId, businessId)).filter((claim) => claim.status === 'claimed');
  }

  async openClaims(userId: string, businessId: string): Promise<OpenCode[]> {
    return (await this.waiting(userId, businessId)).map(toOpenCode);
  }

  /** Undefined when no claim has the code. One that is used, expired or withdrawn is refused with the reason. */
  async findByCode(businessId: string, code: string): Promise<(OpenCode & { userId: string }) | undefined> {
    const [row] = await this.database.query(findClaimByCode, businessId, code);
    return row && { ...toOpenCode(this.requireOpen(row)), userId: row.userId };
  }

  /** Refuses a customer who neither holds a slot nor may take one now. */
  private async admit(
    sql: Sql,
    userId: string,
    eventId: string,
  ): Promise<{ claimId: string | null; businessId: string }> {
    const event = found((await sql.query(findEventToClaim, eventId, userId))[0]);
    if (event.claimId) return event;
    const status = eventStatus(event, this.clock.now());
    if (status !== 'live') throw new Refused(status === 'full' ? eventFull : eventNotLive);
    if (!meetsTier(tierForVisits(event.totalVisits), event.minTier)) throw new Refused(tierTooLow);
    return event;
  }

  private requireOpen(row: ClaimRow): Claim {
    if (row.fulfilledAt) throw usedBefore(row.fulfilledAt, row.branchName, row.timeZone);
    const claim = toClaim(row, this.clock.now());
    if (claim.status === 'expired') throw new Refused(row.withdrawn ? codeCanceled : codeExpired);
    return claim;
  }

  private async read(sql: Sql, claimId: string): Promise<ClaimRow> {
    return found((await sql.query(findClaim, claimId))[0]);
  }
}

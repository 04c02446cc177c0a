import { ownCard, unknownBracket, unknownCustomer } from '@loyalty/shared/contracts/awards';
import type { Balance } from '@loyalty/shared/contracts/balances';
import { notAllowed, planHasLapsed } from '@loyalty/shared/contracts/refusal';
import { countsAsVisit } from '@loyalty/shared/rules/awards';
import { planLapsed } from '@loyalty/shared/rules/plans';
import { boostPercentAt, pointsEarned } from '@loyalty/shared/rules/points';
import { tierForVisits } from '@loyalty/shared/rules/tiers';
import { toMillis } from '@loyalty/shared/rules/time';
import { Refused } from '../common/refused';
import type { Circumstances, Parties } from './awards.queries';
import { answerResend, firstAnswerOf, receiptOf, toBalance, type Outcome, type PostedEntry } from './entries';
import type { Movement } from './ledger';
import type { FirstAnswer } from './ledger.queries';

export interface Scan {
  id: string;
  branchId: string;
  bracketId: string;
  operatorId: string;
  qrTokenHash: string | null;
  shortCodeHash: string | null;
  claimedAt: number;
  fingerprint: string;
  /** Set when the cashier has typed too many wrong codes. */
  limited?: Refused;
}

/** Decides a batch of awards one after another, each seeing what those before it did. No I/O. */
export class AwardBatch {
  readonly movements: (Movement & { entry: PostedEntry })[] = [];
  private readonly answered = new Map<string, FirstAnswer>();
  private readonly totalVisits = new Map<string, number>();
  private readonly accounts = new Map<string, { balance: Balance; newVisits: number[] }>();

  decide(scan: Scan, parties: Parties, facts: Circumstances, at: Date): Outcome | Refused {
    const first = facts.first ?? this.answered.get(scan.id);
    if (first) return answerResend(scan.id, scan.fingerprint, first);

    const { businessId, userId, cardRetiredAt } = parties;
    if (!businessId) return new Refused(notAllowed);
    if (scan.limited) return scan.limited;
    if (facts.inPastLapse || planLapsed(facts.lapsesAt, at)) return new Refused(planHasLapsed);
    if (!userId || (cardRetiredAt && cardRetiredAt <= at)) return new Refused(unknownCustomer);
    if (userId === scan.operatorId) return new Refused(ownCard);
    if (!facts.bracket) return new Refused(unknownBracket);

    const accountKey = userId + businessId;
    const { balance: before, newVisits } = this.accounts.get(accountKey) ?? {
      balance: toBalance(facts),
      newVisits: [],
    };
    const visitsBefore = this.totalVisits.get(userId) ?? parties.totalVisits;
    const { label, basePoints } = facts.bracket;
    const tier = tierForVisits(visitsBefore);
    const boostPercent = boostPercentAt(facts.campaigns ?? [], scan.branchId, at);
    const points = pointsEarned(basePoints, tier, boostPercent);
    const isVisit = countsAsVisit(at.getTime(), [...(facts.nearbyVisits ?? []).map(toMillis), ...newVisits]);
    const isLatestVisit = isVisit && at.getTime() > toMillis(before.lastVisitAt ?? 0);

    const balance: Balance = {
      points: before.points + points,
      available: before.available + points,
      visits: before.visits + Number(isVisit),
      lastVisitAt: isLatestVisit ? at.toISOString() : before.lastVisitAt,
    };
    const entry: PostedEntry = {
      id: scan.id,
      kind: 'award',
      userId,
      businessId,
      branchId: scan.branchId,
      operatorId: scan.operatorId,
      fingerprint: scan.fingerprint,
      points,
      label,
      occurredAt: at,
      award: { bracketId: scan.bracketId, basePoints, tier, boostPercent, isVisit },
      after: balance,
    };
    const totalVisits = visitsBefore + Number(isVisit);
    const answer = firstAnswerOf(entry);
    this.answered.set(scan.id, answer);
    this.totalVisits.set(userId, totalVisits);
    this.accounts.set(accountKey, { balance, newVisits: isVisit ? [...newVisits, at.getTime()] : newVisits });
    this.movements.push({
      userId,
      businessId,
      businessName: facts.businessName,
      totalVisits,
      balance,
      entry,
    });
    return { receipt: receiptOf(scan.id, answer), repeated: false };
  }
}

import { idReused, type EntryReceipt } from '@loyalty/shared/contracts/awards';
import type { Balance, EntryKind } from '@loyalty/shared/contracts/balances';
import type { Tier } from '@loyalty/shared/rules/tiers';
import type { Sql } from '../common/database/sql';
import { Refused } from '../common/refused';
import { appendEntries, type FirstAnswer, type StoredBalance } from './ledger.queries';

export interface NewEntry {
  id: string;
  kind: EntryKind;
  points: number;
  label: string;
  operatorId: string | null;
  branchId?: string;
  sourceId?: string;
  fingerprint?: string;
  occurredAt?: Date;
  award?: { bracketId: string; basePoints: number; tier: Tier; boostPercent: number; isVisit: boolean };
}

export interface PostedEntry extends NewEntry {
  userId: string;
  businessId: string;
  after: Balance;
}

/** `repeated` means that an earlier request did the work. */
export interface Outcome {
  receipt: EntryReceipt;
  repeated: boolean;
}

export function toBalance({
  points,
  setAside,
  visits,
  lastVisitAt,
}: Omit<StoredBalance, 'businessName'>): Balance {
  return { points, available: points - setAside, visits, lastVisitAt: lastVisitAt?.toISOString() ?? null };
}

export function firstAnswerOf({ fingerprint, points, after }: PostedEntry): FirstAnswer {
  return {
    fingerprint: fingerprint ?? null,
    points,
    pointsAfter: after.points,
    availableAfter: after.available,
    visitsAfter: after.visits,
  };
}

export function receiptOf(id: string, answer: FirstAnswer): EntryReceipt {
  const balance = {
    points: answer.pointsAfter,
    available: answer.availableAfter,
    visits: answer.visitsAfter,
  };
  return { id, points: answer.points, balance };
}

/** The same id with the same content gets the first answer again; with other content it is refused. */
export function answerResend(id: string, fingerprint: string, first: FirstAnswer): Outcome | Refused {
  return first.fingerprint === fingerprint
    ? { receipt: receiptOf(id, first), repeated: true }
    : new Refused(idReused);
}

/** The only writer of transactions and balances. The caller holds the lock of every customer named. */
export async function append(sql: Sql, entries: readonly PostedEntry[], now: Date): Promise<void> {
  const rows = entries.map(({ award, after, ...entry }) => ({
    id: entry.id,
    user_id: entry.userId,
    business_id: entry.businessId,
    branch_id: entry.branchId,
    operator_id: entry.operatorId,
    bracket_id: award?.bracketId,
    kind: entry.kind,
    points: entry.points,
    is_visit: award?.isVisit ?? false,
    label: entry.label,
    base_points: award?.basePoints,
    tier: award?.tier,
    boost_percent: award?.boostPercent,
    source_id: entry.sourceId,
    fingerprint: entry.fingerprint,
    points_after: after.points,
    available_after: after.available,
    visits_after: after.visits,
    occurred_at: entry.occurredAt ?? now,
  }));
  await sql.query(appendEntries, JSON.stringify(rows), now);
}

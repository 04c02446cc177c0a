import type { BalanceCard, EntryKind, HistoryEntry } from '@loyalty/shared/contracts/balances';
import type { RewardTerms } from '@loyalty/shared/rules/rewards';
import { statement } from '../common/database/sql';
import { setAsideSql } from '../ledger/ledger.queries';

/** Enough branches to sort a list by distance, without a chain's whole estate in every reply. */
const MAX_PLACES = 50;

export interface CardRow extends Pick<
  BalanceCard,
  'businessId' | 'name' | 'category' | 'closed' | 'points' | 'visits' | 'earned' | 'spent'
> {
  setAside: number;
  lastVisitAt: Date | null;
  updatedAt: Date;
  totalVisits: number;
  rewards: (RewardTerms & { title: string })[] | null;
  places: BalanceCard['places'] | null;
}

/** A customer's balances in the order of business ids, starting at one. */
export const findCards = statement<
  [userId: string, fromBusinessId: string, now: Date, limit: number],
  CardRow
>(`
  SELECT business.id AS "businessId", business.name, business.category, business.deleted_at IS NOT NULL AS closed,
    balance.points, balance.visits, balance.earned, balance.spent, balance.last_visit_at AS "lastVisitAt",
    balance.updated_at AS "updatedAt", ${setAsideSql('$1', 'business.id', '$3')} AS "setAside",
    (SELECT total_visits FROM users WHERE id = $1) AS "totalVisits",
    (SELECT json_agg(json_build_object('title', title, 'costPoints', cost_points, 'minTier', min_tier))
      FROM rewards WHERE business_id = business.id AND active) AS rewards,
    (SELECT json_agg(place) FROM (
      SELECT lat, lng FROM branches WHERE business_id = business.id AND removed_at IS NULL ORDER BY seq LIMIT ${MAX_PLACES}
    ) place) AS places
  FROM (
    SELECT * FROM balances WHERE user_id = $1 AND business_id >= $2 ORDER BY business_id LIMIT $4
  ) balance
  JOIN businesses business ON business.id = balance.business_id
  ORDER BY balance.business_id`);

export const findCustomer = statement<[userId: string], { nameCipher: string | null; totalVisits: number }>(
  'SELECT name_cipher AS "nameCipher", total_visits AS "totalVisits" FROM users WHERE id = $1',
);

export interface HistoryRow extends Pick<
  HistoryEntry,
  'id' | 'points' | 'balanceAfter' | 'branchName' | 'label' | 'pricing'
> {
  kind: EntryKind;
  occurredAt: Date;
  seq: number;
  operatorNameCipher: string | null;
}

/**
 * Ordered by when things happened, not by when they synced, so the running balance is worked back from
 * today's: the balance, less everything on earlier pages, less the newer rows of this one.
 */
export const findHistory = statement<
  [userId: string, businessId: string, beforeTime: string, beforeSeq: number, limit: number],
  HistoryRow
>(`
  SELECT entry.id, entry.kind, entry.points, entry.label, entry.occurred_at AS "occurredAt", entry.seq,
    (SELECT name FROM branches WHERE id = entry.branch_id) AS "branchName",
    (SELECT name_cipher FROM users WHERE id = entry.operator_id) AS "operatorNameCipher",
    CASE WHEN entry.kind = 'award' THEN json_build_object('basePoints', entry.base_points, 'tier', entry.tier,
      'boostPercent', entry.boost_percent) END AS pricing,
    ((SELECT points FROM balances WHERE user_id = $1 AND business_id = $2)
      - (SELECT coalesce(sum(points), 0) FROM transactions
          WHERE user_id = $1 AND business_id = $2 AND (occurred_at, seq) >= ($3::text::timestamptz, $4::bigint))
      - sum(entry.points) OVER (ORDER BY entry.occurred_at DESC, entry.seq DESC) + entry.points
    )::bigint AS "balanceAfter"
  FROM (
    SELECT * FROM transactions
    WHERE user_id = $1 AND business_id = $2 AND (occurred_at, seq) < ($3::text::timestamptz, $4::bigint)
    ORDER BY occurred_at DESC, seq DESC LIMIT $5
  ) entry
  ORDER BY entry.occurred_at DESC, entry.seq DESC`);

export interface BranchAwardRow {
  id: string;
  seq: number;
  userId: string;
  nameCipher: string | null;
  totalVisits: number;
  operatorNameCipher: string | null;
  points: number;
  label: string;
  occurredAt: Date;
  undone: boolean;
}

export const findBranchAwards = statement<
  [businessId: string, branchId: string, since: Date, beforeTime: string, beforeSeq: number, limit: number],
  BranchAwardRow
>(`
  SELECT entry.id, entry.seq, entry.points, entry.label, entry.occurred_at AS "occurredAt", customer.id AS "userId",
    customer.name_cipher AS "nameCipher", customer.total_visits AS "totalVisits",
    (SELECT name_cipher FROM users WHERE id = entry.operator_id) AS "operatorNameCipher",
    EXISTS (SELECT FROM transactions WHERE source_id = entry.id) AS undone
  FROM transactions entry JOIN users customer ON customer.id = entry.user_id
  WHERE entry.business_id = $1 AND entry.branch_id = $2 AND entry.kind = 'award' AND entry.occurred_at >= $3
    AND (entry.occurred_at, entry.seq) < ($4::text::timestamptz, $5::bigint)
  ORDER BY entry.occurred_at DESC, entry.seq DESC LIMIT $6`);

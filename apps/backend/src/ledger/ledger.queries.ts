import type { EntryKind } from '@loyalty/shared/contracts/balances';
import { statement } from '../common/database/sql';

/** SQL for the points that a customer's open codes set aside at a business. The arguments are SQL too. */
export function setAsideSql(userId: string, businessId: string, now: string): string {
  return `(SELECT coalesce(sum(cost_points), 0)::bigint FROM redemptions
    WHERE user_id = ${userId} AND business_id = ${businessId} AND status = 'pending' AND expires_at > ${now})`;
}

/** Every change to a customer's points or codes happens under this one lock. */
export const lockCustomer = statement<[userId: string], { totalVisits: number; cardSpending: boolean }>(`
  SELECT total_visits AS "totalVisits", card_spending AS "cardSpending"
  FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`);

export interface StoredBalance {
  businessName: string;
  points: number;
  setAside: number;
  visits: number;
  lastVisitAt: Date | null;
}

export const findBalance = statement<
  [userId: string, businessId: string, now: Date],
  StoredBalance & { held: boolean }
>(`
  SELECT business.name AS "businessName", balance.user_id IS NOT NULL AS held, coalesce(balance.points, 0) AS points,
    coalesce(balance.visits, 0) AS visits, balance.last_visit_at AS "lastVisitAt",
    ${setAsideSql('$1', '$2', '$3')} AS "setAside"
  FROM businesses business
  LEFT JOIN balances balance ON balance.user_id = $1 AND balance.business_id = business.id
  WHERE business.id = $2`);

/** Takes rows of `transactions` as JSON, and moves the balances and visit totals by the same rows. */
export const appendEntries = statement<[entries: string, now: Date]>(`
  WITH entry AS (
    SELECT * FROM json_populate_recordset(NULL::transactions, $1::text::json) WITH ORDINALITY
  ), moved AS (
    INSERT INTO balances AS balance
      (user_id, business_id, points, earned, spent, visits, first_visit_at, last_visit_at, updated_at)
    SELECT user_id, business_id, (array_agg(points_after ORDER BY ordinality DESC))[1],
      coalesce(sum(points) FILTER (WHERE kind IN ('award', 'undo')), 0),
      coalesce(-sum(points) FILTER (WHERE kind = 'redemption'), 0),
      max(visits_after), min(occurred_at) FILTER (WHERE is_visit), max(occurred_at) FILTER (WHERE is_visit), $2
    FROM entry GROUP BY user_id, business_id
    ON CONFLICT (user_id, business_id) DO UPDATE SET
      points = excluded.points, visits = excluded.visits, updated_at = excluded.updated_at,
      earned = balance.earned + excluded.earned, spent = balance.spent + excluded.spent,
      first_visit_at = least(balance.first_visit_at, excluded.first_visit_at),
      last_visit_at = greatest(balance.last_visit_at, excluded.last_visit_at)
  ), visited AS (
    UPDATE users
    SET total_visits = total_visits + (SELECT count(*) FROM entry WHERE is_visit AND user_id = users.id)
    WHERE id = ANY (ARRAY(SELECT user_id FROM entry WHERE is_visit))
  )
  INSERT INTO transactions (id, user_id, business_id, branch_id, operator_id, bracket_id, kind, points, is_visit,
    label, base_points, tier, boost_percent, source_id, fingerprint, points_after, available_after, visits_after,
    occurred_at, synced_at)
  SELECT id, user_id, business_id, branch_id, operator_id, bracket_id, kind, points, is_visit, label, base_points,
    tier, boost_percent, source_id, fingerprint, points_after, available_after, visits_after, occurred_at, $2
  FROM entry ORDER BY ordinality`);

/** Keeps the oldest open codes that the balance still covers, and cancels the rest. */
export const cancelUnfundedCodes = statement<
  [userId: string, businessId: string, now: Date, points: number],
  { cost: number }
>(`
  WITH open AS (
    SELECT id, sum(cost_points) OVER (ORDER BY created_at, id) AS needed FROM redemptions
    WHERE user_id = $1 AND business_id = $2 AND status = 'pending' AND expires_at > $3
  )
  UPDATE redemptions SET status = 'canceled', settled_at = $3
  WHERE id IN (SELECT id FROM open WHERE needed > $4::bigint)
  RETURNING cost_points AS cost`);

/** What an entry's first sender was told. */
export interface FirstAnswer {
  fingerprint: string | null;
  points: number;
  pointsAfter: number;
  availableAfter: number;
  visitsAfter: number;
}

export const FIRST_ANSWER_COLUMNS = `fingerprint, points, points_after AS "pointsAfter",
  available_after AS "availableAfter", visits_after AS "visitsAfter"`;

export interface StoredEntry extends FirstAnswer {
  kind: EntryKind;
  userId: string;
  businessId: string;
  branchId: string;
  operatorId: string | null;
  label: string;
  occurredAt: Date;
  undone: boolean;
}

export const findEntry = statement<[id: string], StoredEntry>(`
  SELECT ${FIRST_ANSWER_COLUMNS}, kind, user_id AS "userId", business_id AS "businessId", branch_id AS "branchId",
    operator_id AS "operatorId", label, occurred_at AS "occurredAt",
    EXISTS (SELECT FROM transactions WHERE source_id = $1) AS undone
  FROM transactions WHERE id = $1`);

import type { Redemption } from '@loyalty/shared/contracts/redemptions';
import { statement } from '../common/database/sql';
import { setAsideSql, type StoredBalance } from '../ledger/ledger.queries';

export interface RedemptionRow extends Omit<Redemption, 'createdAt' | 'expiresAt' | 'settledAt'> {
  userId: string;
  createdAt: Date;
  expiresAt: Date;
  settledAt: Date | null;
  timeZone: string | null;
  confirmationId: string | null;
}

/** Every statement here takes the time as $1, since a code's status follows the clock. */
const IS_OPEN = `(redemption.status = 'pending' AND redemption.expires_at > $1)`;

function rowsOf(source: string): string {
  return `
    SELECT redemption.id, redemption.code, redemption.user_id AS "userId",
      CASE WHEN redemption.status = 'pending' AND redemption.expires_at <= $1 THEN 'expired'
        ELSE redemption.status::text END AS status,
      business.id AS "businessId", business.name AS "businessName", business.category::text,
      redemption.reward_id AS "rewardId", redemption.title, redemption.cost_points AS "costPoints",
      redemption.created_at AS "createdAt", redemption.expires_at AS "expiresAt",
      redemption.settled_at AS "settledAt", redemption.confirmation_id AS "confirmationId",
      branch.name AS "branchName", branch.time_zone AS "timeZone"
    FROM ${source} redemption
    JOIN businesses business ON business.id = redemption.business_id
    LEFT JOIN branches branch ON branch.id = redemption.confirmed_branch_id`;
}

const ROWS = rowsOf('redemptions');

export const findById = statement<[now: Date, id: string], RedemptionRow>(`${ROWS} WHERE redemption.id = $2`);

export const findByCode = statement<[now: Date, businessId: string, code: string], RedemptionRow>(
  `${ROWS} WHERE redemption.business_id = $2 AND redemption.code = $3`,
);

export const findByConfirmation = statement<
  [now: Date, userId: string, confirmationId: string],
  RedemptionRow
>(`${ROWS} WHERE redemption.user_id = $2 AND redemption.confirmation_id = $3`);

export const findOpen = statement<[now: Date, userId: string, businessId: string], RedemptionRow>(`
  ${ROWS} WHERE redemption.user_id = $2 AND redemption.business_id = $3 AND ${IS_OPEN}
  ORDER BY redemption.expires_at, redemption.id`);

export const findPage = statement<
  [
    now: Date,
    userId: string,
    open: boolean | null,
    beforeTime: Date | null,
    beforeId: string | null,
    limit: number,
  ],
  RedemptionRow
>(`
  ${ROWS}
  WHERE redemption.user_id = $2 AND ($3::boolean IS NULL OR ${IS_OPEN} = $3)
    AND ($4::timestamptz IS NULL OR (redemption.created_at, redemption.id) < ($4, $5::uuid))
  ORDER BY redemption.created_at DESC, redemption.id DESC
  LIMIT $6`);

// The new code may use points that lapsed ones had set aside. Marking those expired stops a server whose
// clock is behind from still confirming them.
export const insertPending = statement<
  [
    now: Date,
    userId: string,
    businessId: string,
    rewardId: string,
    code: string,
    title: string,
    costPoints: number,
    expiresAt: Date,
  ],
  RedemptionRow
>(`
  WITH lapsed AS (
    UPDATE redemptions SET status = 'expired'
    WHERE user_id = $2 AND business_id = $3 AND status = 'pending' AND expires_at <= $1
  ), issued AS (
    INSERT INTO redemptions
      (id, created_at, user_id, business_id, reward_id, code, title, cost_points, expires_at, status)
    VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $7, $8, 'pending')
    RETURNING *
  ) ${rowsOf('issued')}`);

/** No row comes back unless the code was still open. */
export const settleOpen = statement<
  [
    now: Date,
    id: string,
    status: 'confirmed' | 'canceled',
    branchId: string | null,
    confirmationId: string | null,
  ],
  RedemptionRow
>(`
  WITH settled AS (
    UPDATE redemptions redemption
    SET status = $3, settled_at = $1, confirmed_branch_id = $4, confirmation_id = $5
    WHERE redemption.id = $2 AND ${IS_OPEN}
    RETURNING *
  ) ${rowsOf('settled')}`);

/** Locks in id order, as batches of awards do, so that batches cannot deadlock. */
export const lockHolders = statement<[redemptionIds: string[]], { id: string; totalVisits: number }>(`
  SELECT id, total_visits AS "totalVisits" FROM users
  WHERE id = ANY (ARRAY(SELECT user_id FROM redemptions WHERE id = ANY ($1::uuid[]))) AND deleted_at IS NULL
  ORDER BY id FOR NO KEY UPDATE`);

/** Confirms at most one open, funded code for each locked customer. The balance is the one from before. */
export const confirmMany = statement<
  [now: Date, requests: string, lockedUserIds: string[]],
  RedemptionRow & StoredBalance & { index: number }
>(`
  WITH chosen AS (
    SELECT DISTINCT ON (redemption.user_id) asked.*, balance.points, balance.visits, balance.last_visit_at,
      held.set_aside
    FROM json_to_recordset($2::text::json) AS asked (
      index integer, id uuid, code text, "businessId" uuid, "branchId" uuid, "operatorId" uuid, "confirmationId" uuid)
    -- OFFSET 0 keeps these as lookups by key, whatever the planner guesses about the size of the batch.
    CROSS JOIN LATERAL (SELECT * FROM redemptions WHERE id = asked.id OFFSET 0) redemption
    CROSS JOIN LATERAL (
      SELECT * FROM balances WHERE user_id = redemption.user_id AND business_id = redemption.business_id OFFSET 0
    ) balance
    CROSS JOIN LATERAL (
      SELECT ${setAsideSql('redemption.user_id', 'redemption.business_id', '$1')} AS set_aside OFFSET 0
    ) held
    WHERE ${IS_OPEN} AND redemption.code = asked.code AND redemption.business_id = asked."businessId"
      AND redemption.user_id <> asked."operatorId" AND redemption.user_id = ANY ($3::uuid[])
      AND balance.points >= held.set_aside
    ORDER BY redemption.user_id, asked.index
  ), settled AS (
    UPDATE redemptions redemption
    SET status = 'confirmed', settled_at = $1, confirmed_branch_id = chosen."branchId",
      confirmation_id = chosen."confirmationId"
    FROM chosen WHERE redemption.id = chosen.id AND redemption.id = ANY (ARRAY(SELECT id FROM chosen))
    RETURNING redemption.*
  )
  SELECT confirmed.*, chosen.index, chosen.points, chosen.visits, chosen.last_visit_at AS "lastVisitAt",
    chosen.set_aside AS "setAside"
  FROM (${rowsOf('settled')}) confirmed JOIN chosen USING (id)`);

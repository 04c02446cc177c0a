import type { Redemption } from '@loyalty/shared/contracts/redemptions';
import { statement } from '../common/database/sql';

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

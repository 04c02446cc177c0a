import type { OwnedReward, Reward, RewardShelf } from '@loyalty/shared/contracts/rewards';
import { statement } from '../common/database/sql';
import { setAsideSql } from '../ledger/ledger.queries';

const REWARD_COLUMNS = `reward.id, reward.title, reward.description, reward.terms, reward.icon,
  reward.cost_points AS "costPoints", reward.min_tier::text AS "minTier"`;

function offeredBy(businessId: string): string {
  return `SELECT ${REWARD_COLUMNS} FROM rewards reward
    WHERE reward.business_id = ${businessId} AND reward.active
    ORDER BY reward.cost_points, reward.id`;
}

export const findOffered = statement<[businessId: string], Reward>(offeredBy('$1'));

export type OfferedReward = Reward & { businessId: string };

export const findOfferedReward = statement<[rewardId: string], OfferedReward>(`
  SELECT ${REWARD_COLUMNS}, reward.business_id AS "businessId"
  FROM rewards reward
  JOIN businesses business ON business.id = reward.business_id
  WHERE reward.id = $1 AND reward.active AND business.deleted_at IS NULL`);

/** One reward, or with a null id, all of them. */
export const findOwned = statement<[businessId: string, rewardId: string | null], OwnedReward>(`
  SELECT ${REWARD_COLUMNS}, reward.active,
    (SELECT count(*) FROM redemptions WHERE reward_id = reward.id AND status = 'confirmed') AS "timesRedeemed"
  FROM rewards reward
  WHERE reward.business_id = $1 AND ($2::uuid IS NULL OR reward.id = $2)
  ORDER BY reward.cost_points, reward.id`);

export const findShelves = statement<
  [userId: string, now: Date, after: string | null, limit: number],
  RewardShelf
>(`
  SELECT business.id AS "businessId", business.name, business.category::text,
    favourite.user_id IS NOT NULL AS favourite,
    json_build_object(
      'points', coalesce(balance.points, 0),
      'available', coalesce(balance.points, 0) - ${setAsideSql('$1', 'business.id', '$2')}
    ) AS balance,
    (SELECT coalesce(json_agg(offered), '[]') FROM (${offeredBy('business.id')}) offered) AS rewards
  FROM (SELECT * FROM balances WHERE user_id = $1) balance
  FULL JOIN (SELECT * FROM favourites WHERE user_id = $1) favourite USING (business_id)
  JOIN businesses business ON business.id = business_id
  WHERE business.deleted_at IS NULL AND ($3::uuid IS NULL OR business.id > $3)
  ORDER BY business.id
  LIMIT $4`);

import { meetsTier, type Tier } from './tiers';
import { MINUTE_MS } from './time';

export const MAX_REWARD_COST = 10_000_000;
export const CODE_LIFETIME_MS = 15 * MINUTE_MS;

export interface RewardTerms {
  costPoints: number;
  minTier: Tier;
}

export interface Purse {
  points: number;
  /** Points less those set aside by open codes. */
  available: number;
}

export type RewardStanding =
  { kind: 'ready' } | { kind: 'locked' } | { kind: 'set_aside' } | { kind: 'short'; pointsToGo: number };

/** Whether a customer can take a reward now, and if not, why. */
export function rewardStanding(reward: RewardTerms, purse: Purse, tier: Tier): RewardStanding {
  if (!meetsTier(tier, reward.minTier)) return { kind: 'locked' };
  if (purse.available >= reward.costPoints) return { kind: 'ready' };
  if (purse.points >= reward.costPoints) return { kind: 'set_aside' };
  return { kind: 'short', pointsToGo: reward.costPoints - purse.available };
}

export interface RewardOutlook<Reward> {
  rewardsReady: number;
  /** The cheapest reward that the tier allows and the available points do not yet cover. */
  nextReward: Reward | null;
}

export function rewardOutlook<Reward extends RewardTerms>(
  rewards: readonly Reward[],
  purse: Purse,
  tier: Tier,
): RewardOutlook<Reward> {
  const outlook: RewardOutlook<Reward> = { rewardsReady: 0, nextReward: null };
  for (const reward of rewards) {
    const { kind } = rewardStanding(reward, purse, tier);
    if (kind === 'ready') outlook.rewardsReady += 1;
    else if (kind !== 'locked' && reward.costPoints < (outlook.nextReward?.costPoints ?? Infinity)) {
      outlook.nextReward = reward;
    }
  }
  return outlook;
}

import { TIER_TERMS, type Tier } from './tiers';
import { windowCovers, type Moment, type TimeWindow } from './time';

export const MAX_BASE_POINTS = 100_000;
export const NO_BOOST_PERCENT = 100;

export function multiplierToPercent(multiplier: number): number {
  return Math.round(multiplier * 100);
}

/** Rounded once, half up, in integers: in floating point 50 × 1.15 is 57.4999… and would lose a point. */
export function pointsEarned(basePoints: number, tier: Tier, boostPercent: number): number {
  return Math.floor((basePoints * TIER_TERMS[tier].percent * boostPercent + 5000) / 10_000);
}

export interface CampaignTerms extends TimeWindow {
  multiplier: number;
  /** Empty means every branch. */
  branchIds: readonly string[];
}

/** Campaigns do not stack: only the highest one that covers the branch at that moment applies. */
export function boostPercentAt(campaigns: readonly CampaignTerms[], branchId: string, at: Moment): number {
  const running = campaigns.filter(
    (campaign) =>
      windowCovers(campaign, at) &&
      (campaign.branchIds.length === 0 || campaign.branchIds.includes(branchId)),
  );
  return Math.max(NO_BOOST_PERCENT, ...running.map((campaign) => multiplierToPercent(campaign.multiplier)));
}

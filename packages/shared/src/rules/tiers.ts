export const TIERS = ['bronze', 'silver', 'gold', 'diamond'] as const;
export type Tier = (typeof TIERS)[number];

/** Multipliers are whole percentages, so that points need no floating-point arithmetic. */
export const TIER_TERMS: Readonly<Record<Tier, { visits: number; percent: number }>> = {
  bronze: { visits: 0, percent: 100 },
  silver: { visits: 10, percent: 110 },
  gold: { visits: 30, percent: 125 },
  diamond: { visits: 75, percent: 150 },
};

export function tierForVisits(totalVisits: number): Tier {
  return TIERS.reduce((held, tier) => (totalVisits >= TIER_TERMS[tier].visits ? tier : held));
}

export function meetsTier(held: Tier, required: Tier): boolean {
  return TIERS.indexOf(held) >= TIERS.indexOf(required);
}

export function visitsToTier(totalVisits: number, tier: Tier): number {
  return Math.max(0, TIER_TERMS[tier].visits - totalVisits);
}

export interface TierProgress {
  next: Tier;
  visitsToGo: number;
  /** From 0 on reaching the held tier to 1 on reaching the next. */
  fraction: number;
}

/** Null at the top tier. */
export function tierProgress(totalVisits: number): TierProgress | null {
  const held = tierForVisits(totalVisits);
  const next = TIERS[TIERS.indexOf(held) + 1];
  if (!next) return null;
  const from = TIER_TERMS[held].visits;
  return {
    next,
    visitsToGo: visitsToTier(totalVisits, next),
    fraction: (totalVisits - from) / (TIER_TERMS[next].visits - from),
  };
}

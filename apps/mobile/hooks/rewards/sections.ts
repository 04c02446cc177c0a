import type { Reward, RewardShelf } from '@loyalty/shared/contracts/rewards';
import type { Category } from '@loyalty/shared/rules/categories';
import { rewardStanding } from '@loyalty/shared/rules/rewards';
import { TIERS, type Tier } from '@loyalty/shared/rules/tiers';
import { searchFor } from '@/services/text-search';

const SECTIONS = ['ready', 'almost', 'locked'] as const;
type Section = (typeof SECTIONS)[number];

export interface ShelvedReward {
  reward: Reward;
  shelf: RewardShelf;
}

export type BrowseRow = Section | ShelvedReward;

/** Each section's name followed by its rewards, the closest to being taken first. */
export function browseRows(
  shelves: readonly RewardShelf[],
  tier: Tier,
  filter: { search: string; category: Category | null },
): BrowseRow[] {
  const matches = searchFor(filter.search);
  const found: Record<Section, (ShelvedReward & { distance: number })[]> = {
    ready: [],
    almost: [],
    locked: [],
  };
  for (const shelf of shelves) {
    if (filter.category && shelf.category !== filter.category) continue;
    for (const reward of shelf.rewards) {
      if (!matches(`${reward.title} ${shelf.name}`)) continue;
      const standing = rewardStanding(reward, shelf.balance, tier);
      if (standing.kind === 'locked')
        found.locked.push({ reward, shelf, distance: TIERS.indexOf(reward.minTier) });
      else if (standing.kind === 'short') found.almost.push({ reward, shelf, distance: standing.pointsToGo });
      // A reward whose points are only set aside stays put, so that the list does not jump after Redeem.
      else found.ready.push({ reward, shelf, distance: 0 });
    }
  }
  return SECTIONS.flatMap((section): BrowseRow[] =>
    found[section].length === 0 ? [] : [section, ...found[section].sort((a, b) => a.distance - b.distance)],
  );
}

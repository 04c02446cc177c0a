import type { BalanceCard } from '@loyalty/shared/contracts/balances';
import type { Category } from '@loyalty/shared/rules/categories';
import { distanceMeters, type LatLng } from '@loyalty/shared/rules/geo';
import { toMillis } from '@loyalty/shared/rules/time';
import { searchFor } from '@/services/text-search';

export const BALANCE_ORDERS = ['recent', 'nearest', 'points', 'reward'] as const;
export type BalanceOrder = (typeof BALANCE_ORDERS)[number];

export interface Arrangement {
  search: string;
  category: Category | null;
  order: BalanceOrder;
  position: LatLng | null;
}

export type CardProgress =
  | { kind: 'closed' | 'no_rewards' }
  | { kind: 'ready'; count: number }
  | { kind: 'saving'; reward: string; pointsToGo: number; fraction: number };

export function progressOf({ closed, rewardsReady, nextReward, available }: BalanceCard): CardProgress {
  if (closed) return { kind: 'closed' };
  if (rewardsReady > 0) return { kind: 'ready', count: rewardsReady };
  if (!nextReward) return { kind: 'no_rewards' };
  const { title, costPoints } = nextReward;
  // A live award brings the points a moment before the server has counted the rewards again.
  if (available >= costPoints) return { kind: 'ready', count: 1 };
  return {
    kind: 'saving',
    reward: title,
    pointsToGo: costPoints - available,
    fraction: available / costPoints,
  };
}

/** In metres, to the nearest branch. Infinity when there is none, or no position. */
export function distanceTo({ places }: BalanceCard, position: LatLng | null): number {
  return position ? Math.min(...places.map((place) => distanceMeters(position, place))) : Infinity;
}

function shareToGo(card: BalanceCard): number {
  const progress = progressOf(card);
  if (progress.kind === 'ready') return -progress.count;
  return progress.kind === 'saving' ? 1 - progress.fraction : Infinity;
}

/** The lowest comes first. */
const RANKS: Record<BalanceOrder, (card: BalanceCard, position: LatLng | null) => number> = {
  recent: () => 0,
  nearest: distanceTo,
  points: (card) => -card.points,
  reward: shareToGo,
};

/** Closed shops come last, and ties go to the balance that moved most recently. */
export function arrangeCards(
  cards: readonly BalanceCard[],
  { search, category, order, position }: Arrangement,
): BalanceCard[] {
  const matches = searchFor(search);
  return cards
    .filter((card) => category === null || card.category === category)
    .filter((card) => matches(card.name))
    .map((card) => ({ card, rank: RANKS[order](card, position), movedAt: toMillis(card.updatedAt) }))
    .sort((a, b) => Number(a.card.closed) - Number(b.card.closed) || a.rank - b.rank || b.movedAt - a.movedAt)
    .map(({ card }) => card);
}

import type { RewardIcon } from '@loyalty/shared/contracts/rewards';
import type { Category } from '@loyalty/shared/rules/categories';

/** How many typical purchases each suggestion should take. Its icon also names its title. */
export const STARTERS = {
  cafe: [
    ['coffee', 8],
    ['pastry', 10],
    ['cake', 14],
  ],
  restaurant: [
    ['drink', 4],
    ['cake', 6],
    ['meal', 12],
  ],
  bakery: [
    ['pastry', 8],
    ['coffee', 10],
    ['cake', 14],
  ],
  bar: [
    ['drink', 8],
    ['meal', 15],
  ],
  grocery: [
    ['percent', 8],
    ['basket', 12],
  ],
  beauty: [
    ['scissors', 8],
    ['sparkles', 12],
  ],
  fitness: [
    ['drink', 4],
    ['dumbbell', 10],
  ],
  fashion: [
    ['shirt', 4],
    ['percent', 6],
  ],
  books: [
    ['percent', 5],
    ['book', 12],
  ],
  health: [
    ['percent', 6],
    ['sparkles', 12],
  ],
  services: [
    ['percent', 5],
    ['gift', 10],
  ],
  other: [
    ['percent', 5],
    ['gift', 10],
  ],
} as const satisfies Record<Category, readonly (readonly [RewardIcon, number])[]>;

/** Prices the suggestions of a business that has no brackets yet. */
export const ASSUMED_POINTS_A_PURCHASE = 10;

import * as z from 'zod';
import { MAX_REWARD_COST } from '../rules/rewards';
import { category, id, line, pageOf, pageQuery, paragraph, tier } from './fields';
import { liveMessage } from './live';
import { route } from './route';

// prettier-ignore
export const REWARD_ICONS = [
  'gift', 'coffee', 'drink', 'pastry', 'cake', 'meal', 'pizza', 'iceCream', 'basket', 'scissors', 'sparkles',
  'dumbbell', 'shirt', 'book', 'percent', 'ticket',
] as const;
export type RewardIcon = (typeof REWARD_ICONS)[number];

export const reward = z.object({
  id,
  title: z.string(),
  description: z.string(),
  terms: z.string(),
  icon: z.enum(REWARD_ICONS),
  costPoints: z.int(),
  minTier: tier,
});
export type Reward = z.infer<typeof reward>;

/** A reward as its owner sees it. One that is not `active` is paused. */
export const ownedReward = reward.extend({ active: z.boolean(), timesRedeemed: z.int() });
export type OwnedReward = z.infer<typeof ownedReward>;

const rewardChanges = z
  .object({
    title: line(80),
    costPoints: z.int().min(1).max(MAX_REWARD_COST),
    description: paragraph(300),
    terms: paragraph(500),
    icon: z.enum(REWARD_ICONS),
    minTier: tier.nullable().transform((chosen) => chosen ?? 'bronze'),
    active: z.boolean(),
  })
  .partial();
export type RewardChanges = z.output<typeof rewardChanges>;

export const rewardDraft = rewardChanges.required({ title: true, costPoints: true });
export type RewardDraft = z.output<typeof rewardDraft>;

export const createReward = route({
  method: 'POST',
  path: '/businesses/:businessId/rewards',
  summary: 'Add a reward',
  access: 'owner',
  body: rewardDraft,
  reply: ownedReward,
  status: 201,
});

export const listRewards = route({
  method: 'GET',
  path: '/businesses/:businessId/rewards',
  summary: 'The rewards of a business, paused ones too, cheapest first',
  access: 'owner',
  query: pageQuery,
  reply: pageOf(ownedReward),
});

export const updateReward = route({
  method: 'PATCH',
  path: '/businesses/:businessId/rewards/:rewardId',
  summary: 'Edit, pause or resume a reward; open codes keep their title and cost',
  access: 'owner',
  body: rewardChanges,
  reply: ownedReward,
});

export const deleteReward = route({
  method: 'DELETE',
  path: '/businesses/:businessId/rewards/:rewardId',
  summary: 'Delete a reward; open codes still work',
  access: 'owner',
  status: 204,
});

/** One business on the Rewards tab. */
export const rewardShelf = z.object({
  businessId: id,
  name: z.string(),
  category,
  favourite: z.boolean(),
  balance: z.object({ points: z.int(), available: z.int() }),
  /** Cheapest first, without the paused ones. */
  rewards: z.array(reward),
});
export type RewardShelf = z.infer<typeof rewardShelf>;

export const listRewardShelves = route({
  method: 'GET',
  path: '/me/rewards',
  summary: 'The rewards of every business where the customer has a balance or a favourite',
  access: 'user',
  query: pageQuery,
  reply: pageOf(rewardShelf),
});

export const addFavourite = route({
  method: 'PUT',
  path: '/me/favourites/:businessId',
  summary: 'Make a business a favourite',
  access: 'user',
  status: 204,
});

export const removeFavourite = route({
  method: 'DELETE',
  path: '/me/favourites/:businessId',
  summary: 'Stop a business being a favourite',
  access: 'user',
  status: 204,
});

/** To `rooms.business`, and to the owner, who also gets it when a reward is redeemed. */
export const rewardsChanged = liveMessage<{ businessId: string }>('rewards.changed');

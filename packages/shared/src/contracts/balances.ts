import * as z from 'zod';
import type { Tier } from '../rules/tiers';
import { category, id, latitude, longitude, pageOf, pageQuery, tier, timestamp } from './fields';
import { liveMessage } from './live';
import { route } from './route';

export const balance = z.object({
  points: z.int(),
  /** Points less those set aside by open codes. */
  available: z.int(),
  visits: z.int(),
  lastVisitAt: timestamp.nullable(),
});
export type Balance = z.infer<typeof balance>;

export const balanceCard = balance.extend({
  businessId: id,
  name: z.string(),
  category,
  /** The business was deleted. */
  closed: z.boolean(),
  /** When the ledger last moved. */
  updatedAt: timestamp,
  /** Awards less those undone. */
  earned: z.int(),
  /** Confirmed redemptions. */
  spent: z.int(),
  rewardsReady: z.int(),
  nextReward: z.object({ title: z.string(), costPoints: z.int() }).nullable(),
  /** Where its branches are, so that the phone can sort by distance without sending its position. */
  places: z.array(z.object({ lat: latitude, lng: longitude })),
});
export type BalanceCard = z.infer<typeof balanceCard>;

export const ENTRY_KINDS = ['award', 'redemption', 'undo', 'correction', 'closing'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const historyEntry = z.object({
  id,
  type: z.enum(['earn', 'redeem', 'adjust']),
  /** Tells the three sorts of `adjust` apart. */
  kind: z.enum(ENTRY_KINDS),
  points: z.int(),
  balanceAfter: z.int(),
  occurredAt: timestamp,
  branchName: z.string().nullable(),
  /** The bracket of an award or undo, the reward of a redemption, or the owner's reason for a correction. */
  label: z.string().nullable(),
  /** The arithmetic of an award. */
  pricing: z.object({ basePoints: z.int(), tier, boostPercent: z.int() }).nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

export const listBalances = route({
  method: 'GET',
  path: '/me/balances',
  summary: 'The customer’s balance at each business, in a stable order',
  access: 'user',
  query: pageQuery,
  reply: pageOf(balanceCard),
});

export const getBalance = route({
  method: 'GET',
  path: '/me/balances/:businessId',
  summary: 'The customer’s balance at one business',
  access: 'user',
  reply: balanceCard,
});

export const listHistory = route({
  method: 'GET',
  path: '/me/balances/:businessId/history',
  summary: 'The ledger behind a balance, newest first',
  access: 'user',
  query: pageQuery,
  reply: pageOf(historyEntry),
});

/** A customer as one business may see them. */
export const customer = z.object({ id, displayName: z.string(), tier });
export type Customer = z.infer<typeof customer>;

export const getCustomer = route({
  method: 'GET',
  path: '/businesses/:businessId/customers/:customerId',
  summary: 'One customer of the business',
  access: 'owner',
  reply: z.object({ customer, balance: balance.extend({ earned: z.int(), spent: z.int() }) }),
});

export const listCustomerHistory = route({
  method: 'GET',
  path: '/businesses/:businessId/customers/:customerId/history',
  summary: 'A customer’s ledger at the business, with who made each entry',
  access: 'owner',
  query: pageQuery,
  reply: pageOf(historyEntry.extend({ operatorName: z.string().nullable() })),
});

export interface BalanceChange {
  businessId: string;
  businessName: string;
  /** The ledger entry that moved the balance; null when only the points set aside changed. */
  entry: { id: string; kind: EntryKind; points: number } | null;
  balance: Balance;
  tier: Tier;
  totalVisits: number;
}

/** To the customer. */
export const balanceChanged = liveMessage<BalanceChange>('balance.changed');

/** To the owner, merged during bursts: some customer's balance moved. */
export const ledgerMoved = liveMessage<{ businessId: string }>('ledger.moved');

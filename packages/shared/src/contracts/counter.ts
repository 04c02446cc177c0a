import * as z from 'zod';
import { cardAtCounter, ownCard, unknownCustomer } from './awards';
import { balance, customer } from './balances';
import { id, timestamp } from './fields';
import { liveMessage } from './live';
import { route } from './route';

/** All that a counter needs to price awards with no connection. */
export const counterSetup = z.object({
  businessId: id,
  /** See `planLapsed`. */
  lapsesAt: timestamp.nullable(),
  /** Cheapest first. */
  brackets: z.array(z.object({ id, label: z.string(), basePoints: z.int() })),
  /** Running and upcoming. */
  campaigns: z.array(
    z.object({ multiplier: z.number(), startsAt: timestamp, endsAt: timestamp, branchIds: z.array(id) }),
  ),
});
export type CounterSetup = z.infer<typeof counterSetup>;

export const getCounterSetup = route({
  method: 'GET',
  path: '/counter/branches/:branchId',
  summary: 'The plan, brackets and campaigns of a counter',
  access: 'counter',
  reply: counterSetup,
});

/** To the counters of a business: its plan, brackets or campaigns changed. */
export const counterSetupChanged = liveMessage<{ businessId: string }>('counter.changed');

/** A redemption or an event claim that waits for staff. */
export const openCode = z.object({
  kind: z.enum(['redemption', 'claim']),
  id,
  code: z.string(),
  title: z.string(),
  /** 0 for a claim. */
  costPoints: z.int(),
  expiresAt: timestamp,
});
export type OpenCode = z.infer<typeof openCode>;

export const customerAtCounter = z.object({
  customer,
  balance,
  openCodes: z.array(openCode),
  affordableRewards: z.array(z.object({ id, title: z.string(), costPoints: z.int() })),
  /** The customer allows spending with the card, and its QR was scanned rather than its code typed. */
  canSpendWithCard: z.boolean(),
});
export type CustomerAtCounter = z.infer<typeof customerAtCounter>;

export const lookUpCustomer = route({
  method: 'POST',
  path: '/counter/lookup',
  summary: 'Find the customer behind a card',
  access: 'counter',
  body: cardAtCounter,
  reply: customerAtCounter,
  refusals: [unknownCustomer, ownCard],
});

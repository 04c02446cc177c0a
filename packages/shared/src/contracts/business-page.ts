import * as z from 'zod';
import { balance } from './balances';
import { eventSummary } from './events';
import { category, id, latitude, longitude, timestamp } from './fields';
import { reward } from './rewards';
import { route } from './route';

export const businessPage = z.object({
  id,
  name: z.string(),
  category,
  description: z.string(),
  branches: z.array(
    z.object({
      id,
      name: z.string(),
      address: z.string(),
      lat: latitude,
      lng: longitude,
      timeZone: z.string(),
    }),
  ),
  /** The caller's; all zero before their first award. */
  balance,
  favourite: z.boolean(),
  /** Cheapest first, without the paused ones. */
  rewards: z.array(reward),
  /** The highest campaign running now. Empty `branchIds` means every branch. */
  boost: z.object({ multiplier: z.number(), endsAt: timestamp, branchIds: z.array(id) }).nullable(),
  /** Null before the first review. */
  rating: z.object({ average: z.number(), count: z.int() }).nullable(),
  /** Those that have not ended. */
  events: z.array(eventSummary),
});
export type BusinessPage = z.infer<typeof businessPage>;

export const getBusinessPage = route({
  method: 'GET',
  path: '/businesses/:businessId',
  summary: 'A business as a customer sees it',
  access: 'user',
  reply: businessPage,
});

import * as z from 'zod';
import { category, id, pageOf, pageQuery } from './fields';
import { liveMessage } from './live';
import { route } from './route';

export const workplace = z.object({
  businessId: id,
  name: z.string(),
  category,
  role: z.enum(['owner', 'staff']),
  /** The branches that the user may work, oldest first: all of them for the owner. */
  branches: z.array(z.object({ id, name: z.string(), timeZone: z.string() })),
});
export type Workplace = z.infer<typeof workplace>;

export const listWorkplaces = route({
  method: 'GET',
  path: '/me/workplaces',
  summary: 'Businesses that the user owns or works at',
  access: 'user',
  query: pageQuery,
  reply: pageOf(workplace),
});

/** To a user whose roles or branches changed. */
export const workplacesChanged = liveMessage<Record<string, never>>('workplaces.changed');

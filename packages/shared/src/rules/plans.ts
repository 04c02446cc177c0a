import { DAY_MS, toMillis, type Moment } from './time';

export const PLAN_IDS = ['starter', 'growth', 'multi'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const PLAN_STATUSES = ['trial', 'active', 'past_due', 'canceled'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const TRIAL_MS = 30 * DAY_MS;

/** Null is unlimited. */
export const PLAN_CAPS: Readonly<Record<PlanId, { branches: number | null; staff: number | null }>> = {
  starter: { branches: 1, staff: 2 },
  growth: { branches: 3, staff: 10 },
  multi: { branches: null, staff: null },
};

/** `lapsesAt` is the end of a trial, the moment that a paid plan lapsed, or null while it is paid. */
export function planLapsed(lapsesAt: Moment | null, at: Moment): boolean {
  return lapsesAt !== null && toMillis(lapsesAt) <= toMillis(at);
}

/** A trial runs out by the clock, with no job to wait for. */
export function planStatusAt(stored: PlanStatus, lapsesAt: Moment | null, at: Moment): PlanStatus {
  return stored === 'trial' && planLapsed(lapsesAt, at) ? 'past_due' : stored;
}

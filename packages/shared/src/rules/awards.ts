import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const VISIT_GAP_MS = 4 * HOUR_MS;
export const MAX_BACKDATING_MS = 90 * DAY_MS;
export const UNDO_WINDOW_MS = 10 * MINUTE_MS;

/** Offline counters sync out of order, so a counted visit on either side rules this one out. */
export function countsAsVisit(occurredAt: number, countedVisits: readonly number[]): boolean {
  return countedVisits.every((visit) => Math.abs(visit - occurredAt) >= VISIT_GAP_MS);
}

/**
 * A wrong clock moves an award and never costs one. `floors` are the moments before which it cannot have
 * happened, such as the customer's sign-up.
 */
export function clampOccurredAt(claimed: number, now: number, floors: readonly number[]): number {
  return Math.min(now, Math.max(claimed, now - MAX_BACKDATING_MS, ...floors));
}

export function withinUndoWindow(awardedAt: number, undoneAt: number): boolean {
  return undoneAt - awardedAt < UNDO_WINDOW_MS;
}

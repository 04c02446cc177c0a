import { CODE_LIFETIME_MS } from './rewards';
import { toMillis, type Moment, type TimeWindow } from './time';

export const EVENT_STATUSES = ['scheduled', 'live', 'full', 'ended'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const MAX_EVENT_TITLE = 80;
export const MAX_SLOT_CAP = 1_000_000;
/** Upcoming and running events of one business. */
export const MAX_CURRENT_EVENTS = 100;

export interface Slots {
  /** Null is unlimited. */
  slotCap: number | null;
  slotsClaimed: number;
}

/** Null when unlimited. */
export function slotsLeft({ slotCap, slotsClaimed }: Slots): number | null {
  return slotCap === null ? null : slotCap - slotsClaimed;
}

export function eventStatus(event: TimeWindow & Slots, at: Moment): EventStatus {
  if (toMillis(at) >= toMillis(event.endsAt)) return 'ended';
  if (toMillis(at) < toMillis(event.startsAt)) return 'scheduled';
  return slotsLeft(event) === 0 ? 'full' : 'live';
}

/** A claim made in an event's last moments still leaves time to reach the counter. */
export function claimExpiry(claimedAt: Moment, eventEndsAt: Moment): Date {
  return new Date(Math.max(toMillis(eventEndsAt), toMillis(claimedAt) + CODE_LIFETIME_MS));
}

import type { Claim, RewardEvent } from '@loyalty/shared/contracts/events';
import { claimExpiry, eventStatus } from '@loyalty/shared/rules/events';
import type { ClaimRow, EventRow } from './events.queries';

export function toEvent(row: EventRow, now: Date): RewardEvent {
  return {
    ...row,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    status: eventStatus(row, now),
  };
}

export function toClaim(row: ClaimRow, now: Date): Claim {
  const expiresAt = claimExpiry(row.createdAt, row.endsAt);
  const open = !row.withdrawn && now < expiresAt;
  return {
    id: row.id,
    code: row.code,
    status: row.fulfilledAt ? 'fulfilled' : open ? 'claimed' : 'expired',
    eventId: row.eventId,
    title: row.title,
    businessId: row.businessId,
    businessName: row.businessName,
    category: row.category,
    expiresAt: expiresAt.toISOString(),
  };
}

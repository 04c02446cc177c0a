import type { Claim, RewardEvent, UpcomingEvent } from '@loyalty/shared/contracts/events';
import { statement } from '../common/database/sql';

export type EventRow = Omit<RewardEvent, 'status' | 'startsAt' | 'endsAt'> & { startsAt: Date; endsAt: Date };

export type ClaimRow = Omit<Claim, 'status' | 'expiresAt'> & {
  userId: string;
  createdAt: Date;
  endsAt: Date;
  withdrawn: boolean;
  confirmationId: string | null;
} & (
    | { fulfilledAt: null; branchName: null; timeZone: null }
    | { fulfilledAt: Date; branchName: string; timeZone: string }
  );

const EVENT_COLUMNS = `
  event.id, event.business_id AS "businessId", event.title, event.starts_at AS "startsAt",
  event.ends_at AS "endsAt", event.slot_cap AS "slotCap", event.slots_claimed AS "slotsClaimed",
  event.reward_id AS "rewardId", reward.title AS "rewardTitle",
  coalesce(reward.min_tier::text, 'bronze') AS "minTier"`;

const STANDING_EVENTS = `
  events event
  JOIN businesses business
    ON business.id = event.business_id AND business.deleted_at IS NULL AND event.deleted_at IS NULL
  LEFT JOIN rewards reward ON reward.id = event.reward_id`;

const SELECT_EVENTS = `SELECT ${EVENT_COLUMNS} FROM ${STANDING_EVENTS}`;

export const findEvent = statement<[businessId: string, eventId: string], EventRow>(
  `${SELECT_EVENTS} WHERE event.business_id = $1::uuid AND event.id = $2::uuid`,
);

export const findCurrentEvents = statement<[businessId: string, now: Date], EventRow>(
  `${SELECT_EVENTS} WHERE event.business_id = $1::uuid AND event.ends_at > $2::timestamptz
  ORDER BY event.starts_at, event.id`,
);

export const findEventsPage = statement<
  [businessId: string, endsAt: Date | null, id: string | null, limit: number],
  EventRow
>(`
  ${SELECT_EVENTS}
  WHERE event.business_id = $1
    AND ($2::timestamptz IS NULL OR (event.ends_at, event.id) < ($2::timestamptz, $3::uuid))
  ORDER BY event.ends_at DESC, event.id DESC LIMIT $4`);

export const findUpcomingEvents = statement<
  [userId: string, now: Date],
  Omit<UpcomingEvent, 'startsAt'> & { startsAt: Date }
>(`
  SELECT event.id, event.business_id AS "businessId", event.title, event.starts_at AS "startsAt",
    business.name AS "businessName"
  FROM ${STANDING_EVENTS}
  WHERE event.ends_at > $2 AND event.starts_at > $2 AND event.business_id IN (
    SELECT business_id FROM balances WHERE user_id = $1 UNION SELECT business_id FROM favourites WHERE user_id = $1
  )
  ORDER BY event.starts_at, event.id LIMIT 50`);

/** Whoever changes an event or its claims takes this lock first. */
export const lockEvent = statement<[eventId: string], { id: string }>(
  'SELECT id FROM events WHERE id = $1::uuid FOR NO KEY UPDATE',
);

/** The slots and the customer's own claim in one snapshot, so a double tap on the last slot never reads as full. */
export const findEventToClaim = statement<
  [eventId: string, userId: string],
  EventRow & { totalVisits: number; claimId: string | null }
>(`
  SELECT ${EVENT_COLUMNS},
    (SELECT total_visits FROM users WHERE id = $2) AS "totalVisits",
    (SELECT id FROM event_claims WHERE event_id = $1 AND user_id = $2) AS "claimId"
  FROM ${STANDING_EVENTS} WHERE event.id = $1`);

export const takeSlot = statement<[id: string, eventId: string, userId: string, code: string, now: Date]>(`
  WITH taken AS (UPDATE events SET slots_claimed = slots_claimed + 1 WHERE id = $2 RETURNING id, business_id)
  INSERT INTO event_claims (id, event_id, business_id, user_id, code, status, created_at)
  SELECT $1, id, business_id, $3, $4, 'claimed', $5 FROM taken`);

const SELECT_CLAIMS = `
  SELECT claim.id, claim.code, claim.event_id AS "eventId", event.title, claim.business_id AS "businessId",
    business.name AS "businessName", business.category::text, claim.user_id AS "userId",
    claim.created_at AS "createdAt", event.ends_at AS "endsAt",
    num_nonnulls(event.deleted_at, business.deleted_at, customer.deleted_at) > 0 AS withdrawn,
    claim.confirmation_id AS "confirmationId", claim.fulfilled_at AS "fulfilledAt",
    branch.name AS "branchName", branch.time_zone AS "timeZone"
  FROM event_claims claim
  JOIN events event ON event.id = claim.event_id
  JOIN businesses business ON business.id = claim.business_id
  JOIN users customer ON customer.id = claim.user_id
  LEFT JOIN branches branch ON branch.id = claim.fulfilled_branch_id`;

export const findClaim = statement<[claimId: string], ClaimRow>(`${SELECT_CLAIMS} WHERE claim.id = $1`);

export const findClaimByCode = statement<[businessId: string, code: string], ClaimRow>(
  `${SELECT_CLAIMS} WHERE claim.business_id = $1 AND claim.code = $2`,
);

export const findRecentClaims = statement<
  [userId: string, businessId: string | null, endedAfter: Date],
  ClaimRow
>(`
  ${SELECT_CLAIMS}
  WHERE claim.user_id = $1 AND ($2::uuid IS NULL OR claim.business_id = $2) AND event.ends_at > $3
  ORDER BY event.ends_at, claim.id`);

export const markFulfilled = statement<
  [claimId: string, branchId: string, confirmationId: string | null, now: Date]
>(`
  UPDATE event_claims SET status = 'fulfilled', fulfilled_branch_id = $2, confirmation_id = $3, fulfilled_at = $4
  WHERE id = $1`);

export const findCodeHolders = statement<[eventId: string], { userId: string }>(`
  SELECT user_id AS "userId" FROM event_claims JOIN users ON users.id = user_id
  WHERE event_id = $1::uuid AND fulfilled_at IS NULL AND users.deleted_at IS NULL`);

export const findUnannounced = statement<[now: Date, eventId: string | null], EventRow>(`
  ${SELECT_EVENTS}
  WHERE event.announced_at IS NULL AND event.starts_at <= $1 AND ($2::uuid IS NULL OR event.id = $2)
  ORDER BY event.starts_at LIMIT 100`);

export const findAudience = statement<[businessId: string], { userId: string }>(`
  SELECT id AS "userId" FROM users
  WHERE deleted_at IS NULL AND id IN (
    SELECT user_id FROM balances WHERE business_id = $1 UNION SELECT user_id FROM favourites WHERE business_id = $1
  )`);

export const markAnnounced = statement<[eventId: string, now: Date]>(
  'UPDATE events SET announced_at = $2 WHERE id = $1 AND announced_at IS NULL',
);

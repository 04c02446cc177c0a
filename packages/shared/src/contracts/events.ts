import * as z from 'zod';
import { EVENT_STATUSES, MAX_EVENT_TITLE, MAX_SLOT_CAP } from '../rules/events';
import { toMillis } from '../rules/time';
import { ownCard } from './awards';
import { category, chosenTime, id, line, pageOf, pageQuery, tier, timestamp, typedCode } from './fields';
import { liveMessage } from './live';
import { problem } from './problems';
import { alreadyConfirmed, codeCanceled, codeExpired, tierTooLow, unknownCode } from './redemptions';
import { overQuota, planHasLapsed, refusal } from './refusal';
import { route } from './route';

export const claim = z.object({
  id,
  /** Also the whole content of its QR. */
  code: z.string(),
  status: z.enum(['claimed', 'fulfilled', 'expired']),
  eventId: id,
  title: z.string(),
  businessId: id,
  businessName: z.string(),
  category,
  expiresAt: timestamp,
});
export type Claim = z.infer<typeof claim>;

export const rewardEvent = z.object({
  id,
  businessId: id,
  title: z.string(),
  startsAt: timestamp,
  endsAt: timestamp,
  /** Null is unlimited. */
  slotCap: z.int().nullable(),
  slotsClaimed: z.int(),
  status: z.enum(EVENT_STATUSES),
  rewardId: id.nullable(),
  rewardTitle: z.string().nullable(),
  /** That of its reward; `bronze` is open to all. */
  minTier: tier,
});
export type RewardEvent = z.infer<typeof rewardEvent>;

/** An event as one customer sees it. */
export const eventSummary = rewardEvent.extend({ myClaim: claim.nullable() });
export type EventSummary = z.infer<typeof eventSummary>;

export const eventFull = refusal(409, 'event_full', {
  en: 'Event full',
  fr: 'Événement complet',
  ar: 'اكتمل العدد',
});
export const eventNotLive = refusal(409, 'event_not_live', {
  en: 'This event has not started, or has ended.',
  fr: 'Cet événement n’a pas commencé ou est terminé.',
  ar: 'هذه الفعالية لم تبدأ بعد أو انتهت.',
});
export const capBelowClaims = refusal(409, 'cap_below_claims', {
  en: 'The cap cannot be lower than the slots already claimed (%{claimed}).',
  fr: 'La limite ne peut pas être inférieure aux places déjà réservées (%{claimed}).',
  ar: 'لا يمكن أن يقل الحد عن عدد الأماكن المحجوزة (%{claimed}).',
});
export const eventEndsTooSoon = refusal(422, 'ends_before_start', {
  en: 'The end must come after the start.',
  fr: 'La fin doit suivre le début.',
  ar: 'يجب أن تأتي النهاية بعد البداية.',
});
export const unknownEventReward = refusal(422, 'unknown_reward', {
  en: 'Choose one of this business’s rewards.',
  fr: 'Choisissez une récompense de ce commerce.',
  ar: 'اختر إحدى مكافآت هذا المتجر.',
});

const eventFields = z.object({
  title: line(MAX_EVENT_TITLE),
  startsAt: chosenTime,
  endsAt: chosenTime,
  /** Null or absent is unlimited. */
  slotCap: z.int().min(1).max(MAX_SLOT_CAP).nullish(),
  rewardId: id.nullish(),
});

export const createEvent = route({
  method: 'POST',
  path: '/businesses/:businessId/events',
  summary: 'Post an event, unlimited or with a fixed number of slots',
  access: 'owner',
  body: eventFields.refine(
    ({ startsAt, endsAt }) => !(toMillis(endsAt) <= toMillis(startsAt)),
    problem(eventEndsTooSoon.wording, 'endsAt'),
  ),
  reply: rewardEvent,
  status: 201,
  refusals: [planHasLapsed, unknownEventReward, overQuota],
});
export type NewEvent = z.output<typeof createEvent.body>;

export const listEvents = route({
  method: 'GET',
  path: '/businesses/:businessId/events',
  summary: 'A business’s events, the last to end first',
  access: 'owner',
  query: pageQuery,
  reply: pageOf(rewardEvent),
});

export const updateEvent = route({
  method: 'PATCH',
  path: '/businesses/:businessId/events/:eventId',
  summary: 'Change an event; raising the cap makes a full one live again',
  access: 'owner',
  body: eventFields.partial(),
  reply: rewardEvent,
  refusals: [capBelowClaims, eventEndsTooSoon, unknownEventReward, planHasLapsed, overQuota],
});
export type EventChanges = z.output<typeof updateEvent.body>;

export const endEvent = route({
  method: 'POST',
  path: '/businesses/:businessId/events/:eventId/end',
  summary: 'End a running event now, and tell those who still hold a code',
  access: 'owner',
  reply: rewardEvent,
  refusals: [eventNotLive],
});

export const deleteEvent = route({
  method: 'DELETE',
  path: '/businesses/:businessId/events/:eventId',
  summary: 'Withdraw an event and its codes, and tell those who held one',
  access: 'owner',
  status: 204,
});

export const claimEvent = route({
  method: 'POST',
  path: '/events/:eventId/claim',
  summary: 'Take a slot, first come, first served; returns the claim if there is one',
  access: 'user',
  reply: claim,
  status: 201,
  refusals: [eventFull, eventNotLive, tierTooLow],
});

export const fulfilClaim = route({
  method: 'POST',
  path: '/claims/:claimId/fulfil',
  summary: 'Hand over what was claimed; safe to resend with the same confirmationId',
  access: 'counter',
  body: z.object({ branchId: id, code: typedCode, confirmationId: id.optional() }),
  reply: claim,
  refusals: [alreadyConfirmed, codeExpired, codeCanceled, unknownCode, ownCard],
});

export const getClaim = route({
  method: 'GET',
  path: '/claims/:claimId',
  summary: 'One of the customer’s claims',
  access: 'user',
  reply: claim,
});

export const listOpenClaims = route({
  method: 'GET',
  path: '/me/claims',
  summary: 'The customer’s claims that wait for the counter',
  access: 'user',
  query: pageQuery,
  reply: pageOf(claim),
});

export const upcomingEvent = rewardEvent
  .pick({ id: true, businessId: true, title: true, startsAt: true })
  .extend({ businessName: z.string() });
export type UpcomingEvent = z.infer<typeof upcomingEvent>;

export const listUpcomingEvents = route({
  method: 'GET',
  path: '/me/upcoming-events',
  summary: 'The next 50 events to start where the customer has a balance or a favourite',
  access: 'user',
  query: pageQuery,
  reply: pageOf(upcomingEvent),
});

/** To a business's public room and its owner, merged during bursts: an event changed or lost a slot. */
export const eventsChanged = liveMessage<{ businessId: string }>('events.changed');
/** To a customer: one of their claims was made, fulfilled, moved or withdrawn. */
export const claimsChanged = liveMessage<{ businessId: string }>('claims.changed');

import {
  capBelowClaims,
  eventEndsTooSoon,
  eventNotLive,
  unknownEventReward,
  type EventChanges,
  type EventSummary,
  type NewEvent,
  type RewardEvent,
  type UpcomingEvent,
} from '@loyalty/shared/contracts/events';
import type { Page, PageQuery } from '@loyalty/shared/contracts/fields';
import { planHasLapsed } from '@loyalty/shared/contracts/refusal';
import { MAX_CURRENT_EVENTS } from '@loyalty/shared/rules/events';
import { planLapsed } from '@loyalty/shared/rules/plans';
import { windowCovers } from '@loyalty/shared/rules/time';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database, type Store } from '../common/database/database';
import { Limits } from '../common/limits';
import { readCursor, timeAndId, toPage } from '../common/paging';
import { found, Refused } from '../common/refused';
import { Notifications, type Notice } from '../notifications/notifications';
import { ClaimsService } from './claims.service';
import { EventNews } from './event-news';
import { toEvent } from './event-views';
import {
  findCodeHolders,
  findCurrentEvents,
  findEvent,
  findEventsPage,
  findUpcomingEvents,
  lockEvent,
  type EventRow,
} from './events.queries';

@Injectable()
export class EventsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
    private readonly claims: ClaimsService,
    private readonly news: EventNews,
    private readonly notifications: Notifications,
  ) {}

  async list(businessId: string, { limit, cursor }: PageQuery): Promise<Page<RewardEvent>> {
    const [endsAt, id] = readCursor(timeAndId, cursor) ?? [null, null];
    const rows = await this.database.query(
      findEventsPage,
      businessId,
      endsAt ? new Date(endsAt) : null,
      id,
      limit + 1,
    );
    return toPage(
      rows,
      limit,
      (row) => [row.endsAt, row.id],
      (row) => toEvent(row, this.clock.now()),
    );
  }

  /** Events that have not ended, the first to start first, each with this customer's claim. */
  async listCurrent(businessId: string, userId: string): Promise<EventSummary[]> {
    const now = this.clock.now();
    const rows = await this.database.query(findCurrentEvents, businessId, now);
    const claims = rows.length > 0 ? await this.claims.recent(userId, businessId) : [];
    return rows.map((row) => ({
      ...toEvent(row, now),
      myClaim: claims.find((claim) => claim.eventId === row.id) ?? null,
    }));
  }

  async listUpcoming(userId: string): Promise<UpcomingEvent[]> {
    const rows = await this.database.query(findUpcomingEvents, userId, this.clock.now());
    return rows.map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
  }

  async create(businessId: string, body: NewEvent): Promise<RewardEvent> {
    await this.requireRoomForEvent(this.database, businessId);
    await this.requireOwnReward(this.database, businessId, body.rewardId);
    const { id } = await this.database.prisma.event.create({
      data: {
        ...body,
        startsAt: new Date(body.startsAt),
        endsAt: new Date(body.endsAt),
        businessId,
        createdAt: this.clock.now(),
      },
    });
    return this.publish(businessId, id);
  }

  async update(businessId: string, id: string, changes: EventChanges): Promise<RewardEvent> {
    const holders = await this.database.transaction(async (store) => {
      const event = await this.lock(store, businessId, id);
      const now = this.clock.now();
      const startsAt = new Date(changes.startsAt ?? event.startsAt);
      const endsAt = new Date(changes.endsAt ?? event.endsAt);
      if (endsAt <= startsAt) throw new Refused(eventEndsTooSoon, undefined, ['endsAt']);
      if (changes.slotCap && changes.slotCap < event.slotsClaimed) {
        throw new Refused(capBelowClaims, { claimed: event.slotsClaimed }, ['slotCap']);
      }
      // Reviving an ended event amounts to posting a new one.
      if (event.endsAt <= now && endsAt > now) await this.requireRoomForEvent(store, businessId);
      await this.requireOwnReward(store, businessId, changes.rewardId);
      // Announcing again reaches only those who never had the notice.
      const moved = startsAt > now || event.endsAt <= now;
      await store.prisma.event.update({
        where: { id },
        data: { ...changes, startsAt, endsAt, ...(moved && { announcedAt: null }) },
      });
      return this.codeHolders(store, id);
    });
    this.news.claimsChanged(holders, businessId);
    return this.publish(businessId, id);
  }

  async end(businessId: string, id: string): Promise<RewardEvent> {
    await this.withdraw(businessId, id, (event, now) => {
      if (!windowCovers(event, now)) throw new Refused(eventNotLive);
      return { endsAt: now };
    });
    return this.read(businessId, id);
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.withdraw(businessId, id, (_event, now) => ({ deletedAt: now }));
  }

  private async withdraw(
    businessId: string,
    id: string,
    closing: (event: EventRow, now: Date) => { endsAt: Date } | { deletedAt: Date },
  ): Promise<void> {
    const { holders, told, notice } = await this.database.transaction(async (store) => {
      const event = await this.lock(store, businessId, id);
      const now = this.clock.now();
      await store.prisma.event.update({ where: { id }, data: closing(event, now) });
      const holders = await this.codeHolders(store, id);
      const notice: Notice = { type: 'event_withdrawn', businessId, sourceId: id, subject: event.title };
      const told = event.endsAt > now ? await this.notifications.addForAll(store, holders, notice) : [];
      return { holders, told, notice };
    });
    this.notifications.push(told, notice);
    this.news.claimsChanged(holders, businessId);
    this.news.eventsChanged(businessId);
  }

  private async publish(businessId: string, id: string): Promise<RewardEvent> {
    this.news.eventsChanged(businessId);
    await this.news.announceStarted(id);
    return this.read(businessId, id);
  }

  private async read(businessId: string, id: string): Promise<RewardEvent> {
    const [row] = await this.database.query(findEvent, businessId, id);
    return toEvent(found(row), this.clock.now());
  }

  private async lock(store: Store, businessId: string, id: string): Promise<EventRow> {
    await store.query(lockEvent, id);
    const [row] = await store.query(findEvent, businessId, id);
    return found(row);
  }

  private async codeHolders(store: Store, id: string): Promise<string[]> {
    return (await store.query(findCodeHolders, id)).map((row) => row.userId);
  }

  private async requireRoomForEvent({ prisma }: Store, businessId: string): Promise<void> {
    const now = this.clock.now();
    const { lapsesAt } = found(await prisma.business.findUnique({ where: { id: businessId } }));
    if (planLapsed(lapsesAt, now)) throw new Refused(planHasLapsed);
    const current = await prisma.event.count({ where: { businessId, deletedAt: null, endsAt: { gt: now } } });
    this.limits.checkQuota(current, MAX_CURRENT_EVENTS);
  }

  private async requireOwnReward({ prisma }: Store, businessId: string, id?: string | null): Promise<void> {
    if (id && (await prisma.reward.count({ where: { id, businessId } })) === 0) {
      throw new Refused(unknownEventReward, undefined, ['rewardId']);
    }
  }
}

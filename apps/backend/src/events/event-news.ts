import { claimsChanged, eventsChanged } from '@loyalty/shared/contracts/events';
import { rooms } from '@loyalty/shared/contracts/live';
import { SECOND_MS } from '@loyalty/shared/rules/time';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Live } from '../common/live/live';
import { Log } from '../common/log';
import { MapAnnouncer } from '../discovery/map-announcer';
import { Notifications, type Notice } from '../notifications/notifications';
import { findAudience, findUnannounced, markAnnounced, type EventRow } from './events.queries';

/** Small enough for awards to pass between two batches on the embedded database's one connection. */
const NOTICES_PER_BATCH = 2000;

/** Tells customers, owners and maps what became of an event. Everything here follows a commit. */
@Injectable()
export class EventNews {
  private sweeping = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly log: Log,
    private readonly map: MapAnnouncer,
    private readonly notifications: Notifications,
  ) {}

  eventsChanged(businessId: string): void {
    this.live.sendMerged(rooms.business(businessId), eventsChanged, { businessId });
    this.live.sendMerged(rooms.owner(businessId), eventsChanged, { businessId });
    this.map.businessChanged(businessId);
  }

  claimsChanged(userIds: readonly string[], businessId: string): void {
    if (userIds.length > 0) this.live.send(userIds.map(rooms.user), claimsChanged, { businessId });
  }

  @Interval(SECOND_MS)
  async sweep(): Promise<void> {
    if (this.sweeping) return;
    this.sweeping = true;
    await this.announceStarted(null);
    this.sweeping = false;
  }

  /** Announces one event, or all, if started. It never fails: the next sweep finishes what is left. */
  async announceStarted(eventId: string | null): Promise<void> {
    try {
      for (const event of await this.database.query(findUnannounced, this.clock.now(), eventId)) {
        // One that began and ended while no server ran is no longer news.
        if (event.endsAt > this.clock.now()) await this.notifyAudience(event);
        await this.database.query(markAnnounced, event.id, this.clock.now());
      }
    } catch (error) {
      this.log.failure('event announcement failed', error);
    }
  }

  /** Safe to repeat after a crash or beside another server, since a customer can hold a notice only once. */
  private async notifyAudience({ id, businessId, title }: EventRow): Promise<void> {
    const notice: Notice = { type: 'event_live', businessId, sourceId: id, subject: title };
    const audience = (await this.database.query(findAudience, businessId)).map((row) => row.userId);
    for (let start = 0; start < audience.length; start += NOTICES_PER_BATCH) {
      const batch = audience.slice(start, start + NOTICES_PER_BATCH);
      this.notifications.push(await this.notifications.addForAll(this.database, batch, notice), notice);
    }
  }
}

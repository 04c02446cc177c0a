import type { Page, PageQuery } from '@loyalty/shared/contracts/fields';
import { rooms } from '@loyalty/shared/contracts/live';
import {
  notificationAdded,
  type Notification,
  type NotificationType,
  type PushEvent,
} from '@loyalty/shared/contracts/notifications';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { statement, type Sql } from '../common/database/sql';
import { Live } from '../common/live/live';
import { readCursor, timeAndId, toPage } from '../common/paging';

export interface Notice extends PushEvent {
  /** The event, promotion or redemption that it tells of. Nobody gets the same type twice for one source. */
  sourceId: string;
}

// Ordered, so that two servers storing the same notice wait for each other instead of deadlocking.
const insertNotices = statement<
  [userIds: string[], businessId: string, type: string, sourceId: string, subject: string, now: Date],
  { userId: string }
>(`
  INSERT INTO notifications (user_id, business_id, type, source_id, subject, created_at)
  SELECT user_id, $2::uuid, $3::text, $4::uuid, $5::text, $6::timestamptz
  FROM unnest($1::uuid[]) AS user_id ORDER BY user_id
  ON CONFLICT DO NOTHING
  RETURNING user_id AS "userId"`);

/** Each customer's Notifications list. */
@Injectable()
export class Notifications {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly live: Live,
  ) {}

  /** Stores one notice. Call `push` after the commit. */
  async add(sql: Sql, { userId, ...notice }: Notice & { userId: string }): Promise<void> {
    await this.addForAll(sql, [userId], notice);
  }

  /** Stores a notice for many, and returns those who did not have it yet. Call `push` after the commit. */
  async addForAll(
    sql: Sql,
    userIds: string[],
    { businessId, type, sourceId, subject }: Notice,
  ): Promise<string[]> {
    const added = await sql.query(
      insertNotices,
      userIds,
      businessId,
      type,
      sourceId,
      subject,
      this.clock.now(),
    );
    return added.map((row) => row.userId);
  }

  /** Tells these customers' open apps. */
  push(userIds: readonly string[], { type, businessId, subject }: PushEvent): void {
    if (userIds.length > 0)
      this.live.send(userIds.map(rooms.user), notificationAdded, { type, businessId, subject });
  }

  async list(userId: string, { limit, cursor }: PageQuery): Promise<Page<Notification>> {
    const after = readCursor(timeAndId, cursor);
    const rows = await this.database.prisma.notification.findMany({
      where: {
        userId,
        ...(after && {
          OR: [{ createdAt: { lt: after[0] } }, { createdAt: after[0], id: { lt: after[1] } }],
        }),
      },
      include: { business: { select: { name: true, category: true } } },
      orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
      take: limit + 1,
    });
    return toPage(
      rows,
      limit,
      (row) => [row.createdAt, row.id],
      (row) => ({
        id: row.id,
        type: row.type as NotificationType,
        businessId: row.businessId,
        businessName: row.business.name,
        category: row.business.category,
        subject: row.subject,
        createdAt: row.createdAt.toISOString(),
        read: row.readAt !== null,
      }),
    );
  }

  countUnread(userId: string): Promise<number> {
    return this.database.prisma.notification.count({ where: { userId, readAt: null } });
  }

  async markRead(userId: string, upTo: Date): Promise<void> {
    await this.database.prisma.notification.updateMany({
      where: { userId, readAt: null, createdAt: { lte: upTo } },
      data: { readAt: this.clock.now() },
    });
  }
}

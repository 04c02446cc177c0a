import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  savePushToken,
} from '@loyalty/shared/contracts/notifications';
import { Controller } from '@nestjs/common';
import { Database } from '../common/database/database';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { Vault } from '../common/privacy/vault';
import { Notifications } from './notifications';

@Controller()
export class NotificationsController {
  constructor(
    private readonly notifications: Notifications,
    private readonly database: Database,
    private readonly vault: Vault,
  ) {}

  @Handles(listNotifications)
  list({ userId, query }: Call<typeof listNotifications>): Answer<typeof listNotifications> {
    return this.notifications.list(userId, query);
  }

  @Handles(countUnreadNotifications)
  async countUnread({
    userId,
  }: Call<typeof countUnreadNotifications>): Answer<typeof countUnreadNotifications> {
    return { count: await this.notifications.countUnread(userId) };
  }

  @Handles(markNotificationsRead)
  markRead({ userId, body }: Call<typeof markNotificationsRead>): Answer<typeof markNotificationsRead> {
    return this.notifications.markRead(userId, new Date(body.upTo));
  }

  @Handles(savePushToken)
  async savePushToken({ userId, body }: Call<typeof savePushToken>): Answer<typeof savePushToken> {
    await this.database.prisma.user.updateMany({
      where: { id: userId, deletedAt: null },
      data: { pushTokenCipher: body.pushToken && this.vault.encrypt(body.pushToken) },
    });
  }
}

import { Module } from '@nestjs/common';
import { Notifications } from './notifications';
import { NotificationsController } from './notifications.controller';

@Module({ controllers: [NotificationsController], providers: [Notifications], exports: [Notifications] })
export class NotificationsModule {}

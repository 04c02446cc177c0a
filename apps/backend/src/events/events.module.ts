import { Module } from '@nestjs/common';
import { DiscoveryModule } from '../discovery/discovery.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ClaimsService } from './claims.service';
import { EventNews } from './event-news';
import { EventsController } from './events.controller';
import { EventsService } from './events.service';

@Module({
  imports: [DiscoveryModule, NotificationsModule],
  controllers: [EventsController],
  providers: [EventsService, ClaimsService, EventNews],
  exports: [EventsService, ClaimsService],
})
export class EventsModule {}

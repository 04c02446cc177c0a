import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ConfirmationBatches } from './confirmation-batches';
import { RedemptionsController } from './redemptions.controller';
import { RedemptionsService } from './redemptions.service';

@Module({
  imports: [LedgerModule, NotificationsModule],
  controllers: [RedemptionsController],
  providers: [ConfirmationBatches, RedemptionsService],
  exports: [RedemptionsService],
})
export class RedemptionsModule {}

import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module';
import { LedgerModule } from '../ledger/ledger.module';
import { RewardsModule } from '../rewards/rewards.module';
import { BusinessPageController } from './business-page.controller';
import { BusinessPageService } from './business-page.service';

@Module({
  imports: [EventsModule, LedgerModule, RewardsModule],
  controllers: [BusinessPageController],
  providers: [BusinessPageService],
})
export class BusinessPageModule {}

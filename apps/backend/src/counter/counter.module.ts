import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module';
import { LedgerModule } from '../ledger/ledger.module';
import { RedemptionsModule } from '../redemptions/redemptions.module';
import { RewardsModule } from '../rewards/rewards.module';
import { CounterController } from './counter.controller';
import { CounterService } from './counter.service';

@Module({
  imports: [EventsModule, LedgerModule, RedemptionsModule, RewardsModule],
  controllers: [CounterController],
  providers: [CounterService],
})
export class CounterModule {}

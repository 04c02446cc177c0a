import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module';
import { RewardsModule } from '../rewards/rewards.module';
import { BusinessPageController } from './business-page.controller';
import { BusinessPageService } from './business-page.service';

@Module({
  imports: [LedgerModule, RewardsModule],
  controllers: [BusinessPageController],
  providers: [BusinessPageService],
})
export class BusinessPageModule {}

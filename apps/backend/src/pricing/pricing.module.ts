import { Module } from '@nestjs/common';
import { BracketsController } from './brackets.controller';
import { BracketsService } from './brackets.service';
import { CampaignsController } from './campaigns.controller';
import { CampaignsService } from './campaigns.service';
import { CounterSetupController } from './counter-setup.controller';
import { PricingEdits } from './pricing-edits';

@Module({
  controllers: [BracketsController, CampaignsController, CounterSetupController],
  providers: [BracketsService, CampaignsService, PricingEdits],
  exports: [BracketsService, CampaignsService],
})
export class PricingModule {}

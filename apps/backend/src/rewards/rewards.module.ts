import { Module } from '@nestjs/common';
import { RewardsController } from './rewards.controller';
import { RewardsService } from './rewards.service';
import { ShelvesService } from './shelves.service';

@Module({
  controllers: [RewardsController],
  providers: [RewardsService, ShelvesService],
  exports: [RewardsService, ShelvesService],
})
export class RewardsModule {}

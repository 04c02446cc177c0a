import { Module } from '@nestjs/common';
import { CitiesModule } from '../cities/cities.module';
import { DiscoveryModule } from '../discovery/discovery.module';
import { BusinessesController } from './businesses.controller';
import { BusinessesService } from './businesses.service';

@Module({
  imports: [CitiesModule, DiscoveryModule],
  controllers: [BusinessesController],
  providers: [BusinessesService],
  exports: [BusinessesService],
})
export class BusinessesModule {}

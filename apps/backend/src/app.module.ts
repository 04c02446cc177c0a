import 'reflect-metadata';
import { Module, type DynamicModule } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { BalancesModule } from './balances/balances.module';
import { BusinessPageModule } from './business-page/business-page.module';
import { BusinessesModule } from './businesses/businesses.module';
import { CitiesModule } from './cities/cities.module';
import { CommonModule } from './common/common.module';
import type { Foundation } from './common/foundation';
import { CounterModule } from './counter/counter.module';
import { DemoModule } from './demo/demo.module';
import { DiscoveryModule } from './discovery/discovery.module';
import { EventsModule } from './events/events.module';
import { LedgerModule } from './ledger/ledger.module';
import { NotificationsModule } from './notifications/notifications.module';
import { RedemptionsModule } from './redemptions/redemptions.module';
import { RewardsModule } from './rewards/rewards.module';
import { PricingModule } from './pricing/pricing.module';
import { ServiceModule } from './service/service.module';

// prettier-ignore
const FEATURES = [
  AuthModule,
  BalancesModule,
  BusinessPageModule,
  BusinessesModule,
  CitiesModule,
  CounterModule,
  DemoModule,
  DiscoveryModule,
  EventsModule,
  LedgerModule,
  NotificationsModule,
  RedemptionsModule,
  RewardsModule,
  PricingModule,
  ServiceModule,
];

@Module({})
export class AppModule {
  /** Timed work runs only where `extras` brings the scheduler: in a server, but not in a command or a test. */
  static on(foundation: Foundation, ...extras: DynamicModule[]): DynamicModule {
    return { module: AppModule, imports: [CommonModule.on(foundation), ...extras, ...FEATURES] };
  }
}

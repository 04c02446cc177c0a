import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Access } from './access/access';
import { AccessTokens } from './access/access-tokens';
import { Clock } from './clock';
import { Database } from './database/database';
import type { Foundation } from './foundation';
import { Housekeeping } from './housekeeping';
import { ErrorFilter } from './http/error.filter';
import { RouteGuard } from './http/route.guard';
import { Limits } from './limits';
import { Live } from './live/live';
import { LiveGateway } from './live/live.gateway';
import { Log } from './log';
import { Vault } from './privacy/vault';
import { Settings } from './settings/settings';

@Module({})
export class CommonModule {
  static on({ settings, clock, database, vault }: Foundation): DynamicModule {
    const offered = [
      { provide: Settings, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: Database, useValue: database },
      { provide: Vault, useValue: vault },
      Access,
      AccessTokens,
      Limits,
      Live,
      Log,
    ];
    return {
      module: CommonModule,
      global: true,
      imports: [JwtModule.register({ secretOrKeyProvider: () => vault.tokenKey })],
      providers: [
        ...offered,
        Housekeeping,
        LiveGateway,
        { provide: APP_GUARD, useClass: RouteGuard },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: offered,
    };
  }
}

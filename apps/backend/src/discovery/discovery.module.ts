import { Module } from '@nestjs/common';
import { areaChanged } from '@loyalty/shared/contracts/discovery';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { statement } from '../common/database/sql';
import { Live } from '../common/live/live';
import { Log } from '../common/log';
import { DiscoveryController } from './discovery.controller';
import { MapAnnouncer } from './map-announcer';
import { MapIndex } from './map-index';

@Module({
  controllers: [DiscoveryController],
  providers: [
    {
      provide: MapIndex,
      inject: [Database],
      useFactory: (database: Database): MapIndex =>
        new MapIndex((text, values) => database.query(statement<unknown[]>(text), ...values)),
    },
    {
      provide: MapAnnouncer,
      inject: [MapIndex, Clock, Live, Log],
      useFactory: (index: MapIndex, clock: Clock, live: Live, log: Log): MapAnnouncer =>
        new MapAnnouncer(index, {
          now: () => clock.now(),
          send: (areas, change) => live.send(areas, areaChanged, change),
          failed: (error) => log.failure('map announcement failed', error),
        }),
    },
  ],
  exports: [MapIndex, MapAnnouncer],
})
export class DiscoveryModule {}

import { getMap, listBusinesses } from '@loyalty/shared/contracts/discovery';
import { SECOND_MS } from '@loyalty/shared/rules/time';
import { Controller } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from '../common/clock';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { readCursor, writeCursor } from '../common/paging';
import { listPosition, readBusinessPage } from './business-list';
import { MapAnnouncer } from './map-announcer';
import { MapIndex } from './map-index';

@Controller()
export class DiscoveryController {
  constructor(
    private readonly index: MapIndex,
    private readonly announcer: MapAnnouncer,
    private readonly clock: Clock,
  ) {}

  @Handles(getMap)
  map({ query }: Call<typeof getMap>): Answer<typeof getMap> {
    return this.index.view(query, query, this.clock.now());
  }

  @Handles(listBusinesses)
  async list({ query, userId }: Call<typeof listBusinesses>): Answer<typeof listBusinesses> {
    const after = readCursor(listPosition, query.cursor);
    const { items, next } = await readBusinessPage(this.index, { ...query, userId, after }, this.clock.now());
    return { items, nextCursor: next && writeCursor(next) };
  }

  @Interval(SECOND_MS)
  announce(): Promise<void> {
    return this.announcer.announce();
  }
}

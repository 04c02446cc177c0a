import {
  claimEvent,
  createEvent,
  deleteEvent,
  endEvent,
  fulfilClaim,
  getClaim,
  listEvents,
  listOpenClaims,
  listUpcomingEvents,
  updateEvent,
} from '@loyalty/shared/contracts/events';
import { unknownCode } from '@loyalty/shared/contracts/redemptions';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { Limits, WRONG_CODES } from '../common/limits';
import { slicePage } from '../common/paging';
import { ClaimsService } from './claims.service';
import { EventsService } from './events.service';

@Controller()
export class EventsController {
  constructor(
    private readonly events: EventsService,
    private readonly claims: ClaimsService,
    private readonly limits: Limits,
  ) {}

  @Handles(listEvents)
  list({ params, query }: Call<typeof listEvents>): Answer<typeof listEvents> {
    return this.events.list(params.businessId, query);
  }

  @Handles(createEvent)
  create({ params, body }: Call<typeof createEvent>): Answer<typeof createEvent> {
    return this.events.create(params.businessId, body);
  }

  @Handles(updateEvent)
  update({ params, body }: Call<typeof updateEvent>): Answer<typeof updateEvent> {
    return this.events.update(params.businessId, params.eventId, body);
  }

  @Handles(endEvent)
  end({ params }: Call<typeof endEvent>): Answer<typeof endEvent> {
    return this.events.end(params.businessId, params.eventId);
  }

  @Handles(deleteEvent)
  remove({ params }: Call<typeof deleteEvent>): Answer<typeof deleteEvent> {
    return this.events.remove(params.businessId, params.eventId);
  }

  @Handles(listUpcomingEvents)
  async upcoming({ userId, query }: Call<typeof listUpcomingEvents>): Answer<typeof listUpcomingEvents> {
    return slicePage(await this.events.listUpcoming(userId), query);
  }

  @Handles(claimEvent)
  async claim({ userId, params, alreadyDone }: Call<typeof claimEvent>): Answer<typeof claimEvent> {
    const { claim, isNew } = await this.claims.claim(userId, params.eventId);
    if (!isNew) alreadyDone();
    return claim;
  }

  @Handles(fulfilClaim)
  fulfil({ userId, counter, params, body }: Call<typeof fulfilClaim>): Answer<typeof fulfilClaim> {
    return this.limits.countingWrong(WRONG_CODES, userId, unknownCode, () =>
      this.claims.fulfil(userId, counter, { ...body, ...params }),
    );
  }

  @Handles(getClaim)
  readClaim({ userId, params }: Call<typeof getClaim>): Answer<typeof getClaim> {
    return this.claims.readOwn(userId, params.claimId);
  }

  @Handles(listOpenClaims)
  async openClaims({ userId, query }: Call<typeof listOpenClaims>): Answer<typeof listOpenClaims> {
    return slicePage(await this.claims.waiting(userId, null), query);
  }
}

import { getCounterSetup } from '@loyalty/shared/contracts/counter';
import { Controller } from '@nestjs/common';
import { Database } from '../common/database/database';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { BracketsService } from './brackets.service';
import { CampaignsService } from './campaigns.service';

@Controller()
export class CounterSetupController {
  constructor(
    private readonly database: Database,
    private readonly brackets: BracketsService,
    private readonly campaigns: CampaignsService,
  ) {}

  @Handles(getCounterSetup)
  async read({ counter: { businessId } }: Call<typeof getCounterSetup>): Answer<typeof getCounterSetup> {
    const [{ lapsesAt }, brackets, campaigns] = await Promise.all([
      this.database.prisma.business.findUniqueOrThrow({
        where: { id: businessId },
        select: { lapsesAt: true },
      }),
      this.brackets.list(businessId),
      this.campaigns.unfinished(businessId),
    ]);
    return {
      businessId,
      lapsesAt,
      brackets: brackets.map(({ id, label, basePoints }) => ({ id, label, basePoints })),
      campaigns: campaigns.map(({ multiplier, startsAt, endsAt, branchIds }) => ({
        multiplier,
        startsAt,
        endsAt,
        branchIds,
      })),
    };
  }
}

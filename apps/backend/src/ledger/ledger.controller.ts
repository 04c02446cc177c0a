import { adjustBalance, awardPoints, undoAward, type EntryReceipt } from '@loyalty/shared/contracts/awards';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { Awards } from './awards';
import { Corrections } from './corrections';
import type { Outcome } from './entries';

function reply({ receipt, repeated }: Outcome, alreadyDone: () => void): EntryReceipt {
  if (repeated) alreadyDone();
  return receipt;
}

@Controller()
export class LedgerController {
  constructor(
    private readonly awards: Awards,
    private readonly corrections: Corrections,
  ) {}

  @Handles(awardPoints)
  async award({ userId, body, alreadyDone }: Call<typeof awardPoints>): Answer<typeof awardPoints> {
    return reply(await this.awards.award(userId, body), alreadyDone);
  }

  @Handles(undoAward)
  async undo({ userId, params, body, alreadyDone }: Call<typeof undoAward>): Answer<typeof undoAward> {
    return reply(await this.corrections.undo(userId, params.awardId, body), alreadyDone);
  }

  @Handles(adjustBalance)
  async adjust({
    userId,
    params,
    body,
    alreadyDone,
  }: Call<typeof adjustBalance>): Answer<typeof adjustBalance> {
    return reply(
      await this.corrections.adjust(userId, params.businessId, params.customerId, body),
      alreadyDone,
    );
  }
}

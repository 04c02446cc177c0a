import {
  cancelRedemption,
  confirmRedemption,
  createRedemption,
  getRedemption,
  listRedemptions,
  unknownCode,
} from '@loyalty/shared/contracts/redemptions';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { Limits, WRONG_CODES } from '../common/limits';
import { RedemptionsService } from './redemptions.service';

@Controller()
export class RedemptionsController {
  constructor(
    private readonly redemptions: RedemptionsService,
    private readonly limits: Limits,
  ) {}

  @Handles(createRedemption)
  async create({
    userId,
    body,
    alreadyDone,
  }: Call<typeof createRedemption>): Answer<typeof createRedemption> {
    const { receipt, changed } = await this.redemptions.issue(userId, body.rewardId);
    if (!changed) alreadyDone();
    return receipt;
  }

  @Handles(confirmRedemption)
  confirm({
    userId,
    counter,
    params,
    body,
  }: Call<typeof confirmRedemption>): Answer<typeof confirmRedemption> {
    return this.limits.countingWrong(WRONG_CODES, userId, unknownCode, () =>
      this.redemptions.confirm({ ...counter, operatorId: userId }, params.redemptionId, body),
    );
  }

  @Handles(cancelRedemption)
  cancel({ userId, params }: Call<typeof cancelRedemption>): Answer<typeof cancelRedemption> {
    return this.redemptions.cancel(userId, params.redemptionId);
  }

  @Handles(getRedemption)
  read({ userId, params }: Call<typeof getRedemption>): Answer<typeof getRedemption> {
    return this.redemptions.read(userId, params.redemptionId);
  }

  @Handles(listRedemptions)
  list({ userId, query }: Call<typeof listRedemptions>): Answer<typeof listRedemptions> {
    return this.redemptions.list(userId, query);
  }
}

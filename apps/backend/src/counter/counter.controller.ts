import { lookUpCustomer } from '@loyalty/shared/contracts/counter';
import { lookUpCode, redeemWithCard } from '@loyalty/shared/contracts/redemptions';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { CounterService } from './counter.service';

@Controller()
export class CounterController {
  constructor(private readonly service: CounterService) {}

  @Handles(lookUpCustomer)
  lookUpCustomer({ userId, counter, body }: Call<typeof lookUpCustomer>): Answer<typeof lookUpCustomer> {
    return this.service.lookUpCustomer({ ...counter, operatorId: userId }, body);
  }

  @Handles(lookUpCode)
  lookUpCode({ userId, counter, body }: Call<typeof lookUpCode>): Answer<typeof lookUpCode> {
    return this.service.lookUpCode({ ...counter, operatorId: userId }, body.code);
  }

  @Handles(redeemWithCard)
  async redeemWithCard({
    userId,
    counter,
    body,
    alreadyDone,
  }: Call<typeof redeemWithCard>): Answer<typeof redeemWithCard> {
    const { receipt, changed } = await this.service.redeemWithCard({ ...counter, operatorId: userId }, body);
    if (!changed) alreadyDone();
    return receipt;
  }
}

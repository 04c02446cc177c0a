import { getBusinessPage } from '@loyalty/shared/contracts/business-page';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { BusinessPageService } from './business-page.service';

@Controller()
export class BusinessPageController {
  constructor(private readonly pages: BusinessPageService) {}

  @Handles(getBusinessPage)
  read({ userId, params }: Call<typeof getBusinessPage>): Answer<typeof getBusinessPage> {
    return this.pages.read(params.businessId, userId);
  }
}

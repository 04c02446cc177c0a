import {
  createCampaign,
  deleteCampaign,
  listCampaigns,
  updateCampaign,
} from '@loyalty/shared/contracts/campaigns';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { CampaignsService } from './campaigns.service';

@Controller()
export class CampaignsController {
  constructor(private readonly campaigns: CampaignsService) {}

  @Handles(createCampaign)
  create({ params, body }: Call<typeof createCampaign>): Answer<typeof createCampaign> {
    return this.campaigns.create(params.businessId, body);
  }

  @Handles(listCampaigns)
  list({ params, query }: Call<typeof listCampaigns>): Answer<typeof listCampaigns> {
    return this.campaigns.list(params.businessId, query);
  }

  @Handles(updateCampaign)
  update({ params, body }: Call<typeof updateCampaign>): Answer<typeof updateCampaign> {
    return this.campaigns.update(params.businessId, params.campaignId, body);
  }

  @Handles(deleteCampaign)
  remove({ params }: Call<typeof deleteCampaign>): Answer<typeof deleteCampaign> {
    return this.campaigns.remove(params.businessId, params.campaignId);
  }
}

import { createBusiness, getBusinessSettings, updateBusiness } from '@loyalty/shared/contracts/businesses';
import { listWorkplaces } from '@loyalty/shared/contracts/workplaces';
import { Controller } from '@nestjs/common';
import { Database } from '../common/database/database';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { slicePage } from '../common/paging';
import { BusinessesService } from './businesses.service';
import { findWorkplaces } from './workplaces.queries';

@Controller()
export class BusinessesController {
  constructor(
    private readonly businesses: BusinessesService,
    private readonly database: Database,
  ) {}

  @Handles(createBusiness)
  create({ userId, body }: Call<typeof createBusiness>): Answer<typeof createBusiness> {
    return this.businesses.create(userId, body);
  }

  @Handles(updateBusiness)
  update({ params, body }: Call<typeof updateBusiness>): Answer<typeof updateBusiness> {
    return this.businesses.update(params.businessId, body);
  }

  @Handles(getBusinessSettings)
  settings({ params }: Call<typeof getBusinessSettings>): Answer<typeof getBusinessSettings> {
    return this.businesses.read(params.businessId);
  }

  @Handles(listWorkplaces)
  async workplaces({ userId, query }: Call<typeof listWorkplaces>): Answer<typeof listWorkplaces> {
    return slicePage(await this.database.query(findWorkplaces, userId), query);
  }
}

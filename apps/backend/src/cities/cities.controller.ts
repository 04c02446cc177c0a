import { listCitiesInBox, searchCities } from '@loyalty/shared/contracts/cities';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { Cities } from './cities';

@Controller()
export class CitiesController {
  constructor(private readonly cities: Cities) {}

  @Handles(searchCities)
  async search({ query }: Call<typeof searchCities>): Answer<typeof searchCities> {
    return { items: await this.cities.search(query.q, query.limit), nextCursor: null };
  }

  @Handles(listCitiesInBox)
  async inBox({ query }: Call<typeof listCitiesInBox>): Answer<typeof listCitiesInBox> {
    return { items: await this.cities.inBox(query, query.limit), nextCursor: null };
  }
}

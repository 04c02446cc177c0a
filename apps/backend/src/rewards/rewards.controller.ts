import {
  addFavourite,
  createReward,
  deleteReward,
  listRewards,
  listRewardShelves,
  removeFavourite,
  updateReward,
} from '@loyalty/shared/contracts/rewards';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { slicePage } from '../common/paging';
import { RewardsService } from './rewards.service';
import { ShelvesService } from './shelves.service';

@Controller()
export class RewardsController {
  constructor(
    private readonly rewards: RewardsService,
    private readonly shelves: ShelvesService,
  ) {}

  @Handles(createReward)
  create({ params, body }: Call<typeof createReward>): Answer<typeof createReward> {
    return this.rewards.create(params.businessId, body);
  }

  @Handles(listRewards)
  async list({ params, query }: Call<typeof listRewards>): Answer<typeof listRewards> {
    return slicePage(await this.rewards.listOwned(params.businessId), query);
  }

  @Handles(updateReward)
  update({ params, body }: Call<typeof updateReward>): Answer<typeof updateReward> {
    return this.rewards.update(params.businessId, params.rewardId, body);
  }

  @Handles(deleteReward)
  remove({ params }: Call<typeof deleteReward>): Answer<typeof deleteReward> {
    return this.rewards.remove(params.businessId, params.rewardId);
  }

  @Handles(listRewardShelves)
  listShelves({ userId, query }: Call<typeof listRewardShelves>): Answer<typeof listRewardShelves> {
    return this.shelves.list(userId, query);
  }

  @Handles(addFavourite)
  addFavourite({ userId, params }: Call<typeof addFavourite>): Answer<typeof addFavourite> {
    return this.shelves.addFavourite(userId, params.businessId);
  }

  @Handles(removeFavourite)
  removeFavourite({ userId, params }: Call<typeof removeFavourite>): Answer<typeof removeFavourite> {
    return this.shelves.removeFavourite(userId, params.businessId);
  }
}

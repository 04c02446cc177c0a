import {
  createBracket,
  deleteBracket,
  listBrackets,
  updateBracket,
} from '@loyalty/shared/contracts/brackets';
import { Controller } from '@nestjs/common';
import { Handles, type Answer, type Call } from '../common/http/handles';
import { slicePage } from '../common/paging';
import { BracketsService } from './brackets.service';

@Controller()
export class BracketsController {
  constructor(private readonly brackets: BracketsService) {}

  @Handles(createBracket)
  create({ params, body }: Call<typeof createBracket>): Answer<typeof createBracket> {
    return this.brackets.create(params.businessId, body);
  }

  @Handles(listBrackets)
  async list({ params, query }: Call<typeof listBrackets>): Answer<typeof listBrackets> {
    return slicePage(await this.brackets.list(params.businessId), query);
  }

  @Handles(updateBracket)
  update({ params, body }: Call<typeof updateBracket>): Answer<typeof updateBracket> {
    return this.brackets.update(params.businessId, params.bracketId, body);
  }

  @Handles(deleteBracket)
  remove({ params }: Call<typeof deleteBracket>): Answer<typeof deleteBracket> {
    return this.brackets.remove(params.businessId, params.bracketId);
  }
}

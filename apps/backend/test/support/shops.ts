import { createBracket } from '@loyalty/shared/contracts/brackets';
import { createBusiness } from '@loyalty/shared/contracts/businesses';
import type { RequestOf } from '@loyalty/shared/contracts/route';
import { newPerson, type Person } from './fixtures';

export interface Shop {
  owner: Person;
  businessId: string;
  branchId: string;
  /** Every branch, in the order given. */
  branchIds: string[];
  /** 10 points for bills under 10 EUR. Brackets may not overlap, so add others from 1000 minor units up. */
  bracketId: string;
}

/** A café in Berlin on trial, made through the API. `overrides` are fields of the business, or its `owner`. */
export async function openShop(
  server: { origin: string },
  { owner: given, ...overrides }: Partial<RequestOf<typeof createBusiness>['body']> & { owner?: Person } = {},
): Promise<Shop> {
  const owner = given ?? (await newPerson(server, 'Lena Brandt'));
  const business = await owner.call(createBusiness, {
    body: {
      name: 'Linden Coffee',
      category: 'cafe',
      description: 'Coffee and cake.',
      planId: 'growth',
      branches: [{ name: 'Mitte', address: 'Torstraße 1, Berlin', lat: 52.52, lng: 13.405 }],
      ...overrides,
    },
  });
  const bracket = await owner.call(createBracket, {
    params: { businessId: business.id },
    body: { label: 'Coffee', minAmountMinor: 0, maxAmountMinor: 1000, currency: 'EUR', basePoints: 10 },
  });
  const branchIds = business.branches.map((branch) => branch.id);
  const [branchId] = branchIds;
  if (!branchId) throw new Error('The business came back with no branch.');
  return { owner, businessId: business.id, branchId, branchIds, bracketId: bracket.id };
}

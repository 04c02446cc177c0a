import * as z from 'zod';
import type { BusinessListQuery, ListedBusiness } from '@loyalty/shared/contracts/discovery';
import { id, type Page } from '@loyalty/shared/contracts/fields';
import { boxCentre, WORLD } from '@loyalty/shared/rules/geo';
import type { ListPosition, MapIndex } from './map-index';

/** What a cursor of the list holds. */
export const listPosition = z.object({ chord: z.number().min(0), id });

export interface BusinessPage extends Pick<Page<ListedBusiness>, 'items'> {
  next: ListPosition | null;
}

/** One page of `GET /businesses`. Distances are from the caller's position, or else from the box's centre. */
export async function readBusinessPage(
  index: MapIndex,
  query: Omit<BusinessListQuery, 'cursor'> & { userId: string; after?: ListPosition },
  now: Date,
): Promise<BusinessPage> {
  const { lat, lng, west, south, east, north, limit } = query;
  const boxed = west !== undefined && south !== undefined && east !== undefined && north !== undefined;
  const box = boxed ? { west, south, east, north } : WORLD;
  const placed = lat !== undefined && lng !== undefined;
  const origin = placed ? { lat, lng } : boxCentre(box);

  const found = await index.nearest({ ...query, origin, box, limit: limit + 1 }, now);
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    items: found.slice(0, limit).map(({ chord: _chord, distanceMeters, ...business }) => ({
      ...business,
      distanceMeters: placed || boxed ? distanceMeters : null,
    })),
    next: last ? { chord: last.chord, id: last.id } : null,
  };
}

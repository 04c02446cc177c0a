import { getBusinessPage, type BusinessPage } from '@loyalty/shared/contracts/business-page';
import { rooms } from '@loyalty/shared/contracts/live';
import {
  addFavourite,
  listRewardShelves,
  removeFavourite,
  rewardsChanged,
  type RewardShelf,
} from '@loyalty/shared/contracts/rewards';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLiveMessage, useLiveRooms } from '@/hooks/api/live';
import { useApiMutation } from '@/hooks/api/mutations';
import { useApiAll, useApiQuery } from '@/hooks/api/queries';
import type { ApiError } from '@/services/api/api-error';
import { invalidate, queryClient, queryKeyOf } from '@/services/query/query-client';

/** Leaves room under the connection's limit for the map's areas. */
const MAX_WATCHED_SHELVES = 200;

export function useRewardShelves(): UseQueryResult<RewardShelf[]> {
  const shelves = useApiAll(listRewardShelves, {}, { meta: { keep: 'forever' } });
  useLiveRooms(
    (shelves.data ?? []).slice(0, MAX_WATCHED_SHELVES).map(({ businessId }) => rooms.business(businessId)),
  );
  useLiveMessage(rewardsChanged, () => void invalidate(listRewardShelves));
  return shelves;
}

export function useBusinessPage(businessId: string): UseQueryResult<BusinessPage> {
  const request = { params: { businessId } };
  useLiveRooms([rooms.business(businessId)]);
  useLiveMessage(rewardsChanged, (change) => {
    if (change.businessId === businessId) void invalidate(getBusinessPage, request);
  });
  return useApiQuery(getBusinessPage, request);
}

/** Shows the change at once, and takes it back if the server does not accept it. */
export function useSetFavourite(
  businessId: string,
  onFailure: (error: ApiError) => void,
): (favourite: boolean) => void {
  const request = { params: { businessId } };
  const options = {
    invalidates: [getBusinessPage, listRewardShelves],
    scope: { id: `favourite:${businessId}` },
  };
  const add = useApiMutation(addFavourite, options);
  const remove = useApiMutation(removeFavourite, options);

  function show(favourite: boolean): void {
    queryClient.setQueryData<BusinessPage>(
      queryKeyOf(getBusinessPage, request),
      (page) => page && { ...page, favourite },
    );
  }

  return (favourite) => {
    show(favourite);
    (favourite ? add : remove).mutate(request, {
      onError(error) {
        show(!favourite);
        onFailure(error);
      },
    });
  };
}

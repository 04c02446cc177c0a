import { getCounterSetup, type CounterSetup } from '@loyalty/shared/contracts/counter';
import {
  createReward,
  deleteReward,
  listRewards,
  rewardsChanged,
  updateReward,
  type OwnedReward,
  type RewardDraft,
} from '@loyalty/shared/contracts/rewards';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLiveMessage } from '@/hooks/api/live';
import { useApiMutation, type ApiMutation } from '@/hooks/api/mutations';
import { useApiAll, useApiQuery } from '@/hooks/api/queries';
import { invalidate } from '@/services/query/query-client';
import { useWorkplace } from '@/stores/mode';

export type Bracket = CounterSetup['brackets'][number];

export function useOwnedRewards(businessId: string): UseQueryResult<OwnedReward[]> {
  useLiveMessage(rewardsChanged, () => void invalidate(listRewards));
  return useApiAll(listRewards, { params: { businessId } });
}

/** Without an id, it adds a reward. */
export function useSaveReward(
  businessId: string,
  rewardId?: string,
): (body: RewardDraft) => Promise<OwnedReward> {
  const create = useApiMutation(createReward, { invalidates: [listRewards] });
  const update = useApiMutation(updateReward, { invalidates: [listRewards] });
  return (body) =>
    rewardId
      ? update.mutateAsync({ params: { businessId, rewardId }, body })
      : create.mutateAsync({ params: { businessId }, body });
}

export function useDeleteReward(): ApiMutation<typeof deleteReward> {
  return useApiMutation(deleteReward, { invalidates: [listRewards] });
}

/** The middle spend bracket, which stands for a typical purchase. */
export function useTypicalBracket(): Bracket | undefined {
  const branchId = useWorkplace().branch?.id ?? '';
  const setup = useApiQuery(
    getCounterSetup,
    { params: { branchId } },
    { enabled: branchId !== '', meta: { keep: 'forever' } },
  );
  const brackets = setup.data?.brackets ?? [];
  return brackets[Math.floor((brackets.length - 1) / 2)];
}

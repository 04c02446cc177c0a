import {
  createBracket,
  deleteBracket,
  listBrackets,
  updateBracket,
  type Bracket,
  type NewBracket,
} from '@loyalty/shared/contracts/brackets';
import { getCounterSetup } from '@loyalty/shared/contracts/counter';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiMutation, type ApiMutation } from '@/hooks/api/mutations';
import { useApiAll } from '@/hooks/api/queries';

const CHANGES = { invalidates: [listBrackets, getCounterSetup] };

export function useBrackets(businessId: string): UseQueryResult<Bracket[]> {
  return useApiAll(listBrackets, { params: { businessId } });
}

/** Adds a bracket, or changes the one named. */
export function useSaveBracket(
  businessId: string,
  bracketId?: string,
): (body: NewBracket) => Promise<Bracket> {
  const create = useApiMutation(createBracket, CHANGES);
  const update = useApiMutation(updateBracket, CHANGES);
  return (body) =>
    bracketId
      ? update.mutateAsync({ params: { businessId, bracketId }, body })
      : create.mutateAsync({ params: { businessId }, body });
}

export function useDeleteBracket(): ApiMutation<typeof deleteBracket> {
  return useApiMutation(deleteBracket, CHANGES);
}

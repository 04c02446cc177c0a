import { listBranchAwards, type BranchAward } from '@loyalty/shared/contracts/awards';
import {
  counterSetupChanged,
  getCounterSetup,
  lookUpCustomer,
  type CounterSetup,
  type CustomerAtCounter,
} from '@loyalty/shared/contracts/counter';
import type { CardReference } from '@loyalty/shared/rules/codes';
import { MINUTE_MS } from '@loyalty/shared/rules/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { useLiveMessage } from '@/hooks/api/live';
import { useApiPages, useApiQuery, type PagesResult } from '@/hooks/api/queries';
import { useServerNow } from '@/hooks/api/server-now';
import type { ApiError } from '@/services/api/api-error';
import { invalidate } from '@/services/query/query-client';
import { rememberCustomer, useRecentCustomer, type KnownCustomer } from '@/stores/recent-customers';

export function useCounterSetup(branchId: string): UseQueryResult<CounterSetup> {
  useLiveMessage(counterSetupChanged, () => void invalidate(getCounterSetup));
  return useApiQuery(getCounterSetup, { params: { branchId } }, { meta: { keep: 'forever' } });
}

export function useTodaysAwards(branchId: string): PagesResult<BranchAward> {
  const since = startOfDay(useServerNow(MINUTE_MS)).toISOString();
  return useApiPages(listBranchAwards, { params: { branchId }, query: { since } });
}

interface CardHolder {
  /** The server's answer to this scan. */
  lookup: CustomerAtCounter | undefined;
  /** That answer, or else what the device remembers. */
  known: KnownCustomer | undefined;
  refusal: ApiError | null;
  checking: boolean;
  refresh(): void;
}

export function useCardHolder(branchId: string, card: CardReference): CardHolder {
  const { data, error, isFetching, refetch } = useApiQuery(
    lookUpCustomer,
    { body: { branchId, ...card } },
    { meta: { keep: 'never' }, gcTime: 0 },
  );
  const recent = useRecentCustomer(branchId, card);
  const refusal = error && !error.transient ? error : null;
  useEffect(() => {
    if (refusal) rememberCustomer(branchId, card, null);
    else if (data) rememberCustomer(branchId, card, data);
  }, [branchId, card, data, refusal]);
  return {
    lookup: data,
    known: data ?? recent,
    refusal,
    checking: isFetching,
    refresh: () => void refetch(),
  };
}

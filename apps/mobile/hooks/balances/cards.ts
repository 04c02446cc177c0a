import { getBalance, listBalances, type BalanceCard } from '@loyalty/shared/contracts/balances';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiAll, useApiQuery } from '@/hooks/api/queries';
import { savedCard } from '@/services/balances/card-cache';

export function useBalanceCards(): UseQueryResult<BalanceCard[]> {
  return useApiAll(listBalances, {}, { meta: { keep: 'forever' } });
}

/** Starts from the saved list, so that it shows at once and offline. */
export function useBalanceCard(businessId: string): UseQueryResult<BalanceCard> {
  return useApiQuery(
    getBalance,
    { params: { businessId } },
    { initialData: () => savedCard(businessId), initialDataUpdatedAt: 0 },
  );
}

import { balanceChanged, getBalance, listBalances } from '@loyalty/shared/contracts/balances';
import { getBusinessPage } from '@loyalty/shared/contracts/business-page';
import {
  cancelRedemption,
  createRedemption,
  getRedemption,
  listRedemptions,
  redemptionChanged,
  type Redemption,
  type RedemptionReceipt,
} from '@loyalty/shared/contracts/redemptions';
import { listRewardShelves } from '@loyalty/shared/contracts/rewards';
import { SECOND_MS, toMillis } from '@loyalty/shared/rules/time';
import { useEffect } from 'react';
import { useLiveMessage } from '@/hooks/api/live';
import { useApiMutation, type ApiMutation } from '@/hooks/api/mutations';
import { useApiAll, useApiPages, useApiQuery, type PagesResult } from '@/hooks/api/queries';
import { serverNow } from '@/services/api/server-clock';
import { apiAllQuery } from '@/services/query/api-queries';
import { invalidate, queryClient, queryKeyOf } from '@/services/query/query-client';

const OPEN = { query: { state: 'open' } } as const;
const CHANGED_BY_A_CODE = [listRedemptions, listRewardShelves, getBusinessPage, listBalances, getBalance];
/** Behind the live message, for a network that blocks sockets. */
const POLL_MS = 5 * SECOND_MS;

function remember(receipt: RedemptionReceipt): void {
  queryClient.setQueryData(queryKeyOf(getRedemption, { params: { redemptionId: receipt.id } }), receipt);
  queryClient.setQueryData<Redemption[]>(apiAllQuery(listRedemptions, OPEN).queryKey, (open = []) => {
    const others = open.filter(({ id }) => id !== receipt.id);
    return receipt.status === 'pending' ? [receipt, ...others] : others;
  });
}

/** Kept on the device, so that a code can be shown after a restart with no connection. */
export function useOpenCodes(): Redemption[] {
  return useApiAll(listRedemptions, OPEN, { meta: { keep: 'forever' } }).data ?? [];
}

export function usePastRedemptions(): PagesResult<Redemption> {
  return useApiPages(listRedemptions, { query: { state: 'past' } });
}

export function useReceipt(redemptionId: string): RedemptionReceipt | undefined {
  return useApiQuery(
    getRedemption,
    { params: { redemptionId } },
    {
      refetchInterval: ({ state }) => (!state.data || state.data.status === 'pending' ? POLL_MS : false),
    },
  ).data;
}

export function useCreateCode(): ApiMutation<typeof createRedemption> {
  return useApiMutation(createRedemption, { onSuccess: remember, invalidates: CHANGED_BY_A_CODE });
}

export function useCancelCode(): ApiMutation<typeof cancelRedemption> {
  return useApiMutation(cancelRedemption, {
    onSuccess: remember,
    invalidates: [getRedemption, ...CHANGED_BY_A_CODE],
  });
}

/** Keeps codes, and the rewards whose points they hold, up to date. */
export function useRedemptionSync(): void {
  useLiveMessage(redemptionChanged, ({ id }) => {
    void invalidate(getRedemption, { params: { redemptionId: id } });
    void invalidate(listRedemptions);
  });
  useLiveMessage(balanceChanged, ({ businessId }) => {
    void invalidate(listRewardShelves);
    void invalidate(getBusinessPage, { params: { businessId } });
  });

  // No message announces an expiry, which frees the points that were set aside.
  const nextExpiry = Math.min(...useOpenCodes().map(({ expiresAt }) => toMillis(expiresAt)));
  useEffect(() => {
    if (nextExpiry === Infinity) return undefined;
    const refresh = (): void => CHANGED_BY_A_CODE.forEach((changed) => void invalidate(changed));
    const timer = setTimeout(refresh, Math.max(0, nextExpiry - serverNow()) + SECOND_MS);
    return () => clearTimeout(timer);
  }, [nextExpiry]);
}

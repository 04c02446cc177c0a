import { adjustBalance } from '@loyalty/shared/contracts/awards';
import {
  getCustomer,
  ledgerMoved,
  listCustomerHistory,
  listHistory,
} from '@loyalty/shared/contracts/balances';
import type { ReplyOf } from '@loyalty/shared/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLiveMessage } from '@/hooks/api/live';
import { useApiMutation, type ApiMutation } from '@/hooks/api/mutations';
import { useApiPages, useApiQuery, type PagesResult } from '@/hooks/api/queries';
import type { LedgerEntry } from '@/services/balances/history-rows';
import { invalidate } from '@/services/query/query-client';

export type CustomerAtBusiness = Record<'businessId' | 'customerId', string>;

export function useHistory(businessId: string): PagesResult<LedgerEntry> {
  return useApiPages(listHistory, { params: { businessId } });
}

/** The owner's view of one customer, kept current while it is open. */
export function useCustomerLedger(params: CustomerAtBusiness): {
  account: UseQueryResult<ReplyOf<typeof getCustomer>>;
  history: PagesResult<LedgerEntry>;
} {
  useLiveMessage(ledgerMoved, ({ businessId }) => {
    void invalidate(getCustomer, { params: { businessId } });
    void invalidate(listCustomerHistory, { params: { businessId } });
  });
  return {
    account: useApiQuery(getCustomer, { params }),
    history: useApiPages(listCustomerHistory, { params }),
  };
}

export function useAdjustBalance(): ApiMutation<typeof adjustBalance> {
  return useApiMutation(adjustBalance, { invalidates: [getCustomer, listCustomerHistory] });
}

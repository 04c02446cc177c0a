import {
  getBalance,
  listBalances,
  listHistory,
  type BalanceCard,
  type BalanceChange,
} from '@loyalty/shared/contracts/balances';
import { api } from '@/services/api/api';
import { serverNow } from '@/services/api/server-clock';
import { apiAllQuery } from '@/services/query/api-queries';
import { invalidate, queryClient, queryKeyOf } from '@/services/query/query-client';

const { queryKey: LIST_KEY } = apiAllQuery(listBalances);
const newestChanges = new Map<string, BalanceChange>();

export function savedCard(businessId: string): BalanceCard | undefined {
  return queryClient.getQueryData<BalanceCard[]>(LIST_KEY)?.find((card) => card.businessId === businessId);
}

function saveCard(card: BalanceCard): void {
  const { businessId } = card;
  queryClient.setQueryData<BalanceCard[]>(
    LIST_KEY,
    (cards) =>
      cards &&
      (savedCard(businessId)
        ? cards.map((old) => (old.businessId === businessId ? card : old))
        : [...cards, card]),
  );
  queryClient.setQueryData(queryKeyOf(getBalance, { params: { businessId } }), card);
}

/**
 * Shows the new points at once, then reads that one card for its rewards and totals. Resolves to the card, or to
 * null when it could not be read or a later change overtook this one.
 */
export async function applyBalanceChange(change: BalanceChange): Promise<BalanceCard | null> {
  const { businessId, balance, entry } = change;
  const request = { params: { businessId } };
  const before = savedCard(businessId);
  // A list that is on its way may have been read before this change.
  if (queryClient.isFetching({ queryKey: LIST_KEY }) > 0) void invalidate(listBalances);
  if (before) {
    const updatedAt = entry ? new Date(serverNow()).toISOString() : before.updatedAt;
    saveCard({ ...before, ...balance, updatedAt });
  }
  if (entry) void invalidate(listHistory, request);

  newestChanges.set(businessId, change);
  const card = await api(getBalance, request).catch(() => null);
  if (newestChanges.get(businessId) !== change) return null;
  newestChanges.delete(businessId);
  if (card) saveCard(card);
  else void invalidate(listBalances);
  return card;
}

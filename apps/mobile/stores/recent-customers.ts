import type { CustomerAtCounter } from '@loyalty/shared/contracts/counter';
import type { CardReference } from '@loyalty/shared/rules/codes';
import { createAccountStore } from './account-store';

const MAX_RECENT_CUSTOMERS = 300;

export type KnownCustomer = Pick<CustomerAtCounter, 'customer' | 'balance'>;

const useRecents = createAccountStore<{ recents: (KnownCustomer & { key: string })[] }>('recent-customers', {
  recents: [],
});

function keyOf(branchId: string, card: Partial<Record<'qrToken' | 'shortCode', string>>): string {
  return `${branchId}:${card.qrToken ?? card.shortCode}`;
}

/** Who held this card when the counter last reached the server. */
export function useRecentCustomer(branchId: string, card: CardReference): KnownCustomer | undefined {
  return useRecents(({ recents }) => recents.find(({ key }) => key === keyOf(branchId, card)));
}

/** Null forgets a card that the server no longer knows. */
export function rememberCustomer(branchId: string, card: CardReference, known: KnownCustomer | null): void {
  const key = keyOf(branchId, card);
  useRecents.setState(({ recents }) => ({
    recents: [
      ...(known ? [{ key, customer: known.customer, balance: known.balance }] : []),
      ...recents.filter((recent) => recent.key !== key),
    ].slice(0, MAX_RECENT_CUSTOMERS),
  }));
}

export function rememberBalance(
  at: Parameters<typeof keyOf>[1] & { branchId: string },
  balance: Partial<KnownCustomer['balance']>,
): void {
  useRecents.setState(({ recents }) => ({
    recents: recents.map((recent) =>
      recent.key === keyOf(at.branchId, at)
        ? { ...recent, balance: { ...recent.balance, ...balance } }
        : recent,
    ),
  }));
}
